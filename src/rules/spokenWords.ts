import { longForms } from "./contractions";
import { digitReadings, numberReadings, type Reading } from "./spokenNumbers";
import { APOSTROPHES, writtenWords } from "./writtenWords";

/** Bounds the work on a code such as «101-B-202-C-303». */
const MOST_READINGS = 16;

/** Signs, abbreviations and second spellings. */
const SAID_AS = new Map([
  ["&", ["and"]],
  ["+", ["plus"]],
  ["@", ["at"]],
  ["#", ["number"]],
  ["%", ["percent"]],
  ["ok", ["okay"]],
  ["mr", ["mister"]],
  ["mrs", ["missus"]],
  ["dr", ["doctor", "drive"]],
  ["st", ["street", "saint"]],
  ["ave", ["avenue"]],
  ["apt", ["apartment", "apt"]],
  ["prof", ["professor"]],
  ["vs", ["versus"]],
  ["cannot", ["cannot", "can't"]],
  ["alright", ["all right"]],
  ["everyday", ["every day"]],
  ["goodbye", ["goodbye", "good bye"]],
  ["goodnight", ["good night"]],
  ["colour", ["color"]],
  ["favourite", ["favorite"]],
  ["neighbour", ["neighbor"]],
]);

/** A number with its signs, a run of letters, or a sign that is said. */
const PIECE =
  /[$€£]?\d+(?:,\d{3})*(?:\.\d+|:\d\d)?(?:(?:st|nd|rd|th|'?s)\b)?|\p{L}+(?:'\p{L}+)*|[&+@#%]/giu;

const withoutAccents = (word: string): string =>
  word.replace(APOSTROPHES, "'").normalize("NFKD").replace(/\p{M}/gu, "").replace(/‐/g, "-");

const letterNames = (letters: string): Reading => [...letters.toUpperCase()];

const inSequence = (parts: Reading[][]): Reading[] =>
  parts.reduce(
    (starts, ends) =>
      starts.flatMap((start) => ends.map((end) => [...start, ...end])).slice(0, MOST_READINGS),
    [[]],
  );

function pieceReadings(piece: string): Reading[] {
  if (/\d/.test(piece)) return numberReadings(piece) ?? digitReadings(piece.replace(/\D/g, ""));
  const word = piece.toLowerCase();
  const asWords = (SAID_AS.get(word) ?? [word]).map((said) => said.split(" "));
  return /^[A-Z]{2,5}$/.test(piece) ? [...asWords, letterNames(piece)] : asWords;
}

/** Within «R-E-Y», «4B» or «8am», short pieces are the names of letters. */
const innerReadings = (piece: string): Reading[] =>
  /^([a-z]|[ap]m)$/i.test(piece) ? [letterNames(piece)] : pieceReadings(piece);

function wordReadings(word: string): Reading[] {
  if (/^(\d+-)+\d{4}$/.test(word)) return digitReadings(word.replace(/-/g, ""));
  if (/^[B-HJ-Z]$/.test(word)) return [[word]];
  const pieces = word.replace(/([a-z]{2})\.(?=[a-z]{2})/g, "$1-dot-").match(PIECE) ?? [word];
  if (pieces.length === 1) return pieceReadings(pieces[0]);
  const apart = inSequence(pieces.map(innerReadings));
  const isCompound = /^[a-z]+-[a-z]{2,}$/i.test(word);
  return isCompound ? [...apart, [pieces.join("").toLowerCase()]] : apart;
}

const distinct = (readings: Reading[]): Reading[] => [
  ...new Map(readings.map((reading) => [reading.join(" "), reading])).values(),
];

/**
 * For each written word of a text, every right way to say it, the usual one first.
 * Words are in lower case without accents; a lone capital is the name of that letter.
 */
export function readingsOf(text: string): Reading[][] {
  const words = writtenWords(text).map((word) => withoutAccents(word.text));
  return words.map((word, i) =>
    distinct([
      ...wordReadings(word),
      ...longForms(word.toLowerCase(), words[i + 1]?.toLowerCase()),
    ]),
  );
}

/** For each written word of a text, the words that are usually said for it. */
export const spokenWords = (text: string): Reading[] =>
  readingsOf(text).map((readings) => readings[0]!);
