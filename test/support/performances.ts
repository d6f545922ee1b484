import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { FieldValue } from "firebase-admin/firestore";

import { FORMAT_VERSION } from "@/data/basics";
import type { Performance } from "@/data/learner";

import { course, voiceOf } from "./course";
import { admin, storedMedia } from "./emulators";

/** Gives an account performances of the first unit, as if another device had uploaded them. */
export async function seedPerformances(uid: string, count: number) {
  const line = course.units[0].lines[0];
  const audio = await readFile(voiceOf(line));
  const batch = admin.db.batch();
  for (let daysAgo = 0; daysAgo < count; daysAgo++) {
    const id = randomUUID();
    const path = `users/${uid}/performances/${id}`;
    const performance: Performance = {
      v: FORMAT_VERSION,
      id,
      user_id: uid,
      unit_id: line.unit_id,
      character_id: line.character_id,
      audio_url: `${path}.wav`,
      duration_s: Math.round(line.character_timing.duration_ms / 1000),
      peaks: line.character_timing.peaks,
      line_times: [],
      status: "uploaded",
      deleted: false,
      created_at: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
    };
    await storedMedia.write(performance.audio_url, audio);
    batch.set(admin.db.doc(path), { ...performance, synced_at: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}
