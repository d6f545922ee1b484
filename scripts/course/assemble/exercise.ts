import type { Exercise } from "@/data/line";

import { speakersOf, type ExerciseSource } from "../source/unitSchema";
import { scriptOf } from "../speech/script";
import type { StagedLine } from "./stage";

type Particulars = Partial<Exercise> & Pick<Exercise, "prompt" | "answer">;

async function particularsOf(
  exercise: ExerciseSource,
  { unit, studio, sayPart }: StagedLine,
): Promise<Particulars> {
  const { characters } = studio.world.cast;
  switch (exercise.type) {
    case "dictation":
      return {
        prompt: "Escribe lo que oyes",
        answer: exercise.answer,
        audio_url: await sayPart(exercise.answer),
      };
    case "voice_identify": {
      const { name, voice } = characters[exercise.speaker]!;
      const script = scriptOf({ en: exercise.says }, studio.world);
      return {
        prompt: "¿Quién habla?",
        choices: speakersOf(unit).map((id) => characters[id]!.name),
        answer: name,
        audio_url: await studio.speech({ script, voice, pace: "acting" }),
      };
    }
    case "translation":
      return { prompt: exercise.prompt, answer: exercise.answer, alternatives: exercise.also };
    default:
      return {
        prompt: exercise.prompt,
        choices: [exercise.answer, ...Object.keys(exercise.wrong)],
        answer: exercise.answer,
        choice_feedback: Object.entries(exercise.wrong).map(([choice, feedback_es]) => ({
          choice,
          feedback_es,
        })),
      };
  }
}

export async function assembleExercise(
  exercise: ExerciseSource,
  staged: StagedLine,
): Promise<Exercise> {
  const particulars = await particularsOf(exercise, staged);
  const { audio_url = null } = particulars;
  return {
    id: `${staged.id}_${exercise.type}`,
    line_id: staged.id,
    type: exercise.type,
    choices: null,
    alternatives: [],
    choice_feedback: [],
    ...particulars,
    audio_url,
    audio_timing: audio_url === null ? null : staged.studio.shelf.timingOf(audio_url),
    explanation_es: exercise.why,
  };
}
