import { drillSteps } from "@/rules/drill";

import { course, recordButton, say, silence, voiceOf } from "../../support";
import {
  answer,
  button,
  drillPrompt,
  openLesson,
  passExercises,
  voiceOfWords,
} from "../../support/lesson";
import { episode, heading, text } from "../../support/screens";
import type { Tour } from "./stops";

const { lines } = course.units[0];

export function tourLesson(test: Tour) {
  test("a line's lesson, drill and exercises", async ({ page, stop }) => {
    const line = lines[2];
    await openLesson(page, line, { placement: "knows_some" });
    await stop("lesson", button(page, "Practicar"));
    await button(page, "Desglosar").click();
    await button(page, /^Buscar «Are»/).click();
    await stop("lesson-words", text(page, /^Diccionario/));
    await button(page, "Volver a la lección").click();

    await button(page, "Practicar").click();
    await stop("drill", recordButton(page));
    await say(page, silence(600));
    await stop("drill-silence", text(page, /^No te escuchamos/));
    await say(page, await voiceOfWords(line, { from: 0, to: line.words.length - 1 }));
    await stop("drill-scored", text(page, "¡Aprobado!"));
    await button(page, "Continuar").click();

    await stop("exercise-choices", button(page, "Comprobar"));
    await answer(page, line.exercises[0], line.exercises[0].answer);
    await stop("exercise-right", text(page, "¡Correcto!"));
    await button(page, "Continuar").click();
    await passExercises(page, line.exercises.slice(1));
    await stop("line-mastered", heading(page, "¡Línea dominada!"));
    await button(page, "Oír tu escena").click();
    await stop("scene-so-far", button(page, "Parar por hoy"));
  });

  test("a line studied offline", async ({ page, context, stop }) => {
    const line = lines[3];
    await openLesson(page, line, { placement: "knows_some" });
    await button(page, /^Video/).click();
    await page.waitForFunction(() => document.querySelector("video")?.currentTime > 1);
    await stop("lesson-video", heading(page, "Video de gramática"));
    await button(page, "Volver a la lección").click();

    await button(page, "Practicar").click();
    await context.setOffline(true);
    await say(page, voiceOf(line));
    await stop("drill-offline", text(page, "Puntuación pendiente"));
    await button(page, "Continuar").click();
    await answer(page, line.exercises[0], "Im student");
    await stop("exercise-wrong", text(page, "Casi"));
    await button(page, "Cerrar").click();
    await context.setOffline(false);
    await stop("late-score", text(page, "Llegó tu puntuación"));
    await button(page, "Entendido").click();
    await episode(page, 2).click();
    await stop("map-locked-unit", heading(page, "Todavía no"));
  });

  test("a drill that keeps going wrong", async ({ page, stop }) => {
    const otherWords = await voiceOfWords(lines[2], { from: 0, to: 2 });
    const line = lines[5];
    await openLesson(page, line);
    await button(page, "Practicar").click();
    for (const { text: words, range } of drillSteps(line)) {
      await drillPrompt(page, words).waitFor();
      if (range) await say(page, await voiceOfWords(line, range));
    }
    for (let miss = 0; miss < 3; miss++) {
      await say(page, otherWords);
      await page.getByRole("img", { name: /de 100$/ }).waitFor();
    }
    await stop("drill-microphone-check", heading(page, "Revisemos tu micrófono"));
    await button(page, "Armarla palabra por palabra").click();
    await stop("drill-word-by-word", button(page, "Volver a la frase"));
    await button(page, "Volver a la frase").click();
    await button(page, "Ahora no puedo hablar").click();

    await stop("exercise-voices", button(page, "Ahora no puedo escuchar"));
    await button(page, "Ahora no puedo escuchar").click();
    await passExercises(page, line.exercises.slice(1));
    await stop("line-unfinished", heading(page, "Esta línea queda para después"));
  });

  test.describe(() => {
    test.use({ permissions: [] });

    test("a denied microphone", async ({ page, stop }) => {
      await openLesson(page, lines[0]);
      await button(page, "Practicar").click();
      await recordButton(page).click();
      await stop("microphone-denied", heading(page, "Necesito oírte"));
      await button(page, "Abrir ajustes").click();
      await stop("microphone-help", button(page, "Entendido"));
    });
  });
}
