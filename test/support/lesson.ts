import { expect, type Page } from "@playwright/test";

import { sampleCount } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { coachClip } from "@/components/audio/lineClips";
import type { Exercise, Line } from "@/data/line";
import type { WordRange } from "@/data/scoring";
import { drillSteps } from "@/rules/drill";
import { closesScene } from "@/rules/lessonOrder";

import type { AccountState } from "../../dev/seed/account";
import { decodeClip } from "../../scripts/course/media/decode";
import { mediaFile, voiceOf } from "./course";
import { newAccount, signIn } from "./fixtures";
import { say } from "./microphone";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** The words that the drill is asking for. */
export const drillPrompt = (page: Page, text: string) =>
  page.getByRole("group", { name: text, exact: true });

/** A recording of some of a shipped line's words, for `say`. */
export async function voiceOfWords(line: Line, range: WordRange) {
  const { key, span } = coachClip(line, range).sound;
  const samples = await decodeClip(mediaFile(key));
  return encodeWav(
    span ? samples.subarray(sampleCount(span.start_ms), sampleCount(span.end_ms)) : samples,
  );
}

/** From the course map into the lesson that «Continuar» points at. */
export async function resumeLesson(page: Page) {
  await button(page, /Continuar/).click();
}

/** Opens a line of unit 1 as a new learner who has mastered the lines before it. */
export async function openLesson(page: Page, line: Line, state: AccountState = {}) {
  await signIn(page, await newAccount({ linesMastered: line.order - 1, ...state }));
  await resumeLesson(page);
  await expect(page.getByRole("heading", { name: line.text_en })).toBeVisible();
}

/** Says every step from the one on screen to the full line, and goes on to the exercises. */
export async function passDrill(page: Page, line: Line, voice = voiceOf(line)) {
  await expect(page.getByRole("heading", { name: "Escucha y repite" })).toBeVisible();
  const startsAtFullLine = await drillPrompt(page, line.text_en).isVisible();
  for (const { text, range } of drillSteps(line).slice(startsAtFullLine ? -1 : 0)) {
    await expect(drillPrompt(page, text)).toBeVisible();
    await say(page, range ? await voiceOfWords(line, range) : voice);
  }
  await expect(page.getByText("¡Aprobado!")).toBeVisible();
  await button(page, "Continuar").click();
}

export async function answer(page: Page, { choices }: Pick<Exercise, "choices">, given: string) {
  if (choices) await page.getByRole("radio", { name: given, exact: true }).click();
  else await page.getByRole("textbox", { name: "Tu respuesta" }).fill(given);
  await button(page, "Comprobar").click();
}

export async function passExercises(page: Page, exercises: Pick<Exercise, "choices" | "answer">[]) {
  for (const exercise of exercises) {
    await answer(page, exercise, exercise.answer);
    await expect(page.getByText("¡Correcto!")).toBeVisible();
    await button(page, "Continuar").click();
  }
}

/**
 * Takes a line from its lesson to its mastery mark, aloud. For a line that is not shipped,
 * give its `voice` and only `text_en`, `exercises` and empty `chunks`.
 */
export async function masterLine(page: Page, line: Line, voice = voiceOf(line)) {
  await expect(page.getByRole("heading", { name: line.text_en })).toBeVisible();
  await button(page, "Practicar").click();
  await passDrill(page, line, voice);
  await passExercises(page, line.exercises);
  await expect(page.getByRole("heading", { name: "¡Línea dominada!" })).toBeVisible();
}

/** From a line's mastery mark to the next line's lesson or, after the last, to Perform. */
export async function leaveLine(page: Page, line: Pick<Line, "order">) {
  if (closesScene(line)) await button(page, "Oír tu escena").click();
  await button(page, /^(Siguiente línea|Actuar la conversación)$/).click();
}
