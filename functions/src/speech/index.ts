import { durationMs, type Samples } from "@/audio/samples";
import { isAudible } from "@/audio/silence";
import type { HeardWord, Slip, TakeScore, WordRange } from "@/data/scoring";
import { scoreTranscript } from "@/rules/score";
import { readingsOf } from "@/rules/spokenWords";
import { writtenWords } from "@/rules/writtenWords";

import { soundOut } from "./letterToSound";
import type { Choice, Recogniser, Stretch } from "./recogniser";
import { loadSoundSwallower } from "./soundSwallower";

export type Take = { text: string; range?: WordRange | null; samples: Samples };

const RIVALS: [wanted: string, said: string, Slip][] = [
  ["IY", "IH", "sheep"],
  ["IH", "IY", "ship"],
  ["V", "B", "v"],
  ["SH", "CH", "sh"],
  ["TH", "T", "th_voiceless"],
];
const RIVAL_COST = 25;
const WORST_MISFIT_PER_MS = 0.62;

let loading: Promise<Recogniser> | undefined;

/** Loads the model, so that the first take does not wait for it. */
export async function warmUp(): Promise<void> {
  await (loading ??= loadSoundSwallower());
}

function choicesFor(readings: string[][], recogniser: Recogniser) {
  const soundsOf = (word: string) => {
    const listed = recogniser.lookUp(word.toLowerCase());
    return listed.length > 0 ? listed : soundOut(word);
  };
  return readings.flatMap((reading): (Choice & { slip: Slip | null })[] => {
    if (reading.length > 1) {
      return [{ words: reading.map((word) => soundsOf(word)[0]!), cost: 0, slip: null }];
    }
    return soundsOf(reading[0]!).flatMap((phones) => [
      { words: [phones], cost: 0, slip: null },
      ...RIVALS.filter(([wanted]) => phones.includes(wanted)).map(([wanted, said, slip]) => ({
        words: [phones.map((phone) => (phone === wanted ? said : phone))],
        cost: RIVAL_COST,
        slip,
      })),
    ]);
  });
}

const fits = ({ misfit, start_ms, end_ms }: Stretch) =>
  misfit < WORST_MISFIT_PER_MS * (end_ms - start_ms + 80);

/** Scores a take of a text, or of `range` of its written words. Null if it is silent or too short. */
export async function assessTake({ text, range, samples }: Take): Promise<TakeScore | null> {
  if (!isAudible(samples)) return null;
  const recogniser = await (loading ??= loadSoundSwallower());
  const asked = writtenWords(text)
    .slice(range?.from, range?.to)
    .map((word) => word.text);
  const slots = readingsOf(asked.join(" ")).map((readings) => choicesFor(readings, recogniser));
  const heard = await recogniser.recognise(samples, slots);
  const words = heard.slots.map((said): HeardWord => {
    if (!said) return { mark: "missed", slip: null, span: null };
    const span = { start_ms: said.start_ms, end_ms: Math.min(said.end_ms, durationMs(samples)) };
    if (!fits(said)) return { mark: "missed", slip: null, span };
    return { mark: said.choice.slip ? "polish" : "clear", slip: said.choice.slip, span };
  });
  const extras = heard.gaps.filter((gap) => !fits(gap)).map(() => "xxx");
  const transcript = [...asked.filter((_, i) => words[i]!.mark !== "missed"), ...extras].join(" ");
  const weakest = words.findIndex((word) => word.mark !== "clear");
  const { score } = scoreTranscript(asked.join(" "), transcript);
  return { score, transcript, words, weakest: weakest < 0 ? null : weakest };
}
