import assert from "node:assert/strict";
import { readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { lookUp } from "../../scripts/course/phonetics/lookUp";
import { readCourse } from "../../scripts/course/source/readCourse";
import { contentWith, SAMPLE_UNIT } from "./sampleCourse";

function reportOn(t, ...units) {
  try {
    readCourse(contentWith(t, ...units));
  } catch (error) {
    return error.message.replace(/^.*units[\\/](\d)[\\/]/gm, "$1/");
  }
}

// prettier-ignore
const MISTAKES = [
  ["a misspelled key", "teaser:", "teasre:", '1: teaser: is missing\n1/unit.yaml:12: unknown key "teasre"'],
  ["a missing field", "    es: Soy estudiante.\n", "", "17: es: is missing"],
  ["an empty field", "es: Soy estudiante.", "es:", "20: es: is empty"],
  ["a value outside its list", "coach: elena", "coach: pedro", "5: coach: must be one of elena, marco"],
  ["a word for a number", "order: 1", "order: first", "3: order: must be a number"],
  ["a fraction", "order: 1", "order: 1.5", "3: order: must be a whole number"],
  ["a colon in plain text", "Un saludo.", "Un saludo: hola.", "10: Nested mappings are not allowed in compact mappings"],
  ["a leading asterisk", "Marca el final.", "**Thirteen**", "44: text that starts with * needs quotes"],
  ["a leading exclamation mark", "Un saludo.", "!Un saludo!", "10: text that starts with ! needs quotes"],
  ["a number sign in plain text", "salón 13.", "salón #13.", "42: text with a # needs quotes"],
  ["a key given twice", "level: A1", "level: A1\nlevel: A2", "5: Map keys must be unique"],
  ["an unknown story", "story: mochila", "story: maleta", '2: the story "maleta" is not in stories.yaml'],
  ["an unknown speaker", "speaker: ben", "speaker: constructor", '40: "constructor" is not in cast.yaml'],
  ["a line's id used twice", "id: room", "id: student", '39: the id "student" is used twice'],
  ["a word that is not the line's", "- a: un", "- an: un", '28: "an" stands where the line has "a"'],
  ["a word left out", "      - student: estudiante\n", "", '26: the word "student" is not listed'],
  ["a chunk from elsewhere", "[student,", "[teacher,", '25: the chunk "teacher" is not a run of the line\'s words'],
  ["the full line as a chunk", "[student,", "[I'm a student,", '25: the chunk "I\'m a student" is the full line'],
  ["a word that no dictionary has", / room(?=[ :])/g, " zorblat", '48: "zorblat" has no pronunciation; add it to pronunciations.yaml'],
  ["phones that are not ARPAbet", "room: salón", "room: { gloss: salón, arpabet: R U M }", "48: arpabet: must be ARPAbet with a stress digit on each vowel, such as R EH1 D"],
  ["stress on an absent word", "chunks: [13]", "chunks: [13]\n    stress: [yes]", '46: "yes" is not a word of "No, room 13."'],
  ["stress on a run of words", "chunks: [13]", "chunks: [13]\n    stress: [room 13]", '46: "room 13" is not a word of "No, room 13."'],
  ["a dictation of other words", "answer: a student", "answer: a teacher", "32: a dictation must be the line or a run of its words"],
  ["a clip with no words", "exercises: []", "exercises: [{ type: voice_identify, speaker: ana, says: … }]", '50: "…" has no words to say'],
  ["an unknown exercise", "type: dictation", "type: quiz", "31: type: is not a known one"],
  ["the answer among the wrong choices", "Am a student.:", "I’m a student.:", "38: the answer is among the wrong choices"],
];

for (const [name, right, wrong, report] of MISTAKES) {
  test(`${name} is reported with its file, line and cause`, (t) => {
    assert.equal(reportOn(t, SAMPLE_UNIT.replace(right, wrong)), `1/unit.yaml:${report}`);
  });
}

test("an empty file is a mistake, and hides none in the next unit", (t) => {
  assert.deepEqual(reportOn(t, "", SAMPLE_UNIT, SAMPLE_UNIT).split("\n"), [
    "1/unit.yaml:1: the file: must be `key: value` pairs",
    '3/unit.yaml:1: the unit "Hello" has the same id',
    '3/unit.yaml:3: the unit "Hello" has the same order',
  ]);
});

test("a file in another encoding is refused, since its accents would be lost", (t) => {
  assert.equal(
    reportOn(t, Buffer.from(SAMPLE_UNIT, "latin1")),
    "1/unit.yaml: this is not UTF-8 text; save it as UTF-8",
  );
});

test("a misnamed unit is reported, not left out of the course", (t) => {
  const content = contentWith(t, SAMPLE_UNIT);
  renameSync(path.join(content, "units/1/unit.yaml"), path.join(content, "units/1/unit.yml"));
  assert.throws(() => readCourse(content), /unit\.yaml: there is no such file/);
});

function worldWith(t, name, before, after) {
  const content = contentWith(t, SAMPLE_UNIT);
  const file = path.join(content, name);
  writeFileSync(file, readFileSync(file, "utf8").replace(before, after));
  return readCourse(content);
}

test("a pronunciation counts even if its word has capitals or accents", (t) => {
  const { pronunciations } = worldWith(
    t,
    "pronunciations.yaml",
    "mexico: M EH1 K S",
    "México: M EH1 HH",
  );
  assert.equal(lookUp("Mexico", pronunciations)[0].phones.join(" "), "M EH1 HH IH0 K OW2");
});

test("a character cannot take a coach's id", (t) => {
  assert.throws(() => worldWith(t, "cast.yaml", "kate:", "marco:"), /a coach has the id "marco"/);
});

const unitFrom = (t, yaml) => ({ ...readCourse(contentWith(t, yaml)).units[0], folder: "" });

test("no and 13 stay text", (t) => {
  const { words, chunks } = unitFrom(t, SAMPLE_UNIT).lines[1];
  assert.deepEqual([words[0].gloss, words[2].en, chunks], ["no", "13", ["13"]]);
});

const TYPINGS = {
  "a byte order mark": (yaml) => `\ufeff${yaml}`,
  "Windows line ends": (yaml) => yaml.replaceAll("\n", "\r\n"),
  "curly quotes": (yaml) => yaml.replaceAll("'", "’").replace(/"(.*)"/g, "“$1”"),
  comments: (yaml) => yaml.replace("order: 1", "#1 of 16\norder: 1 # 1st"),
  "combining accents": (yaml) => yaml.normalize("NFD"),
  "no-break spaces": (yaml) => yaml.replaceAll(" ", "\u00a0"),
};

for (const [name, retype] of Object.entries(TYPINGS)) {
  test(`a file with ${name} gives the same unit`, (t) => {
    assert.deepEqual(unitFrom(t, retype(SAMPLE_UNIT)), unitFrom(t, SAMPLE_UNIT));
  });
}
