import { execFileSync } from "node:child_process";

import { sampleCount, type Samples } from "@/audio/samples";
import { trimSilence } from "@/audio/silence";
import { decodeWav, encodeWav } from "@/audio/wav";

import { wordingsOf, type Wording } from "../../../functions/src/speech/expectedWords";
import { findWords } from "../../../functions/src/speech/findWords";
import { framesOf } from "../../../functions/src/speech/frames";
import { FRAME_MS } from "../../../functions/src/speech/network/melBands";
import { isVowel, PHONES, type Phones } from "../../../functions/src/speech/phones";
import type { Recogniser } from "../../../functions/src/speech/recogniser";
import { nearMisses } from "../../../functions/src/speech/slips";
import { readWav } from "../../input";
import { seededChance, type Chance } from "../chance";
import { amplified, cough, hum, inTurn, noise, silence, withNoise } from "../sounds";
import { readCorpus, type Utterance } from "./corpus";
import { sayAloud } from "./syntheticSpeech";

/** A word that was asked for, and what the take holds in its place. */
type Asked = { text: string; accuracy: number; truth: "said" | "one sound off" | "absent" };
type Example = { samples: Samples; asked: Asked[]; wordings: Wording[] };
type Material = { chance: Chance; lookUp: Recogniser["lookUp"]; lines: string[][] };

const ONE_WORD_LINES =
  "oh no hi yes two six four who me she he you so well ah hmm wow one eight a".split(" ");
const SMALL_WORDS = ["not", "a", "the", "is", "to", "it", "do", "are", "my", "in"];

const absent = (text: string): Asked => ({ text, accuracy: 0, truth: "absent" });
const asSaid = (words: Utterance["words"]) =>
  words.map((word): Asked => ({ ...word, truth: "said" }));

function noSpeech(chance: Chance): Samples {
  const sound = chance.pick([noise, hum, cough])(chance.between(300, 1500), chance);
  return withNoise(inTurn(silence(150), sound, silence(150)), chance.between(25, 90), chance);
}

/** The corpus is read slowly in quiet rooms. Learners are also quick, far off or too close. */
function elsewhere(samples: Samples, chance: Chance): Samples {
  const effects = ["tempo", "-s", chance.between(0.9, 1.6), "reverb", chance.pick([0, 0, 30, 60])];
  const command = ["-V0", "-R", "-t", "wav", "-", "-t", "wav", "-", ...effects.map(String)];
  const changed = decodeWav(execFileSync("sox", command, { input: encodeWav(samples) }));
  return withNoise(amplified(changed, chance.pick([1, 1, 1, 6])), chance.between(12, 45), chance);
}

/** A pronunciation of which `said` would be a near miss. */
function meantInstead(said: Phones, text: string, chance: Chance): Phones | undefined {
  const swapped = said.flatMap((_, at) => PHONES.map((phone) => said.with(at, phone)));
  const longer = [
    ["HH", ...said],
    [...said, chance.pick(["T", "D", "Z", "K", "N", "V"])],
  ].slice(isVowel(said[0]) ? 0 : 1);
  const leadsToSaid = (phones: Phones) =>
    nearMisses({ text, phones }).some((miss) => String(miss.phones) === String(said));
  return chance.pick([...swapped, ...longer].filter(leadsToSaid));
}

function example(samples: Samples, asked: Asked[], material: Material): Example {
  const wordings = wordingsOf(asked.map(({ text }) => text).join(" "), material.lookUp);
  const isChanged = ({ from, to }: Wording) =>
    asked.slice(from, to).some(({ truth }) => truth === "one sound off");
  const changed = asked.flatMap(({ text, truth }, from) => {
    if (truth !== "one sound off") return [];
    const said = material.lookUp(text)[0]!;
    const variants = [meantInstead(said, text, material.chance) ?? [...said, "Z"]];
    return [{ from, to: from + 1, words: [{ text, variants, opposites: [] }] }];
  });
  return {
    samples,
    asked,
    wordings: [...wordings.filter((it) => !isChanged(it)), ...changed],
  };
}

