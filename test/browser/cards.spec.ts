import { dayAfter, localDay } from "@/rules/days";

import { course, expect, test } from "../support";
import { admin } from "../support/emulators";
import { button, masterLine, resumeLesson } from "../support/lesson";
import { heading, text } from "../support/screens";
import { untilHeard } from "../support/speaker";

const [line] = course.units[0].lines;
const words = line.words.filter((word) => !word.is_name);

test("acceptance 7: a mastered line's words are due, and Again makes one due tomorrow", async ({
  page,
  context,
  signInAs,
}) => {
  const { uid } = await signInAs({ placement: "knows_some", linesMastered: 0 });
  await button(page, "Tarjetas").click();
  await expect(text(page, /^No hay tarjetas pendientes/)).toBeVisible();
  await button(page, "Seguir aprendiendo").click();

  await resumeLesson(page);
  await masterLine(page, line);
  await page.goto("/");
  await button(page, `Tarjetas: ${words.length} por repasar`).click();

  await expect(heading(page, words[0].text)).toBeVisible();
  await expect(text(page, `/${words[0].phonetic}/`)).toBeVisible();
  await expect(text(page, words[0].gloss_es)).toBeHidden();
  await untilHeard(page, () => button(page, "Ver respuesta").click());
  await expect(text(page, words[0].gloss_es)).toBeVisible();
  await expect(text(page, line.text_en)).toBeVisible();
  await expect(button(page, "Difícil 2 días")).toBeVisible();
  await expect(button(page, "Fácil 4 días")).toBeVisible();
  await button(page, "Otra vez mañana").dblclick();

  await context.setOffline(true);
  for (const word of words.slice(1)) {
    await expect(heading(page, word.text)).toBeVisible();
    await button(page, "Ver respuesta").dblclick();
    await button(page, "Bien 3 días").click();
  }
  await expect(text(page, `Repasaste ${words.length} palabras.`)).toBeVisible();
  await expect(page.getByRole("group", { name: "Mañana: 1" })).toBeVisible();

  await context.setOffline(false);
  const cards = admin.db.collection(`users/${uid}/cards`);
  await expect.poll(async () => (await cards.get()).size).toBe(words.length);
  const again = (await cards.where("word_id", "==", words[0].id).get()).docs[0].data();
  const tomorrow = dayAfter(localDay(new Date(again.reviewed_at)), 1);
  expect(again).toMatchObject({ due: tomorrow, interval_days: 1, ease: 2.3, reps: 1 });

  await page.clock.setSystemTime(`${tomorrow}T12:00:00`);
  await page.goto("/");
  await button(page, "Tarjetas: 1 por repasar").click();
  await expect(heading(page, words[0].text)).toBeVisible();
});
