import { drillSteps } from "@/rules/drill";

import { course, expect, say, test } from "../support";
import {
  answer,
  button,
  drillPrompt,
  masterLine,
  openLesson,
  passExercises,
  resumeLesson,
  voiceOfWords,
} from "../support/lesson";

const { lines } = course.units[0];

test("acceptance 3: the breakdown shows each word's gloss and play button", async ({ page }) => {
  const [line] = lines;
  await openLesson(page, line);
  await expect(page.getByText(line.text_es)).toBeVisible();
  await button(page, "Desglosar").click();

  const rows = page.getByRole("dialog").getByRole("listitem");
  await expect(rows).toHaveCount(line.words.length);
  for (const { position, text, gloss_es, phonetic } of line.words) {
    await expect(rows.nth(position)).toContainText(`${text}${gloss_es}/${phonetic}/`);
    await rows
      .nth(position)
      .getByRole("button", { name: `Oír «${text}»` })
      .click();
  }

  await button(page, /^\/ðɪs\//).click();
  await expect(page.getByText("La «d» de «cada», con la lengua entre los dientes.")).toBeVisible();

  await button(page, "Buscar «Is» en el diccionario").click();
  const entry = page.getByRole("status").filter({ hasText: "Diccionario · Is" });
  await expect(entry).toContainText("También: es");
  await expect(entry).toContainText("this is my bag.");
  await expect(page.getByText("No se pudo reproducir el audio.")).toBeHidden();
});

test("a grammar video plays", async ({ page }) => {
  const line = lines.find(({ grammar_video_url }) => grammar_video_url);
  await openLesson(page, line);
  await button(page, /^Video/).click();
  const video = page.getByRole("dialog").locator("video");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
  expect(await video.evaluate((element) => element.videoWidth)).toBeGreaterThan(0);
  await expect(page.getByRole("progressbar", { name: "Cargando…" })).toBeHidden();
  await button(page, "Volver a la lección").click();
  await expect(video).toHaveCount(0);
});

test("acceptance 6: dictation forgives the full stop, but not «Im student»", async ({ page }) => {
  const line = lines.find(({ text_en }) => text_en === "I'm a student.");
  const [dictation, ...others] = line.exercises;
  await openLesson(page, line);
  await button(page, "Practicar").click();
  await button(page, "Ahora no puedo hablar").click();

  await answer(page, dictation, "Im student");
  await expect(page.getByRole("alert")).toContainText(/Casi.*I'm a student\..*apóstrofo/);
  await button(page, "Continuar").click();
  await passExercises(page, others);
  await answer(page, dictation, "I'm a student");
  await expect(page.getByText("¡Correcto!")).toBeVisible();

  await button(page, "Continuar").click();
  await expect(page.getByText("Falta aprobar la frase entera en voz alta")).toBeVisible();
});

test("«Continuar» resumes at the exact step after a restart", async ({ page }) => {
  const line = lines[3];
  const [first, second] = drillSteps(line);
  await openLesson(page, line);
  await button(page, "Practicar").click();
  await say(page, await voiceOfWords(line, first.range));
  await expect(drillPrompt(page, second.text)).toBeVisible();

  await page.goto("/");
  await resumeLesson(page);
  await expect(drillPrompt(page, second.text)).toBeVisible();
  await button(page, "Ahora no puedo hablar").click();
  await passExercises(page, line.exercises.slice(0, 1));

  await page.goto("/");
  await resumeLesson(page);
  await expect(page.getByRole("progressbar", { name: /^Paso 2 de/ })).toBeVisible();
  await passExercises(page, line.exercises.slice(1));
});

test("the third line is followed by the scene so far, and an offer to stop", async ({ page }) => {
  await openLesson(page, lines[2], { placement: "knows_some" });
  await masterLine(page, lines[2]);
  await button(page, "Oír tu escena").click();
  await expect(button(page, `Tú como Ana ${lines[2].text_en}`)).toBeVisible();
  await expect(button(page, "Detener la escena")).toBeVisible();
  await expect(button(page, "Oír la escena")).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText("No se pudo reproducir el audio.")).toBeHidden();

  await button(page, "Parar por hoy").click();
  await resumeLesson(page);
  await expect(page.getByRole("heading", { name: lines[3].text_en })).toBeVisible();
});
