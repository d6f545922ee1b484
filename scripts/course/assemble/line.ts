import type { Line } from "@/data/line";

import { assembleExercise } from "./exercise";
import type { StagedLine } from "./stage";
import { assembleWords } from "./words";

async function chunkClip(text: string, { sayPart, studio }: StagedLine) {
  const audio_url = await sayPart(text);
  return { text, audio_url, timing: studio.shelf.timingOf(audio_url) };
}

export async function assembleLine(staged: StagedLine): Promise<Line> {
  const { id, line, unit, script, coach, studio } = staged;
  const { shelf, world } = studio;
  const { voice } = world.cast.characters[line.speaker]!;
  const [coachKey, characterKey, chunk_clips, words, exercises] = await Promise.all([
    studio.speech({ script, voice: coach.voice, pace: "teaching" }),
    studio.speech({ script, voice, pace: "acting" }, "wav"),
    Promise.all(line.chunks.map((chunk) => chunkClip(chunk, staged))),
    assembleWords(staged),
    Promise.all(line.exercises.map((exercise) => assembleExercise(exercise, staged))),
  ]);
  return {
    id,
    unit_id: unit.id,
    order: unit.lines.indexOf(line) + 1,
    character_id: line.speaker,
    mood: line.mood ?? null,
    caption_es: line.caption,
    text_en: line.en,
    text_es: line.es,
    grammar_note_es: line.grammar,
    pattern: line.pattern,
    pronunciation_note_es: line.pronunciation,
    coach_audio_url: coachKey,
    coach_timing: shelf.timingOf(coachKey),
    character_audio_url: characterKey,
    character_timing: shelf.timingOf(characterKey),
    coach_video_url: null,
    grammar_video_url: null,
    grammar_video_ms: null,
    chunks: line.chunks,
    chunk_clips,
    words,
    exercises,
  };
}
