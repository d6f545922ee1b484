import { act, renderHook } from "@testing-library/react-native";

import { moveAppTo } from "../../../test/jest/appState";
import { createAudioPlayer, phone, resetPhone, speaker } from "../../../test/jest/phoneAudio";
import { usePlayer, useSpokenIndex } from "../usePlayer";
import { useRecorder } from "../useRecorder";

const mockServices = { media: { source: jest.fn(async (key) => key) } };
jest.mock("@/state/hooks", () => ({ useServices: () => mockServices }));
jest.mock("@/services/files", () => ({ files: { uri: async (path) => `file:///${path}` } }));
jest.mock("expo-audio", () => jest.requireActual("../../../test/jest/phoneAudio"));
jest.useFakeTimers();

beforeEach(() => {
  resetPhone();
  moveAppTo("active");
});

const seat = { key: "course/seat.mp3" };
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function setUp() {
  const outcomes = [];
  const { result, unmount } = renderHook(usePlayer);
  async function playFor(ms, sound = seat, options = undefined) {
    act(() => void result.current.play(sound, options).then((outcome) => outcomes.push(outcome)));
    await wait(ms);
  }
  return { outcomes, result, unmount, playFor };
}

test("plays a stored clip and a local file to their ends", async () => {
  const { outcomes, result, playFor } = setUp();
  await playFor(500);
  expect(result.current.isPlaying({ ...seat })).toBe(true);
  await wait(600);
  await playFor(1100, { path: "takes/1.wav" });
  expect(outcomes).toEqual(["finished", "finished"]);
  expect(phone.heard).toEqual([seat.key, "file:///takes/1.wav"]);
});

test("a span starts and ends on its edges, at the rate asked for", async () => {
  const { outcomes, playFor } = setUp();
  await playFor(450, { ...seat, span: { start_ms: 400, end_ms: 600 } }, { rate: 0.5 });
  expect([outcomes, speaker.rate]).toEqual([["finished"], 0.5]);
  expect(Math.abs(speaker.currentTime - 0.6)).toBeLessThan(0.02);
});

test("another part of the clip just heard, or all of it, plays without loading again", async () => {
  const { outcomes, playFor } = setUp();
  await playFor(1100);
  mockServices.media.source.mockClear();
  await playFor(250, { ...seat, span: { start_ms: 400, end_ms: 600 } });
  await playFor(200);
  expect(speaker.currentTime).toBeCloseTo(0.2);
  expect(outcomes).toEqual(["finished", "finished"]);
  expect(mockServices.media.source).not.toHaveBeenCalled();
});

test("the rate changes while a sound plays, and its words are followed", async () => {
  const { result, playFor } = setUp();
  const spans = [100, 500].map((start_ms) => ({ start_ms, end_ms: start_ms + 300 }));
  const word = renderHook(() => useSpokenIndex(seat, spans)).result;
  await playFor(300);
  result.current.setRate(0.5);
  const seen = [];
  for (const ms of [300, 300, 1000]) {
    await wait(ms);
    seen.push(word.current);
  }
  expect(seen).toEqual([0, 1, null]);
});

test("a word tapped 100 times plays each time, one at a time, on one player", async () => {
  const { outcomes, playFor } = setUp();
  for (let i = 0; i < 100; i++) await playFor(40);
  await wait(1100);
  expect(phone.heard).toHaveLength(100);
  expect(outcomes).toEqual([...Array(99).fill("stopped"), "finished"]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(speaker.listeners.size).toBe(1);
});

test("leaving stops the sound and whatever was to follow, but nobody else's", async () => {
  const [first, second] = [setUp(), setUp()];
  await first.playFor(200);
  second.unmount();
  expect(speaker.paused).toBe(false);
  first.unmount();
  await first.playFor(200);
  expect([first.outcomes, speaker.paused]).toEqual([["stopped", "stopped"], true]);
});

test("a call stops the sound, and it stays stopped when the phone resumes it", async () => {
  const { outcomes, playFor } = setUp();
  await playFor(300);
  await act(async () => speaker.pause());
  speaker.play();
  expect([outcomes, speaker.paused]).toEqual([["stopped"], true]);
});

test("nothing plays in the background", async () => {
  const { outcomes, playFor } = setUp();
  await playFor(300);
  act(() => moveAppTo("background"));
  await playFor(300);
  expect([outcomes, phone.heard.length]).toEqual([["stopped", "stopped"], 1]);
});

test("nothing plays into an open microphone", async () => {
  const { outcomes, playFor } = setUp();
  const recorder = renderHook(() => useRecorder({ onTake: jest.fn() }));
  await playFor(300);
  act(() => void recorder.result.current.start());
  await playFor(300);
  recorder.unmount();
  await wait(300);
  await playFor(1100);
  expect(outcomes).toEqual(["stopped", "stopped", "finished"]);
});

test.each([
  ["never loads", () => (phone.clips = "hang")],
  ["is broken", () => (phone.clips = "break")],
  ["never arrives", () => mockServices.media.source.mockReturnValueOnce(new Promise(() => {}))],
  ["is missing", () => mockServices.media.source.mockRejectedValueOnce(new Error("not_found"))],
])("a clip that %s fails within 8 s, and can be retried", async (_, spoil) => {
  const { outcomes, result, playFor } = setUp();
  spoil();
  await playFor(7900);
  expect(outcomes).toEqual(["failed"]);
  phone.clips = "load";
  act(() => result.current.retry());
  await wait(100);
  expect([phone.heard, result.current.retry]).toEqual([[seat.key], null]);
});
