import { z } from "zod";

import { assessTake, warmUp } from "../functions/src/speech";
import { pathArgument, readArguments, runCommand } from "./command";
import { readWav } from "./input";
import { readTakeList } from "./speech/takeList";

void runCommand(async () => {
  const [list] = readArguments(z.tuple([pathArgument]), "npm run -s score -- LIST.tsv");
  const takes = readTakeList(list);
  await warmUp();
  for (const { file, text } of takes) {
    const started = performance.now();
    const result = await assessTake({ text, samples: readWav(file) });
    const ms = Math.round(performance.now() - started);
    const words = result?.words.map(({ mark }) => mark === "clear") ?? [];
    console.log(JSON.stringify({ score: result?.score ?? null, words, ms }));
  }
});
