import { z } from "zod";

import { PASS_MARK } from "@/rules/score";

import { assessTake } from "../../functions/src/speech";
import { mean } from "../../functions/src/speech/sums";
import { pathArgument, readArguments, runCommand } from "../command";
import { readWav } from "../input";
import { readCorpus } from "./fit/corpus";

const RATINGS = { "under 5": [0, 5], "5 to 7": [5, 7], "7 and up": [7, Infinity] } as const;

const covariance = (xs: number[], ys: number[]) =>
  mean(xs.map((x, i) => x * ys[i]!)) - mean(xs) * mean(ys);
const correlation = (xs: number[], ys: number[]) =>
  covariance(xs, ys) / Math.sqrt(covariance(xs, xs) * covariance(ys, ys));

// Compares scores with the experts' ratings, on every third take of speakers no model has heard.
void runCommand(async () => {
  const [corpus] = readArguments(z.tuple([pathArgument]), "npm run speech:agreement -- CORPUS");
  const utterances = readCorpus(corpus, "measuring").filter((_, i) => i % 3 === 1);
  const ratings = utterances.map(({ accuracy }) => accuracy);
  const scores: number[] = [];
  for (const { file, words } of utterances) {
    const text = words.map((word) => word.text).join(" ");
    scores.push((await assessTake({ text, samples: readWav(file) }))?.score ?? 0);
  }
  console.log(`${scores.length} takes; correlation ${correlation(scores, ratings).toFixed(2)}`);
  for (const [name, [from, to]] of Object.entries(RATINGS)) {
    const rated = scores.filter((_, i) => from <= ratings[i]! && ratings[i]! < to);
    const passed = rated.filter((score) => score >= PASS_MARK);
    console.log(`Rated ${name}: ${passed.length} of ${rated.length} pass`);
  }
});
