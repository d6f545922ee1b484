import { readFileSync } from "node:fs";

import { joinTurns } from "@/audio/conversation";
import { decodeWav } from "@/audio/wav";
import type { Line, Mood } from "@/data/line";

import { drawPortrait } from "../pictures/portrait";
import type { World } from "../source/courseFlaws";
import type { Look } from "../source/courseSchemas";
import { takeFromRecording } from "../speech/recording";
import { synthesize, type Speech } from "../speech/synthesize";
import { withWeakForms } from "../speech/weakForms";
import { film, type Screenplay } from "../video/film";
import { audioRecipe, type AudioFormat, type Compression } from "./audio";
import { hashOf, type Shelf } from "./shelf";

/** Raise a number after changing the code that makes that kind, so that its files are made anew. */
const EDITIONS = { portrait: 1, speech: 2, recording: 1, dialogue: 1, video: 1 };

/** Orders each kind of media from the shelf, and answers with its key. */
export function createStudio(shelf: Shelf, world: World, compression: Compression = "mp3") {
  const asSpoken = (speech: Speech): Speech => ({
    script: withWeakForms(speech.script, world.pronunciations),
    voice: speech.voice,
    pace: speech.pace,
  });

  return {
    shelf,
    world,

    portrait: (look: Look, mood: Mood) =>
      shelf.get({
        extension: "webp",
        inputs: [EDITIONS.portrait, look, mood],
        make: async () => ({ bytes: await drawPortrait(look, mood) }),
      }),

    speech(written: Speech, format: AudioFormat = compression) {
      const speech = asSpoken(written);
      return shelf.get(audioRecipe(format, [EDITIONS.speech, speech], () => synthesize(speech)));
    },

    recording(file: string, text: string, format: AudioFormat = compression) {
      const inputs = [EDITIONS.recording, hashOf(readFileSync(file)), text];
      return shelf.get(audioRecipe(format, inputs, () => takeFromRecording(file, text)));
    },

    video(written: Screenplay) {
      const steps = written.steps.map((step) => ({ ...step, speech: asSpoken(step.speech) }));
      const screenplay = { ...written, steps };
      const inputs = [EDITIONS.video, EDITIONS.speech, EDITIONS.portrait, screenplay];
      return shelf.get({ extension: "mp4", inputs, make: () => film(screenplay) });
    },

    async dialogue(lines: Line[]) {
      const turns = lines.map((line) => ({
        key: line.character_audio_url,
        hasCaption: line.caption_es !== "",
      }));
      const { samples, times } = joinTurns(
        turns.map(({ key, hasCaption }) => ({ samples: decodeWav(shelf.read(key)), hasCaption })),
      );
      const inputs = [EDITIONS.dialogue, turns, times];
      const key = await shelf.get(
        audioRecipe(compression, inputs, async () => ({ samples, words: [] })),
      );
      return { key, times };
    },
  };
}

export type Studio = ReturnType<typeof createStudio>;
