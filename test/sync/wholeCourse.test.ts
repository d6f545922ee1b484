import assert from "node:assert/strict";
import { test } from "node:test";

import { unitOf } from "@/rules/publishingUnit";
import { chunkRange } from "@/rules/writtenWords";
import { selectDeck, selectDueCount } from "@/state/cards/selectors";
import { selectUnitToContinue } from "@/state/course/resume";
import { selectUnit, selectUnitAccess, selectUnitProgress } from "@/state/course/selectors";
import { openUnit } from "@/state/course/thunks";
import { selectLevel } from "@/state/learner/selectors";
import { passExercise } from "@/state/learner/thunks";
import { submitTake } from "@/state/takes/thunks";

import course from "../../content/built/course.json";
import {
  entitlementOf,
  master,
  newLearner,
  perform,
  sayLine,
  signedInPhone,
} from "./support/learner";
import { simulatedWorld, takeWorth } from "./support/world";

test("a learner masters and performs every unit in order, and reaches A2 after unit 12", async () => {
  const world = Object.assign(simulatedWorld(), { units: course.drafts.map(unitOf) });
  const login = await world.server.newLogin("ana");
  world.server.entitlements.set(login.uid, entitlementOf(login.uid));
  const phone = await signedInPhone(world, login);
  const levels = [];

  for (const [index, { id }] of world.units.entries()) {
    assert.equal(selectUnitToContinue(phone.state).id, id);
    await phone.do(openUnit(id));
    const unit = selectUnit(phone.state, id);
    for (const line of unit.lines) {
      assert.ok(!selectUnitProgress(phone.state, id).canPerform);
      await master(phone, unit, line);
    }
    assert.ok(selectUnitProgress(phone.state, id).canPerform);
    const next = world.units[index + 1];
    if (next) assert.equal(selectUnitAccess(phone.state, next.id).by.id, id);
    await phone.do(perform(unit));
    assert.equal(selectUnitProgress(phone.state, id).percent, 100);
    levels.push(selectLevel(phone.state));
  }
  await phone.settle();

  const { state } = await signedInPhone(world, login);
  assert.deepEqual(selectDeck(state), selectDeck(phone.state));
  assert.equal(selectDueCount(state), 20);
  assert.equal(selectUnitToContinue(state), undefined);
  assert.deepEqual(levels, [...Array(11).fill("A1"), ...Array(5).fill("A2")]);
  assert.equal(selectLevel(state), "A2");
});

test("the course's longest line, at 10 s a step, is mastered in at most 12 writes", async (t) => {
  const stepsOf = ({ line }) => line.chunks.length + line.exercises.length;
  const [{ unit, line }] = course.drafts
    .map(unitOf)
    .flatMap((each) => each.lines.map((one) => ({ unit: each, line: one })))
    .sort((a, b) => stepsOf(b) - stepsOf(a));
  const sayChunk = (chunk: string, chunkIndex: number) =>
    submitTake({
      unit,
      line,
      range: chunkRange(line.text_en, chunk),
      chunkIndex,
      samples: takeWorth(90),
    });
  const { world, server, phone } = await newLearner();
  const before = server.writes;

  for (const step of [
    ...line.chunks.map(sayChunk),
    sayLine(unit, line, 90),
    ...line.exercises.map(({ id }) => passExercise({ unit, line, exerciseId: id })),
  ]) {
    await phone.do(step);
    await world.wait(10_000);
  }

  assert.ok((await server.recordsOf("ana", "progress"))[0].mastered);
  t.diagnostic(`${server.writes - before} writes`);
  assert.ok(server.writes - before <= 12);
});
