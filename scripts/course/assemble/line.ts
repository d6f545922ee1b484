import { existsSync } from "node:fs";
import path from "node:path";

import type { Line } from "@/data/line";

import { recordingName, type Part } from "../source/recordings";
import type { Speech } from "../speech/synthesize";
import { assembleExercise } from "./exercise";
import type { StagedLine } from "./stage";
import { assembleVideo } from "./video";
import { assembleWords } from "./words";

function recordingOf(part: Part, { line, unit }: StagedLine): string | null {
  const file = path.join(unit.folder, recordingName(line.id, part));
  return existsSync(file) ? file : null;
}

function lineClip(part: Part, speech: Speech, staged: StagedLine) {
  const { line, studio } = staged;
  // Perform joins the characters' lines with the learner's, and a phone can do that only with WAV.
  const format = part === "character" ? "wav" : undefined;
  const file = recordingOf(part, staged);
  return file ? studio.recording(file, line.en, format) : studio.speech(speech, format);
}

async function chunkClip(text: string, { sayPart, studio }: StagedLine) {
  const audio_url = await sayPart(text);
  return { text, audio_url, timing: studio.shelf.timingOf(audio_url) };
}

export async function assembleLine(staged: StagedLine): Promise<Line> {
  const { id, line, unit, script, coach, studio } = staged;
  const { shelf, world } = studio;
  const { voice } = world.cast.characters[line.speaker]!;
  // The app cuts a chunk with no clip from the coach's line, so a drill never changes voice.
  const synthesizedChunks = recordingOf("coach", staged) ? [] : line.chunks;
  const [coachKey, characterKey, videoKey, chunk_clips, words, exercises] = await Promise.all([
    lineClip("coach", { script, voice: coach.voice, pace: "teaching" }, staged),
    lineClip("character", { script, voice, pace: "acting" }, staged),
    line.video ? assembleVideo(line.video, staged) : null,
    Promise.all(synthesizedChunks.map((chunk) => chunkClip(chunk, staged))),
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
    grammar_video_url: videoKey,
    grammar_video_ms: videoKey === null ? null : shelf.timingOf(videoKey).duration_ms,
    chunks: line.chunks,
    chunk_clips,
    words,
    exercises,
  };
}
