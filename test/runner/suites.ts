import { mkdir, readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";

import { fromRoot } from "../../dev/stack/environment";
import { localProgram, runProgram } from "../../dev/stack/programs";
import { prepareApp } from "./app";
import { prepareStack } from "./stack";

export interface Tally {
  passed: number;
  failed: number;
}

async function newReportFile(name: string) {
  const file = fromRoot("artifacts/reports", name);
  await mkdir(path.dirname(file), { recursive: true });
  await rm(file, { force: true });
  return file;
}

/** A runner that fails without blaming a test, or leaves no report, counts as one failure. */
async function tally(exitCode: number, reportFile: string, read: (report: string) => Tally) {
  const { passed, failed } = await readFile(reportFile, "utf8")
    .then(read)
    .catch(() => ({ passed: 0, failed: 1 }));
  return { passed, failed: Math.max(failed, exitCode === 0 ? 0 : 1) };
}

export async function runAppTests(): Promise<Tally> {
  const reportFile = await newReportFile("app.json");
  const exitCode = await runProgram(localProgram("jest"), ["--json", `--outputFile=${reportFile}`]);
  return tally(exitCode, reportFile, (report) => {
    const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(report);
    return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
  });
}

async function allNodeTests() {
  const files = await readdir(fromRoot("test"), { recursive: true });
  return files.filter((file) => file.endsWith(".test.ts")).map((file) => path.join("test", file));
}

async function runNodeFiles(name: string, flags: string[], files: string[]): Promise<Tally> {
  const reportFile = await newReportFile(`${name}.tap`);
  const exitCode = await runProgram(process.execPath, [
    ...["--import=tsx", "--test"],
    // One file at a time, since they share the published course.
    "--test-concurrency=1",
    ...["--test-reporter=spec", "--test-reporter-destination=stdout"],
    ...["--test-reporter=tap", `--test-reporter-destination=${reportFile}`],
    ...flags,
    ...files,
  ]);
  return tally(exitCode, reportFile, (report) => {
    const total = (count: string) => Number(report.match(`\n# ${count} (\\d+)`)![1]);
    return { passed: total("pass"), failed: total("fail") + total("cancelled") };
  });
}

const isAudioTest = (file: string) => /test.(speech|content)./.test(file);

/** The audio tests take long and need no emulator, so they run beside the rest. */
export async function runNodeTests(args: string[]): Promise<Tally[]> {
  const flags = args.filter((arg) => arg.startsWith("-"));
  const named = args.filter((arg) => !arg.startsWith("-"));
  const files = named.length > 0 ? named : await allNodeTests();
  const [audio, rest] = [files.filter(isAudioTest), files.filter((file) => !isAudioTest(file))];
  const runs = [];
  if (audio.length > 0) runs.push(runNodeFiles("audio", flags, audio));
  if (rest.length > 0) runs.push(prepareStack().then(() => runNodeFiles("node", flags, rest)));
  return Promise.all(runs);
}

export async function runBrowserTests(project: string, args: string[]): Promise<Tally> {
  const reportFile = await newReportFile("browser.json");
  await prepareApp();
  const exitCode = await runProgram(localProgram("playwright"), [
    "test",
    ...args,
    `--project=${project}`,
  ]);
  return tally(exitCode, reportFile, (report) => {
    const { expected, unexpected, flaky } = JSON.parse(report).stats;
    return { passed: expected, failed: unexpected + flaky };
  });
}
