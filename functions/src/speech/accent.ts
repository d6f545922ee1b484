import type { Phones } from "./phones";

/**
 * What an American ear hears for each sound in a Spanish accent: five vowels in place of fifteen,
 * weak vowels read as they are spelt, stops without a puff of air, soft b, d and g, a tapped r, and
 * no z, v, sh or th. A word said with these is still that word.
 */
export const ACCENT: Record<string, Phones> = {
  AA: ["AO", "OW", "AH"],
  AE: ["AA", "AH", "EH"],
  AH: ["AA", "AO", "OW", "EH", "IH", "AE"],
  AO: ["OW", "AA"],
  EH: ["EY", "AE"],
  ER: ["EH", "R"],
  EY: ["EH"],
  IH: ["IY"],
  IY: ["IH"],
  OW: ["AO"],
  UH: ["UW"],
  UW: ["UH"],
  B: ["V", "P"],
  CH: ["SH"],
  D: ["DH", "T"],
  DH: ["D"],
  G: ["K"],
  JH: ["Y", "CH", "ZH"],
  K: ["G"],
  M: ["N"],
  N: ["NG"],
  NG: ["N"],
  P: ["B"],
  R: ["D", "ER"],
  S: ["Z"],
  SH: ["CH"],
  T: ["D"],
  TH: ["T", "S", "F", "DH"],
  V: ["B", "F"],
  Y: ["JH"],
  Z: ["S"],
  ZH: ["SH", "JH", "S"],
};
