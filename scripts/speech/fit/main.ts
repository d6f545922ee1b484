import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { runCommand } from "../../course/command";
import { ROOT } from "../../course/paths";
import { inScratch } from "../../course/programs";
import { describeWords } from "./describeWords";
import { labelFrames } from "./labelFrames";

const STAGES = {
  network: { prepare: labelFrames, trainer: "trainNetwork.py" },
  judge: { prepare: describeWords, trainer: "trainJudge.py" },
};

void runCommand(async () => {
  const [stage, corpus] = process.argv.slice(2);
  if ((stage !== "network" && stage !== "judge") || !corpus) {
    throw new Error("Usage: tsx scripts/speech/fit/main.ts network|judge SPEECHOCEAN762_FOLDER");
  }
  const { prepare, trainer } = STAGES[stage];
  const weights = join(ROOT, "functions/src/speech", stage, "weights.json");
  await inScratch(async (at) => {
    await prepare(corpus, at("data"));
    execFileSync("python3", ["-B", join(__dirname, trainer), at("data"), weights], {
      stdio: "inherit",
    });
  });
});
