import { course, expect, say, voiceOf } from "../support";
import {
  choose,
  confirm,
  draftOf,
  field,
  fixture,
  goBack,
  group,
  learnerAt,
  openDraft,
  openEditor,
  publish,
  publishSwitch,
  seedDraft,
  shippedLine,
  test,
  untilSaved,
  upload,
} from "../support/editor";
import { admin, storedMedia } from "../support/emulators";
import { button, leaveLine, masterLine, passDrill, passExercises } from "../support/lesson";
import { choosePart, savePerformance, takeTurns } from "../support/perform";
import { episode, heading, scrollMapTo, text } from "../support/screens";

const isPublished = async ({ id }) => (await admin.db.doc(`units/${id}`).get()).exists;
const recordsOf = async ({ uid }, kind) =>
  (await admin.db.collection(`users/${uid}/${kind}`).get()).docs.map((each) => each.data());

test("acceptance 11: a unit with a line that lacks audio cannot be published", async ({
  page,
  editor,
}) => {
  await openEditor(page, editor);
  await button(page, "Nueva unidad").click();
  await field(page, "Título en inglés").fill("The printer is broken");
  await field(page, "Título en español").fill("La impresora no funciona");
  await button(page, "Agregar línea").click();
  await button(page, "Elegir quién habla").click();
  await button(page, /^Ana /).click();
  await field(page, "Texto en inglés").fill("What happened?");
  await field(page, "Traducción").fill("¿Qué pasó?");
  await goBack(page);
  await expect(button(page, "What happened? Falta el audio")).toBeVisible();

  await publishSwitch(page).click();

  await expect(text(page, "Aún no se puede publicar")).toBeVisible();
  await expect(text(page, "Deben hablar al menos dos personajes.")).toBeVisible();
  await expect(publishSwitch(page)).not.toBeChecked();
  expect(await isPublished(await draftOf(editor))).toBe(false);
  await button(page, "A la línea 1 le falta el audio del coach.").click();
  await expect(field(page, "Texto en inglés")).toHaveValue("What happened?");
});

test("an editor builds a unit from nothing, and a learner masters and performs it", async ({
  page,
  editor,
  secondDevice,
}) => {
  test.slow();
  const voices = ["Hi. Is this seat free?", "I'm a student."].map(shippedLine).map(voiceOf);
  await openEditor(page, editor);
  await button(page, "Historias").click();
  await button(page, "Nueva historia").click();
  await field(page, "Título").fill("Otro semestre");
  await button(page, "Listo").click();
  await goBack(page);
  await button(page, "Nueva unidad").click();
  await field(page, "Título en inglés").fill("A new classmate");
  await field(page, "Título en español").fill("Un compañero nuevo");
  await choose(page, "B2");
  await button(page, /^Detalles/).click();
  await choose(page, "Otro semestre");
  await page.getByRole("switch", { name: /^Gratis/ }).click();
  await goBack(page);

  await test.step("a recorded line with a video", async () => {
    await button(page, "Agregar línea").click();
    await button(page, "Elegir quién habla").click();
    await button(page, /^Ana /).click();
    await field(page, "Texto en inglés").pressSequentially("Hi. Is this seat free?");
    await field(page, "Traducción").fill("Hola. ¿Está libre este asiento?");
    await expect(button(page, "Palabras 5 de 5 con significado")).toBeVisible();
    await button(page, "Micrófono").click();
    await say(page, voices[0]);
    await expect(text(page, "Coincide con el texto.")).toBeVisible();
    await button(page, "Usar esta grabación").click();
    await button(page, /^Videos/).click();
    await upload(group(page, "Video del coach"), fixture("coach.mp4"));
    await expect(button(page, "Videos Video del coach")).toBeVisible();
  });

  await test.step("an uploaded line for a new character", async () => {
    await button(page, "Otra línea").click();
    await button(page, "Agregar personaje").click();
    await button(page, "Personaje nuevo").click();
    await field(page, "Nombre").fill("Iñaki");
    await upload(group(page, "Foto"), fixture("photo.png"));
    await expect(group(page, "Foto").getByRole("button", { name: "Quitar" })).toBeVisible();
    await goBack(page);
    await field(page, "Texto en inglés").fill("I'm a student.");
    await field(page, "Traducción").fill("Soy estudiante.");
    await upload(group(page, "Audio del coach"), fixture("student-44k-stereo.mp3"));
    await goBack(page);
    await expect(button(page, "I'm a student. Lista")).toBeVisible();
  });

  await publish(page);

  const draft = await draftOf(editor);
  const learner = await secondDevice(await learnerAt(draft));
  const row = await scrollMapTo(button(learner, /^\d+\. A new classmate/));
  await row.click();
  await button(learner, "Aprender líneas").click();
  const video = learner.locator("video");
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect(video).toHaveJSProperty("ended", true);
  expect(draft.lines.map((line) => line.exercises[0].answer)).toEqual([
    "Is this seat free",
    "I'm a student",
  ]);
  for (const [index, line] of draft.lines.entries()) {
    await masterLine(learner, line, voices[index]);
    await leaveLine(learner, line);
  }
  await choosePart(learner, "Iñaki");
  await takeTurns(learner, [draft.lines[1]], () => voices[1]);
  await savePerformance(learner);
});

