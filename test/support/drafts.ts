import { writtenWords } from "@/rules/writtenWords";

// Course material that can be published as it is. Every id in it begins with the one given.

export const timingOf = (text: string, duration_ms = 1500) => ({
  duration_ms,
  peaks: [10, 80, 40],
  words: writtenWords(text).map((_, i) => ({ start_ms: i * 200, end_ms: i * 200 + 180 })),
});

export const aStory = (id: string, changes = {}) => ({
  id,
  title: "La mochila",
  order: 90,
  ...changes,
});

export const aCharacter = (id: string, changes = {}) => ({
  id,
  story_id: "story",
  name: "Ana",
  role_es: "Estudiante",
  photo_url: null,
  mood_photo_urls: {},
  voice_label: "Voz clara",
  voice_sample_url: null,
  ...changes,
});

export const anExercise = (line_id: string, changes = {}) => ({
  id: `${line_id}-quiz`,
  line_id,
  type: "grammar",
  prompt: "I ___ a student.",
  choices: ["am", "is", "are"],
  answer: "am",
  alternatives: [],
  audio_url: null,
  audio_timing: null,
  explanation_es: "",
  choice_feedback: [],
  ...changes,
});

export const aLine = (id: string, character_id: string, text_en: string, changes = {}) => ({
  id,
  unit_id: "unit",
  order: 1,
  character_id,
  mood: null,
  caption_es: "",
  text_en,
  text_es: "Una traducción.",
  grammar_note_es: "",
  pattern: [],
  pronunciation_note_es: "",
  coach_audio_url: `course/${id}-coach.mp3`,
  coach_timing: timingOf(text_en),
  character_audio_url: `course/${id}.wav`,
  character_timing: timingOf(text_en),
  coach_video_url: null,
  grammar_video_url: null,
  grammar_video_ms: null,
  chunks: [],
  chunk_clips: [],
  words: writtenWords(text_en).map(({ text }, position) => ({
    id: `${id}-w${position}`,
    line_id: id,
    position,
    text,
    gloss_es: `glosa de ${text}`,
    phonetic: null,
    audio_url: null,
    is_name: false,
  })),
  exercises: [anExercise(id)],
  ...changes,
});

export function aDraft(id: string, changes = {}) {
  const lines = changes.lines ?? [
    aLine(`${id}-1`, `${id}-ana`, "Is this seat free?"),
    aLine(`${id}-2`, `${id}-ben`, "I'm a student."),
  ];
  return {
    v: 1,
    id,
    story_id: `${id}-story`,
    level: "B2",
    order: 900,
    title_en: "Is this seat free?",
    title_es: "¿Está libre este asiento?",
    setting: "university",
    scene: "classroom",
    coach: "elena",
    is_free: true,
    premise_es: "",
    recap_es: "",
    teaser_es: "",
    can_do_es: "",
    character_ids: [`${id}-ana`, `${id}-ben`],
    facts: [],
    relations: [],
    revision: 1,
    dialogue_audio_url: `course/${id}-dialogue.mp3`,
    dialogue_times: lines.map((_, i) => ({ start_ms: i * 2000, end_ms: i * 2000 + 1500 })),
    media: [{ key: `course/${id}-dialogue.mp3`, bytes: 5000 }],
    lines,
    ...changes,
  };
}

/** The story and characters that `aDraft(id)` names. */
export const castOf = (id: string) => ({
  stories: [aStory(`${id}-story`)],
  characters: [aCharacter(`${id}-ana`), aCharacter(`${id}-ben`, { name: "Ben" })],
});
