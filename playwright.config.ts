import { defineConfig } from "@playwright/test";

import { localUrl } from "./dev/stack/addresses";
import { testStack } from "./test/emulator/stack";
import { launchOptions } from "./test/support/chromium";

// test/run.ts starts the emulators and serves the app, then runs one of these projects.
export default defineConfig({
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
  testMatch: "*.spec.ts",
  outputDir: "artifacts/browser",
  reporter: [["list"], ["json", { outputFile: "artifacts/reports/browser.json" }]],
  fullyParallel: true,
  // More than two cores' worth, as the tests mostly wait for audio to play.
  workers: 3,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: localUrl(testStack.ports.app),
    viewport: { width: 390, height: 844 },
    locale: "es-MX",
    permissions: ["microphone"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: launchOptions(),
  },
});
