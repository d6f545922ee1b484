import type { PlacedTile } from "./tileLayout";

const HOP = 110;

/** A tile in one frame. `cue` is how yellow it is, from 0 to 1. */
export type TilePose = Pick<PlacedTile, "x" | "y" | "width" | "height" | "label"> & {
  cue: number;
  presence: number;
  isSaid: boolean;
};

export const atRest = (tile: PlacedTile): TilePose => ({
  ...tile,
  cue: Number(tile.isCue),
  presence: 1,
  isSaid: false,
});

const eased = (progress: number) =>
  (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;

/** For each tile, the index of the same words among the earlier tiles, or -1. */
function originsOf(before: PlacedTile[], after: PlacedTile[]): number[] {
  const origins: number[] = [];
  for (const { key } of after)
    origins.push(before.findIndex((tile, i) => tile.key === key && !origins.includes(i)));
  return origins;
}

function gliding(from: PlacedTile, to: PlacedTile, share: number, hop: number): TilePose {
  const between = (start: number, end: number) => start + (end - start) * share;
  return {
    ...atRest(share < 0.5 ? from : to),
    x: between(from.x, to.x),
    y: between(from.y, to.y) - hop * Math.sin(Math.PI * share),
    width: between(from.width, to.width),
    cue: between(Number(from.isCue), Number(to.isCue)),
  };
}

/** Old tiles shrink away, kept ones glide, and new ones grow into the gaps. Back to front. */
export function inMotion(before: PlacedTile[], after: PlacedTile[], progress: number): TilePose[] {
  const origins = originsOf(before, after);
  const leaving = before
    .filter((_, i) => !origins.includes(i))
    .map((tile) => ({ ...atRest(tile), presence: 1 - eased(progress * 2) }));
  const staying = after.map((tile, i) => {
    const from = before[origins[i]!];
    if (!from) return { ...atRest(tile), presence: eased(progress * 2 - 1) };
    const overtakes = origins.slice(i + 1).some((origin) => origin >= 0 && origin < origins[i]!);
    return gliding(from, tile, eased(progress), overtakes ? HOP : 0);
  });
  return [...leaving, ...staying.reverse()];
}
