import { ownedBy } from "../../functions/src/course/ownership";
import { course, expect } from "../support";
import {
  choose,
  confirm,
  draftOf,
  field,
  goBack,
  group,
  openDraft,
  openEditor,
  publishSwitch,
  seedDraft,
  test,
  untilSaved,
} from "../support/editor";
import { admin } from "../support/emulators";
import { button } from "../support/lesson";
import { text } from "../support/screens";

test("two windows keep both their edits, and a true conflict offers both texts", async ({
  page,
  editor,
  secondDevice,
}) => {
  const draft = await seedDraft(editor);
  await openDraft(page, editor, draft);
  await button(page, /^I'm a student/).click();
  const other = await secondDevice(editor);
  await other.getByRole("tab", { name: "Editor" }).click();
  await other.getByRole("button", { name: draft.title_en }).click();

  await page.context().setOffline(true);
  await field(page, "Traducción").fill("Yo estudio.");
  await button(page, /^En escena/).click();
  await field(page, "Acotación").fill("Ben se ríe.");
  await expect(text(page, /Tus cambios siguen en este dispositivo/)).toBeVisible();

  await field(other, "Título en español").fill("Otro título");
  await button(other, /^I'm a student/).click();
  await field(other, "Traducción").fill("Soy alumno.");
  await untilSaved(other);

  // The app is closed before the connection returns, so only the device holds its edits.
  const address = page.url();
  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto(address);
  await expect(group(page, "En esta ventana")).toContainText("Yo estudio.");
  await expect(group(page, "En la otra ventana")).toContainText("Soy alumno.");
  await group(page, "En la otra ventana").getByRole("button").click();

  await expect(field(page, "Traducción")).toHaveValue("Soy alumno.");
  await untilSaved(page);
  expect(await draftOf(editor)).toMatchObject({
    title_es: "Otro título",
    lines: [{}, { text_es: "Soy alumno.", caption_es: "Ben se ríe." }],
  });
});

test("a window that comes back fetches only the draft that changed, and notices a deletion", async ({
  page,
  context,
  editor,
  secondDevice,
}) => {
  const draft = await seedDraft(editor);
  const row = (title) => page.getByRole("button", { name: title });
  await openEditor(page, editor);
  await row(draft.title_en).waitFor();
  await context.setOffline(true);
  const other = await secondDevice(editor);
  await other.getByRole("tab", { name: "Editor" }).click();
  await other.getByRole("button", { name: draft.title_en }).click();
  await field(other, "Título en inglés").fill(`${draft.title_en} again`);
  await untilSaved(other);

  const fetched = page.waitForResponse((response) =>
    /"drafts"/.test(response.request().postData()),
  );
  await context.setOffline(false);
  await expect(row(`${draft.title_en} again`)).toBeVisible();
  expect(await (await fetched).text()).not.toContain(`/drafts/${course.units[0].id}`);

  await context.setOffline(true);
  await button(other, "Eliminar unidad").click();
  await confirm(other, "Eliminar unidad");
  await button(other, "Nueva unidad").waitFor();
  await context.setOffline(false);
  await expect(row(draft.title_en)).toBeHidden();
});

test("exercises, words, relations and the order of lines can be edited", async ({
  page,
  editor,
}) => {
  await openDraft(page, editor, await seedDraft(editor));
  await button(page, /^Personajes /).click();
  await button(page, /^Ana /).click();
  await field(page, "Lo que se descubre").pressSequentially("Dibuja.\nNo come.");
  await field(page, "Qué es Ben para Ana").fill("Vecino ");
  await goBack(page);
  await goBack(page);

  await button(page, /^I'm a student/).click();
  await button(page, /^Palabras/).click();
  await field(page, "Significado de student").fill("alumno");
  await button(page, "Más sobre student").click();
  await field(page, "Fonética (AFI)").fill("/ˈstudənt/");
  await button(page, "Listo").click();
  await field(page, "Traducción").fill("Soy\nestu\u00addiante.\n");
  await page.keyboard.press("Control+Home");
  await page.keyboard.type("Pues  yo: ");
  await field(page, "Texto en inglés").fill("I'm a stud");
  await field(page, "Texto en inglés").pressSequentially("ent!");
  await button(page, /^En escena/).click();
  await choose(page, "Cansancio");
  await button(page, /^Ejercicios/).click();
  await button(page, "Agregar ejercicio").click();
  await button(page, /^Gramática Elegir/).click();
  await field(page, "Pregunta").fill("¿Cuál es correcta?");
  await field(page, "Respuesta correcta").fill("I'm a student");
  await field(page, "Opción 1").fill("I'm a student");
  await expect(text(page, "Hay dos opciones iguales.")).toBeVisible();
  await field(page, "Opción 2").fill("I'm student");
  await field(page, "Por qué no es la 2").fill("Falta **a**.");
  await button(page, "Quitar la opción 1").click();
  await button(page, "Agregar opción").click();
  await goBack(page);
  await goBack(page);

  await button(page, "Ordenar").click();
  await button(page, "Mover arriba: I'm a student!").click();
  await button(page, "Listo").click();
  await button(page, /^Hi\. Is this/).click();
  await button(page, "Eliminar línea").click();
  await expect(text(page, "¿Eliminar la línea 2?")).toBeVisible();
  await confirm(page, "Eliminar línea");
  await untilSaved(page);

  expect(await draftOf(editor)).toMatchObject({
    facts: [{ text_es: "Dibuja." }, { text_es: "No come." }],
    relations: [{ character_id: "ana", other_id: "ben", relation_es: "Vecino" }],
    lines: [
      {
        order: 1,
        mood: "tired",
        text_es: "Pues yo: Soy estudiante.",
        words: [
          {},
          {},
          {
            text: "student",
            gloss_es: "alumno",
            phonetic: "ˈstudənt",
            audio_url: expect.any(String),
          },
        ],
        exercises: [
          {
            type: "grammar",
            choices: ["I'm a student", "I'm student"],
            choice_feedback: [{ choice: "I'm student", feedback_es: "Falta **a**." }, {}],
          },
        ],
      },
    ],
  });
});

test("edits to a unit that was handed over are discarded only after a question", async ({
  page,
  editor,
}) => {
  const draft = await seedDraft(editor);
  const stored = admin.db.doc(`drafts/${draft.id}`);
  await openDraft(page, editor, draft);
  await page.context().setOffline(true);
  await field(page, "Título en español").fill("Demasiado tarde");
  await stored.update(ownedBy(null));
  await page.context().setOffline(false);

  await button(page, "Descartar cambios").click();
  await expect(page.getByRole("dialog")).toContainText(draft.title_en);
  await confirm(page, "Descartar cambios");
  await expect(field(page, "Título en español")).toHaveValue(draft.title_es);
  await expect(text(page, /^No tiene editor a cargo/)).toBeVisible();
  await stored.delete();
});

test("units swap places, even where they share a number", async ({ page, editor }) => {
  const drafts = [
    await seedDraft(editor, { level: "B1" }),
    await seedDraft(editor, { level: "B1" }),
  ];
  const [first, second] = drafts.sort((a, b) => (a.id < b.id ? -1 : 1));
  await openEditor(page, editor);
  await button(page, "Ordenar").click();
  await expect(button(page, `Mover arriba: ${first.title_en}`)).toBeDisabled();
  await button(page, `Mover arriba: ${second.title_en}`).click();

  await expect(text(page, new RegExp(`${first.title_en}|${second.title_en}`))).toHaveText([
    `900. ${second.title_en}`,
    `901. ${first.title_en}`,
  ]);
});

test("another editor's unit is found by its words, and is read-only", async ({ page, editor }) => {
  const [unit] = course.units;
  await openEditor(page, editor);
  await page.getByRole("searchbox").fill("zzzz");
  await expect(text(page, "Sin resultados")).toBeVisible();
  await page.getByRole("searchbox").fill("ESTA libre asien");
  await button(page, `1. ${unit.title_en} A1 · Publicada · Solo lectura`).click();

  await expect(text(page, /Es de otro editor/)).toBeVisible();
  await expect(field(page, "Título en inglés")).not.toBeEditable();
  await expect(publishSwitch(page)).toBeDisabled();
  await expect(button(page, /^(Agregar línea|Eliminar unidad)$/)).toHaveCount(0);
});

test("a unit with 100 lines takes no more, and says so", async ({ page, editor }) => {
  const draft = await seedDraft(editor);
  const lines = Array.from({ length: 100 }, (_, index) => ({
    ...draft.lines[index % 2],
    id: `${draft.id}_${index}`,
    order: index + 1,
  }));
  await admin.db.doc(`drafts/${draft.id}`).update({ lines });
  await openDraft(page, editor, draft);
  await expect(text(page, "Una unidad tiene hasta 100 líneas.")).toBeVisible();
  await expect(button(page, "Agregar línea")).toBeHidden();
});
