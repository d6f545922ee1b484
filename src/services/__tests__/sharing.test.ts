import { shareAsync } from "expo-sharing";

import { shareWav } from "../sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../files", () => ({ files: { uri: async (path) => `file:///app/${path}` } }));

test("a phone's share sheet gets the file, typed as audio on both systems", async () => {
  await shareWav("shared/scene.wav");
  expect(shareAsync).toHaveBeenCalledWith("file:///app/shared/scene.wav", {
    mimeType: "audio/wav",
    UTI: "com.microsoft.waveform-audio",
  });
});
