import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { CONTENT } from "../../scripts/course/paths";

export const SAMPLE_UNIT = `id: sample
story: mochila
order: 1
level: A1
coach: elena
setting: university
scene: classroom
title_en: Hello
title_es: Hola
premise: Un saludo.
recap: Ana llegó.
teaser: ¿Quién es él?
can_do: Ya puedes saludar.
teaches: { language: Greetings, sounds: h }
facts: { ana: Es nueva. }
lines:
  - id: student
    speaker: ana
    en: I'm a student.
    es: Soy estudiante.
    grammar: La ocupación lleva **a**.
    pattern:
      - "I'm | **a** | student."
    pronunciation: Empieza con un silbido.
    chunks: [student, a student]
    words:
      - I'm: soy
      - a: un, una
      - student: estudiante
    exercises:
      - type: dictation
        answer: a student
      - type: grammar
        prompt: ¿Cómo dices «Soy estudiante»?
        answer: I'm a student.
        wrong:
          I'm student.: Falta **a**.
          Am a student.: Falta **I**.
  - id: room
    speaker: ben
    en: No, room 13.
    es: No, salón 13.
    grammar: El número va después.
    pronunciation: Marca el final.
    chunks: [13]
    words:
      - No: no
      - room: salón
      - 13: trece
    exercises: []
`;

/** A content folder with the real cast and these units, removed when the test ends. */
export function contentWith(t, ...units) {
  const content = mkdtempSync(path.join(tmpdir(), "course-"));
  t.after(() => rmSync(content, { recursive: true }));
  for (const name of ["stories.yaml", "cast.yaml", "pronunciations.yaml"]) {
    copyFileSync(path.join(CONTENT, name), path.join(content, name));
  }
  units.forEach((yaml, i) => {
    const folder = path.join(content, "units", String(i + 1));
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, "unit.yaml"), yaml);
  });
  return content;
}
