import type { Span } from "@/data/basics";
import type { Performance } from "@/data/learner";
import type { Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import type { Sound } from "@/services/player/sound";

/** A line within a track. `words` is empty where nobody measured them, as in a learner's turn. */
export type Cue = Span & { line: Line; words: Span[]; isLearner: boolean };

/** One audio file of a whole conversation. */
export type Track = { sound: Sound; cues: Cue[] };

function cueOf(line: Line, { start_ms, end_ms }: Span, isLearner: boolean): Cue {
  const words = (isLearner ? [] : line.character_timing.words).map((word) => ({
    start_ms: start_ms + word.start_ms,
    end_ms: start_ms + word.end_ms,
  }));
  return { line, start_ms, end_ms, words, isLearner };
}

export const dialogueTrack = (unit: Unit): Track => ({
  sound: { key: unit.dialogue_audio_url },
  cues: unit.lines.flatMap((line, index) => {
    const span = unit.dialogue_times[index];
    return span ? cueOf(line, span, false) : [];
  }),
});

/** A line that an editor has since removed is still heard, with no subtitle of its own. */
export const performanceTrack = (unit: Unit, performance: Performance, path: string): Track => ({
  sound: { path },
  cues: performance.line_times.flatMap((span) => {
    const line = unit.lines.find(({ id }) => id === span.line_id);
    return line ? cueOf(line, span, line.character_id === performance.character_id) : [];
  }),
});
