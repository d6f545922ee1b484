import { rootMeanSquare } from "@/audio/loudness";
import { resample } from "@/audio/resample";
import { SAMPLE_RATE, type Samples } from "@/audio/samples";

import type { Capture, Microphone } from "./microphone";

/** The filters made for calls fade the first syllable in and take an «s» for noise. */
const UNFILTERED = {
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};
const LOSSLESS = "audio/webm;codecs=pcm";
const LEVEL_EVERY_MS = 80;

let meterContext: AudioContext | undefined;
/** Safari and Firefox go on answering "prompt" after a yes that lasts for the visit. */
let wasAllowed = false;

const openStream = () => navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function watchLevel(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const context = (meterContext ??= new AudioContext());
  const source = context.createMediaStreamSource(stream);
  const analyser = context.createAnalyser();
  const block = new Float32Array(analyser.fftSize);
  source.connect(analyser);
  void context.resume();
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(block);
    onLevel(rootMeanSquare(block));
  }, LEVEL_EVERY_MS);
  return () => {
    clearInterval(timer);
    source.disconnect();
    void context.suspend();
  };
}

async function decode(recording: Blob): Promise<Samples> {
  try {
    const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
    const audio = await decoder.decodeAudioData(await recording.arrayBuffer());
    return resample(audio.getChannelData(0), audio.sampleRate);
  } catch {
    // A recording stopped before its first frame has nothing to decode.
    return new Int16Array();
  }
}

// MediaRecorder takes sound straight from the device. An audio graph drops some when the CPU is busy.
async function open(onLevel: (level: number) => void): Promise<Capture> {
  const stream = await openStream();
  try {
    const mimeType = MediaRecorder.isTypeSupported(LOSSLESS) ? LOSSLESS : undefined;
    const recorder = new MediaRecorder(stream, { mimeType });
    const recording = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();
    const stopWatching = watchLevel(stream, onLevel);
    return {
      async close() {
        recorder.stop();
        stopWatching();
        closeStream(stream);
        return decode(await recording);
      },
    };
  } catch (error) {
    closeStream(stream);
    throw error;
  }
}

async function isAllowed(): Promise<boolean> {
  const permission = await navigator.permissions.query({ name: "microphone" }).catch(() => null);
  return permission?.state === "granted" || (wasAllowed && permission?.state !== "denied");
}

async function ask(): Promise<boolean> {
  try {
    closeStream(await openStream());
    wasAllowed = true;
  } catch (error) {
    if (!(error instanceof DOMException && error.name === "NotAllowedError")) throw error;
    wasAllowed = false;
  }
  return wasAllowed;
}

const microphone: Microphone = { isAllowed, ask, open };

export const useMicrophone = (): Microphone => microphone;
