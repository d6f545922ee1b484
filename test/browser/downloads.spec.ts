import { course, expect, say, test, voiceOf } from "../support";
import { mediaUrl } from "../support/emulators";
import { button, passExercises } from "../support/lesson";
import { episode, heading, text } from "../support/screens";
import { untilHeard } from "../support/speaker";

const unit = course.units[2];
const paidInStory = course.units.filter((each) => each.story_id === unit.story_id && !each.is_free);
const videoAt = unit.lines.findIndex((line) => line.grammar_video_url);
const line = unit.lines[videoAt];

test("a downloaded paid unit works offline, and what waited is sent afterwards", async ({
  page,
  context,
  signInAs,
}) => {
  await signInAs({
    placement: "knows_some",
    entitled: true,
    unitsPerformed: 2,
    linesMastered: videoAt,
  });
  await episode(page, 3).click();
  await button(page, "Descargar episodio").click();
  await expect(page.getByRole("dialog")).toContainText(/[\d.]+ [kM]B/);
  await button(page, "Descargar").click();
  await expect(heading(page, "Disponible sin conexión")).toBeVisible();
  await button(page, "Cerrar").click();

  await context.setOffline(true);
  await untilHeard(page, () => button(page, /^Escuchar el diálogo/).click());
  await button(page, "Cerrar").click();
  await untilHeard(page, () => button(page, "Aprender líneas").click());
  await untilHeard(page, () => button(page, /^Video/).click());
  await expect(page.locator("video")).not.toHaveJSProperty("currentTime", 0);
  await button(page, "Volver a la lección").click();
  await button(page, "Practicar").click();
  await say(page, voiceOf(line));
  await button(page, "Continuar").click();
  await passExercises(page, line.exercises);
  await button(page, "Cerrar").click();
  await button(page, "Volver").click();
  await expect(text(page, "por enviar: tu progreso, 1 grabación por puntuar")).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, `¡Dominaste «${line.text_en}»!`)).toBeVisible();
  await expect(text(page, "por enviar")).toBeHidden();
});

test("offline, a unit that is not downloaded says so and can be asked for", async ({
  page,
  context,
  signInAs,
}) => {
  await signInAs({ entitled: true, unitsPerformed: 4 });
  await episode(page, 3).click();
  await expect(button(page, "Descargar episodio")).toBeVisible();
  await context.setOffline(true);
  await expect(text(page, "Este episodio no está descargado")).toBeVisible();
  await button(page, "Descargar al conectarme").click();

  await button(page, "Volver").click();
  await episode(page, 4).click();
  await expect(heading(page, "Este episodio no está descargado")).toBeVisible();
  await button(page, "Volver").click();

  await episode(page, 3).click();
  await context.setOffline(false);
  await expect(button(page, "Disponible sin conexión")).toBeVisible();
});

test("a story's download can be cancelled, tried again and freed", async ({ page, signInAs }) => {
  await signInAs({ entitled: true });
  const offer = button(page, /^Descargar historia/).first();
  const dialogue = `${mediaUrl}/${unit.dialogue_audio_url}`;
  let release;
  const stalled = new Promise((resolve) => (release = resolve));
  let isMissing = true;
  await page.route(dialogue, async (route) => {
    await stalled;
    await (isMissing ? route.fulfill({ status: 404 }) : route.continue());
  });

  await offer.click();
  await expect(page.getByRole("progressbar", { name: "Descargando…" })).toBeVisible();
  await button(page, "Cancelar descarga").click();
  await expect(text(page, "Descargando…")).toBeHidden();
  release();

  await offer.click();
  await expect(text(page, "No se pudo descargar")).toBeVisible();
  isMissing = false;
  await button(page, "Reintentar").click();
  await expect(text(page, "Disponible sin conexión")).toBeVisible();

  await page.getByRole("tab", { name: "Ajustes" }).click();
  await button(page, "Descargas y espacio").click();
  await expect(page.getByRole("group", { name: /^Descargas: [\d.]+ MB/ })).toBeVisible();
  await button(page, `Quitar la descarga de «${unit.title_en}»`).click();
  await expect(button(page, /^Quitar la descarga de/)).toHaveCount(paidInStory.length - 1);
  await button(page, "Liberar espacio").click();
  await button(page, "Quitar las descargas").click();
  await expect(page.getByRole("group", { name: "Descargas: 0 B" })).toBeVisible();
  await expect(button(page, /^Quitar la descarga de/)).toHaveCount(0);
});
