import { fromByteArray } from "base64-js";

import { sampleCount, type Samples } from "@/audio/samples";
import { MIN_TAKE_MS } from "@/audio/silence";
import { encodeWav } from "@/audio/wav";
import type { MediaKey } from "@/data/basics";
import type { DraftLine } from "@/data/line";
import { takeScoreSchema, type TakeRequest } from "@/data/scoring";
import { wordingOf } from "@/rules/editing/derived";
import { mismatchOf, untimedAudioOf, withWordTimes } from "@/rules/editing/wordTimes";
import { decodeAudio } from "@/services/picker/device";
import type { AppThunk } from "@/state/thunk";

import { editorThunk } from "./desk";
import { editLine } from "./edits";
import { saveEdits } from "./saving";
import { selectDraft, selectIsMine, selectLine } from "./selectors";
import { audioChecked } from "./slice";

/** The scorer takes a line's text from the saved draft. */
const listen = (line: DraftLine, samples: Samples) =>
  editorThunk(async ({ dispatch, remote }) => {
    // Once trimmed, a quick "Hi" is shorter than any take that it would score.
    const padded = new Int16Array(Math.max(samples.length, sampleCount(MIN_TAKE_MS)));
    padded.set(samples);
    const request: TakeRequest = {
      unit_id: line.unit_id,
      line_id: line.id,
      range: null,
      draft: true,
      wav_base64: fromByteArray(encodeWav(padded)),
    };
    await dispatch(saveEdits(line.unit_id));
    return remote.call("scoreTake", request, takeScoreSchema.nullable());
  });

/** Gives null if the take says the line. */
export const checkTake = (line: DraftLine, samples: Samples) =>
  editorThunk(async ({ dispatch }) =>
    mismatchOf(line.text_en, await dispatch(listen(line, samples))),
  );

const timeAudio = (line: DraftLine, key: MediaKey) =>
  editorThunk(async ({ dispatch, getState, services }) => {
    const bytes = await services.media.bytes(key);
    // A phone cannot decode the shipped coach's MP3, so there the times are estimated.
    const samples = await decodeAudio(bytes).catch(() => null);
    const heard = samples && (await dispatch(listen(line, samples)));
    const now = selectLine(getState(), line.unit_id, line.id);
    if (!now || wordingOf(now.text_en) !== wordingOf(line.text_en)) return;
    if (samples) dispatch(audioChecked({ key, mismatch: mismatchOf(line.text_en, heard) }));
    dispatch(editLine(line, (each) => withWordTimes(each, key, heard)));
  });

/** Measures the word times of each recording that is new, or whose line was reworded. */
export const timeWords = (unitId: string) =>
  editorThunk(async ({ dispatch, getState, shared }) => {
    if (!selectIsMine(getState(), { kind: "drafts", id: unitId })) return;
    for (const line of selectDraft(getState(), unitId)?.lines ?? []) {
      for (const key of untimedAudioOf(line)) {
        await shared(`${line.id} ${key} ${line.text_en}`, () => dispatch(timeAudio(line, key)));
      }
    }
  });

/** What fails here is tried again before a preview or publishing, which report it. */
export const timeWordsSoon =
  (unitId: string): AppThunk<void> =>
  (dispatch) =>
    void dispatch(timeWords(unitId)).catch(() => undefined);
