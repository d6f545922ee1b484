import type { Line, Timing } from "@/data/line";
import type { WordRange } from "@/data/scoring";
import { PASS_MARK } from "@/rules/score";
import { chunkRange } from "@/rules/writtenWords";

import { assessTake } from "../../../functions/src/speech";
import { decodeClip } from "../media/decode";
import { CONTENT, mediaPath } from "../paths";
import { splitAfter, type ScriptWord } from "../speech/script";
import { endsHigh, pitchTrackOf } from "./pitch";

export type Finding = { check: string; passed: boolean; about: string };

async function scored(
  check: string,
  line: Line,
  key: string,
  range?: WordRange | null,
): Promise<Finding> {
  const samples = await decodeClip(mediaPath(CONTENT, key));
  const heard = await assessTake({ text: line.text_en, range, samples });
  const about = `${line.id} (${key}): heard "${heard?.transcript ?? ""}"`;
  return { check, passed: heard !== null && heard.score >= PASS_MARK, about };
}

async function tunes(
  line: Line,
  script: ScriptWord[],
  key: string,
  timing: Timing,
): Promise<Finding[]> {
  const track = await pitchTrackOf(mediaPath(CONTENT, key));
  const timed = script.map((word, i) => ({
    ...word,
    ...timing.words[i]!,
    text: line.words[i]!.text,
  }));
  return splitAfter(timed, ({ pause }) => pause === "sentence").map((sentence) => {
    const { tune, end_ms, text } = sentence.at(-1)!;
    const rises = endsHigh(track, { start_ms: sentence[0]!.start_ms, end_ms });
    return {
      check: tune === "rise" ? "Yes-or-no questions rise" : "Other sentences fall",
      passed: rises === (tune === "rise"),
      about: `${line.id} (${key}): at "${text}"`,
    };
  });
}

export async function* findingsOf(line: Line, script: ScriptWord[]): AsyncIterable<Finding> {
  yield scored("Coaches' lines pass the scorer", line, line.coach_audio_url);
  yield scored("Characters' lines pass the scorer", line, line.character_audio_url);
  for (const { text, audio_url } of line.chunk_clips) {
    yield scored("Chunks pass the scorer", line, audio_url, chunkRange(line.text_en, text));
  }
  yield* await tunes(line, script, line.coach_audio_url, line.coach_timing);
  yield* await tunes(line, script, line.character_audio_url, line.character_timing);
}
