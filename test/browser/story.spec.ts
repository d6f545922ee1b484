import { withoutEmphasis } from "@/rules/emphasis";

import { course, expect, test } from "../support";
import { button } from "../support/lesson";
import { choosePart, linesOf, savePerformance, takeTurns } from "../support/perform";
import { episode, heading, text } from "../support/screens";

const [first, second] = course.units;

test("a first visit recaps the story, introduces the speakers and plays the dialogue", async ({
  page,
  signInAs,
}) => {
  await signInAs({ unitsPerformed: 1 });
  await episode(page, 2).click();
  await expect(heading(page, "Anteriormente")).toBeVisible();
  await expect(text(page, withoutEmphasis(second.recap_es))).toBeVisible();
  await expect(text(page, "Cara nueva")).toHaveCount(1);

  await button(page, "Escuchar el diálogo").click();
  const progress = page.getByRole("progressbar", { name: /^Paso/ });
  await expect(progress).toHaveAttribute("aria-valuenow", /[2-9]/);
  await button(page, "Pausar").click();
  const step = Number(await progress.getAttribute("aria-valuenow"));
  const { text_en, text_es } = second.lines[step - 1];
  await expect(text(page, text_en)).toBeVisible();
  await expect(text(page, text_es)).toBeVisible();

  await button(page, "Subtítulos").click();
  await page.getByRole("radio", { name: "Solo inglés" }).press("Space");
  await page.keyboard.press("Escape");
  await expect(text(page, text_es)).toBeHidden();
  await button(page, "Velocidad: 1×").click();
  await expect(button(page, "Velocidad: 0.75×")).toBeVisible();
  await button(page, "Línea anterior").click();
  await expect(text(page, second.lines[step - 2].text_en)).toBeVisible();

  await page.goBack();
  await expect(text(page, "Sigue aquí")).toBeVisible();
});

test("the characters' pages spoil nothing", async ({ page, signInAs }) => {
  await signInAs({ linesMastered: 0 });
  await page.getByRole("tab", { name: "Personajes" }).click();
  await expect(text(page, "Por conocer")).toHaveCount(4);
  await button(page, /^Ben/).click();
  await expect(text(page, "Descubre más al actuar el episodio 1")).toBeVisible();
  for (const fact of first.facts)
    await expect(text(page, withoutEmphasis(fact.text_es))).toBeHidden();

  await page.goto("/personajes/kate");
  await expect(heading(page, "Por conocer")).toBeVisible();
});

test("the three-speaker finale reaches A2 and plays in its story's radio play", async ({
  page,
  signInAs,
}) => {
  test.slow();
  const finale = course.units[11];
  expect(finale.character_ids).toHaveLength(3);
  await signInAs({ unitsPerformed: 11, linesMastered: "all", entitled: true });
  await button(page, /^Continuar/).click();
  await choosePart(page, "Grace");
  await takeTurns(page, linesOf(finale, "grace"));
  await savePerformance(page);

  await button(page, /^Escuchar la historia completa/).click();
  for (const unit of course.units.slice(8, 11)) {
    await expect(heading(page, unit.title_en)).toBeVisible();
    await button(page, "Siguiente episodio").click();
  }
  await expect(text(page, "Tú como Grace")).toBeVisible();
  await expect(text(page, finale.lines[1].text_en)).toBeVisible();
  await button(page, "Cerrar").click();

  await button(page, "Continuar").click();
  await expect(heading(page, "¡Llegaste al nivel A2!")).toBeVisible();
  await button(page, "Empezar el nivel A2").click();
  await expect(heading(page, course.units[12].title_en)).toBeVisible();
});
