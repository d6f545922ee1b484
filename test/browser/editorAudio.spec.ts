import { readFile } from "node:fs/promises";

import { joinTurns } from "@/audio/conversation";
import { speechLevel } from "@/audio/loudness";
import { decodeWav, encodeWav } from "@/audio/wav";

import { expect, say, silence, voiceOf } from "../support";
import {
  draftOf,
  field,
  fixture,
  goBack,
  group,
  openDraft,
  seedDraft,
  test,
  untilSaved,
  upload,
} from "../support/editor";
import { storedMedia } from "../support/emulators";
import { button } from "../support/lesson";
import { heading, text } from "../support/screens";

const fileOf = (name, mimeType, content) => ({ name, mimeType, buffer: Buffer.from(content) });

test("the booth replaces the coach in lines, chunks and words, and warns of a wrong take", async ({
  page,
  editor,
}) => {
  const draft = await seedDraft(editor);
  const [first, second] = draft.lines;
  await openDraft(page, editor, draft);
  await button(page, /^Cabina/).click();
  await button(page, "Coach Elena Grabadas: 0 de 2").click();

  await say(page, voiceOf(second));
  await expect(text(page, "El audio no coincide con el texto")).toBeVisible();
  await expect(button(page, "Usar de todos modos")).toBeVisible();
  await say(page, voiceOf(first));
  await expect(text(page, "Coincide con el texto.")).toBeVisible();
  await button(page, "Usar esta grabación").click();
  await expect(heading(page, second.text_en)).toBeVisible();
  await button(page, "Saltar esta línea").click();
  await expect(button(page, "Coach Elena Grabadas: 1 de 2")).toBeVisible();

  await expect(async () => {
    const { lines, media } = await draftOf(editor);
    expect(lines[0].coach_audio_url).toMatch(/^course\/uploads\/.+\.wav$/);
    expect(media.map(({ key }) => key)).toContain(lines[0].coach_audio_url);
    expect(lines[0].coach_timing.words).toHaveLength(5);
    expect(lines[0].chunk_clips).toEqual([]);
    expect(lines[0].words.filter((word) => word.audio_url)).toEqual([]);
    expect(lines[0].character_audio_url).toBe(first.character_audio_url);
    expect(lines[1]).toEqual(second);
  }).toPass({ timeout: 20_000 });
});

test("offline, the booth counts a kept take and goes on from the next line", async ({
  page,
  context,
  editor,
}) => {
  const draft = await seedDraft(editor);
  await openDraft(page, editor, draft);
  await button(page, /^Cabina/).click();
  await context.setOffline(true);
  await button(page, /^Coach Elena/).click();
  await say(page, voiceOf(draft.lines[0]));
  await expect(text(page, /^No pudimos compararla/)).toBeVisible();
  await button(page, "Usar esta grabación").click();
  await expect(heading(page, draft.lines[1].text_en)).toBeVisible();
  await button(page, "Cerrar").click();

  await button(page, "Coach Elena Grabadas: 1 de 2").click();
  await expect(heading(page, draft.lines[1].text_en)).toBeVisible();
});

