import { clampSample } from "@/audio/samples";
import { SLIPS } from "@/data/scoring";

import { microphoneLevel, tipFor } from "../coaching";
import { explainPhonetic } from "../phoneticSymbols";

const span = { start_ms: 0, end_ms: 300 };

test.each(SLIPS)("the tip for %s names the word and what the mouth does", (slip) => {
  const tip = tipFor("seat", { mark: "polish", slip, span });
  expect(tip).toContain("**seat**");
  expect(tip).toMatch(/labio|lengua|boca|dientes|garganta|mandíbula/);
});

test("without a slip in the audio, the tip names the word alone", () => {
  expect(tipFor("$4", { mark: "missed", slip: null, span })).toMatch(/^No entendí \*\*\$4\*\*\./);
  expect(tipFor("a", { mark: "missed", slip: null, span: null })).toMatch(/^No oí \*\*a\*\*\./);
});

test.each([
  [150, "low"],
  [4000, "good"],
  [60_000, "high"],
])("a take of amplitude %d is %s", (amplitude, level) => {
  const take = Int16Array.from({ length: 16_000 }, (_, i) =>
    clampSample(amplitude * Math.sin(i / 9)),
  );
  expect(microphoneLevel(take)).toBe(level);
});

test.each([
  ["ˈtiːtʃɚ", ["ˈ", "t", "iː", "tʃ", "ɚ"]],
  ["ðɪs", ["ð", "ɪ", "s"]],
  ["naɪn", ["n", "aɪ"]],
])("/%s/ is explained sound by sound, each once", (phonetic, symbols) => {
  expect(explainPhonetic(phonetic).map(({ symbol }) => symbol)).toEqual(symbols);
});
