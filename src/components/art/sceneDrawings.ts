import type { SceneName } from "@/data/unit";

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 180;

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const pane = (x: number, y: number, width: number, height: number) =>
  `${box(x, y, width, height)}M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`;
const clock = (x: number, y: number) => `${ring(x, y, 14)}M${x} ${y - 8}v8l6 4`;
const cloud = (x: number, y: number) =>
  `M${x} ${y}a8 8 0 0 1 2-16a13 13 0 0 1 24-3a10 10 0 0 1 6 19z`;
const cup = (x: number, y: number) =>
  `M${x} ${y}h20v8a8 8 0 0 1-8 8h-4a8 8 0 0 1-8-8zm20 2c9 0 9 9 0 9m-14-17c-4-4 4-6 0-10m8 10c-4-4 4-6 0-10`;
const lamp = (x: number) => `M${x} 0v14m-15 14a15 14 0 0 1 30 0zm10 0a5 5 0 0 0 10 0`;
const note = (x: number, y: number) => `${ring(x, y, 4)}M${x + 4} ${y}v-18l9 4`;
const rain = (x: number, y: number) => `M${x} ${y}l-4 11m20-4l-4 11m20-20l-4 11`;
const pennant = (x: number, y: number) => `M${x} ${y}v17l5-3 5 3 5-3 5 3v-16`;
const tower = (x: number) =>
  `M${x} 180v-118h24v118M${x + 3} 62v-18h18v18M${x + 3} 44a9 11 0 0 1 18 0m-9-11v-11m-4 4h8M${x + 8} 90v-11a4 4 0 0 1 8 0v11z`;

/** Line drawings of each place. The speakers cover the lower corners, so those stay empty. */
export const SCENE_DRAWINGS: Record<SceneName, string[]> = {
  classroom: [
    pane(18, 16, 50, 62),
    `${box(118, 22, 124, 76)}M134 44h50m-50 14h72m-72 14h32`,
    clock(314, 30),
    `M140 150h80m-70 0v30m60-30v30${box(162, 140, 34, 10)}${box(166, 131, 26, 9)}`,
  ],
  campus: [
    `M118 66l62-40 62 40z${ring(180, 50, 7)}M124 76h112`,
    "M136 76v76m22-76v76m44-76v76m22-76v76M170 152v-34a10 10 0 0 1 20 0v34",
    "M122 152h116m-124 10h132m-140 10h148",
    cloud(28, 36),
    `${ring(322, 26, 11)}M264 26q6-7 11 0q5-7 11 0`,
  ],
  doorstep: [
    `M142 166v-122h76v122M128 44l52-26 52 26z${pane(162, 58, 36, 32)}${ring(206, 112, 3)}`,
    `${box(166, 126, 28, 7)}M132 180v-14h96v14`,
    `${rain(22, 14)}${rain(76, 22)}${rain(246, 20)}`,
    "M326 10a15 15 0 1 0 16 20a13 13 0 0 1-16-20z",
  ],
  phone: [
    "M162 36h36a8 8 0 0 1 8 8v76a8 8 0 0 1-8 8h-36a8 8 0 0 1-8-8v-76a8 8 0 0 1 8-8zm11 9h14",
    `${ring(180, 72, 8)}M166 96a14 12 0 0 1 28 0${ring(180, 114, 4)}`,
    "M140 42q-10 14 0 28m-11-36q-17 22 0 44M220 42q10 14 0 28m11-36q17 22 0 44",
    "M184 0l-8 11 9 5-5 9M180 140l-7 14 14 10-8 16",
    clock(34, 26),
    note(322, 32),
  ],
  cafe: [
    `${lamp(52)}${lamp(308)}`,
    `${box(130, 18, 100, 68)}M164 32h32m-54 16h46m18 0h12m-76 12h36m28 0h12m-76 12h50m14 0h12`,
    `${cup(168, 126)}M146 143h68m-34 0v37`,
  ],
  concert: [
    "M0 6q90 34 180 0q90 34 180 0",
    [36, 90, 144, 216, 270, 324].map((x) => ring(x, x % 90 === 0 ? 28 : 22, 4)).join(""),
    `${note(118, 58)}${note(238, 54)}${note(176, 42)}`,
    "M173 82a7 7 0 0 1 14 0v12a7 7 0 0 1-14 0zm-6 10a13 15 0 0 0 26 0m-13 16v72",
  ],
  street: [
    `M112 62l38-26 38 26zM122 62v96m19-96v96m18-96v96m19-96v96${ring(150, 52, 4)}`,
    `M196 158v-138h56v138${pane(207, 32, 34, 24)}${pane(207, 68, 34, 24)}M212 158v-38h20v38`,
    "M96 158h168m-118 13h22m22 0h22",
    `${box(22, 8, 18, 42)}${ring(31, 18, 3)}${ring(31, 29, 3)}${ring(31, 40, 3)}M31 50v80`,
    cloud(296, 34),
  ],
  office: [
    `${box(124, 16, 112, 66)}M136 82v-30h18v30m8 0v-48h22v48m8 0v-22h30v22M170 46h6m-6 12h6`,
    `M14 38h72${box(22, 14, 9, 24)}${box(31, 18, 9, 20)}M46 38l10-22 8 4-8 18`,
    clock(318, 26),
    `${box(154, 126, 52, 24)}M164 126v-18h32v18m-24-10h16m-24 24h32M140 150h80m-70 0v30m60-30v30`,
  ],
  airport: [
    `${box(108, 14, 144, 86)}`,
    "M136 62l9-3 12 8 22-7-18-22 10-3 28 18 18-6c12-3 14 7 3 11l-66 22z",
    `${box(14, 10, 72, 28)}M26 24h24m12 0h14m-6-6l6 6-6 6`,
    clock(318, 26),
    `${box(162, 132, 36, 40)}M172 132v-16h16v16m-14 10v20m12-20v20m-18 10v5m24-5v5`,
  ],
  puebla: [
    `${tower(132)}${tower(204)}M156 102h48M160 102a20 24 0 0 1 40 0m-20-24v-9${ring(180, 120, 6)}`,
    "M168 180v-26a12 12 0 0 1 24 0v26",
    `M0 6l118 6${pennant(10, 7)}${pennant(46, 9)}${pennant(82, 11)}`,
    "M238 72l52-46h20l50 44M276 38l12 6 10-7 12 8 12-8M300 18c-8-8 8-8 2-15",
  ],
};
