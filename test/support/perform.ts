import { expect, type Page } from "@playwright/test";

import type { Line } from "@/data/line";

import { voiceOf } from "./course";
import { button } from "./lesson";
import { say } from "./microphone";

export const choosePart = (page: Page, name: string) =>
  button(page, new RegExp(`^${name} (\\d+ línea|Sigue)`)).click();

export const turnCard = (page: Page) => page.getByRole("status").filter({ hasText: "Tu turno" });

/** Says each of the learner's lines when the scene reaches it. */
export async function takeTurns(
  page: Page,
  lines: Line[],
  voice: (line: Line) => unknown = voiceOf,
) {
  for (const line of lines) {
    await expect(turnCard(page)).toContainText(line.text_en, { timeout: 60_000 });
    await say(page, await voice(line));
  }
}

export async function savePerformance(page: Page) {
  await button(page, "Guardar actuación").click({ timeout: 60_000 });
  await expect(button(page, "Escuchar tu actuación")).toBeVisible();
}

export const linesOf = (unit: { lines: Line[] }, characterId: string) =>
  unit.lines.filter((line) => line.character_id === characterId);
