import { createAvatar } from "@dicebear/core";
import * as openPeeps from "@dicebear/open-peeps";
import sharp from "sharp";

import type { Mood } from "@/data/line";

import type { Look } from "../source/courseSchemas";

const SIZE = 512;

/** A cut-out bust that faces right and touches the bottom edge. */
export function drawPortrait(look: Look, mood: Mood): Promise<Buffer> {
  const svg = createAvatar(openPeeps, {
    size: SIZE,
    translateY: look.lowered,
    face: [mood],
    head: [look.head],
    skinColor: [look.skin],
    clothingColor: [look.clothes],
    headContrastColor: [look.hair],
    accessories: look.glasses ? [look.glasses] : [],
    accessoriesProbability: 100,
    facialHair: look.beard ? [look.beard] : [],
    facialHairProbability: 100,
    maskProbability: 0,
  }).toString();
  return sharp(Buffer.from(svg)).webp({ quality: 80, alphaQuality: 80, effort: 5 }).toBuffer();
}
