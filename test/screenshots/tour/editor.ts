import { course, recordButton, signIn } from "../../support";
import {
  field,
  fixture,
  goBack,
  group,
  openEditor,
  publishSwitch,
  seedDraft,
  upload,
} from "../../support/editor";
import { admin } from "../../support/emulators";
import { button } from "../../support/lesson";
import { heading, text } from "../../support/screens";
import type { Tour } from "./stops";

export function tourEditor(test: Tour) {
  test("the editor", async ({ page, context, editor, stop, visit }) => {
    const draft = await seedDraft(editor);
    const unit = `/editor/unidad/${draft.id}`;
    await openEditor(page, editor);
    await stop("editor-units", text(page, /Solo lectura/));
    await page.getByRole("searchbox").fill("zzzz");
    await stop("editor-no-match", text(page, "Sin resultados"));
    await visit("/editor/historias");
    await stop("editor-stories", button(page, "Nueva historia"));
    await visit(unit);
    await button(page, "Vista previa").click();
    await stop("editor-preview", button(page, /^Escuchar el diálogo/));
    await button(page, "Salir").click();
    await visit(`${unit}/detalles`);
    await stop("editor-details", heading(page, "Detalles"));
    await visit(`${unit}/personajes`);
    await stop("editor-cast", button(page, "Agregar personaje"));
    await button(page, /^Ana /).click();
    await stop("editor-character", field(page, "Lo que se descubre"));
    await visit(`${unit}/cabina`);
    await stop("editor-booth", button(page, /^Coach Elena/));
    await button(page, /^Coach Elena/).click();
    await stop("editor-booth-line", button(page, "Saltar esta línea"));

    await visit(`${unit}/linea/${draft.lines[0].id}`);
    await stop("editor-line", field(page, "Traducción"));
    await button(page, "Micrófono").first().click();
    await stop("editor-recording", recordButton(page));
    await button(page, "Cancelar").click();
    await button(page, /^Palabras/).click();
    await field(page, "Significado de free").scrollIntoViewIfNeeded();
    await stop("editor-words", field(page, "Significado de free"));
    await button(page, /^Ejercicios/).click();
    await button(page, "Agregar ejercicio").click();
    await stop("editor-exercise-types", button(page, /^Gramática Elegir/));
    await button(page, /^Gramática Elegir/).click();
    await stop("editor-exercise", field(page, "Pregunta"));

    await visit(unit);
    await publishSwitch(page).click();
    await stop("editor-unit-refused", text(page, "Aún no se puede publicar"));
    await context.setOffline(true);
    await field(page, "Título en español").fill("Otro título");
    await stop("editor-unit-offline", text(page, /siguen en este dispositivo/));
  });

  test("an editor's work offline", async ({ page, context, editor, stop }) => {
    const draft = await seedDraft(editor);
    const [first, second] = draft.lines;
    const tab = page.getByRole("tab", { name: "Editor" });
    await signIn(page, editor);
    await tab.waitFor();
    await context.setOffline(true);
    await tab.click();
    await stop("editor-not-loaded", heading(page, "No pudimos cargar las unidades"));
    await context.setOffline(false);
    await button(page, "Reintentar").click();

    await page.getByRole("button", { name: draft.title_en }).click();
    await button(page, /^I'm a student/).click();
    await context.setOffline(true);
    await field(page, "Traducción").fill("Yo estudio.");
    await upload(group(page, "Audio del coach"), fixture("student-22k.wav"));
    await text(page, /se subirá al conectarte/).scrollIntoViewIfNeeded();
    await stop("editor-upload-waiting", text(page, /se subirá al conectarte/));
    await button(page, "Cancelar").click();
    await goBack(page);

    const theirs = { lines: [first, { ...second, text_es: "Soy alumno." }] };
    await admin.db.doc(`drafts/${draft.id}`).update({ ...theirs, revision: draft.revision + 1 });
    await context.setOffline(false);
    await stop("editor-conflict", group(page, "En la otra ventana"));
  });

  test("a new unit, and another editor's", async ({ page, editor, stop, visit }) => {
    await openEditor(page, editor);
    await button(page, "Nueva unidad").click();
    await stop("editor-new-unit", button(page, "Agregar línea"));
    await button(page, "Agregar línea").click();
    await stop("editor-new-line", button(page, "Elegir quién habla"));
    await button(page, "Elegir quién habla").click();
    await stop("editor-cast-picker", button(page, "Personaje nuevo"));
    await button(page, "Cancelar").click();
    await visit(`/editor/unidad/${course.units[0].id}`);
    await stop("editor-read-only", text(page, /^Es de otro editor/));
  });
}
