import { act, renderHook } from "@testing-library/react-native";

import { durationMs } from "@/audio/samples";

import { moveAppTo } from "../../../test/jest/appState";
import { phone, resetPhone, setAudioModeAsync, stream } from "../../../test/jest/phoneAudio";
import { useRecorder } from "../useRecorder";

jest.mock("expo-audio", () => jest.requireActual("../../../test/jest/phoneAudio"));
jest.useFakeTimers();
beforeEach(() => void resetPhone());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function setUp() {
  const takes = [];
  const { result, unmount } = renderHook(() =>
    useRecorder({ onTake: (samples) => takes.push(durationMs(samples)) }),
  );
  async function press(ms) {
    act(() => void result.current.start());
    await wait(ms);
  }
  async function hold(ms) {
    await press(ms);
    result.current.stop();
    await wait(300);
  }
  return { takes, result, unmount, press, hold };
}

test.each([16_000, 44_100])("a hold at %d Hz keeps its length and its last block", async (rate) => {
  phone.sampleRate = rate;
  const { takes, hold } = setUp();
  setAudioModeAsync.mockClear();
  await hold(1000);
  expect(takes).toEqual([1000]);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test.each([
  ["released before the recorder is ready", 10, true],
  ["under half a second", 400, true],
  ["silent", 2000, false],
])("a take that is %s is not heard, and the next one works", async (_, ms, isSomeoneSpeaking) => {
  const { takes, result, hold } = setUp();
  phone.isSomeoneSpeaking = isSomeoneSpeaking;
  await hold(ms);
  expect([takes, result.current.notice, stream.isStreaming]).toEqual([[], "unheard", false]);
  phone.isSomeoneSpeaking = true;
  await hold(1000);
  expect([takes, result.current.notice]).toEqual([[1000], null]);
});

test("a hold straight after a stray tap is recorded", async () => {
  const { takes, result, press, hold } = setUp();
  await press(60);
  result.current.stop();
  await wait(20);
  await hold(1000);
  expect(takes).toEqual([900]);
});

test("a hold past 15 s stops there and is kept", async () => {
  const { takes, press } = setUp();
  await press(20_000);
  expect([takes, stream.isStreaming]).toEqual([[15_000], false]);
});

test("nothing records after the permission prompt, though no release ever came", async () => {
  phone.permission = "undetermined";
  const { takes, result, press, hold } = setUp();
  await press(3000);
  expect(result.current).toMatchObject({ phase: "idle", notice: "allowed" });
  expect(stream.isStreaming).toBe(false);
  await hold(1000);
  expect(takes).toEqual([1000]);
});

test("permission given in settings works on returning", async () => {
  phone.permission = "denied";
  const { takes, result, hold } = setUp();
  await hold(1000);
  expect(result.current.notice).toBe("denied");
  moveAppTo("background");
  phone.permission = "granted";
  await act(async () => moveAppTo("active"));
  expect(result.current.notice).toBeNull();
  await hold(1000);
  expect(takes).toEqual([1000]);
});

test.each([
  [{ isMicrophoneBusy: true }, "unavailable"],
  [{ permission: "denied" }, "denied"],
])("a microphone that no longer opens (%j) says why", async (change, notice) => {
  const { result, hold } = setUp();
  await hold(1000);
  Object.assign(phone, change);
  await hold(1000);
  expect([result.current.notice, stream.listeners.size]).toEqual([notice, 0]);
});

test.each(["a call", "leaving"])("%s closes the microphone and drops the take", async (cause) => {
  const { takes, press, unmount } = setUp();
  await press(1000);
  if (cause === "leaving") unmount();
  else moveAppTo("inactive");
  await wait(300);
  expect([takes, stream.isStreaming]).toEqual([[], false]);
});

test("100 takes in a row are all alike and leave nothing behind", async () => {
  const { takes, hold } = setUp();
  for (let i = 0; i < 100; i++) await hold(600);
  expect(takes).toEqual(Array(100).fill(600));
  expect([stream.listeners.size, stream.isStreaming]).toEqual([0, false]);
});
