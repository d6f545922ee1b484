import { CONSONANTS, isVowel, mainVowelAt, soundOf, VOWELS, type Phone } from "./phones";

const UNSTRESSED: Record<string, string> = { AH0: "ə", ER0: "ər", IY0: "i", UW0: "u" };

/** The runs of consonants with which an English syllable can begin. */
const ONSET =
  /^(S [PTK] R|S [PK] L|S K W|S [PK] Y|[PBTDKGF] R|(TH|SH) R|[PBKGFS] L|[PTDKGS] W|([PBKGFVM]|HH) Y|S [PTKMN]|(?!NG)[A-Z]+)$/;

/** "Around" is a-round: between vowels the r belongs to the next syllable. */
const withLinkingR = (phones: Phone[]): Phone[] =>
  phones.flatMap((phone, i) =>
    phone === "ER0" && isVowel(phones[i + 1] ?? "") ? ["AH0", "R"] : phone,
  );

/** A syllable takes as many of the consonants before its vowel as English allows. */
function syllableStart(phones: Phone[], vowelAt: number): number {
  let start = vowelAt;
  while (start > 0 && ONSET.test(phones.slice(start - 1, vowelAt).join(" "))) start--;
  return start;
}

/** Learner's dictionaries mark no stress in one syllable, and none after the main one. */
function stressMarks(phones: Phone[]): Map<number, string> {
  const marks = new Map<number, string>();
  if (phones.filter(isVowel).length < 2) return marks;
  const main = mainVowelAt(phones);
  const first = phones.findIndex((phone) => /[12]$/.test(phone));
  if (first >= 0) marks.set(syllableStart(phones, first), "ˌ");
  return marks.set(syllableStart(phones, main), "ˈ");
}

/** One word as American learner's dictionaries write it, such as ˈstuːdənt. */
export function ipaOf(word: Phone[]): string {
  const phones = withLinkingR(word);
  const marks = stressMarks(phones);
  const symbolOf = (phone: Phone) =>
    UNSTRESSED[phone] ?? VOWELS[soundOf(phone)] ?? CONSONANTS[phone];
  return phones.map((phone, i) => `${marks.get(i) ?? ""}${symbolOf(phone)}`).join("");
}
