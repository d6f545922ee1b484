import { wordKey, writtenWords } from "@/rules/writtenWords";

import { CommandError } from "../../command";
import { tilesOf, type Tile } from "../source/tiles";
import { heading, type Sprite } from "./lettering";

export const VIDEO_SIZE = 720;
export const MARGIN = 32;

export const ROOM = VIDEO_SIZE - 2 * MARGIN;
/** Leaves the foot of the picture to the player's controls. */
const MIDDLE = 490;
const GAP = 14;
/** In order of preference: one row while it stays easy to read, then two. */
const FITS = [
  ...[68, 60, 52, 46].map((size) => ({ size, rows: 1 })),
  ...[54, 48, 42, 36].map((size) => ({ size, rows: 2 })),
];

type SizedTile = Tile & { key: string; label: Sprite; width: number; height: number };

/** `x` and `y` are the tile's centre. Tiles that differ only in case or punctuation share a key. */
export type PlacedTile = SizedTile & { x: number; y: number };

async function sized(tile: Tile, size: number, color: string): Promise<SizedTile> {
  const label = await heading(tile.text, color, size);
  const key = writtenWords(tile.text)
    .map((word) => wordKey(word.text))
    .join(" ");
  return { ...tile, key, label, width: label.width + size * 0.1, height: size * 1.7 };
}

const widthOf = (row: SizedTile[]) => row.reduce((sum, tile) => sum + tile.width + GAP, -GAP);

/** One row if it fits, or else the two most even ones. */
function wrapped(tiles: SizedTile[]): SizedTile[][] {
  if (widthOf(tiles) <= ROOM) return [tiles];
  const widest = (rows: SizedTile[][]) => Math.max(...rows.map(widthOf));
  const splits = tiles.map((_, i) => [tiles.slice(0, i), tiles.slice(i)]);
  return splits.reduce((best, split) => (widest(split) < widest(best) ? split : best));
}

const placed = (rows: SizedTile[][]): PlacedTile[] =>
  rows.flatMap((row, r) =>
    row.map((tile, i) => ({
      ...tile,
      x: (VIDEO_SIZE - widthOf(row)) / 2 + widthOf(row.slice(0, i + 1)) - tile.width / 2,
      y: MIDDLE + (r - (rows.length - 1) / 2) * (tile.height + GAP),
    })),
  );

/** Places the tiles of every step at one size, so that a tile keeps its shape as it moves. */
export async function layOutTiles(steps: string[], color: string): Promise<PlacedTile[][]> {
  for (const fit of FITS) {
    const measure = (step: string) =>
      Promise.all(tilesOf(step).map((tile) => sized(tile, fit.size, color)));
    const layouts = (await Promise.all(steps.map(measure))).map(wrapped);
    const fits = (rows: SizedTile[][]) =>
      rows.length <= fit.rows && rows.every((row) => widthOf(row) <= ROOM);
    if (layouts.every(fits)) return layouts.map(placed);
  }
  throw new CommandError(
    `One of these rows of tiles is too long for a video:\n${steps.join("\n")}`,
  );
}
