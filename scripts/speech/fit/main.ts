import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { z } from "zod";

import { pathArgument, readArguments, runCommand } from "../../command";
import { ROOT } from "../../course/paths";
import { inScratch } from "../../programs";
import { describeWords } from "./describeWords";
import { labelFrames } from "./labelFrames";

const STAGES = {
  network: { prepare: labelFrames, trainer: "trainNetwork.py" },
  judge: { prepare: describeWords, trainer: "trainJudge.py" },
};

void runCommand(async () => {
  const [stage, corpus] = readArguments(
    z.tuple([z.enum(["network", "judge"]), pathArgument]),
    "npm run speech:fit -- network|judge CORPUS",
  );
  const { prepare, trainer } = STAGES[stage];
  const weights = join(ROOT, "functions/src/speech", stage, "weights.json");
  await inScratch(async (at) => {
    await prepare(corpus, at("data"));
    execFileSync("python3", ["-B", join(__dirname, trainer), at("data"), weights], {
      stdio: "inherit",
    });
  });
});
