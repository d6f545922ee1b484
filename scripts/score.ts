import { readFileSync } from "node:fs";

import { decodeWav } from "@/audio/wav";

import { assessTake, warmUp } from "../functions/src/speech";
import { readTakeList } from "./speech/takeList";

async function main(list: string | undefined) {
  if (!list) throw new Error("Usage: npm run -s score -- LIST.tsv");
  const takes = readTakeList(list);
  await warmUp();
  for (const { file, text } of takes) {
    const wav = readFileSync(file);
    const started = performance.now();
    const result = await assessTake({ text, samples: decodeWav(wav) });
    const ms = Math.round(performance.now() - started);
    const words = result?.words.map(({ mark }) => mark === "clear") ?? [];
    console.log(JSON.stringify({ score: result?.score ?? null, words, ms }));
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
