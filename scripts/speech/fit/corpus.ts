import { join, resolve } from "node:path";

import { z } from "zod";

import { readText } from "../../input";

const ADULT_AGE = 18;
/** Younger children's voices are too far from any learner's to be worth the training time. */
const YOUNGEST_AGE = 8;

/** Each speaker serves one purpose, so that no stage is judged on voices that it has learnt. */
type Purpose = "network" | "judge" | "measuring";

const meanRating = z.array(z.number()).transform((all) => all.reduce((a, b) => a + b) / all.length);
const ratedWordSchema = z.object({ text: z.string().toLowerCase(), accuracy: meanRating });
const ratingSchema = z.object({ accuracy: meanRating, words: z.array(ratedWordSchema) });

/** `accuracy` is the mean of five experts' ratings, from 0 to 10. */
export type Utterance = z.infer<typeof ratingSchema> & { file: string; age: number };

function readTable(file: string): Map<string, string> {
  const rows = readText(file).trim().split("\n");
  return new Map(rows.map((row) => z.tuple([z.string(), z.string()]).parse(row.split(/\s+/))));
}

function purposeOf(half: string, speaker: string, ages: Map<string, string>): Purpose {
  const adults = [...ages.keys()].filter((id) => Number(ages.get(id)) >= ADULT_AGE).sort();
  if (!adults.includes(speaker)) return "network";
  if (half === "test") return "measuring";
  return adults.indexOf(speaker) % 3 === 0 ? "judge" : "network";
}

/** The utterances of speechocean762 that are set aside for one purpose. */
export function readCorpus(folder: string, purpose: Purpose): Utterance[] {
  const ratings = z
    .record(z.string(), ratingSchema)
    .parse(JSON.parse(readText(join(folder, "resource", "scores-detail.json"))));
  return ["train", "test"].flatMap((half) => {
    const ages = readTable(join(folder, half, "spk2age"));
    const files = readTable(join(folder, half, "wav.scp"));
    return [...readTable(join(folder, half, "utt2spk"))]
      .filter(([, speaker]) => purposeOf(half, speaker, ages) === purpose)
      .map(([id, speaker]) => ({
        ...ratings[id]!,
        file: resolve(folder, files.get(id)!),
        age: Number(ages.get(speaker)),
      }))
      .filter(({ age }) => age >= YOUNGEST_AGE);
  });
}
