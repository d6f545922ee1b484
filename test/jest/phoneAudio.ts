// Stands in for expo-audio's native side, after its Swift and Kotlin sources:
// jest.mock("expo-audio", () => require(".../test/jest/phoneAudio")), with fake timers.

function emitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const NEW_PHONE = {
  permission: "granted",
  answerToPrompt: "granted",
  isMicrophoneBusy: false,
  isSomeoneSpeaking: true,
  sampleRate: 16_000,
  clips: "load",
};

export const phone = { ...NEW_PHONE, heard: [] };

export function resetPhone() {
  Object.assign(phone, NEW_PHONE, { heard: [] });
  speaker.isLoaded = false;
}

export const speaker = {
  ...emitter(),
  duration: 1,
  currentTime: 0,
  paused: true,
  isLoaded: false,
  isBuffering: false,
  replace(source) {
    clearTimeout(this.loading);
    Object.assign(this, { source, isLoaded: false, currentTime: 0 });
    this.loading = setTimeout(() => {
      this.isLoaded = phone.clips === "load";
      this.emit({ error: phone.clips === "break" ? "Source error" : null });
    }, 10);
  },
  async seekTo(seconds) {
    this.currentTime = seconds;
  },
  setPlaybackRate(rate) {
    this.rate = rate;
  },
  play() {
    this.paused = false;
    phone.heard.push(this.source);
    this.clock = setInterval(() => {
      this.currentTime = Math.min(this.duration, this.currentTime + 0.01 * this.rate);
      if (this.currentTime === this.duration) this.pause();
    }, 10);
    this.emit({ playing: true });
  },
  pause() {
    clearInterval(this.clock);
    this.paused = true;
    this.emit({ playing: false });
  },
};

/** A tenth of a second: the room at first, and then a voice if someone speaks. */
function block(index) {
  const { sampleRate, isSomeoneSpeaking } = phone;
  const loudness = isSomeoneSpeaking && index % 4 > 0 ? 0.3 : 0.0002;
  const sound = new Float32Array(sampleRate / 10).map((_, i) => (i & 32 ? loudness : -loudness));
  return { data: sound.buffer, sampleRate, channels: 1 };
}

export const stream = {
  ...emitter(),
  isStreaming: false,
  async start() {
    await after(50);
    if (phone.isMicrophoneBusy || phone.permission !== "granted") throw new Error("Cannot start");
    let blocks = 0;
    this.isStreaming = true;
    this.clock = setInterval(() => this.emit(block(blocks++)), 100);
  },
  stop() {
    this.isStreaming = false;
    clearInterval(this.clock);
  },
};

export const createAudioPlayer = jest.fn(() => speaker);
export const setAudioModeAsync = jest.fn(async () => undefined);
export const useAudioStream = () => ({ stream });
export const getRecordingPermissionsAsync = async () => ({
  granted: phone.permission === "granted",
});

export async function requestRecordingPermissionsAsync() {
  if (phone.permission === "undetermined") {
    await after(2000);
    phone.permission = phone.answerToPrompt;
  }
  return getRecordingPermissionsAsync();
}
