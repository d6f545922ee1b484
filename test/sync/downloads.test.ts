import assert from "node:assert/strict";
import { test } from "node:test";

import { setPreferences } from "@/state/device/thunks";
import {
  selectDownloadedBytes,
  selectDownloadFailure,
  selectDownloadStatus,
} from "@/state/downloads/selectors";
import {
  downloadOnMobileData,
  downloadUnits,
  freeSpace,
  measureSpace,
  removeDownloads,
} from "@/state/downloads/thunks";

import { CLIP_BYTES, smallUnit, UNITS } from "./support/course";
import { newLearner, perform } from "./support/learner";
import type { Phone } from "./support/phone";

const [unit, nextUnit] = UNITS;

const statusOn = (phone: Phone, id = unit.id) => selectDownloadStatus(phone.state, id);
const withPrefix = (names: Iterable<string>, prefix: string) =>
  [...names].flatMap((name) => (name.startsWith(prefix) ? name.slice(prefix.length) : [])).sort();
const fetched = (phone: Phone) => withPrefix(phone.requests, "fetch ");
const held = (phone: Phone) => withPrefix(phone.disk.files.keys(), "store/");
const keysOf = ({ media }) => media.map(({ key }) => key).sort();

test("a unit comes three files at once, and then plays offline", async () => {
  const { world, phone } = await newLearner();
  await phone.do(downloadUnits([unit.id]));
  await world.until(() => fetched(phone).length > 0);
  assert.deepEqual([statusOn(phone), fetched(phone).length], ["downloading", 3]);
  await world.until(() => selectDownloadedBytes(phone.state, unit.id) === 3 * CLIP_BYTES);
  await phone.settle();

  phone.connect("none");
  await phone.launch();
  assert.equal(statusOn(phone), "done");
  for (const key of keysOf(unit)) assert.ok(await phone.services.media.source(key));
});

test("a story's download leaves out what is behind the paywall", async () => {
  const { phone } = await newLearner();
  await phone.do(downloadUnits(UNITS.map(({ id }) => id)));
  await phone.settle();
  assert.deepEqual(
    UNITS.map(({ id }) => statusOn(phone, id)),
    ["done", "done", "none"],
  );
});

test("a download goes on after a restart with the files that it lacks", async () => {
  const { world, phone } = await newLearner();
  await phone.do(downloadUnits([unit.id]));
  await world.until(() => held(phone).length === 3);
  phone.requests = [];
  await phone.launch();
  await phone.settle();
  assert.deepEqual([statusOn(phone), fetched(phone).length], ["done", 2]);
});

test("leaving Wi-Fi pauses a download until mobile data is allowed", async () => {
  const { world, phone } = await newLearner();
  await phone.do(downloadUnits([unit.id]));
  await world.until(() => fetched(phone).length > 0);
  phone.connect("cellular");
  await phone.settle();
  assert.deepEqual([statusOn(phone), fetched(phone).length], ["waiting_for_wifi", 3]);

  await phone.do(setPreferences({ wifiOnly: false }));
  await phone.settle();
  assert.equal(statusOn(phone), "done");
});

test("leave to use mobile data covers that one download", async () => {
  const { world, phone } = await newLearner();
  phone.connect("cellular");
  await phone.do(downloadOnMobileData([unit.id]));
  await phone.settle();
  assert.equal(statusOn(phone), "done");

  world.units[0] = smallUnit(1, { revision: 2 });
  await phone.sync();
  assert.equal(statusOn(phone), "waiting_for_wifi");
});

test("cancelling removes a unit's files, but not those that another download needs", async () => {
  const { world, phone } = await newLearner();
  await phone.do(downloadUnits([unit.id, nextUnit.id]));
  await world.until(() => statusOn(phone, nextUnit.id) === "downloading");
  await phone.do(removeDownloads([nextUnit.id]));
  await phone.settle();
  assert.equal(statusOn(phone, nextUnit.id), "none");
  assert.deepEqual(held(phone), keysOf(unit));
});

test("a download that is cancelled and asked for again ends whole", async () => {
  const { world, phone } = await newLearner();
  phone.latencyOf = () => 200;
  await phone.do(downloadUnits([unit.id]));
  await world.until(() => held(phone).length === 3);
  await phone.do(removeDownloads([unit.id]));
  await phone.do(downloadUnits([unit.id]));
  await phone.settle();
  assert.deepEqual([statusOn(phone), held(phone)], ["done", keysOf(unit)]);
});

test("when the disk fills, a download says so and waits to be asked again", async () => {
  const { world, phone } = await newLearner();
  phone.disk.hasRoomFor = () => held(phone).length < 2;
  await phone.do(downloadUnits([unit.id]));
  await phone.settle();
  phone.requests = [];
  await world.wait(60_000);
  assert.equal(selectDownloadFailure(phone.state, unit.id), "storage_full");
  assert.deepEqual([statusOn(phone), fetched(phone)], ["failed", []]);

  phone.disk.hasRoomFor = () => true;
  await phone.do(downloadUnits([unit.id]));
  await phone.settle();
  assert.equal(statusOn(phone), "done");
});

test("a republished unit fetches only what changed, and drops what it replaced", async () => {
  const { world, phone } = await newLearner();
  await phone.do(downloadUnits([unit.id]));
  await phone.settle();
  const media = [{ key: "course/retake.mp3", bytes: CLIP_BYTES }, ...unit.media.slice(1)];
  world.units[0] = smallUnit(1, { revision: 2, media });
  phone.requests = [];
  await phone.sync();
  assert.deepEqual(fetched(phone), ["course/retake.mp3"]);
  assert.deepEqual([statusOn(phone), held(phone)], ["done", keysOf({ media })]);
});

test("freeing space removes downloads and played clips, and keeps the learner's recordings", async () => {
  const { phone } = await newLearner();
  await phone.do(downloadUnits([unit.id]));
  await phone.do((_dispatch, _getState, { media }) => media.source("course/played.mp3"));
  await phone.do(perform(unit));
  await phone.settle();
  assert.deepEqual(await phone.do(measureSpace()), { downloads: 6 * CLIP_BYTES, recordings: 50 });

  await phone.do(freeSpace());
  assert.deepEqual(await phone.do(measureSpace()), { downloads: 0, recordings: 50 });
  assert.deepEqual([statusOn(phone), held(phone)], ["none", []]);
});

test("a unit whose media is inside the app is ready offline unasked", async () => {
  const { phone } = await newLearner({ isInApp: (key) => !key.includes("u2") });
  assert.deepEqual([statusOn(phone), statusOn(phone, nextUnit.id)], ["included", "none"]);
  assert.deepEqual(fetched(phone), []);
});
