import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";

import { seedAccount } from "./seed/account";
import { publishShippedCourse } from "./seed/course";
import { LOGIN_PASSWORD, TEST_LOGINS } from "./seed/logins";
import { localUrl, LOOPBACK } from "./stack/addresses";
import { connectAdmin } from "./stack/clients";
import { devPorts, fromRoot } from "./stack/environment";
import { runCommand, SetupError } from "./stack/lifetime";
import { localProgram, runProgram } from "./stack/programs";
import { startStack } from "./stack/start";

const EVERY_INTERFACE = "0.0.0.0";

function servesNetwork(args: string[]): boolean {
  const unknown = args.find((arg) => arg !== "--lan");
  if (unknown) throw new SetupError(`Unknown option ${unknown}. Usage: npm run dev [-- --lan]`);
  return args.length > 0;
}

/** Expo bundles on the first request, which would leave the first visitor with a blank page. */
async function bundleWebApp(url: string) {
  while (!(await fetch(`${url}/status`).catch(() => null))) await sleep(250);
  console.log("Bundling the app, which is slow only the first time…");
  const page = await (await fetch(url, { headers: { Accept: "text/html" } })).text();
  for (const [, script] of page.matchAll(/<script src="(\/[^"]+)"/g)) {
    await (await fetch(url + script)).arrayBuffer();
  }
}

const phoneUrls = (port: number) =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${port}`);

function printWelcome(port: number, isOnNetwork: boolean) {
  console.log(`\nTu Turno is running at ${localUrl(port)}`);
  if (isOnNetwork) console.log(`In Expo Go, open ${phoneUrls(port).join(" or ")}`);
  console.log(`\nSign up, or use a test login with the password ${LOGIN_PASSWORD}`);
  for (const { email, description } of TEST_LOGINS)
    console.log(`  ${email.padEnd(24)}${description}`);
  console.log("\nCtrl-C stops everything and saves the data in dev/.data.\n");
}

runCommand(async () => {
  const isOnNetwork = servesNetwork(process.argv.slice(2));
  const ports = devPorts();
  const host = isOnNetwork ? EVERY_INTERFACE : LOOPBACK;
  await startStack({ ports, host, folder: fromRoot("dev/.data"), keepsData: true });

  console.log("Publishing the course…");
  connectAdmin(ports);
  await publishShippedCourse(localUrl(ports.media));
  for (const login of TEST_LOGINS) await seedAccount(login, login.state);

  const expoExitCode = runProgram(
    localProgram("expo"),
    ["start", `--port=${ports.app}`, isOnNetwork ? "--lan" : "--localhost"],
    // Without the keyboard, Expo leaves Ctrl-C and the screen to this command.
    { cwd: fromRoot("dev"), stdio: ["ignore", "inherit", "inherit"] },
  );
  void bundleWebApp(localUrl(ports.app))
    // A request that times out leaves Expo bundling all the same.
    .catch(() => {})
    .then(() => printWelcome(ports.app, isOnNetwork));
  return expoExitCode;
});
