import { readFile } from "node:fs/promises";

import { speechLevel } from "@/audio/loudness";
import { sampleCount } from "@/audio/samples";
import { decodeWav, encodeWav } from "@/audio/wav";
import { withoutEmphasis } from "@/rules/emphasis";

import { course, expect, mediaFile, recordButton, say, silence, test, voiceOf } from "../support";
import { admin, signedInClient, storedMedia } from "../support/emulators";
import { button } from "../support/lesson";
import { choosePart, linesOf, savePerformance, takeTurns, turnCard } from "../support/perform";
import { episode, heading, text } from "../support/screens";

const [unit] = course.units;
const bensLines = linesOf(unit, "ben");

const performancesOf = async (uid) =>
  (await admin.db.collection(`users/${uid}/performances`).get()).docs.map((doc) => doc.data());

async function startAs(page, name) {
  await episode(page, 1).click();
  await button(page, "Actuar").click();
  await choosePart(page, name);
}

async function share(page) {
  const download = page.waitForEvent("download");
  await button(page, "Compartir").click();
  const file = await download;
  return { name: file.suggestedFilename(), wav: await readFile(await file.path()) };
}

test("acceptance 2: Perform waits until every line is mastered", async ({ page, signInAs }) => {
  await signInAs({ linesMastered: unit.lines.length - 1 });
  await episode(page, 1).click();
  await expect(button(page, "Actuar")).toBeDisabled();
  await expect(text(page, "Domina todas las líneas")).toBeVisible();

  await page.goto(`/episodio/${unit.id}/actuar?partId=ben`);
  await expect(heading(page, "Domina todas las líneas")).toBeVisible();
});

test("acceptance 8: performing as Ben saves the conversation and opens unit 2", async ({
  page,
  signInAs,
}) => {
  const account = await signInAs({ linesMastered: "all" });
  await startAs(page, "Ben");
  await takeTurns(page, bensLines, (line) => mediaFile(line.coach_audio_url));
  await savePerformance(page);
  await expect(text(page, withoutEmphasis(unit.teaser_es))).toBeVisible();

  await test.step("the shared file holds each line in order, in the right voice", async () => {
    const { name, wav } = await share(page);
    expect(name).toBe("Tu Turno - Is this seat free - Ben.wav");
    const [performance] = await performancesOf(account.uid);
    expect(wav.equals(await storedMedia.readBytes(performance.audio_url))).toBe(true);

    const { call } = await signedInClient(account);
    const samples = decodeWav(wav);
    for (const [index, line] of unit.lines.entries()) {
      const { start_ms, end_ms } = performance.line_times[index];
      const turn = samples.subarray(sampleCount(start_ms), sampleCount(end_ms));
      const take = { unit_id: unit.id, line_id: line.id, range: null, draft: false };
      const wav_base64 = Buffer.from(encodeWav(turn)).toString("base64");
      expect((await call("scoreTake", { ...take, wav_base64 })).score).toBeGreaterThanOrEqual(70);
      expect(speechLevel(turn)).toBeCloseTo(0.1, 1.7);

      const actor = decodeWav(await readFile(voiceOf(line)));
      const isActorsVoice = actor.subarray(0, -20).every((sample, at) => sample === turn[at]);
      expect(isActorsVoice).toBe(line.character_id === "ana");
    }
  });

  await test.step("a fact about Ben is revealed", async () => {
    const fact = unit.facts.find(({ character_id }) => character_id === "ben");
    await button(page, /^Ahora sabes de Ben/).click();
    await expect(heading(page, "Lo que sabes de Ben")).toBeVisible();
    await expect(text(page, withoutEmphasis(fact.text_es))).toBeVisible();
  });

  await page.goto("/");
  await expect(episode(page, 1)).toHaveAccessibleName(/100%$/);
  await expect(episode(page, 2)).toHaveAccessibleName(/ 0%$/);
  await episode(page, 1).click();
  await button(page, /^Ahora actúa como Ana/).click();
  await expect(turnCard(page)).toContainText(unit.lines[0].text_en);
});

test("acceptance 9: a performance made offline is saved, then uploaded", async ({
  page,
  context,
  signInAs,
}) => {
  const { uid } = await signInAs({ linesMastered: "all" });
  await startAs(page, "Ben");
  await expect(recordButton(page)).toBeVisible();
  await context.setOffline(true);
  await takeTurns(page, bensLines);
  await savePerformance(page);
  expect(decodeWav((await share(page)).wav).length).toBeGreaterThan(sampleCount(10_000));
  await expect(text(page, "Guardada")).toBeVisible();
  expect(await performancesOf(uid)).toEqual([]);

  await context.setOffline(false);
  await expect(text(page, "Subida")).toBeVisible();
  await expect.poll(() => performancesOf(uid)).toMatchObject([{ status: "uploaded" }]);
  expect(await storedMedia.list(`users/${uid}`)).toHaveLength(1);
});

test("a turn must hold sound, can be retaken, and survives a kill", async ({ page, signInAs }) => {
  const [first, second] = linesOf(unit, "ana");
  await signInAs({ linesMastered: "all" });
  await startAs(page, "Ana");
  await say(page, silence(800));
  await expect(text(page, "No te escuchamos, intenta otra vez")).toBeVisible();

  await takeTurns(page, [first]);
  // A take of the second line is under way, and must not be kept for the first.
  await expect(turnCard(page)).toContainText(second.text_en);
  await recordButton(page).press("Enter");
  await expect(button(page, "Grabar: terminar")).toBeVisible();
  await button(page, "Repetir tu línea 1").click();
  await expect(button(page, "Grabar")).toBeVisible();
  await takeTurns(page, [first]);
  await expect(turnCard(page)).toContainText(second.text_en);

  await page.goto("/");
  await button(page, /^Continuar/).click();
  await page.getByRole("radio", { name: "Solo el español" }).click();
  await button(page, "Ana Sigue donde ibas: 1 de 5").click();
  await expect(turnCard(page)).toContainText(second.text_es);
  await expect(turnCard(page)).not.toContainText(second.text_en);
  await button(page, "Ver la línea").click();
  await expect(turnCard(page)).toContainText(second.text_en);
});

test.describe("with the microphone denied", () => {
  test.use({ permissions: [] });

  test("Perform explains and offers the settings", async ({ page, signInAs }) => {
    await signInAs({ linesMastered: "all" });
    await startAs(page, "Ana");
    await recordButton(page).click();
    await expect(button(page, "Abrir ajustes")).toBeVisible();
    await button(page, "Volver al episodio").click();
    await expect(button(page, "Actuar")).toBeVisible();
  });
});
