import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { createVideoPlayer } from "expo-video";

import { durationMs, sampleCount } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";

import { pickFile, pickSpeech } from "..";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

const bytesOf = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const QUICKTIME = bytesOf("\0\0\0\x14ftypqt  ");

function choose(bytes) {
  const copy = new File(Paths.cache, "picked");
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri }] });
  return copy;
}

function playerThatReports(event, payload) {
  const player = {
    release: jest.fn(),
    addListener: (name, listener) => name === event && listener(payload),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

describe("choosing a file on a phone", () => {
  it("gives nothing when the picker is closed", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickSpeech()).toBeNull();
  });

  it("trims a WAV, and removes the picker's copy", async () => {
    const samples = new Int16Array(sampleCount(3000));
    for (let i = sampleCount(1000); i < sampleCount(2000); i++) samples[i] = 9000 * Math.sin(i / 8);
    const copy = choose(encodeWav(samples));

    expect(durationMs(await pickSpeech())).toBeLessThan(1400);
    expect(copy.exists).toBe(false);
  });

  it.each([
    ["ID3 and an MP3", "needs_wav"],
    ["\0\0\0\x1cftypM4A ", "needs_wav"],
    ["OggS and Vorbis", "needs_wav"],
    ["%PDF-1.7", "wrong_kind"],
    ["", "empty"],
  ])("refuses %j as audio: %s", async (content, reason) => {
    choose(bytesOf(content));
    await expect(pickSpeech()).rejects.toMatchObject({ reason });
  });

  it("refuses a picture over its limit", async () => {
    choose(new Uint8Array(5 * 1024 * 1024 + 1));
    await expect(pickFile("picture")).rejects.toMatchObject({ reason: "too_big" });
  });

  it("measures a video, and names its format by its content", async () => {
    choose(QUICKTIME);
    const player = playerThatReports("sourceLoad", { duration: 12.5 });

    expect(await pickFile("video")).toMatchObject({ extension: "mov", durationMs: 12_500 });
    expect(player.release).toHaveBeenCalled();
  });

  it("gives no length for an endless video, which no draft could hold", async () => {
    choose(QUICKTIME);
    playerThatReports("sourceLoad", { duration: Infinity });
    expect(await pickFile("video")).toMatchObject({ durationMs: null });
  });

  it("refuses a video that the phone cannot play", async () => {
    choose(QUICKTIME);
    const player = playerThatReports("statusChange", { status: "error" });

    await expect(pickFile("video")).rejects.toMatchObject({ reason: "wrong_kind" });
    expect(player.release).toHaveBeenCalled();
  });
});
