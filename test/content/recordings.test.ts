import assert from "node:assert/strict";
import { cpSync, existsSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { speechLevel } from "@/audio/loudness";
import { sampleCount } from "@/audio/samples";
import { decodeWav, encodeWav } from "@/audio/wav";

import { assembleLine } from "../../scripts/course/assemble/line";
import { stageLine } from "../../scripts/course/assemble/stage";
import { readBuiltCourse } from "../../scripts/course/builtCourse";
import { decodeClip } from "../../scripts/course/media/decode";
import { Shelf } from "../../scripts/course/media/shelf";
import { createStudio } from "../../scripts/course/media/studio";
import { builtPaths, CONTENT, mediaPath } from "../../scripts/course/paths";
import { readCourse } from "../../scripts/course/source/readCourse";
import { contentWith, SAMPLE_UNIT } from "./sampleCourse";

const source = readCourse(CONTENT);
const [unit] = source.units;
const [built] = readBuiltCourse(CONTENT).drafts;
const [synthetic, otherLine] = built.lines;

/** Another voice than the character's, quiet and with a second of silence at each end. */
async function takeOf(line) {
  const voice = await decodeClip(mediaPath(CONTENT, line.coach_audio_url));
  const samples = new Int16Array(voice.length + sampleCount(2000));
  samples.set(
    voice.map((sample) => sample / 4),
    sampleCount(1000),
  );
  return encodeWav(samples);
}

/** Builds the course's first line in a copy of its unit that has this recording. */
async function buildWith(t, recording) {
  const content = contentWith(t);
  cpSync(builtPaths(CONTENT).timings, builtPaths(content).timings);
  for (const { key } of built.media) cpSync(mediaPath(CONTENT, key), mediaPath(content, key));
  writeFileSync(path.join(content, `${unit.lines[0].id}.character.wav`), recording);
  const schedule = t.mock.fn((make) => make());
  const shelf = new Shelf(content, schedule);
  const line = await assembleLine(
    stageLine(unit.lines[0], { ...unit, folder: content }, createStudio(shelf, source)),
  );
  return { line, shelf, content, filesMade: schedule.mock.callCount() };
}

test("a recording replaces its own clip and no other, trimmed, evened and timed", async (t) => {
  const { line, shelf, content, filesMade } = await buildWith(t, await takeOf(synthetic));
  const { character_audio_url, character_timing } = line;
  assert.equal(filesMade, 1);
  assert.deepEqual(line, { ...synthetic, character_audio_url, character_timing });
  assert.equal(speechLevel(decodeWav(shelf.read(character_audio_url))).toFixed(2), "0.10");
  synthetic.coach_timing.words.forEach(({ start_ms }, i) => {
    assert.ok(Math.abs(character_timing.words[i].start_ms - start_ms) < 160, `word ${i}`);
  });

  shelf.sweep();
  assert.ok(existsSync(mediaPath(content, character_audio_url)));
  assert.ok(!existsSync(mediaPath(content, synthetic.character_audio_url)));
});

test("a recording that cannot serve is refused by name", async (t) => {
  const refused = (recording, cause) =>
    assert.rejects(buildWith(t, recording), new RegExp(`character\\.wav: ${cause}`));
  await refused("ID3 and then an MP3", "this is not a PCM or 32-bit float WAV file");
  await refused(encodeWav(new Int16Array(sampleCount(2000))), "the recording is silent");
  await refused(await takeOf(otherLine), "the recording does not seem to say");
});

test("a recording named for no line is a mistake", (t) => {
  const content = contentWith(t, SAMPLE_UNIT);
  writeFileSync(path.join(content, "units/1/student.coach.wav"), "");
  writeFileSync(path.join(content, "units/1/student.m4a"), "");
  assert.throws(
    () => readCourse(content),
    /^[^\n]*unit\.yaml:16: the recording student\.m4a belongs to no line[^\n]*$/,
  );
});
