import type { DocumentPickerAsset } from "expo-document-picker";

import { resample } from "@/audio/resample";
import { SAMPLE_RATE, type Samples } from "@/audio/samples";
import { FileRefusal } from "@/rules/editing/mediaFiles";

export const AUDIO_FORMATS = "WAV, MP3, M4A, Ogg";

export const readPicked = ({ file }: DocumentPickerAsset): Blob => file ?? new Blob();

export const discardPicked = ({ uri }: DocumentPickerAsset): void => URL.revokeObjectURL(uri);

export async function decodeAudio(bytes: Uint8Array): Promise<Samples> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  // The decoder takes its buffer away from the caller, so it gets a copy.
  const audio = await decoder.decodeAudioData(bytes.slice().buffer).catch(() => {
    throw new FileRefusal("wrong_kind");
  });
  const mono = new Float32Array(audio.length);
  for (let channel = 0; channel < audio.numberOfChannels; channel++) {
    audio.getChannelData(channel).forEach((value, index) => {
      mono[index]! += value / audio.numberOfChannels;
    });
  }
  return resample(mono, audio.sampleRate);
}

export const videoDurationMs = (uri: string): Promise<number> =>
  new Promise((resolve, reject) => {
    const video = document.createElement("video");
    const refuse = () => reject(new FileRefusal("wrong_kind"));
    video.onloadedmetadata = () =>
      video.videoWidth > 0 ? resolve(Math.round(video.duration * 1000)) : refuse();
    video.onerror = refuse;
    video.preload = "metadata";
    video.src = uri;
  });
