import path from "node:path";

import type { Span } from "@/data/basics";

import { praat } from "../../programs";

type PitchTrack = { ms: number; hertz: number }[];

/** Frames come every 10 ms. */
const ENDING_FRAMES = 9;

export async function pitchTrackOf(file: string): Promise<PitchTrack> {
  const printed = await praat(path.join(__dirname, "pitch.praat"), [file]);
  return Array.from(printed.matchAll(/(\S+) (\S+)/g), ([, seconds, hertz]) => ({
    ms: Number(seconds) * 1000,
    hertz: Number(hertz),
  }));
}

const medianPitch = (track: PitchTrack): number =>
  track.map(({ hertz }) => hertz).sort((a, b) => a - b)[Math.floor(track.length / 2)] ?? NaN;

/** Whether a stretch of speech ends above the middle of its own pitch. */
export function endsHigh(track: PitchTrack, { start_ms, end_ms }: Span): boolean {
  const own = track.filter(({ ms }) => ms >= start_ms && ms <= end_ms);
  return medianPitch(own.slice(-ENDING_FRAMES)) > medianPitch(own);
}
