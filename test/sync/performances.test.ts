import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeWav } from "@/audio/wav";
import { selectUnitAccess } from "@/state/course/selectors";
import { keepTurn } from "@/state/performances/recital";
import { selectPerformances, selectRecital } from "@/state/performances/selectors";
import { prepareShare } from "@/state/performances/sharing";
import { deletePerformance, loadPerformanceFile } from "@/state/performances/thunks";
import { selectWaiting } from "@/state/sync/selectors";

import { UNITS } from "./support/course";
import { master, newLearner, perform, signedInPhone } from "./support/learner";
import type { Phone } from "./support/phone";

const [unit, nextUnit] = UNITS;
const [line] = unit.lines;

const statusOn = (phone: Phone) => selectPerformances(phone.state)[0].status;
const samplesAt = (phone: Phone, path: string) => [...decodeWav(phone.disk.files.get(path))];
const recordings = (phone: Phone) => [...phone.disk.files.keys()].filter((p) => p.endsWith(".wav"));
const slowUploads = { latencyOf: (name: string) => (name === "put" ? 20_000 : 20) };
const turn = (sample: number, characterId = "ana") =>
  keepTurn({ unitId: unit.id, characterId, lineId: line.id, samples: Int16Array.of(sample) });

test("a performance goes from saved to uploading to uploaded, and plays on a new device", async () => {
  const { world, login, phone } = await newLearner();
  phone.connect("none");
  const performance = await phone.do(perform(unit));
  await world.wait(5_000);
  assert.equal(statusOn(phone), "saved");

  phone.connect("cellular");
  await world.until(() => statusOn(phone) === "uploading");
  await phone.settle();
  assert.equal(statusOn(phone), "uploaded");

  const tablet = await signedInPhone(world, login);
  assert.deepEqual(samplesAt(tablet, await tablet.do(loadPerformanceFile(performance))), [1, 2, 3]);
});

test("a slow upload holds up neither progress nor Share", async () => {
  const { server, login, phone } = await newLearner(slowUploads);
  const performance = await phone.do(perform(unit));
  await master(phone, unit, line);
  assert.deepEqual(samplesAt(phone, await phone.do(prepareShare(performance))), [1, 2, 3]);
  assert.equal(statusOn(phone), "uploading");
  assert.ok((await server.recordsOf(login.uid, "progress"))[0].mastered);
});

test("Share uploads at once, even while the uploader is backing off", async () => {
  const { world, phone } = await newLearner();
  phone.repliesToLose = Infinity;
  const performance = await phone.do(perform(unit));
  await world.wait(500);
  assert.equal(statusOn(phone), "saved");
  phone.repliesToLose = 0;
  await phone.do(prepareShare(performance));
  assert.equal(statusOn(phone), "uploaded");
});

test("without a MediaStore a performance stays saved and playable", async () => {
  const { phone } = await newLearner({ hasMediaStore: false });
  const performance = await phone.do(perform(unit));
  await phone.do(prepareShare(performance));
  await phone.sync();
  assert.equal(statusOn(phone), "saved");
  assert.deepEqual(samplesAt(phone, await phone.do(loadPerformanceFile(performance))), [1, 2, 3]);
});

for (const where of ["the same phone", "another device"]) {
  test(`deleting mid-upload on ${where} removes the media and relocks nothing`, async () => {
    const { world, login, phone } = await newLearner(slowUploads);
    const { id } = await phone.do(perform(unit));
    await world.until(() => phone.requests.includes("put"));
    const device = where === "the same phone" ? phone : await signedInPhone(world, login);
    await device.do(deletePerformance(id));
    await world.wait(40_000);

    assert.deepEqual([...world.media.keys(), ...recordings(phone)], []);
    assert.deepEqual(selectPerformances(phone.state), []);
    assert.equal(selectUnitAccess(phone.state, nextUnit.id).kind, "open");
  });
}

test("deleting a performance also removes the copy that was shared", async () => {
  const { phone } = await newLearner();
  const performance = await phone.do(perform(unit));
  await phone.do(prepareShare(performance));
  await phone.do(deletePerformance(performance.id));
  await phone.settle();
  assert.deepEqual(recordings(phone), []);
});

test("only the device that holds a performance counts it as waiting to be sent", async () => {
  const { world, login, phone } = await newLearner(slowUploads);
  await phone.do(perform(unit));
  await world.until(() => phone.requests.includes("put"));
  const tablet = await signedInPhone(world, login);
  assert.equal(statusOn(tablet), "saved");
  assert.deepEqual(
    [phone, tablet].map(({ state }) => selectWaiting(state).performances),
    [1, 0],
  );
});

test("a Perform that a kill interrupts keeps its turns until it is saved", async () => {
  const { phone } = await newLearner();
  for (const take of [turn(6, "ben"), turn(7), turn(8)]) await phone.do(take);
  await phone.launch();
  const { character_id, turns } = selectRecital(phone.state, unit.id);
  assert.equal(character_id, "ana");
  assert.deepEqual(recordings(phone), [turns[line.id]]);
  assert.deepEqual(samplesAt(phone, turns[line.id]), [8]);

  const performance = await phone.do(perform(unit));
  assert.equal(selectRecital(phone.state, unit.id), undefined);
  assert.deepEqual(recordings(phone), [await phone.do(loadPerformanceFile(performance))]);
});

test("when the disk fills during a performance, its turns stay for another try", async () => {
  const { phone } = await newLearner();
  const path = await phone.do(turn(7));
  phone.disk.hasRoomFor = () => false;
  await assert.rejects(phone.do(turn(8)), { kind: "storage_full" });
  await assert.rejects(phone.do(perform(unit)), { kind: "storage_full" });

  assert.deepEqual(selectPerformances(phone.state), []);
  assert.deepEqual(selectRecital(phone.state, unit.id).turns, { [line.id]: path });
  assert.deepEqual(recordings(phone), [path]);
  assert.equal(selectUnitAccess(phone.state, nextUnit.id).kind, "locked");
});
