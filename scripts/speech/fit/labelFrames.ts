import { appendFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";

import type { Decoder } from "soundswallower";

import type { Samples } from "@/audio/samples";
import { trimSilence } from "@/audio/silence";

import { createDecoder, search } from "../../../functions/src/speech/decoder";
import { BAND_COUNT, FRAME_MS, melBands } from "../../../functions/src/speech/network/melBands";
import { PHONES, statesOf } from "../../../functions/src/speech/phones";
import { readWav } from "../../input";
import { seededChance } from "../chance";
import { readCorpus, type Utterance } from "./corpus";
import { sayAloud } from "./syntheticSpeech";

const UNLABELLED = 255;
const WELL_SAID = 7.5;
const SYNTHETIC_CLIPS = 1500;

/** Each frame's state. Words that the experts found wrong teach nothing and stay unlabelled. */
function statesByFrame(decoder: Decoder, samples: Samples, words: Utterance["words"]) {
  decoder.set_align_text(words.map(({ text }) => text).join(" "));
  search(decoder, samples);
  decoder.stop();
  if (!decoder.get_text()) return [];
  const ratings = words.map(({ accuracy }) => accuracy);
  return decoder.get_alignment({ align_level: 2 }).w!.flatMap((word) => {
    const isTrusted = /^[<[]/.test(word.t) || ratings.shift()! >= WELL_SAID;
    return word.w!.flatMap((phone) =>
      phone.w!.flatMap(({ d }, i) => {
        const state = isTrusted && PHONES.includes(phone.t) ? statesOf([phone.t])[i]! : UNLABELLED;
        return Array<number>(Math.round((d * 1000) / FRAME_MS)).fill(state);
      }),
    );
  });
}

/** A child's formants lie higher than those of the adults whom the aligner knows. */
async function suitAge(decoder: Decoder, age: number) {
  const stretch = age < 13 ? 1.2 : 1;
  decoder.set_config("lowerf", 130 * stretch);
  decoder.set_config("upperf", 3700 * stretch);
  await decoder.reinitialize_audio();
}

/** Writes what trainNetwork.py learns from: mel bands, and the state of each of their frames. */
export async function labelFrames(corpus: string, folder: string): Promise<void> {
  const decoder = await createDecoder({ beam: 1e-100, wbeam: 1e-80, pbeam: 1e-100, silprob: 0.1 });
  mkdirSync(folder);
  const add = (kind: string, whole: Samples, words: Utterance["words"]) => {
    const samples = trimSilence(whole);
    const states = statesByFrame(decoder, samples, words);
    const bands = melBands(samples);
    const frameCount = Math.min(states.length, bands.length / BAND_COUNT);
    if (frameCount === 0) return;
    appendFileSync(
      join(folder, "bands.f32"),
      new Uint8Array(bands.slice(0, frameCount * BAND_COUNT).buffer),
    );
    appendFileSync(join(folder, "states.u8"), Uint8Array.from(states.slice(0, frameCount)));
    appendFileSync(join(folder, "clips.tsv"), `${kind}\t${frameCount}\n`);
  };

  const utterances = readCorpus(corpus, "network").filter(({ words }) =>
    words.every(({ text }) => decoder.lookup_word(text)),
  );
  const spoken = utterances.flatMap(({ words }) => words.map(({ text }) => text));
  const vocabulary = [...new Set(spoken)];
  const chance = seededChance(1);
  for (let i = 0; i < SYNTHETIC_CLIPS; i++) {
    // Words in no order, so that the network learns sounds and not sentences.
    const texts = Array.from({ length: 1 + chance.below(9) }, () =>
      chance.pick(chance.pick([spoken, vocabulary, vocabulary])),
    );
    const words = texts.map((text) => ({ text, accuracy: 10 }));
    add("synthetic", await sayAloud(texts.join(" "), chance), words);
  }
  for (const { file, words, age } of utterances) {
    await suitAge(decoder, age);
    add(age < 13 ? "child" : "adult", readWav(file), words);
  }
}
