/** A pronunciation in ARPAbet without stress marks, such as S IY T. */
export type Phones = string[];

const VOWELS = "AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW".split(" ");
const CONSONANTS = "B CH D DH F G HH JH K L M N NG P R S SH T TH V W Y Z ZH".split(" ");

export const SILENCE = "SIL";
export const PHONES = [SILENCE, ...VOWELS, ...CONSONANTS];

/** A phone has a start, a middle and an end. */
export const STATES_PER_PHONE = 3;

export const isVowel = (phone: string | undefined): boolean => VOWELS.includes(phone ?? "");

export const statesOf = (phones: Phones): number[] =>
  phones.flatMap((phone) => [0, 1, 2].map((i) => PHONES.indexOf(phone) * STATES_PER_PHONE + i));
