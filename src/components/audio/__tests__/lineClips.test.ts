import { coachClip, exerciseClip, wordSound } from "../lineClips";

const spanOf = (start_ms, end_ms) => ({ start_ms, end_ms });
const timing = {
  duration_ms: 1000,
  peaks: [10, 20, 30, 40],
  words: [spanOf(20, 300), spanOf(300, 540), spanOf(540, 960)],
};
const bare = {
  text_en: "I'm a student.",
  coach_audio_url: "course/line.wav",
  coach_timing: timing,
  chunk_clips: [],
  words: [],
};

test("a chunk or a word with no clip of its own is cut from the coach's line", () => {
  expect(coachClip(bare, { from: 1, to: 3 })).toMatchObject({
    sound: { key: "course/line.wav", span: spanOf(260, 1000) },
    spans: timing.words.slice(1),
  });
  expect(wordSound(bare, 0)).toEqual({ key: "course/line.wav", span: spanOf(0, 340) });
  expect(coachClip(bare, { from: 2, to: 3 }).peaks).toEqual([30, 30, 40, 40]);
});

test("a dictation with no audio plays exactly the words to be written", () => {
  const line = { ...bare, character_audio_url: "course/ben.wav", character_timing: timing };
  const soundFor = (answer) => exerciseClip({ type: "dictation", answer }, line).sound;
  expect(soundFor("I'm a student")).toEqual({ key: "course/ben.wav" });
  expect(soundFor("a student")).toEqual({ key: "course/line.wav", span: spanOf(260, 1000) });
});

test("their own clips come first", () => {
  const line = {
    ...bare,
    chunk_clips: [{ text: "a student", audio_url: "course/chunk.mp3", timing }],
    words: [{ position: 1, audio_url: "course/a.mp3" }],
  };
  expect(coachClip(line, { from: 1, to: 3 }).sound).toEqual({ key: "course/chunk.mp3" });
  expect(wordSound(line, 1)).toEqual({ key: "course/a.mp3" });
  expect(coachClip(line).sound).toEqual({ key: "course/line.wav" });
});
