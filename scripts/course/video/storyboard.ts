import { durationMs, sampleCount, type Samples } from "@/audio/samples";
import { writtenWords } from "@/rules/writtenWords";

import type { Take } from "../speech/synthesize";
import type { PlacedTile } from "./tileLayout";
import { atRest, inMotion, type TilePose } from "./tileMotion";

export const FRAME_MS = 40;

const LONGEST_MS = 44_000;
const READING_MS_PER_LETTER = 50;
const GLIDE_FRAMES = 18;
const SETTLE_MS = 900;

export type Step = { caption: string; tiles: PlacedTile[]; take: Take };

/** One picture and how long it stays, so that a still stretch is drawn only once. */
export type Shot = { step: number; tiles: TilePose[]; isSpeaking: boolean; ms: number };

const inFrames = (ms: number) => Math.round(ms / FRAME_MS) * FRAME_MS;
const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** Marks each tile for as long as the coach says it. */
function speaking({ tiles, take }: Step): Pick<Shot, "tiles" | "ms">[] {
  const wordsBefore = (i: number) =>
    sum(tiles.slice(0, i).map(({ text }) => writtenWords(text).length));
  const startOf = (i: number) =>
    i === 0 ? 0 : inFrames(take.words[wordsBefore(i)]?.start_ms ?? durationMs(take.samples));
  return tiles.map((said, i) => ({
    tiles: tiles.map((tile) => ({ ...atRest(tile), isSaid: tile === said })),
    ms: startOf(i + 1) - startOf(i),
  }));
}

/** Time to read each caption, shortened evenly if the video would run too long. */
function readingTimes(steps: Step[]): number[] {
  const wanted = steps.map(
    ({ caption }) => caption.replaceAll("*", "").length * READING_MS_PER_LETTER,
  );
  const taken = sum(
    steps.map(({ take }) => GLIDE_FRAMES * FRAME_MS + durationMs(take.samples) + SETTLE_MS),
  );
  const share = Math.min(1, Math.max(0.5, (LONGEST_MS - taken) / sum(wanted)));
  return wanted.map((ms) => ms * share);
}

/** In each step the caption comes first, then the tiles move, and then the coach says them. */
export function storyboardOf(steps: Step[]): { shots: Shot[]; soundtrack: Samples } {
  const shots: Shot[] = [];
  const clock = () => sum(shots.map(({ ms }) => ms));
  const reading = readingTimes(steps);

  const speechStarts = steps.map((current, step) => {
    const show = (tiles: TilePose[], ms: number, isSpeaking = false) =>
      shots.push({ step, tiles, isSpeaking, ms: inFrames(ms) });
    const before = steps[step - 1]?.tiles;
    show((before ?? current.tiles).map(atRest), reading[step]!);
    for (let frame = 1; before && frame <= GLIDE_FRAMES; frame++) {
      show(inMotion(before, current.tiles, frame / GLIDE_FRAMES), FRAME_MS);
    }
    const start = clock();
    for (const { tiles, ms } of speaking(current)) show(tiles, ms, true);
    show(current.tiles.map(atRest), SETTLE_MS);
    return start;
  });

  const soundtrack = new Int16Array(sampleCount(clock()));
  steps.forEach(({ take }, i) => soundtrack.set(take.samples, sampleCount(speechStarts[i]!)));
  return { shots: shots.filter(({ ms }) => ms > 0), soundtrack };
}