test("a reworded line gets new word times from the audio that it has", async ({ page, editor }) => {
  const draft = await seedDraft(editor);
  await openDraft(page, editor, draft);
  await button(page, /^I'm a student/).click();
  await field(page, "Texto en inglés").fill("I'm a student of philosophy.");
  await goBack(page);

  await expect(button(page, /philosophy\. El audio no coincide$/)).toBeVisible();
  await expect(async () => {
    const line = (await draftOf(editor)).lines[1];
    expect(line.coach_audio_url).toBe(draft.lines[1].coach_audio_url);
    expect(line.coach_timing.words).toHaveLength(5);
    expect(line.character_timing.words).toHaveLength(5);
  }).toPass({ timeout: 20_000 });
});

test("WAV, MP3, M4A and Ogg at any rate give the same recording", async ({ page, editor }) => {
  const draft = await seedDraft(editor);
  await openDraft(page, editor, draft);
  await button(page, /^I'm a student/).click();

  const results = [];
  let line = draft.lines[1];
  for (const name of ["22k.wav", "44k-stereo.mp3", "48k-right-only.m4a", "32k.ogg"]) {
    const before = line.coach_audio_url;
    await upload(group(page, "Audio del coach"), fixture(`student-${name}`));
    await expect(async () => {
      line = (await draftOf(editor)).lines[1];
      expect(line.coach_audio_url).not.toBe(before);
      expect(line.coach_timing.words).toHaveLength(3);
    }).toPass({ timeout: 20_000, intervals: [250] });
    await expect(text(page, "El audio no coincide con el texto")).toBeHidden();
    const level = speechLevel(decodeWav(await storedMedia.readBytes(line.coach_audio_url)));
    results.push({ level, ...line.coach_timing });
  }

  const [wav, ...others] = results;
  for (const other of others) {
    expect(other.level).toBeCloseTo(wav.level, 2);
    expect(Math.abs(other.duration_ms - wav.duration_ms)).toBeLessThanOrEqual(40);
    expect(Math.abs(other.words[2].start_ms - wav.words[2].start_ms)).toBeLessThanOrEqual(40);
  }
});

test("a file that cannot be used is refused, and the form keeps its text", async ({
  page,
  editor,
}) => {
  const draft = await seedDraft(editor);
  const samples = decodeWav(await readFile(fixture("student-22k.wav")));
  const speech = encodeWav(joinTurns(Array(14).fill({ samples })).samples);
  const sound = await readFile(fixture("student-48k-right-only.m4a"));
  const cutVideo = (await readFile(fixture("coach.mp4"))).subarray(0, 60);
  await openDraft(page, editor, draft);
  await button(page, /^I'm a student/).click();
  await field(page, "Traducción").fill("Yo soy estudiante.");
  await button(page, /^Videos/).click();

  const [audio, video] = [group(page, "Audio del coach"), group(page, "Video del coach")];
  for (const [into, file, message] of [
    [audio, fileOf("empty.wav", "audio/wav", ""), "está vacío"],
    [audio, fileOf("notes.mp3", "audio/mpeg", "Not audio"), "WAV, MP3, M4A, Ogg."],
    [audio, fileOf("big.wav", "audio/wav", silence(330_000)), "pesa más de 10 MB"],
    [audio, fileOf("broken.ogg", "audio/ogg", "OggS and no more"), "WAV, MP3, M4A, Ogg."],
    [audio, fileOf("quiet.wav", "audio/wav", silence(2000)), "no se oye nada"],
    [audio, fileOf("long.wav", "audio/wav", speech), "más de 15 segundos"],
    [video, fileOf("sound.mp4", "video/mp4", sound), "MP4, MOV."],
    [video, fileOf("empty.mp4", "video/mp4", ""), "está vacío"],
    [video, fileOf("cut.mp4", "video/mp4", cutVideo), "MP4, MOV."],
  ]) {
    await upload(into, file);
    await expect(into.getByRole("alert"), file.name).toContainText(message);
  }

  await expect(field(page, "Traducción")).toHaveValue("Yo soy estudiante.");
  await untilSaved(page);
  expect((await draftOf(editor)).media).toEqual(draft.media);
});

test.describe("without a MediaStore", () => {
  test.use({ standIns: false });

  test("the editor says up front that uploads are unavailable", async ({ page, editor }) => {
    await openDraft(page, editor, await seedDraft(editor));
    await button(page, /^I'm a student/).click();
    await expect(group(page, "Audio del coach")).toContainText("no puede subir archivos");
    await expect(button(page, "Subir archivo")).toBeHidden();
    await goBack(page);
    await goBack(page);
    await expect(text(page, "Esta versión no puede subir archivos")).toBeVisible();
  });
});