/** Up to `most` words cut from a take, as a learner would say a chunk. */
function chunkOf({ samples, asked, wordings }: Example, chance: Chance, most = 3) {
  const found = findWords(framesOf(samples), wordings);
  const first = chance.below(found.length);
  const words = found.slice(first, first + 1 + chance.below(most));
  if (words.length === 0) return { samples, asked };
  const [from, to] = [Math.max(0, words[0]!.from - 3), words.at(-1)!.to + 4];
  const pause = silence(chance.pick([0, 200]));
  const cut = samples.subarray(sampleCount(from * FRAME_MS), sampleCount(to * FRAME_MS));
  return {
    samples: withNoise(inTurn(pause, cut, pause), chance.between(30, 50), chance),
    asked: asked.slice(words[0]!.wording.from, words.at(-1)!.wording.to),
  };
}

/** Sets one recording beside its own text, and beside texts that are wrong in each known way. */
function examplesFrom(recording: Samples, words: Utterance["words"], material: Material) {
  const { chance, lines, lookUp } = material;
  const samples = elsewhere(recording, chance);
  const said = asSaid(words);
  const otherWords = (most: number) =>
    chance
      .pick(lines)
      .slice(-1 - chance.below(most))
      .map(absent);
  const someOff = (asked: Asked[]) =>
    asked.map((word): Asked => {
      const canBe = word.accuracy >= 9 && lookUp(word.text).length === 1;
      return canBe && chance.below(4) === 0 ? { ...word, truth: "one sound off" } : word;
    });
  const newWord = (from: string[]) =>
    absent(chance.pick(from.filter((text) => words.every((word) => word.text !== text))));

  const whole = example(recording, said, material);
  const chunks = [chunkOf({ ...whole, samples }, chance), chunkOf(whole, chance)];
  const at = chance.below(said.length);
  const rare = [
    () => example(samples, said.toSpliced(at, 0, newWord(SMALL_WORDS)), material),
    () =>
      example(
        chunks[0]!.samples,
        [...chunks[0]!.asked, ...chance.pick(lines).map(absent)],
        material,
      ),
    () => example(noSpeech(chance), otherWords(2), material),
  ];
  return [
    whole,
    example(samples, someOff(said), material),
    example(samples, someOff(said.with(at, newWord(lines.flat()))), material),
    example(samples, otherWords(7), material),
    chance.pick(rare)(),
    ...chunks.flatMap((chunk) => [
      example(chunk.samples, someOff(chunk.asked), material),
      example(chunk.samples, otherWords(3), material),
    ]),
  ];
}

/** A short take gives the least to go on: one wrong word is much of it, and a hum is nearly «oh». */
function shortExamplesFrom(recording: Samples, words: Utterance["words"], material: Material) {
  const { chance, lines } = material;
  const whole = example(elsewhere(recording, chance), asSaid(words), material);
  const withSwap = () => {
    const { samples, asked } = chunkOf(whole, chance, 6);
    const other = absent(chance.pick(lines).at(-1)!);
    return example(samples, asked.with(chance.below(asked.length), other), material);
  };
  const [word, sound] = [chunkOf(whole, chance, 1), noSpeech(chance)];
  const asWord = () => example(sound, [absent(chance.pick(ONE_WORD_LINES))], material);
  return [withSwap(), withSwap(), example(word.samples, word.asked, material), asWord(), asWord()];
}

/** Each utterance of the judge's speakers, and every other one in a synthetic voice as well. */
export async function* judgeExamples(corpus: string, lookUp: Material["lookUp"]) {
  const utterances = readCorpus(corpus, "judge");
  const lines = utterances.map(({ words }) => words.map(({ text }) => text));
  const material = { chance: seededChance(2), lookUp, lines };
  for (const [i, { file, words }] of utterances.entries()) {
    const makeExamples = i % 2 === 0 ? examplesFrom : shortExamplesFrom;
    yield* makeExamples(trimSilence(readWav(file)), words, material);
    if (i % 4 >= 2) continue;
    const synthetic = await sayAloud(lines[i]!.join(" "), material.chance);
    const flawless = words.map(({ text }) => ({ text, accuracy: 10 }));
    yield* makeExamples(trimSilence(synthetic), flawless, material);
  }
}
