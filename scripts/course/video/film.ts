import { readFile, writeFile } from "node:fs/promises";

import sharp from "sharp";

import type { Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";

import { ffmpeg, inScratch } from "../../programs";
import { timingOf } from "../media/audio";
import type { Product } from "../media/shelf";
import { drawPortrait } from "../pictures/portrait";
import type { Look } from "../source/courseSchemas";
import { synthesize, type Speech } from "../speech/synthesize";
import { CAPTION_WIDTH, frameSvg, PORTRAIT_SIZE, type Backdrop, type Palette } from "./frame";
import { heading, paragraph, spriteOf } from "./lettering";
import { FRAME_MS, storyboardOf, type Shot, type Step } from "./storyboard";
import { layOutTiles } from "./tileLayout";

export type Screenplay = {
  title: string;
  steps: { caption: string; tiles: string; speech: Speech }[];
  coach: Look;
  palette: Palette;
};

/** H.264 and AAC at a steady frame rate, with the index first: what every phone plays. */
const ENCODING = [
  ["-vf", `scale=out_color_matrix=bt709,format=yuv420p,fps=${1000 / FRAME_MS}`],
  ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "iec61966-2-1"],
  ["-c:v", "libx264", "-profile:v", "main", "-preset", "veryfast", "-crf", "21", "-threads", "1"],
  ["-c:a", "aac", "-b:a", "48k", "-movflags", "+faststart"],
].flat();

async function backdropOf({ title, steps, coach, palette }: Screenplay): Promise<Backdrop> {
  return {
    palette,
    title: await heading(title, palette.deep, 46),
    portrait: await spriteOf(sharp(await drawPortrait(coach, "smile")).resize(PORTRAIT_SIZE)),
    captions: await Promise.all(
      steps.map(({ caption }) => paragraph(caption, palette.ink, 33, CAPTION_WIDTH)),
    ),
  };
}

const encode = (shots: Shot[], backdrop: Backdrop, soundtrack: Samples) =>
  inScratch(async (at) => {
    for (const [i, shot] of shots.entries()) {
      await sharp(Buffer.from(frameSvg(shot, backdrop)))
        .png({ compressionLevel: 1 })
        .toFile(at(`${i}.png`));
    }
    // ffmpeg ignores the last picture's duration unless another picture follows it.
    const list = shots.map(({ ms }, i) => `file ${i}.png\nduration ${ms / 1000}\n`);
    await writeFile(at("shots.txt"), `${list.join("")}file ${shots.length - 1}.png\n`);
    await writeFile(at("voice.wav"), encodeWav(soundtrack));
    const inputs = ["-f", "concat", "-i", at("shots.txt"), "-i", at("voice.wav")];
    await ffmpeg([...inputs, ...ENCODING, at("video.mp4")]);
    return readFile(at("video.mp4"));
  });

export async function film(screenplay: Screenplay): Promise<Product> {
  const layouts = await layOutTiles(
    screenplay.steps.map(({ tiles }) => tiles),
    screenplay.palette.ink,
  );
  const steps: Step[] = [];
  for (const [i, { caption, speech }] of screenplay.steps.entries()) {
    steps.push({ caption, tiles: layouts[i]!, take: await synthesize(speech) });
  }
  const { shots, soundtrack } = storyboardOf(steps);
  return {
    bytes: await encode(shots, await backdropOf(screenplay), soundtrack),
    timing: timingOf({ samples: soundtrack, words: [] }),
  };
}
