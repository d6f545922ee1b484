import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { z } from "zod";

import type { MediaKey } from "@/data/basics";
import { lineSchema, type Timing } from "@/data/line";

import { builtPaths, mediaPath } from "../paths";

export type Product = { bytes: Uint8Array; timing?: Timing };

/** `inputs` names the file, so it must hold all that `make` depends on. */
export type Recipe = { extension: string; inputs: unknown; make: () => Promise<Product> };

const timingsSchema = z.record(z.string(), lineSchema.shape.coach_timing.nullable());

export const hashOf = (data: string | Uint8Array): string =>
  createHash("sha256").update(data).digest("hex").slice(0, 12);

/** The built media of a content folder. A file is made only if none has its recipe's name. */
export class Shelf {
  private readonly content: string;
  private readonly schedule: (make: Recipe["make"]) => Promise<Product>;
  private readonly timings: Map<MediaKey, Timing | null>;
  private readonly wanted = new Map<MediaKey, Promise<void>>();

  /** `schedule` decides when, or whether, a missing file is made. */
  constructor(content: string, schedule: Shelf["schedule"]) {
    this.content = content;
    this.schedule = schedule;
    const { timings } = builtPaths(content);
    const saved: unknown = existsSync(timings) ? JSON.parse(readFileSync(timings, "utf8")) : {};
    this.timings = new Map(Object.entries(timingsSchema.parse(saved)));
  }

  async get({ extension, inputs, make }: Recipe): Promise<MediaKey> {
    const key = `course/${hashOf(JSON.stringify(inputs))}.${extension}`;
    if (!this.wanted.has(key)) this.wanted.set(key, this.supply(key, make));
    await this.wanted.get(key);
    return key;
  }

  timingOf(key: MediaKey): Timing {
    const timing = this.timings.get(key);
    if (!timing) throw new Error(`${key} has no timing`);
    return timing;
  }

  read(key: MediaKey): Buffer {
    return readFileSync(mediaPath(this.content, key));
  }

  sizeOf(key: MediaKey): number {
    return statSync(mediaPath(this.content, key)).size;
  }

  /** Removes what nobody asked for, and returns how many files that was. */
  sweep(): number {
    for (const key of this.timings.keys()) if (!this.wanted.has(key)) this.timings.delete(key);
    const { media } = builtPaths(this.content);
    const unused = readdirSync(media).filter((name) => !this.wanted.has(`course/${name}`));
    for (const name of unused) rmSync(path.join(media, name));
    return unused.length;
  }

  /** Writes a file a line, sorted, so that two people's builds merge. */
  saveTimings(): void {
    const lines = Array.from(this.timings, ([key, timing]) => `"${key}":${JSON.stringify(timing)}`);
    writeWhole(builtPaths(this.content).timings, `{\n${lines.sort().join(",\n")}\n}\n`);
  }

  private async supply(key: MediaKey, make: Recipe["make"]): Promise<void> {
    const file = mediaPath(this.content, key);
    if (this.timings.has(key) && existsSync(file)) return;
    const { bytes, timing } = await this.schedule(make);
    writeWhole(file, bytes);
    this.timings.set(key, timing ?? null);
  }
}

/** An interrupted build leaves no half file under a name that the next build would trust. */
function writeWhole(file: string, data: string | Uint8Array): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.part`, data);
  renameSync(`${file}.part`, file);
}
