import { readdirSync } from "node:fs";
import path from "node:path";

import type { Flaw } from "./flaw";
import type { UnitSource } from "./unitSchema";

export type Part = "coach" | "character";

const PARTS: Part[] = ["coach", "character"];
const AUDIO_FILE = /\.(wav|mp3|m4a|aac|flac|ogg|opus|aiff?)$/i;

export const recordingName = (lineId: string, part: Part) => `${lineId}.${part}.wav`;

/** A misnamed recording would otherwise leave the synthetic clip in place unnoticed. */
export function* strayRecordings(unitFile: string, unit: UnitSource): Iterable<Flaw> {
  const expected = unit.lines.flatMap(({ id }) => PARTS.map((part) => recordingName(id, part)));
  const forms = PARTS.map((part) => recordingName("<line id>", part)).join(" or ");
  for (const name of readdirSync(path.dirname(unitFile))) {
    if (!AUDIO_FILE.test(name) || name.startsWith(".") || expected.includes(name)) continue;
    yield { at: ["lines"], cause: `the recording ${name} belongs to no line; name it ${forms}` };
  }
}
