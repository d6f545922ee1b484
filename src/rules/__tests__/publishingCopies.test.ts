import { aCharacter, aDraft, aLine, aStory, castOf, timingOf } from "../../../test/support/drafts";
import { catalogOf, dictionaryEntriesOf } from "../publishingCatalog";
import { summaryOf, unitOf } from "../publishingUnit";

const summary = (id, changes) => summaryOf(unitOf(aDraft(id, changes)));

describe("a unit's copy", () => {
  test("does not name its editor", () => {
    expect(JSON.stringify(unitOf(aDraft("u", { owner_id: "the-editor" })))).not.toContain(
      "the-editor",
    );
  });

  test("numbers its lines, and offers as parts those who speak", () => {
    const lines = [aLine("b", "sam", "Hi."), aLine("a", "ana", "Hello.")];
    const unit = unitOf(aDraft("u", { lines, character_ids: ["ana", "silent"] }));
    expect(unit.lines).toMatchObject([
      { id: "b", unit_id: "u", order: 1 },
      { id: "a", unit_id: "u", order: 2 },
    ]);
    expect(unit.character_ids).toEqual(["ana", "sam"]);
  });

  test("lists each file that it plays once, and no other", () => {
    const line = aLine("a", "ana", "Good morning.", {
      coach_audio_url: "course/a.wav",
      chunk_clips: [{ text: "Good", audio_url: "course/old.mp3", timing: timingOf("Good") }],
    });
    const played = [
      { key: "course/u-dialogue.mp3", bytes: 100 },
      { key: "course/a.wav", bytes: 20 },
    ];
    const media = [...played, { key: "course/old.mp3", bytes: 3 }];
    const unit = unitOf(aDraft("u", { lines: [line], media }));
    expect(unit.media).toEqual(played);
    expect(unit.lines[0].chunk_clips).toEqual([]);
    expect(summaryOf(unit).media_bytes).toBe(120);
  });
});

describe("the catalog", () => {
  test("orders units by level, then order, then id", () => {
    const units = [
      summary("d", { level: "A2", order: 1 }),
      summary("c", { level: "A1", order: 10 }),
      summary("b", { level: "A1", order: 2 }),
      summary("a", { level: "A1", order: 2 }),
    ];
    const catalog = catalogOf({ stories: [], characters: [], units });
    expect(catalog.units.map(({ id }) => id)).toEqual(["a", "b", "c", "d"]);
  });

  test("holds the latest of each story and character in use, and no line or media key", () => {
    const { stories, characters } = castOf("u");
    const catalog = catalogOf({
      stories: [...stories, aStory("unused"), aStory("u-story", { title: "Nuevo", owner_id: "e" })],
      characters: [...characters, aCharacter("unused"), aCharacter("u-ana", { name: "Anita" })],
      units: [summary("u", {})],
    });
    expect(catalog.stories).toEqual([aStory("u-story", { title: "Nuevo" })]);
    expect(catalog.characters.map(({ name }) => name)).toEqual(["Anita", "Ben"]);
    expect(JSON.stringify(catalog)).not.toMatch(/a student|course\//);
  });
});

test("the dictionary has each word once for each gloss, from its first line", () => {
  const glossed = (id, text, gloss_es) => {
    const line = aLine(id, "ana", text);
    return { ...line, words: [{ ...line.words[0], gloss_es }] };
  };
  const lines = [
    glossed("a", "Free", "libre"),
    glossed("b", "free", "Libre "),
    glossed("c", "free", "gratis"),
    glossed("d", "free", ""),
  ];
  expect(dictionaryEntriesOf(unitOf(aDraft("u", { lines })))).toMatchObject([
    { gloss_es: "libre", line_id: "a", unit_id: "u" },
    { gloss_es: "gratis", line_id: "c", unit_id: "u" },
  ]);
});
