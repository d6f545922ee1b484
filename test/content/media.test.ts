import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { before, test } from "node:test";

import sharp from "sharp";

import { speechLevel } from "@/audio/loudness";
import { durationMs } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { MOODS } from "@/data/line";
import { mediaPlayedBy } from "@/rules/publishingUnit";

import { readBuiltCourse } from "../../scripts/course/builtCourse";
import { decodeClip } from "../../scripts/course/media/decode";
import { builtPaths, CONTENT, mediaPath } from "../../scripts/course/paths";
import { assertEach } from "./assertEach";

const { characters, drafts: units } = readBuiltCourse(CONTENT);
const lines = units.flatMap((unit) => unit.lines);
const pathOf = (key) => mediaPath(CONTENT, key);

const decoded = new Map();
before(async () => {
  const keys = new Set([
    ...units.flatMap(mediaPlayedBy),
    ...characters.map((one) => one.voice_sample_url),
  ]);
  for (const key of keys)
    if (!key.endsWith(".mp4")) decoded.set(key, await decodeClip(pathOf(key)));
});

test("a unit lists every file that it plays with its size, and is at most 3 MB", () => {
  for (const unit of units) {
    assert.deepEqual(
      unit.media,
      mediaPlayedBy(unit).map((key) => ({ key, bytes: statSync(pathOf(key)).size })),
    );
  }
  assertEach(units, (unit) => unit.media.reduce((sum, { bytes }) => sum + bytes, 0) <= 3_000_000);
});

test("the app carries all of the free units, and no paid unit's dialogue", () => {
  const bundled = readFileSync(builtPaths(CONTENT).bundled, "utf8");
  assertEach(units, (unit) =>
    unit.is_free
      ? unit.media.every(({ key }) => bundled.includes(key))
      : !bundled.includes(unit.dialogue_audio_url),
  );
});

test("every clip is within 1.5 dB of the course's loudness", () => {
  const clips = Array.from(decoded, ([id, samples]) => ({
    id,
    dB: 20 * Math.log10(speechLevel(samples)),
  }));
  assertEach(clips, ({ dB }) => Math.abs(dB + 20) < 1.5);
});

test("no single syllable blares over the rest of a line or chunk", () => {
  const clips = lines.flatMap((line) => [
    { id: line.coach_audio_url, ...line.coach_timing },
    { id: line.character_audio_url, ...line.character_timing },
    ...line.chunk_clips.map((chunk) => ({ id: chunk.audio_url, ...chunk.timing })),
  ]);
  assertEach(clips, ({ peaks }) => peaks.filter((peak) => peak >= 25).length >= peaks.length / 4);
});

test("a clip lasts as long as its timing says, and its words follow each other within it", () => {
  const heard = lines
    .flatMap((line) => line.exercises)
    .filter(({ type }) => ["dictation", "voice_identify"].includes(type));
  const clips = [
    ...lines.map((line) => ({ id: line.coach_audio_url, ...line.coach_timing })),
    ...lines.map((line) => ({ id: line.character_audio_url, ...line.character_timing })),
    ...lines
      .flatMap((line) => line.chunk_clips)
      .map((clip) => ({ id: clip.audio_url, ...clip.timing })),
    ...heard.map((exercise) => ({ id: exercise.audio_url, ...exercise.audio_timing })),
  ];
  assertEach(
    clips,
    ({ id, duration_ms }) => Math.abs(durationMs(decoded.get(id)) - duration_ms) <= 40,
  );
  assertEach(clips, ({ words, duration_ms }) =>
    words.every(
      ({ start_ms, end_ms }, i) =>
        start_ms < end_ms && end_ms <= (words[i + 1]?.start_ms ?? duration_ms),
    ),
  );
});

test("a character's line is a WAV in the format of the learner's takes", () => {
  assertEach(lines, ({ character_audio_url: key }) =>
    readFileSync(pathOf(key)).equals(encodeWav(decoded.get(key))),
  );
});

test("a dialogue has a span as long as each of its lines", () => {
  assertEach(units, (unit) =>
    unit.dialogue_times.every(
      ({ start_ms, end_ms }, i) => end_ms - start_ms === unit.lines[i].character_timing.duration_ms,
    ),
  );
  assertEach(
    units,
    (unit) => unit.dialogue_times.at(-1).end_ms < durationMs(decoded.get(unit.dialogue_audio_url)),
  );
});

/** The outermost boxes of an MP4, in order. */
function boxesOf(bytes) {
  const boxes = new Map();
  let at = 0;
  while (at < bytes.length) {
    const size = bytes.readUInt32BE(at);
    assert.ok(size >= 8);
    boxes.set(bytes.toString("latin1", at + 4, at + 8), bytes.subarray(at + 8, (at += size)));
  }
  assert.equal(at, bytes.length);
  return boxes;
}

test("a video is 20 to 45 s of H.264 and AAC, at most 600 KB, with its index first", () => {
  for (const line of lines.filter(({ grammar_video_url }) => grammar_video_url)) {
    const bytes = readFileSync(pathOf(line.grammar_video_url));
    const boxes = boxesOf(bytes);
    const header = boxesOf(boxes.get("moov")).get("mvhd");
    const ms = (1000 * header.readUInt32BE(16)) / header.readUInt32BE(12);
    assert.deepEqual([...boxes.keys()], ["ftyp", "moov", "free", "mdat"]);
    assert.ok(
      ["avc1", "mp4a"].every((codec) => boxes.get("moov").includes(codec)),
      line.id,
    );
    assert.ok(ms >= 20_000 && ms <= 45_000, `${line.id} lasts ${ms} ms`);
    assert.ok(Math.abs(ms - line.grammar_video_ms) < 200, line.id);
    assert.ok(bytes.length <= 600_000, `${line.id} has ${bytes.length} bytes`);
  }
});

test("each character has a cut-out portrait in every mood", async () => {
  for (const { id, mood_photo_urls } of characters) {
    for (const mood of MOODS) {
      const { data, info } = await sharp(pathOf(mood_photo_urls[mood]))
        .raw()
        .toBuffer({ resolveWithObject: true });
      const alphaAt = (x, y) => data[(y * info.width + x) * 4 + 3];
      assert.deepEqual(
        [info.width, info.height, alphaAt(0, 0), alphaAt(256, 511)],
        [512, 512, 0, 255],
        `${id}, ${mood}`,
      );
    }
  }
});
