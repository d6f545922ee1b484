import path from "node:path";

import sharp from "sharp";

import { colorsFor } from "@/theme/colors";

import { runCommand } from "../command";
import { ROOT } from "./paths";

const { main, cue, onCue } = colorsFor({ storyOrder: 1, isDark: false, isStage: false });

const BUBBLE =
  "M400 212h224a200 200 0 0 1 200 200v124a200 200 0 0 1-200 200H456L322 838c-16 12-38 1-38-19V699a200 200 0 0 1-84-163V412a200 200 0 0 1 200-200Z";

const microphone = (color: string) => `
  <rect x="446" y="300" width="132" height="222" rx="66" fill="${color}"/>
  <path d="M394 452a118 118 0 0 0 236 0M512 574v58M456 634h112"
    fill="none" stroke="${color}" stroke-width="34" stroke-linecap="round"/>`;

const MARK = `<path d="${BUBBLE}" fill="${cue}"/>${microphone(onCue)}`;

/** Android tints a themed icon by its alpha alone, so the microphone is a hole. */
const STENCIL = `
  <mask id="hole"><path d="${BUBBLE}" fill="white"/>${microphone("black")}</mask>
  <rect width="1024" height="1024" mask="url(#hole)"/>`;

const ground = (radius: number) =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${main}"/>`;

const scaled = (drawing: string, scale: number) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${drawing}</g>`;

/** A launcher may crop an adaptive icon to its middle 66 of 108 parts. */
const SAFE_ZONE = 0.72;

const ICONS = [
  { name: "icon.png", size: 1024, drawing: ground(0) + MARK },
  { name: "adaptive-icon.png", size: 1024, drawing: scaled(MARK, SAFE_ZONE) },
  { name: "monochrome-icon.png", size: 1024, drawing: scaled(STENCIL, SAFE_ZONE) },
  { name: "splash.png", size: 1024, drawing: MARK },
  { name: "favicon.png", size: 96, drawing: ground(224) + scaled(MARK, 1.2) },
];

void runCommand(async () => {
  for (const { name, size, drawing } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 1024 1024">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(ROOT, "assets", name));
  }
});
