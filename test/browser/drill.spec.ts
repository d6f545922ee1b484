import { drillSteps } from "@/rules/drill";

import { recordingFile } from "../speech/recordings";
import { course, expect, recordButton, say, silence, test, voiceOf } from "../support";
import {
  button,
  drillPrompt,
  openLesson,
  passDrill,
  passExercises,
  voiceOfWords,
} from "../support/lesson";

const { lines } = course.units[0];
const line = lines.find(({ text_en }) => text_en === "I'm a student.");
const otherLine = lines.find(({ text_en }) => text_en.includes("green"));

async function openFullLineDrill(page, drilled = line) {
  await openLesson(page, drilled, { placement: "knows_some" });
  await button(page, "Practicar").click();
  await expect(drillPrompt(page, drilled.text_en)).toBeVisible();
}

test.describe(() => {
  test.use({ permissions: [] });

  test("acceptance 4: a denied microphone is explained, with «Abrir ajustes»", async ({
    page,
    context,
  }) => {
    await openFullLineDrill(page);
    await recordButton(page).click();
    await expect(page.getByRole("heading", { name: "Necesito oírte" })).toBeVisible();
    await expect(button(page, "Ir a los ejercicios")).toBeVisible();
    await button(page, "Abrir ajustes").click();
    await expect(page.getByText("Busca «Micrófono» y elige «Permitir».")).toBeVisible();
    await button(page, "Entendido").click();

    await context.grantPermissions(["microphone"]);
    await say(page, voiceOf(line));
    await expect(page.getByText("¡Aprobado!")).toBeVisible();
  });
});

test("acceptance 5: a line said well is mastered once its exercises pass", async ({ page }) => {
  await openLesson(page, line);
  await button(page, "Practicar").click();
  await passDrill(page, line);
  await passExercises(page, line.exercises);
  await expect(page.getByRole("heading", { name: "¡Línea dominada!" })).toBeVisible();
  await expect(page.getByText(/^Pronunciación: ([7-9]\d|100) de 100$/)).toBeVisible();
  await button(page, "Siguiente línea").click();
  await expect(page.getByRole("heading", { name: lines[line.order].text_en })).toBeVisible();
});

test("the wrong sentence fails, silence is no attempt, and «Omitir» comes after three", async ({
  page,
}) => {
  const [first, second] = drillSteps(line);
  const isTake = (response) => response.request().postData()?.includes("wav_base64") ?? false;
  const sayAnotherLine = () =>
    Promise.all([page.waitForResponse(isTake), say(page, voiceOf(otherLine))]);

  await openFullLineDrill(page);
  await sayAnotherLine();
  await expect(drillPrompt(page, first.text)).toBeVisible();

  await say(page, silence(600));
  await expect(page.getByText("No te escuchamos, intenta otra vez")).toBeVisible();
  await expect(page.getByRole("img", { name: /de 100$/ })).toBeHidden();

  await sayAnotherLine();
  await sayAnotherLine();
  await expect(button(page, "Escuchar despacio")).toBeVisible();
  await expect(page.getByRole("img", { name: /^[1-6]?\d de 100$/ })).toBeVisible();
  await expect(button(page, /^(Omitir|Continuar)$/)).toBeHidden();
  await sayAnotherLine();
  await button(page, "Omitir").click();
  await expect(drillPrompt(page, second.text)).toBeVisible();
});

test("a slipped sound still passes, and earns its tip", async ({ page }) => {
  await openFullLineDrill(page, lines[0]);
  await say(page, recordingFile("Hi. Is this sit free?"));
  await expect(page.getByText("¡Aprobado!")).toBeVisible();
  await expect(page.getByText(/^La «i» de seat es larga y tensa\. Sonríe/)).toBeVisible();
  await expect(button(page, "seat: se puede pulir")).toBeVisible();

  await button(page, "Practicar «seat»").click();
  await expect(drillPrompt(page, "seat")).toBeVisible();
  await say(page, await voiceOfWords(lines[0], { from: 3, to: 4 }));
  await expect(drillPrompt(page, lines[0].text_en)).toBeVisible();
  await expect(button(page, "Continuar")).toBeVisible();
});

test("a take made offline lets the learner go on, and is scored on reconnecting", async ({
  page,
  context,
}) => {
  await openFullLineDrill(page);
  await context.setOffline(true);
  await say(page, voiceOf(line));
  await expect(page.getByText("Puntuación pendiente")).toBeVisible();
  await button(page, "Continuar").click();
  await passExercises(page, line.exercises);
  await expect(page.getByRole("heading", { name: "Solo falta tu puntuación" })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole("heading", { name: "¡Línea dominada!" })).toBeVisible();
});
