import assert from "node:assert/strict";
import { test } from "node:test";

import { selectDueCards } from "@/state/cards/selectors";
import { rateCard } from "@/state/cards/thunks";
import { selectLineProgress, selectPlacement, selectStreak } from "@/state/learner/selectors";
import { choosePlacement, savePlace } from "@/state/learner/thunks";
import { selectPerformances } from "@/state/performances/selectors";
import { selectCannotSave, selectWaiting } from "@/state/sync/selectors";

import { UNITS } from "./support/course";
import {
  master,
  newLearner,
  passExercises,
  perform,
  sayLine,
  signedInPhone,
} from "./support/learner";

const [unit] = UNITS;
const [line, nextLine] = unit.lines;

test("work done offline all syncs after a kill and a restart", async () => {
  const { world, login, phone } = await newLearner();
  await master(phone, unit, line);
  phone.connect("none");
  await phone.do(rateCard(selectDueCards(phone.state)[0].id, "good"));
  await master(phone, unit, nextLine);
  await phone.do(perform(unit));
  phone.kill();

  phone.connect("wifi");
  await phone.launch();
  await phone.settle();

  const { state } = await signedInPhone(world, login);
  assert.ok(unit.lines.every(({ id }) => selectLineProgress(state, id).mastered));
  assert.deepEqual(
    selectDueCards(state).map(({ word }) => word.text),
    ["u1l1", "u1l2"],
  );
  assert.equal(selectPerformances(state)[0].status, "uploaded");
  assert.equal(selectStreak(state), 1);
});

test("a rating tapped twice is one review", async () => {
  const { phone } = await newLearner();
  await master(phone, unit, line);
  const [{ id }] = selectDueCards(phone.state);
  await Promise.all([phone.do(rateCard(id, "good")), phone.do(rateCard(id, "good"))]);
  const { reps, due } = phone.state.learner.cards[id];
  assert.deepEqual({ reps, due }, { reps: 1, due: "2027-03-04" });
  assert.equal(selectDueCards(phone.state).length, 1);
});

test("a refused change blocks nothing, is shown, and can be tried again", async () => {
  const { server, login, phone } = await newLearner();
  const storedLines = async () =>
    (await server.recordsOf(login.uid, "progress")).map((p) => p.line_id);
  server.refuses = ({ id }) => id === line.id;
  for (const each of unit.lines) await master(phone, unit, each);
  await phone.settle();
  assert.deepEqual(await storedLines(), [nextLine.id]);
  assert.equal(selectWaiting(phone.state).refused, 1);

  server.refuses = () => false;
  await phone.sync();
  assert.deepEqual(await storedLines(), [nextLine.id, line.id]);
  assert.equal(selectWaiting(phone.state).refused, 0);
});

test("the outbox backs off while the server fails, and never gives up", async () => {
  const { world, phone } = await newLearner();
  Object.assign(phone, { repliesToLose: Infinity, requests: [] });
  await phone.do(choosePlacement("from_zero"));
  for (let minute = 0; minute < 10; minute++) await world.wait(60_000);
  const tries = phone.requests.filter((name) => name === "push").length;
  assert.ok(tries >= 7 && tries <= 12, `${tries} tries in ten minutes`);

  phone.repliesToLose = 0;
  await world.wait(6 * 60_000);
  assert.equal(selectWaiting(phone.state).changes, 0);
});

test("a line said on one phone and exercised on another is mastered on both", async () => {
  const { world, login, phone } = await newLearner();
  const tablet = await signedInPhone(world, login);
  await phone.do(sayLine(unit, line, 80));
  await passExercises(tablet, unit, line);
  for (const device of [phone, tablet, tablet, phone]) await device.sync();
  for (const { state } of [phone, tablet]) assert.ok(selectLineProgress(state, line.id).mastered);
});

test("the later placement wins, whichever phone syncs last", async () => {
  const { world, login, phone } = await newLearner();
  const tablet = await signedInPhone(world, login);
  phone.connect("none");
  await phone.do(choosePlacement("knows_some"));
  await tablet.do(choosePlacement("from_zero"));
  await tablet.settle();
  phone.connect("wifi");
  await phone.settle();
  assert.equal(selectPlacement(phone.state), "from_zero");
});

test("a change that found the disk full is flagged, and saved with the next one", async () => {
  const { phone } = await newLearner();
  phone.connect("none");
  phone.disk.hasRoomFor = () => false;
  await passExercises(phone, unit, line);
  assert.ok(selectCannotSave(phone.state));

  phone.disk.hasRoomFor = () => true;
  await passExercises(phone, unit, nextLine);
  assert.ok(!selectCannotSave(phone.state));
  await phone.launch();
  assert.equal(selectLineProgress(phone.state, line.id).exercises_passed, 2);
});

test("the warning stays while a change is unsaved, even if a smaller save fits", async () => {
  const { phone } = await newLearner();
  phone.connect("none");
  phone.disk.hasRoomFor = (name) => !name.includes("/outbox/");
  await passExercises(phone, unit, line);
  await phone.do(savePlace(unit.id, { line_id: line.id, stage: "drill", step: 0 }));
  assert.ok(selectCannotSave(phone.state));

  phone.connect("wifi");
  await phone.settle();
  assert.ok(!selectCannotSave(phone.state));
});

test("a full disk does not keep changes from the server", async () => {
  const { server, login, phone } = await newLearner();
  phone.disk.hasRoomFor = () => false;
  await passExercises(phone, unit, line);
  await phone.sync();
  assert.equal((await server.recordsOf(login.uid, "progress"))[0].exercises_passed, 2);
});
