import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeWav } from "@/audio/wav";
import { emptyProgress, withExercisesPassed } from "@/rules/mastery";
import { selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { selectDownloadStatus } from "@/state/downloads/selectors";
import { downloadUnits, freeSpace, removeDownloads } from "@/state/downloads/thunks";
import { selectLineProgress } from "@/state/learner/selectors";
import { passExercise } from "@/state/learner/thunks";
import { keepTurn } from "@/state/performances/recital";
import { selectPerformances, selectRecital } from "@/state/performances/selectors";
import { selectBestTakes, selectLateScores } from "@/state/takes/selectors";
import { accountThunk } from "@/state/thunk";

import { UNITS } from "./support/course";
import { master, newLearner, perform, sayLine, signedInPhone } from "./support/learner";

const [unit, nextUnit] = UNITS;
const [line, nextLine] = unit.lines;

const pass = (index: number) => passExercise({ unit, line, exerciseId: line.exercises[index].id });
const turn = ({ id }) =>
  keepTurn({ unitId: unit.id, characterId: "ana", lineId: id, samples: Int16Array.of(1) });

function progressWith(index: number) {
  const begun = emptyProgress("ana", line, new Date().toISOString());
  const data = withExercisesPassed(begun, [line.exercises[index].id]);
  return { kind: "progress", id: line.id, data } as const;
}

async function twoTabs() {
  const { phone: tab, ...learner } = await newLearner();
  const other = await tab.newTab();
  const passedOnServer = async () =>
    (await learner.server.recordsOf("ana", "progress"))[0]?.exercises_passed;
  return { ...learner, tab, other, both: [tab, other], passedOnServer };
}

test("two offline tabs both keep their changes to one record", async () => {
  const { tab, other, both, passedOnServer } = await twoTabs();
  both.forEach((each) => each.connect("none"));
  await Promise.all([tab.store.dispatch(pass(0)), other.store.dispatch(pass(1))]);
  both.forEach((each) => each.kill());

  await tab.launch();
  assert.equal(selectLineProgress(tab.state, line.id).exercises_passed, 2);
  tab.connect("wifi");
  await tab.settle();
  assert.equal(await passedOnServer(), 2);
  assert.ok(![...tab.disk.keys.keys()].some((key) => key.includes("/outbox/")));
});

test("a tab that sends a record also sends what a closed tab left of it", async () => {
  const { tab, other, passedOnServer } = await twoTabs();
  other.connect("none");
  await tab.do(pass(0));
  await other.do(pass(1));
  other.kill();
  await tab.sync();
  assert.equal(await passedOnServer(), 2);
});

test("what two tabs archive at once is all there after a restart", async () => {
  const { tab, both } = await twoTabs();
  const archivePass = (index: number) =>
    accountThunk(({ local }) => local.archive.add([progressWith(index)]));
  await Promise.all(both.map(({ store }, index) => store.dispatch(archivePass(index))));
  await tab.launch();
  assert.equal(selectLineProgress(tab.state, line.id).exercises_passed, 2);
});

test("an outbox row that is named after its record is sent and removed", async () => {
  const { tab, passedOnServer } = await twoTabs();
  const key = `accounts/ana/outbox/progress/${line.id}`;
  tab.disk.keys.set(key, JSON.stringify({ v: 1, data: progressWith(0) }));
  await tab.launch();
  await tab.settle();
  assert.deepEqual([await passedOnServer(), tab.disk.keys.has(key)], [1, false]);
});

test("another device's news reaches both tabs, whichever fetches it first", async () => {
  const { world, login, both } = await twoTabs();
  const phone = await signedInPhone(world, login);
  await master(phone, unit, line);
  for (const device of [phone, ...both]) await device.sync();
  for (const { state } of both) assert.ok(selectLineProgress(state, line.id)?.mastered);
});

test("a new tab leaves alone the take that another is showing", async () => {
  const { phone: tab } = await newLearner();
  await tab.do(sayLine(unit, line, 90));
  const { path } = await tab.do(sayLine(unit, line, 40));
  await tab.newTab();
  assert.ok(tab.disk.files.has(path));
});

test("a line's best take survives a worse one in another tab", async () => {
  const { tab, other } = await twoTabs();
  await tab.do(sayLine(unit, line, 90));
  await other.do(sayLine(unit, line, 60));
  other.kill();
  await tab.launch();
  await tab.settle();
  const { path } = selectBestTakes(tab.state)[line.id];
  assert.deepEqual([...decodeWav(tab.disk.files.get(path))], [90]);
});

test("pending takes are scored once when both tabs come online", async () => {
  const { phone: tab } = await newLearner();
  tab.connect("none");
  for (const score of [60, 85, 40]) await tab.do(sayLine(unit, line, score));
  const both = [tab, await tab.newTab()];
  both.forEach((each) => each.connect("wifi"));
  for (const each of both) await each.settle();

  const requests = both.flatMap((each) => each.requests);
  assert.equal(requests.filter((name) => name === "call scoreTake").length, 3);
  for (const { state } of both) assert.equal(selectLateScores(state)[0].score, 85);
});

test("a Perform goes on in another tab, and a saved one is not written over", async () => {
  const { world, tab, other } = await twoTabs();
  await tab.do(turn(line));
  await world.wait(100);
  await other.do(turn(nextLine));
  await tab.launch();
  assert.equal(Object.keys(selectRecital(tab.state, unit.id).turns).length, 2);

  for (const each of [tab, other]) await each.do(perform(unit)).then(() => each.settle());
  await tab.sync();
  assert.equal(selectPerformances(tab.state).length, 2);
});

test("a download in one tab keeps its files, or is gone in all tabs", async () => {
  const { tab, other } = await twoTabs();
  await tab.do(downloadUnits([unit.id]));
  await other.do(downloadUnits([nextUnit.id]));
  await other.settle();
  await other.do(removeDownloads([nextUnit.id]));
  assert.equal(selectDownloadStatus(tab.state, unit.id), "done");
  assert.ok(unit.media.every(({ key }) => tab.disk.files.has(`store/${key}`)));

  await other.do(freeSpace());
  await tab.settle();
  assert.equal(selectDownloadStatus(tab.state, unit.id), "none");
});

test("a preference set in one tab survives another set in the other", async () => {
  const { tab, other } = await twoTabs();
  await tab.do(setPreferences({ language: "en" }));
  await other.do(setPreferences({ wifiOnly: false }));
  await tab.launch();
  const { language, wifiOnly } = selectPreferences(tab.state);
  assert.deepEqual({ language, wifiOnly }, { language: "en", wifiOnly: false });
});
