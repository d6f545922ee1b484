/** An ARPAbet symbol. A vowel ends in its stress: 1 main, 2 secondary, 0 none. */
export type Phone = string;

// prettier-ignore
export const VOWELS: Record<string, string> = {
  AA: "ɑː", AE: "æ", AH: "ʌ", AO: "ɔː", AW: "aʊ", AY: "aɪ", EH: "e", ER: "ɜːr",
  EY: "eɪ", IH: "ɪ", IY: "iː", OW: "oʊ", OY: "ɔɪ", UH: "ʊ", UW: "uː",
};

// prettier-ignore
export const CONSONANTS: Record<string, string> = {
  B: "b", CH: "tʃ", D: "d", DH: "ð", F: "f", G: "ɡ", HH: "h", JH: "dʒ",
  K: "k", L: "l", M: "m", N: "n", NG: "ŋ", P: "p", R: "r", S: "s",
  SH: "ʃ", T: "t", TH: "θ", V: "v", W: "w", Y: "j", Z: "z", ZH: "ʒ",
};

export const isVowel = (phone: Phone): boolean => /[012]$/.test(phone);

export const soundOf = (phone: Phone): string => phone.replace(/[012]$/, "");

export const isPhone = (symbol: string): boolean =>
  soundOf(symbol) in (isVowel(symbol) ? VOWELS : CONSONANTS);

/** The dictionary gives words such as "thirteen" two main stresses; the last is the real one. */
export function mainVowelAt(phones: Phone[]): number {
  const stressed = phones.findLastIndex((phone) => phone.endsWith("1"));
  return stressed >= 0 ? stressed : phones.findIndex(isVowel);
}
