import fc from "fast-check";

import { draftSchema } from "@/data/unit";

import { draftSaying, recordingOf } from "../../../../test/jest/drafts";
import { writtenWords } from "../../writtenWords";
import { newLine } from "../blanks";
import { withTheirs } from "../conflicts";
import { dialogueRecipeOf } from "../derived";
import { withText } from "../lineText";
import { changed, moved, without } from "../lists";
import { lineWith } from "../slots";
import { combined, edited, isUnsaved, nextVersion, rebased, workingCopy } from "../workingCopy";

const BASE = draftSaying("Hello, my friend.", "Is this seat free?", "Yes, it is.");
const RUNS = { seed: 11, numRuns: 200 };

const onLines = (change) => (draft) => ({ ...draft, lines: change(draft.lines, draft) });
const onLine = (id, change) => onLines((lines) => changed(lines, id, change));

/** Those in `WRITINGS` leave `mark` in the draft. */
const WRITINGS = {
  title: (_id, mark) => (draft) => ({ ...draft, title_en: mark }),
  translate: (id, mark) => onLine(id, (line) => ({ ...line, text_es: mark })),
  caption: (id, mark) => onLine(id, (line) => ({ ...line, caption_es: mark })),
  reword: (id, mark) => onLine(id, (line) => withText(line, `${mark} ${line.text_en}`, [])),
  add: (_id, mark) => onLines((lines, draft) => [...lines, newLine(mark, draft)]),
  record: (id, mark) =>
    onLine(id, (line) => lineWith(line, { use: "coach" }, recordingOf(line, mark))),
};
const EDITS = {
  ...WRITINGS,
  remove: (id) => onLines((lines) => without(lines, id)),
  move: (id) => onLines((lines) => moved(lines, id, 1)),
};

const windowAfter = (...edits) =>
  edits.reduce((copy, edit) => edited(copy, edit(copy.current)), workingCopy(BASE, BASE));

const meeting = (mine, theirs) => rebased(windowAfter(mine), windowAfter(theirs).current);

const windowOf = (side, ids = ["l0", "l1", "l2"], kinds = Object.keys(EDITS)) =>
  fc
    .array(fc.tuple(fc.constantFrom(...kinds), fc.constantFrom(...ids)), { maxLength: 6 })
    .map((steps) => windowAfter(...steps.map(([kind, id], n) => EDITS[kind](id, `${side}${n}x`))));

const marksIn = (value) => JSON.stringify(value).match(/(mine|theirs)\dx/g) ?? [];

describe("whatever two windows do to a draft", () => {
  const always = (check) =>
    fc.assert(
      fc.property(windowOf("mine"), windowOf("theirs"), (mine, theirs) => {
        check(rebased(mine, theirs.current), mine, theirs);
      }),
      RUNS,
    );

  it("loses nothing that either wrote", () =>
    always(({ current, conflicts }, mine, theirs) => {
      const written = marksIn([mine.current, theirs.current]);
      expect(marksIn([current, conflicts])).toEqual(expect.arrayContaining(written));
    }));

  it("gives a draft whose numbers, words, times and dialogue fit its lines", () =>
    always(({ current }) => {
      expect(draftSchema.parse(current)).toStrictEqual(current);
      for (const [index, { order, words, text_en, coach_timing }] of current.lines.entries()) {
        expect(order).toBe(index + 1);
        expect(words.map(({ text }) => text)).toEqual(
          writtenWords(text_en).map(({ text }) => text),
        );
        expect([0, words.length]).toContain(coach_timing?.words.length ?? 0);
      }
      if (current.dialogue_audio_url)
        expect(dialogueRecipeOf(current)).toBe(dialogueRecipeOf(BASE));
    }));

  it("has nothing left to send once the result is saved", () =>
    always((merged) => {
      expect(isUnsaved(rebased(merged, nextVersion(merged.current, merged.saved)))).toBe(false);
    }));

  it("finds no conflict between different lines, and it does not matter who saves first", () => {
    const kinds = ["translate", "caption", "reword", "record", "remove"];
    const windows = [windowOf("mine", ["l0"], kinds), windowOf("theirs", ["l1", "l2"], kinds)];
    const isSymmetric = (mine, theirs) => {
      expect(rebased(mine, theirs.current).conflicts).toEqual([]);
      expect(rebased(mine, theirs.current).current).toEqual(rebased(theirs, mine.current).current);
    };
    fc.assert(fc.property(...windows, isSymmetric), RUNS);
  });
});

