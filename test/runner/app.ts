import { publishShippedCourse } from "../../dev/seed/course";
import { findChromium } from "../support/chromium";
import { mediaUrl, newClient } from "../support/emulators";
import { prepareStack } from "./stack";
import { buildWebApp, serveWebApp } from "./webBuild";

/** The emulator starts a process for each call that finds the others busy. */
const SCORERS = 3;

/** A take that met a cold scorer on a busy machine would go pending instead of being scored. */
export async function warmScorers(count: number) {
  const { call } = await newClient();
  await Promise.all(Array.from({ length: count }, () => call("scoreTake", { warm: true })));
}

async function prepareServer() {
  await prepareStack();
  await Promise.all([publishShippedCourse(mediaUrl), warmScorers(SCORERS)]);
}

/** Serves the built app on the test stack, with the shipped course published. */
export async function prepareApp() {
  findChromium();
  await Promise.all([buildWebApp(), prepareServer()]);
  await serveWebApp();
}
