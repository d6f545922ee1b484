import path from "node:path";

import { PASS_MARK } from "@/rules/score";

import { enterLocalEnvironment } from "../../dev/stack/environment";
import { runCommand } from "../../dev/stack/lifetime";
import { testStack } from "../emulator/stack";
import { bundlesFor, exportApp, gzippedKilobytes, WEB_LIMIT_KB } from "./app";
import { installFunctions, scoreFirstLine } from "./functions";
import { leaksIn, scriptsIn } from "./leaks";

let hasFailed = false;

function report(isRight: boolean, finding: string) {
  console.log(`${isRight ? "✓" : "✗"} ${finding}`);
  hasFailed ||= !isRight;
}

async function checkForLeaks(name: string, bundles: string[]) {
  const leaks = (await Promise.all(bundles.map(leaksIn))).flat();
  const faults = bundles.length === 0 ? ["has no bundle"] : leaks;
  report(faults.length === 0, `${name}: ${faults.join("; ") || "holds nothing of development"}`);
}

runCommand(async () => {
  enterLocalEnvironment(testStack.ports);

  console.log("Exporting the production app…");
  await exportApp("all");
  for (const platform of ["android", "ios", "web"]) {
    await checkForLeaks(platform, await bundlesFor(platform));
  }
  const size = await gzippedKilobytes(await bundlesFor("web"));
  report(size <= WEB_LIMIT_KB, `web: ${size} KB of JavaScript gzipped, limit ${WEB_LIMIT_KB} KB`);

  console.log("Installing the production functions…");
  const installed = await installFunctions();
  await checkForLeaks("functions", await scriptsIn(path.join(installed, "lib")));
  const score = await scoreFirstLine(installed);
  report(score >= PASS_MARK, `functions: a right take scores ${score}`);

  return hasFailed ? 1 : 0;
});
