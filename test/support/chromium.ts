import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

import { SetupError } from "../../dev/stack/lifetime";
import { findOnPath } from "../../dev/stack/prerequisites";
import { testStack } from "../emulator/stack";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Chromium plays this file as its microphone, and reads it anew for each take. */
export const captureFile = path.join(
  testStack.folder,
  `microphone-${process.env.TEST_PARALLEL_INDEX ?? 0}.wav`,
);

export function findChromium(): string {
  const program = process.env.CHROMIUM_PATH ?? PROGRAM_NAMES.map(findOnPath).find(Boolean);
  if (program && existsSync(program)) return program;
  throw new SetupError("Chromium is missing: install it, or set CHROMIUM_PATH to the program.");
}

const UNUSED_FEATURES = [
  // The address bar's pop-ups cost each test's window over a second of CPU.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "PreloadTopChromeWebUI",
  "InitialWebUI",
  // This list replaces Playwright's own. Of those, these call out or disturb a test.
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "PaintHolding",
];

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    `--disable-features=${UNUSED_FEATURES}`,
    "--disable-gpu",
    "--disable-quic",
    "--disable-sync",
    "--no-first-run",
    // Nothing in a test may leave this computer.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-audio-capture=${captureFile}%noloop`,
  ],
});
