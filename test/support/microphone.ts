import { writeFile } from "node:fs/promises";

import { expect, type BrowserContext, type Page } from "@playwright/test";

import { durationMs, sampleCount } from "@/audio/samples";
import { decodeWav, encodeWav } from "@/audio/wav";

import { decodeClip } from "../../scripts/course/media/decode";
import { captureFile } from "./chromium";

declare global {
  var microphoneTrack:
    (MediaStreamTrack & { stats?: { deliveredFramesDuration: number } }) | undefined;
}

/** The path of a WAV or MP3 file, or the bytes of a WAV. */
type Clip = string | Uint8Array;

/** People too pause between pressing and speaking, and before they let go. */
const PAUSE_BEFORE_MS = 300;
const PAUSE_AFTER_MS = 200;

/** Lets `untilSpoken` see how much sound the microphone has delivered. */
export const watchMicrophone = (context: BrowserContext) =>
  context.addInitScript(() => {
    const devices = navigator.mediaDevices;
    if (!devices) return;
    const open = devices.getUserMedia.bind(devices);
    devices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      globalThis.microphoneTrack = stream.getAudioTracks()[0];
      return stream;
    };
  });

/**
 * Has the microphone hear a clip in the take that `startTake` begins, and
 * waits until it has all been heard. That goes by delivered sound, which a busy CPU slows down.
 */
export async function untilSpoken(page: Page, clip: Clip, startTake: () => Promise<void>) {
  const speech = typeof clip === "string" ? await decodeClip(clip) : decodeWav(clip);
  const take = new Int16Array(speech.length + sampleCount(PAUSE_BEFORE_MS + PAUSE_AFTER_MS));
  take.set(speech, sampleCount(PAUSE_BEFORE_MS));
  await writeFile(captureFile, encodeWav(take));

  await page.evaluate(() => (globalThis.microphoneTrack = undefined));
  await startTake();
  await page.waitForFunction(
    (ms) =>
      microphoneTrack?.readyState === "ended" ||
      (microphoneTrack?.stats?.deliveredFramesDuration ?? 0) >= ms,
    durationMs(take),
    { polling: 50, timeout: 0 },
  );
}

export const recordButton = (page: Page) => page.getByRole("button", { name: /^Grabar/ });

/** Holds the record button while a clip is spoken into the microphone. */
export async function say(page: Page, clip: Clip) {
  await untilSpoken(page, clip, async () => {
    await expect(recordButton(page)).toBeEnabled();
    await recordButton(page).hover();
    await page.mouse.down();
  });
  await page.mouse.up();
}

export const silence = (ms: number) => encodeWav(new Int16Array(sampleCount(ms)));
