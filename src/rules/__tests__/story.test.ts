import fc from "fast-check";

import { knowledgeOf } from "../cast";
import { chaptersOf } from "../chapters";
import { fileNameOf } from "../fileName";
import { resumeIndex } from "../turns";

const seeded = { seed: 11 };

test("chapters hold every unit once, in order, and open each level once", () => {
  const stories = [{ id: "a" }, { id: "b" }];
  const unit = fc.record({
    story_id: fc.constantFrom("a", "b"),
    level: fc.constantFrom("A1", "A2"),
  });
  fc.assert(
    fc.property(fc.array(unit), (shapes) => {
      const units = shapes
        .sort((a, b) => a.level.localeCompare(b.level))
        .map((shape, index) => ({ ...shape, id: `u${index}` }));
      const chapters = chaptersOf({ stories, units });
      expect(chapters.flatMap((chapter) => chapter.units)).toEqual(units);
      expect(chapters.filter((c) => c.opensLevel).map((c) => c.level)).toEqual([
        ...new Set(units.map(({ level }) => level)),
      ]);
      for (const { units: own, story, firstEpisode } of chapters) {
        expect(own[0]).toBe(units[firstEpisode - 1]);
        expect(own.every(({ story_id }) => story_id === story.id)).toBe(true);
      }
    }),
    seeded,
  );
});

test("a character's page knows only what performed units have told", () => {
  const unit = (id, text_es, relation_es) => ({
    id,
    facts: [
      { character_id: "kate", text_es },
      { character_id: "ana", text_es: "De Ana" },
    ],
    relations: [{ character_id: "kate", other_id: "grace", relation_es }],
  });
  const units = [
    unit("u1", "Uno", "Vecina"),
    unit("u2", "Dos", "Amiga"),
    unit("u3", "Tres", "Madre"),
  ];
  expect(knowledgeOf("kate", units, ["u2", "u1"])).toEqual({
    facts: [
      { text_es: "Uno", episode: 1 },
      { text_es: "Dos", episode: 2 },
    ],
    relations: new Map([["grace", "Amiga"]]),
    nextFactEpisode: 3,
  });
});

test.each([
  [[], 0],
  [["1"], 2],
  [["4"], 0],
  [["1", "4"], 6],
])("with turns %j recorded, Perform resumes at line %i", (recorded, index) => {
  const lines = [..."abacba"].map((character_id, at) => ({ id: String(at), character_id }));
  expect(resumeIndex(lines, "b", recorded)).toBe(index);
});

describe("a shared file's name", () => {
  test("reads well", () => {
    expect(fileNameOf(["Tu Turno", "This isn't my bag!", "Jose\u0301"], "wav")).toBe(
      "Tu Turno - This isn't my bag - José.wav",
    );
  });

  test("is one short, plain name whatever the title", () => {
    const title = fc.oneof(fc.string({ unit: "binary", maxLength: 300, size: "max" }), fc.string());
    fc.assert(
      fc.property(title, (typed) => {
        const name = fileNameOf(["Tu Turno", `../${typed}`], "wav");
        expect(name).toMatch(/^Tu Turno[^./\\:*?"<>|%#\n\0]*\.wav$/);
        expect(Buffer.byteLength(name)).toBeLessThan(255);
      }),
      seeded,
    );
  });
});
