import type { Colors } from "@/theme/colors";

import type { Sprite } from "./lettering";
import type { Shot } from "./storyboard";
import { MARGIN, ROOM, VIDEO_SIZE } from "./tileLayout";
import type { TilePose } from "./tileMotion";

export type Palette = Pick<Colors, "tint" | "main" | "deep" | "card" | "cue" | "ink">;

/** What stays the same through a video. */
export type Backdrop = { palette: Palette; title: Sprite; portrait: Sprite; captions: Sprite[] };

const TITLE_Y = 92;
const COACH_Y = 244;
const PADDING = 24;
export const PORTRAIT_SIZE = 140;
const BUBBLE_X = MARGIN + PORTRAIT_SIZE + 22;
const BUBBLE_WIDTH = VIDEO_SIZE - MARGIN - BUBBLE_X;
export const CAPTION_WIDTH = BUBBLE_WIDTH - 2 * PADDING;

/** Whole pixels keep the letters sharp. */
const image = ({ href, width, height }: Sprite, left: number, middle: number) =>
  `<image href="${href}" x="${Math.round(left)}" y="${Math.round(middle - height / 2)}" width="${width}" height="${height}"/>`;

function progress(step: number, { captions, palette }: Backdrop): string {
  const gap = 8;
  const stride = (ROOM + gap) / captions.length;
  const bars = captions.map((_, i) => {
    const fill = i <= step ? palette.main : palette.card;
    return `<rect x="${MARGIN + i * stride}" y="${MARGIN}" width="${stride - gap}" height="10" rx="5" fill="${fill}"/>`;
  });
  return bars.join("");
}

function coach(isSpeaking: boolean, { portrait, palette }: Backdrop): string {
  const circle = `cx="${MARGIN + PORTRAIT_SIZE / 2}" cy="${COACH_Y}" r="${PORTRAIT_SIZE / 2}"`;
  return `
    <clipPath id="portrait"><circle ${circle}/></clipPath>
    <circle ${circle} fill="${palette.card}" stroke="${palette.main}" stroke-width="${isSpeaking ? 12 : 0}" paint-order="stroke"/>
    <g clip-path="url(#portrait)">${image(portrait, MARGIN, COACH_Y + 6)}</g>`;
}

function bubble(caption: Sprite, { card }: Palette): string {
  const height = Math.max(PORTRAIT_SIZE, caption.height + 2 * PADDING);
  return `
    <rect x="${BUBBLE_X}" y="${COACH_Y - height / 2}" width="${BUBBLE_WIDTH}" height="${height}" rx="28" fill="${card}"/>
    <path d="M${BUBBLE_X + 1} ${COACH_Y - 14}l-14 14l14 14Z" fill="${card}"/>
    ${image(caption, BUBBLE_X + PADDING, COACH_Y)}`;
}

function tile(
  { x, y, width, height, label, cue, presence, isSaid }: TilePose,
  palette: Palette,
): string {
  const shape = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="20"`;
  return `
    <g transform="translate(${Math.round(x)} ${Math.round(y)}) scale(${0.6 + 0.4 * presence})" opacity="${presence}">
      <rect ${shape} transform="translate(0 5)" fill="${palette.deep}" fill-opacity="0.18"/>
      <rect ${shape} fill="${palette.card}"/>
      <rect ${shape} fill="${palette.cue}" fill-opacity="${cue}" stroke="${palette.main}" stroke-width="${isSaid ? 6 : 0}"/>
      ${image(label, -label.width / 2, 0)}
    </g>`;
}

export function frameSvg({ step, tiles, isSpeaking }: Shot, backdrop: Backdrop): string {
  const { palette, title, captions } = backdrop;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${VIDEO_SIZE}" height="${VIDEO_SIZE}">
    <rect width="100%" height="100%" fill="${palette.tint}"/>
    ${progress(step, backdrop)}
    ${image({ ...title, width: Math.min(title.width, ROOM) }, MARGIN - 10, TITLE_Y)}
    ${coach(isSpeaking, backdrop)}
    ${bubble(captions[step]!, palette)}
    ${tiles.map((pose) => tile(pose, palette)).join("")}
  </svg>`;
}