describe("two windows", () => {
  it("keep both texts of one field until the editor chooses", () => {
    const copy = meeting(EDITS.translate("l1", "¿Libre?"), EDITS.translate("l1", "¿Está libre?"));
    expect(copy.current.lines[1].text_es).toBe("¿Libre?");

    const chosen = edited(copy, withTheirs(copy.current, copy.conflicts[0]));
    expect(chosen.current.lines[1].text_es).toBe("¿Está libre?");
    expect(chosen.conflicts).toEqual([]);
  });

  it("ask once about a line that both reworded, and a pick brings all that goes with its text", () => {
    const saying = (text, known = []) => onLine("l1", (line) => withText(line, text, known));
    const theirs = saying("Is that chair taken?", [{ text: "chair", gloss_es: "silla" }]);
    const copy = meeting(saying("Is this desk free?"), theirs);
    expect(copy.conflicts).toHaveLength(1);

    const chosen = edited(copy, withTheirs(copy.current, copy.conflicts[0]));
    expect(chosen.current).toEqual(windowAfter(theirs).current);
  });

  it("do not quarrel over what the app proposed for a line that was half typed", () => {
    const saying = (text) => onLine("l2", (line) => withText(line, `Yes, it is. ${text}`, []));
    expect(meeting(saying("You can sit down"), saying("You can si")).conflicts).toEqual([]);
  });

  it("do not quarrel over a text that one merely typed further", () => {
    const copy = meeting(EDITS.title("", "The pri"), EDITS.title("", "The printer"));
    expect(copy).toMatchObject({ current: { title_en: "The printer" }, conflicts: [] });
  });

  it("keep a removed line only if the other worked on it", () => {
    const idsAfter = (edit) => meeting(EDITS.remove("l1"), edit).current.lines.map(({ id }) => id);
    expect(idsAfter(EDITS.translate("l1", "¿Libre?"))).toEqual(["l0", "l1", "l2"]);
    expect(idsAfter(EDITS.remove("l0"))).toEqual(["l2"]);
    expect(idsAfter(EDITS.move("l1"))).toEqual(["l0", "l2"]);
  });

  it("never ask about the numbers of lines that both moved", () => {
    expect(meeting(EDITS.move("l0"), EDITS.move("l1")).conflicts).toEqual([]);
  });

  it("keep a gloss on its word when the other shifts the words", () => {
    const gloss = onLine("l1", (line) => ({
      ...line,
      words: changed(line.words, line.words[2].id, (word) => ({ ...word, gloss_es: "asiento" })),
    }));
    const { words } = meeting(gloss, EDITS.reword("l1", "Hi.")).current.lines[1];
    expect(words[3]).toMatchObject({ text: "seat", position: 3, gloss_es: "asiento" });
  });

  it("time a recording again when the other has reworded its line", () => {
    const reword = onLine("l1", (line) => withText(line, "Is that seat free?", []));
    const { current, conflicts } = meeting(reword, EDITS.record("l1", "new"));
    expect(conflicts).toEqual([]);
    expect(current.lines[1]).toMatchObject({
      coach_audio_url: "course/uploads/unit/new.wav",
      coach_timing: { words: [] },
    });
  });

  it("that both hold a draft as new keep each other's lines", () => {
    const [mine, theirs] = ["mine", "theirs"].map((id) => EDITS.add("", id)(BASE));
    const { current, conflicts } = rebased(workingCopy(null, mine), theirs);
    expect(current.lines.map(({ id }) => id)).toEqual(["l0", "l1", "l2", "mine", "theirs"]);
    expect(conflicts).toEqual([]);
  });

  it("that both closed unsent leave one set of edits", () => {
    const copy = combined(
      windowAfter(EDITS.title("", "Hi")),
      windowAfter(EDITS.caption("l0", "Ya")),
    );
    expect(copy.saved).toBe(BASE);
    expect(copy.current).toMatchObject({ title_en: "Hi", lines: [{ caption_es: "Ya" }, {}, {}] });
  });
});

describe("an edit", () => {
  it.each(["record", "caption", "move", "remove", "add"])(
    "to %s has the dialogue joined again",
    (kind) => {
      expect(windowAfter(EDITS[kind]("l0", "new")).current.dialogue_audio_url).toBeNull();
    },
  );

  it("of punctuation alone keeps the word times and the dialogue", () => {
    const { current } = windowAfter(onLine("l0", (line) => withText(line, "hello my friend!", [])));
    expect(current.lines[0].coach_timing).toEqual(BASE.lines[0].coach_timing);
    expect(current.dialogue_audio_url).toBe(BASE.dialogue_audio_url);
  });
});
