import { resample } from "./resample";
import { SAMPLE_RATE, type Samples } from "./samples";

export class NotWavError extends Error {}

const HEADER_BYTES = 44;
const PCM = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;

type SampleReader = (view: DataView, at: number) => number;

const READERS: Record<string, SampleReader> = {
  [`${PCM}/8`]: (view, at) => (view.getUint8(at) - 128) / 2 ** 7,
  [`${PCM}/16`]: (view, at) => view.getInt16(at, true) / 2 ** 15,
  [`${PCM}/24`]: (view, at) => (view.getUint16(at, true) + view.getInt8(at + 2) * 65_536) / 2 ** 23,
  [`${PCM}/32`]: (view, at) => view.getInt32(at, true) / 2 ** 31,
  [`${FLOAT}/32`]: (view, at) => view.getFloat32(at, true),
};

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function chunksOf(bytes: Uint8Array): Map<string, Uint8Array> {
  const tagAt = (at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));
  if (tagAt(0) !== "RIFF" || tagAt(8) !== "WAVE") throw new NotWavError("Not a WAV file");
  const chunks = new Map<string, Uint8Array>();
  const view = viewOf(bytes);
  for (let at = 12; at + 8 <= bytes.length && !chunks.has("data");) {
    const size = view.getUint32(at + 4, true);
    // A streamed file overstates its size; subarray stops at the real end.
    chunks.set(tagAt(at), bytes.subarray(at + 8, at + 8 + size));
    at += 8 + size + (size % 2);
  }
  return chunks;
}

function layoutOf(bytes: Uint8Array) {
  const chunks = chunksOf(bytes);
  const [header, data] = [chunks.get("fmt "), chunks.get("data")];
  if (!header || header.length < 16 || !data) throw new NotWavError("Incomplete WAV file");
  const view = viewOf(header);
  const isExtensible = view.getUint16(0, true) === EXTENSIBLE && header.length >= 26;
  const channels = view.getUint16(2, true);
  const rate = view.getUint32(4, true);
  const bits = view.getUint16(14, true);
  const read = READERS[`${view.getUint16(isExtensible ? 24 : 0, true)}/${bits}`];
  if (!read || channels < 1 || rate < 8000 || rate > 192_000) {
    throw new NotWavError("Unsupported WAV encoding");
  }
  const width = bits / 8;
  return { data, read, channels, rate, width, frames: Math.floor(data.length / width / channels) };
}

/** Reads only the header, so that an overlong file can be refused before any work. */
export function wavDurationMs(bytes: Uint8Array): number {
  const { frames, rate } = layoutOf(bytes);
  return (frames * 1000) / rate;
}

/** Decodes a PCM or float WAV of any common rate and channel count. */
export function decodeWav(bytes: Uint8Array): Samples {
  const { data, read, channels, rate, width, frames } = layoutOf(bytes);
  if (rate === SAMPLE_RATE && channels === 1 && width === 2) {
    return new Int16Array(new Uint8Array(data.subarray(0, frames * 2)).buffer);
  }
  const view = viewOf(data);
  const mono = new Float32Array(frames);
  for (let i = 0; i < frames * channels; i++) {
    mono[Math.floor(i / channels)]! += read(view, i * width) / channels;
  }
  return resample(mono, rate);
}

export function encodeWav(samples: Samples): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const view = viewOf(bytes);
  const writeTag = (at: number, tag: string) =>
    bytes.set(
      Array.from(tag, (letter) => letter.charCodeAt(0)),
      at,
    );
  writeTag(0, "RIFF");
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, "WAVEfmt ");
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  writeTag(36, "data");
  view.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), HEADER_BYTES);
  return bytes;
}
