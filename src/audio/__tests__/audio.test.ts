import fc from "fast-check";

import { joinTurns, tidyTake } from "../conversation";
import { levelOf, peaksOf, speechLevel } from "../loudness";
import { resample } from "../resample";
import { durationMs, sampleCount } from "../samples";
import { isAudible, trimSilence } from "../silence";
import { decodeWav, encodeWav, NotWavError, wavDurationMs } from "../wav";

const seeded = { seed: 7, numRuns: 60 };

const sine = (hertz, rate, seconds) =>
  Float32Array.from(
    { length: rate * seconds },
    (_, i) => Math.sin((2 * Math.PI * hertz * i) / rate) / 2,
  );
const tone = (ms, peak = 8000) =>
  Int16Array.from({ length: sampleCount(ms) }, (_, i) => peak * Math.sin(i / 8));
const quiet = (ms) => new Int16Array(sampleCount(ms));
const inOrder = (...parts) => Int16Array.from(parts.flatMap((part) => [...part]));

function wavOf(frames, { rate, channels, bits, format = 1 }) {
  const width = bits / 8;
  const body = Buffer.alloc(frames.length * channels * width);
  for (let i = 0; i < frames.length * channels; i++) {
    const value = frames[Math.floor(i / channels)];
    if (format === 3) body.writeFloatLE(value, i * width);
    else if (bits === 8) body.writeUInt8(Math.round(value * 127) + 128, i);
    else body.writeIntLE(Math.round(value * 2 ** (bits - 1)), i * width, width);
  }
  const header = Buffer.from(encodeWav(quiet(0)));
  header.writeUInt16LE(format, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(rate, 24);
  header.writeUInt16LE(bits, 34);
  header.writeUInt32LE(body.length, 40);
  const oddSizedNote = Buffer.from("LIST\x03\0\0\0abc\0", "latin1");
  return Buffer.concat([header.subarray(0, 36), oddSizedNote, header.subarray(36), body]);
}

describe("WAV", () => {
  test("samples come back unchanged", () => {
    fc.assert(
      fc.property(fc.int16Array(), (samples) => {
        expect(decodeWav(encodeWav(samples))).toEqual(samples);
      }),
      seeded,
    );
  });

  test.each([
    { rate: 8000, channels: 1, bits: 8 },
    { rate: 22_050, channels: 1, bits: 16 },
    { rate: 44_100, channels: 2, bits: 24 },
    { rate: 48_000, channels: 2, bits: 32, format: 3 },
  ])("%j gives the same sound", (layout) => {
    const file = wavOf(sine(440, layout.rate, 0.2), layout);
    expect(wavDurationMs(file)).toBeCloseTo(200);
    expect(durationMs(decodeWav(file))).toBe(200);
    expect(levelOf(decodeWav(file))).toBeCloseTo(Math.SQRT1_2 / 2, 1.7);
  });

  test("a damaged file is decoded or refused, and never crashes the reader", () => {
    const damage = fc.array(fc.tuple(fc.nat(43), fc.nat(255)), { maxLength: 3 });
    fc.assert(
      fc.property(damage, fc.nat(80), (changes, length) => {
        const file = encodeWav(tone(2));
        for (const [at, byte] of changes) file[at] = byte;
        try {
          return decodeWav(file.subarray(0, length)) instanceof Int16Array;
        } catch (error) {
          return error instanceof NotWavError;
        }
      }),
      { ...seeded, numRuns: 500 },
    );
  });
});

test("resampling drops what 16 kHz cannot hold", () => {
  expect(levelOf(resample(sine(12_000, 48_000, 0.2), 48_000))).toBeLessThan(0.005);
});

describe("silence", () => {
  test.each([
    ["an empty take", quiet(0), false],
    ["a take under half a second", inOrder(quiet(100), tone(380)), false],
    ["digital silence", quiet(2000), false],
    ["a steady hum", tone(2000, 500), false],
    ["a tap on the glass", inOrder(quiet(500), tone(20), quiet(500)), false],
    ["a soft word", inOrder(quiet(300), tone(200, 200), quiet(300)), true],
    ["a word over a hum", inOrder(tone(400, 500), tone(300), tone(400, 500)), true],
  ])("%s", (_, samples, audible) => expect(isAudible(samples)).toBe(audible));

  test("trimming cuts both ends and keeps the pause within", () => {
    const take = inOrder(quiet(2000), tone(300), quiet(600), tone(300), quiet(3000));
    expect(durationMs(trimSilence(take))).toBe(140 + 1200 + 140);
  });
});

describe("a conversation", () => {
  test("soft and loud voices end equally loud", () => {
    fc.assert(
      fc.property(fc.integer({ min: 150, max: 32_000 }), (peak) => {
        const take = tidyTake(inOrder(quiet(200), tone(200, peak), quiet(200)));
        expect(speechLevel(take)).toBeCloseTo(0.1, 2);
      }),
      { ...seeded, numRuns: 20 },
    );
  });

  test("each turn lies whole in its span, with time to read a caption", () => {
    const turns = [{ samples: tone(50, 1000) }, { samples: tone(70, 2000), hasCaption: true }];
    const { samples, times } = joinTurns(turns);
    expect(times).toEqual([
      { start_ms: 350, end_ms: 400 },
      { start_ms: 2000, end_ms: 2070 },
    ]);
    expect(
      times.map((at) => samples.slice(sampleCount(at.start_ms), sampleCount(at.end_ms))),
    ).toEqual(turns.map((turn) => turn.samples));
  });

  test("the waveform is tall where the sound is", () => {
    const peaks = peaksOf(inOrder(quiet(360), tone(360)));
    expect(Math.max(...peaks.slice(0, 18))).toBe(0);
    expect(Math.min(...peaks.slice(18))).toBeGreaterThan(95);
  });
});
