import { setAudioModeAsync } from "expo-audio";

/** Lessons sound with the ringer off, and a call pauses them where it would only lower them. */
export const enterPlaybackMode = (): Promise<void> =>
  setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "doNotMix",
  });
