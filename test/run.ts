import { enterLocalEnvironment } from "../dev/stack/environment";
import { runCommand, SetupError } from "../dev/stack/lifetime";
import { testStack } from "./emulator/stack";
import { keepStack } from "./runner/stack";
import { runAppTests, runBrowserTests, runNodeTests, type Tally } from "./runner/suites";
import { buildWebApp } from "./runner/webBuild";

/** The browser hears audio in real time, so it gets the machine to itself. */
async function runEverything(): Promise<Tally[]> {
  const early = await Promise.all([runNodeTests([]), runAppTests().finally(buildWebApp)]);
  return [...early.flat(), await runBrowserTests("browser", [])];
}

async function runSuites([suite, ...args]: string[]): Promise<Tally[]> {
  switch (suite) {
    case undefined:
      return runEverything();
    case "node":
      return runNodeTests(args);
    case "browser":
    case "screenshots":
      return [await runBrowserTests(suite, args)];
    case "stack":
      return keepStack();
    default:
      throw new SetupError(`There is no suite "${suite}": name node, browser or screenshots.`);
  }
}

runCommand(async () => {
  enterLocalEnvironment(testStack.ports);
  const tallies = await runSuites(process.argv.slice(2));
  const total = (count: keyof Tally) => tallies.reduce((sum, tally) => sum + tally[count], 0);
  console.log(`\n${total("passed")} passed, ${total("failed")} failed`);
  return total("failed") === 0 ? 0 : 1;
});
