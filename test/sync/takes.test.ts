import assert from "node:assert/strict";
import { test } from "node:test";

import { Failure } from "@/data/failure";
import { selectCatalog, selectUnitStatus } from "@/state/course/selectors";
import { selectLineProgress, selectStreak } from "@/state/learner/selectors";
import { createPreviewStore } from "@/state/previewStore";
import { selectWaiting } from "@/state/sync/selectors";
import { selectBestTakes, selectIsAwaitingScore, selectLateScores } from "@/state/takes/selectors";
import { dismissLateScore, submitTake } from "@/state/takes/thunks";

import { smallUnit, UNITS } from "./support/course";
import { master, newLearner, passExercises, perform, sayLine } from "./support/learner";
import { never, type Phone } from "./support/phone";
import { takeWorth } from "./support/world";

const [unit] = UNITS;
const [line, nextLine] = unit.lines;

const sayPart = (chunkIndex: number | null) =>
  submitTake({ unit, line, range: { from: 0, to: 1 }, chunkIndex, samples: takeWorth(100) });
const takeFiles = (phone: Phone) =>
  [...phone.disk.files.keys()].filter((p) => p.includes("/takes/"));
const lateOutcomes = (phone: Phone) =>
  selectLateScores(phone.state).map(({ score, outcome }) => [score, outcome]);

test("when the scorer never answers, the take is pending within 8 s", async () => {
  const { world, phone } = await newLearner();
  world.functions.scoreTake = never;
  const start = Date.now();
  const { status } = await phone.do(sayLine(unit, line, 90));
  assert.equal(status, "pending");
  assert.ok(Date.now() - start <= 8_000);
  assert.ok(selectIsAwaitingScore(phone.state, line.id));
  assert.equal(selectStreak(phone.state), 1);
});

test("a slow score masters the line when it comes, and the take travels once", async () => {
  const { phone } = await newLearner();
  phone.latencyOf = (name) => (name === "call scoreTake" ? 12_000 : 20);
  await master(phone, unit, line);
  assert.ok(!selectLineProgress(phone.state, line.id).mastered);
  await phone.settle();
  assert.deepEqual(lateOutcomes(phone), [[90, "mastered"]]);
  assert.equal(phone.requests.filter((name) => name === "call scoreTake").length, 1);
});

test("offline takes are scored after a restart, and their results stay until seen", async () => {
  const { phone } = await newLearner();
  phone.connect("none");
  for (const score of [85, 40]) await phone.do(sayLine(unit, line, score));
  await phone.do(sayLine(unit, nextLine, 50));
  await passExercises(phone, unit, nextLine);
  await phone.launch();
  phone.connect("cellular");
  await phone.settle();
  assert.deepEqual(lateOutcomes(phone), [
    [85, "passed"],
    [50, "failed"],
  ]);

  await phone.do(dismissLateScore(line.id));
  await phone.launch();
  assert.deepEqual(lateOutcomes(phone), [[50, "failed"]]);
});

test("a pending take that the scorer refuses leaves the queue, and the learner is told", async () => {
  const { world, phone } = await newLearner();
  phone.connect("none");
  await phone.do(sayLine(unit, line, 90));
  world.functions.scoreTake = () => Promise.reject(new Failure("refused"));
  phone.connect("wifi");
  await phone.settle();
  assert.deepEqual(lateOutcomes(phone), [[null, "failed"]]);
});

test("a chunk is an attempt but sets no best; a lone word and silence are neither", async () => {
  const { world, server, login, phone } = await newLearner();
  assert.equal((await phone.do(sayPart(0))).status, "scored");
  assert.equal((await phone.do(sayPart(null))).status, "scored");
  world.functions.scoreTake = () => null;
  assert.equal((await phone.do(sayLine(unit, line, 90))).status, "silent");
  await phone.settle();
  assert.equal((await server.recordsOf(login.uid, "attempts")).length, 1);
  assert.equal(selectLineProgress(phone.state, line.id), undefined);

  phone.connect("none");
  assert.deepEqual(await phone.do(sayPart(null)), { status: "refused", failure: "offline" });
  assert.equal(selectWaiting(phone.state).takes, 0);
});

test("of 100 takes in a row, only the best and the last keep their files", async () => {
  const { phone } = await newLearner();
  const paths = [];
  for (let n = 0; n < 100; n++) {
    paths.push((await phone.do(sayLine(unit, line, n === 30 ? 100 : n))).path);
  }
  assert.equal(selectLineProgress(phone.state, line.id).pron_best, 100);
  assert.deepEqual(takeFiles(phone), [paths[30], paths[99]]);

  await phone.launch();
  await phone.settle();
  assert.deepEqual(takeFiles(phone), [selectBestTakes(phone.state)[line.id].path]);
});

test("a take that cannot be saved is refused with the reason", async () => {
  const { phone } = await newLearner();
  phone.disk.hasRoomFor = () => false;
  const outcome = await phone.do(sayLine(unit, line, 90));
  assert.deepEqual(outcome, { status: "refused", failure: "storage_full" });
});

test("an editor's preview scores against the draft and leaves no trace", async () => {
  const { world, server, login, phone } = await newLearner();
  await world.wait(5_000);
  const traces = () => [
    server.writes,
    [...phone.disk.keys],
    [...phone.disk.files],
    [...world.media],
  ];
  const before = traces();
  const { scoreTake } = world.functions;
  world.functions.scoreTake = (request) => (request.draft ? scoreTake(request) : null);

  const draft = smallUnit(9);
  const catalog = selectCatalog(phone.state);
  const preview = createPreviewStore(phone.services, { editor: login, unit: draft, catalog });
  phone.store = preview.store;
  assert.equal(selectUnitStatus(phone.state, draft.id), "ready");
  await master(phone, draft, draft.lines[0]);
  assert.ok(selectLineProgress(phone.state, draft.lines[0].id).mastered);
  await phone.do(perform(draft));
  world.functions.scoreTake = never;
  assert.equal((await phone.do(sayLine(draft, draft.lines[1], 90))).status, "refused");

  await preview.close();
  await world.wait(30_000);
  assert.deepEqual(traces(), before);
});