test("pasted text is drilled and passed, and that progress outlasts edits and unpublishing", async ({
  page,
  editor,
  secondDevice,
}) => {
  const draft = await seedDraft(editor);
  await openDraft(page, editor, draft);
  await button(page, /^Hi\. Is this/).click();
  await field(page, "Texto en inglés").clear();
  await field(page, "Texto en inglés").fill("\ufeff“Oh,\u00a0sor\u00adry…\nI’m A\u0301na.”");
  await button(page, /^Práctica por partes/).click();
  await expect(text(page, "«this seat» no está en la línea.")).toBeVisible();
  await button(page, "Proponer").click();
  const voice = voiceOf(shippedLine("Oh, sorry! I'm Ana."));
  await upload(group(page, "Audio del coach"), voice);
  await expect.poll(async () => (await draftOf(editor)).lines[0].coach_audio_url).toMatch(/\.wav$/);
  await goBack(page);
  await publish(page);

  const [line] = (await draftOf(editor)).lines;
  expect(line.text_en).toBe("“Oh, sorry… I’m Ána.”");
  const account = await learnerAt(draft);
  const learner = await secondDevice(account);
  const onMap = button(learner, new RegExp(`^\\d+\\. ${draft.title_en}`));
  await scrollMapTo(onMap);
  await onMap.click();
  await button(learner, "Aprender líneas").click();
  await button(learner, "Practicar").click();
  await passDrill(learner, line, voice);
  await passExercises(learner, line.exercises);
  await expect.poll(() => recordsOf(account, "progress")).toMatchObject([{ mastered: true }]);

  const published = async () => (await admin.db.doc(`units/${draft.id}`).get()).data();
  const before = await published();
  await field(page, "Título en español").fill("Perdón");
  await button(page, "Ordenar").click();
  await button(page, "Mover arriba: I'm a student.").click();
  await button(page, "Mover abajo: I'm a student.").click();
  await untilSaved(page);
  expect(await published()).toEqual(before);
  await button(page, "Publicar cambios").click();
  await expect(text(page, "Los estudiantes ven esta versión")).toBeVisible();
  expect(await published()).toEqual({
    ...before,
    title_es: "Perdón",
    revision: expect.any(Number),
  });

  await publishSwitch(page).click();
  await confirm(page, "Retirar");
  await expect(publishSwitch(page)).not.toBeChecked();
  await learner.goto("/");
  await (await scrollMapTo(episode(learner, course.units.length))).scrollIntoViewIfNeeded();
  await expect(onMap).toBeHidden();
  expect(await recordsOf(account, "progress")).toMatchObject([{ mastered: true }]);

  await button(page, "Eliminar unidad").click();
  await confirm(page, "Eliminar unidad");
  await expect(button(page, "Nueva unidad")).toBeVisible();
  expect(await draftOf(editor)).toBeUndefined();
  expect(await storedMedia.exists(line.coach_audio_url)).toBe(false);
  expect(await storedMedia.exists(line.character_audio_url)).toBe(true);
});

test("a preview is drilled and performed without touching progress", async ({ page, editor }) => {
  // Its level puts it last, whatever its number.
  const draft = await seedDraft(editor, { order: 1 });
  const line = draft.lines[1];
  await openDraft(page, editor, draft);
  await button(page, /^I'm a student/).click();
  await button(page, /^Práctica por partes/).click();
  await field(page, "Partes").clear();
  await goBack(page);

  await button(page, "Vista previa").click();
  const preview = page.getByRole("dialog", { name: "Vista previa" });
  await expect(preview).toContainText(`Episodio ${course.units.length + 1} `);
  await button(page, "Saltar la presentación").click();
  await preview.getByRole("button", { name: /I'm a student/ }).click();
  await masterLine(page, { ...line, chunks: [] });
  await button(page, "Cerrar").click();
  await button(page, "Actuar").click();
  await choosePart(page, "Ben");
  await takeTurns(page, [line]);
  await savePerformance(page);
  await button(page, "Salir").click();

  await expect(heading(page, "Unidad 1")).toBeVisible();
  await page.goto("/tarjetas");
  await expect(text(page, /aprende una línea/i)).toBeVisible();
  for (const kind of ["progress", "attempts", "performances"]) {
    expect(await recordsOf(editor, kind)).toEqual([]);
  }
  expect(await isPublished(draft)).toBe(false);
});
