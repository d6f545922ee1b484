import type { Slip } from "@/data/scoring";

import { isNativeHabit, type Setting } from "./nativeHabits";
import { isVowel, type Phones } from "./phones";

/** A word with one sound off. `slip` is null where that is not a usual slip of Spanish speakers. */
export type NearMiss = {
  phones: Phones;
  slip: Slip | null;
  change: "vowel" | "consonant" | "start" | "ending";
};

/** For each sound that is wanted: its slip, what is then said, and other sounds that lie near it. */
const NEIGHBOURS: Record<string, [Slip | null, slipped: Phones, near: Phones]> = {
  IY: ["sheep", ["IH"], ["EY", "EH", "AY"]],
  IH: ["ship", ["IY"], ["EH", "AY", "AE"]],
  UW: ["fool", ["UH"], ["OW"]],
  UH: ["full", ["UW"], ["AA"]],
  AE: ["cat", ["AA", "AH", "EH"], ["EY"]],
  AH: ["cut", ["AA", "AE", "AO", "UW"], []],
  EH: ["bed", ["AE", "EY", "IY"], ["IH", "AO"]],
  OW: ["boat", ["AO", "AA"], ["AW", "UW"]],
  AO: ["bought", ["OW", "AW"], ["AE"]],
  AA: ["bought", ["OW"], ["AE", "AH"]],
  EY: [null, [], ["EH", "AE", "AA", "IY", "AY"]],
  AY: [null, [], ["IY", "EY", "IH"]],
  AW: [null, [], ["OW", "UW"]],
  ER: [null, [], ["AO", "EH"]],
  V: ["v", ["B"], ["F"]],
  B: ["b", ["V"], ["P"]],
  Z: ["z", ["S"], []],
  S: ["s", ["Z"], ["TH", "SH"]],
  SH: ["sh", ["CH", "S"], []],
  CH: ["ch", ["SH"], []],
  JH: ["j", ["Y", "HH", "CH"], []],
  Y: ["y", ["JH"], []],
  DH: ["th_voiced", ["D", "Z"], []],
  TH: ["th_voiceless", ["T", "S"], []],
  T: [null, [], ["D", "TH"]],
  D: [null, [], ["T", "DH"]],
  P: [null, [], ["B", "F"]],
  F: [null, [], ["P", "V"]],
  K: [null, [], ["G"]],
  G: [null, [], ["K"]],
};

const S_AFTER: Record<string, string> = { D: "Z", B: "Z", G: "Z", T: "S", P: "S", K: "S" };

/** A final «s» takes the voice of the stop before it, so the two change together. */
function withSound(phones: Phones, at: number, said: string): Phones {
  const ending = /^[SZ]$/.test(phones.slice(at + 1).join()) && S_AFTER[said];
  return ending ? [...phones.slice(0, at), said, ending] : phones.with(at, said);
}

function swaps(setting: Setting): NearMiss[] {
  return setting.phones.flatMap((wanted, at) => {
    const [slip, slipped, near] = NEIGHBOURS[wanted] ?? [null, [], []];
    return [...slipped, ...near]
      .filter((said) => !isNativeHabit(setting, at, said))
      .map((said) => ({
        phones: withSound(setting.phones, at, said),
        slip: slipped.includes(said) ? slip : null,
        change: isVowel(wanted) ? "vowel" : "consonant",
      }));
  });
}

function lossesAndGains(setting: Setting): NearMiss[] {
  const { phones, before } = setting;
  const last = phones.length - 1;
  const cases: [Slip, applies: boolean, Phones][] = [
    ["h", phones[0] === "HH" && !isNativeHabit(setting, 0, ""), phones.slice(1)],
    ["e_before_s", phones[0] === "S" && ![phones[1], before].some(isVowel), ["EH", ...phones]],
    [
      "dropped_ending",
      !isVowel(phones[last]) && !isNativeHabit(setting, last, ""),
      phones.slice(0, last),
    ],
  ];
  return cases
    .filter(([, applies]) => applies && last > 0)
    .map(([slip, , said]) => ({
      phones: said,
      slip,
      change: slip === "dropped_ending" ? "ending" : "start",
    }));
}

export const nearMisses = (setting: Setting): NearMiss[] => [
  ...swaps(setting),
  ...lossesAndGains(setting),
];
