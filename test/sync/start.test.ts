import assert from "node:assert/strict";
import { test } from "node:test";

import { review } from "@/rules/cardSchedule";
import { selectResumePlace, selectUnitToContinue } from "@/state/course/resume";
import {
  selectCatalogStatus,
  selectUnitProgress,
  selectUnitStatus,
} from "@/state/course/selectors";
import { openUnit } from "@/state/course/thunks";
import { selectIsStorageUnreadable, selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { passExercise, savePlace } from "@/state/learner/thunks";
import { selectAccountFailure, selectSessionStatus } from "@/state/session/selectors";
import { commit } from "@/state/sync/outbox";

import { UNITS } from "./support/course";
import { master, newLearner, sayLine, signedInPhone } from "./support/learner";
import { Phone } from "./support/phone";

const [unit] = UNITS;
const [line, nextLine] = unit.lines;

const cardsNamed = (name: string) =>
  Array.from({ length: 55 }, (_, n) => {
    const card = { id: `${name}${n}`, user_id: "ana", word_id: "word" };
    return { kind: "cards", id: card.id, data: review(card, null, "good", new Date()) } as const;
  });

test("a returning learner is ready before the network has answered anything", async () => {
  const { phone } = await newLearner();
  await master(phone, unit, line);
  await phone.sync();

  phone.latencyOf = () => 30_000;
  await phone.launch();

  assert.equal(selectSessionStatus(phone.state), "ready");
  assert.equal(selectUnitToContinue(phone.state).id, unit.id);
  assert.equal(selectUnitProgress(phone.state, unit.id).percent, 33);
});

test("the saved course opens when the server refuses at a cold start", async () => {
  const { phone, server } = await newLearner();
  server.isRefusing = true;
  await phone.launch();
  await phone.settle();
  await phone.do(openUnit(unit.id));

  assert.equal(selectAccountFailure(phone.state), "denied");
  assert.equal(selectSessionStatus(phone.state), "ready");
  assert.equal(selectUnitStatus(phone.state, unit.id), "ready");
});

test("a new device that loses its network says so, and goes on when it returns", async () => {
  const { world, login } = await newLearner();
  const phone = new Phone(world);
  phone.connect("none");
  await phone.signIn(login);
  await world.until(() => selectAccountFailure(phone.state) === "offline");
  assert.equal(selectSessionStatus(phone.state), "loading");
  assert.equal(selectCatalogStatus(phone.state), "offline");

  phone.connect("cellular");
  await phone.settle();
  assert.equal(selectSessionStatus(phone.state), "ready");
});

for (const [lost, readsBefore] of [
  ["a page of cards", 50],
  ["another reply", 0],
] as const) {
  test(`a first fetch that loses ${lost} does not begin again`, async () => {
    const { world, server, login, phone } = await newLearner();
    await phone.do(commit(cardsNamed("card")));
    await phone.sync();
    phone.kill();

    const tablet = new Phone(world);
    tablet.latencyOf = (name) => (name === "read cards" ? 1_000 : 20);
    server.reads = 0;
    await tablet.signIn(login);
    await world.until(() => server.reads >= readsBefore);
    tablet.repliesToLose = 1;
    await tablet.settle();
    assert.equal(Object.keys(tablet.state.learner.cards).length, 55);
    assert.equal(tablet.requests.filter((name) => name === "read cards").length, 7);
  });
}

test("the place in a unit and the preferences survive a restart", async () => {
  const { phone } = await newLearner();
  const place = { line_id: line.id, stage: "drill", step: 2 } as const;
  await phone.do(savePlace(unit.id, place));
  await phone.do(setPreferences({ language: "en" }));
  await phone.launch();
  assert.deepEqual(selectResumePlace(phone.state, unit.id), place);
  assert.equal(selectPreferences(phone.state).language, "en");

  await master(phone, unit, line);
  assert.equal(selectResumePlace(phone.state, unit.id).line_id, nextLine.id);
  await master(phone, unit, nextLine);
  assert.equal(selectResumePlace(phone.state, unit.id), null);
});

for (const text of ["{ cut sh", '{"v":2,"data":[]}']) {
  test(`saved records that read ${text} are fetched again`, async () => {
    const { phone } = await newLearner();
    await master(phone, unit, line);
    await phone.settle();
    await phone.sync();
    for (const path of phone.disk.files.keys()) {
      if (/launch|library|catalog/.test(path)) phone.disk.files.set(path, Buffer.from(text));
    }
    await phone.launch();
    await phone.settle();
    assert.equal(selectUnitProgress(phone.state, unit.id).mastered, 1);
  });
}

test("a file that is damaged while the app runs is fetched again", async () => {
  const { world, login, phone } = await newLearner();
  await phone.do(commit(cardsNamed("early")));
  for (let round = 0; round < 2; round++) await phone.sync();
  const tablet = await signedInPhone(world, login);
  await tablet.do(commit(cardsNamed("early").slice(0, 10)));
  await tablet.sync();
  for (const [path, content] of phone.disk.files) {
    if (/"early\d"/.test(String(content))) phone.disk.files.set(path, Buffer.from("{ cut sh"));
  }
  await phone.sync();
  await phone.launch();
  await phone.settle();
  assert.equal(Object.keys(phone.state.learner.cards).length, 55);
});

test("a device whose storage cannot be read says so", async () => {
  for (const part of ["keys", "files"]) {
    const { phone } = await newLearner();
    phone.disk[part].keys = () => assert.fail("Access is denied");
    await phone.launch();
    assert.ok(selectIsStorageUnreadable(phone.state));
  }
});

test("a launch after a day's study takes six reads and no write", async () => {
  const { world, server, phone } = await newLearner();
  for (const each of unit.lines) await master(phone, unit, each);
  await world.wait(5_000);

  const [reads, writes] = [server.reads, server.writes];
  phone.requests = [];
  await phone.launch();
  await world.wait(5_000);

  const courseReads = phone.requests.filter((name) => /^read (catalog|units)/.test(name));
  assert.equal(server.reads - reads + courseReads.length, 6);
  assert.equal(server.writes, writes);
});

test("a line's exercises are sent together", async () => {
  const { world, phone } = await newLearner();
  await phone.do(sayLine(unit, line, 90));
  await world.wait(5_000);
  phone.requests = [];
  for (const { id } of line.exercises) {
    await phone.do(passExercise({ unit, line, exerciseId: id }));
    await world.wait(8_000);
  }
  assert.equal(phone.requests.filter((name) => name === "push").length, 1);
});
