import assert from "node:assert/strict";
import { test } from "node:test";

import { chunkRange } from "@/rules/writtenWords";

import { readBuiltCourse } from "../../scripts/course/builtCourse";
import { decodeClip } from "../../scripts/course/media/decode";
import { CONTENT, mediaPath } from "../../scripts/course/paths";
import { inTurn, silence } from "../../scripts/speech/sounds";
import { passes } from "./assess";

/** Nobody lets go the instant that they stop speaking, so even «Hi» makes a long enough take. */
const asTake = async (key) => inTurn(await decodeClip(mediaPath(CONTENT, key)), silence(150));

for (const unit of readBuiltCourse(CONTENT).drafts) {
  test(`every line and chunk of «${unit.title_en}» passes in its own voices`, async () => {
    const failed = [];
    for (const { text_en, coach_audio_url, character_audio_url, chunk_clips } of unit.lines) {
      if (!(await passes(text_en, await asTake(coach_audio_url)))) failed.push(`coach: ${text_en}`);
      if (!(await passes(text_en, await asTake(character_audio_url))))
        failed.push(`cast: ${text_en}`);
      for (const { text, audio_url } of chunk_clips) {
        const range = chunkRange(text_en, text);
        if (!(await passes(text_en, await asTake(audio_url), range))) failed.push(`chunk: ${text}`);
      }
    }
    assert.deepEqual(failed, []);
  });
}
