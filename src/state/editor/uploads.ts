import { peaksOf } from "@/audio/loudness";
import { durationMs, type Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { Failure, failureKindOf, type FailureKind } from "@/data/failure";
import type { Timing } from "@/data/line";
import type { Slot, Upload } from "@/data/material";
import { characterWith, hasSlot, lineWith, NOTHING, type Filling } from "@/rules/editing/slots";
import { wordSpans } from "@/rules/editing/wordTimes";
import type { PickedFile } from "@/services/picker";
import type { RootState } from "@/state/reducer";
import type { AppThunk } from "@/state/thunk";

import { editorTask, editorThunk } from "./desk";
import { edit, editLine } from "./edits";
import { selectCopies, selectDraft, selectLine, selectUpload, selectUploads } from "./selectors";
import { uploadEnded, uploadMoved, uploadQueued, type UploadStage } from "./slice";
import { mediaFileOf, storeFile } from "./storing";
import { timeWordsSoon } from "./timing";

/** A slot, and the unit whose draft lists its files. */
export type Target = { unitId: string; slot: Slot };

/** The holder's id names either a line or a character, so only one of the two edits applies. */
const fill =
  ({ unitId, slot }: Target, filling: Filling): AppThunk<void> =>
  (dispatch) => {
    const id = slot.holder_id;
    dispatch(editLine({ id, unit_id: unitId }, (line) => lineWith(line, slot, filling)));
    dispatch(edit({ kind: "characters", id }, (each) => characterWith(each, slot, filling)));
  };

export const emptySlot = (target: Target) => fill(target, NOTHING);

export const endUpload = (upload: Upload) =>
  editorTask(async ({ dispatch, kept }) => {
    dispatch(uploadEnded(upload.id));
    await kept.removeUpload(upload);
  });

/** Keeps the file on the device until it is stored. Rejects if the device has no room. */
const queue = (target: Target, file: Omit<PickedFile, "durationMs">, timing: Timing | null) =>
  editorThunk(async ({ dispatch, getState, kept, services, workers }) => {
    const { unitId, slot } = target;
    const stored = await mediaFileOf(unitId, file.bytes, file.extension);
    const upload = { id: services.newId(), unit_id: unitId, slot, timing, ...stored };
    await kept.keepUpload(upload, file.bytes);
    const replaced = selectUpload(getState(), slot);
    if (replaced) await dispatch(endUpload(replaced));
    dispatch(uploadQueued(upload));
    workers.get("editorUploads")?.restart();
  });

export const uploadFile = (target: Target, { durationMs, ...file }: PickedFile) =>
  queue(target, file, durationMs ? { duration_ms: durationMs, peaks: [], words: [] } : null);

/** A line's word times are measured once it is stored. A chunk is short enough for an estimate. */
export function uploadSpeech(target: Target, samples: Samples) {
  const { use, part = "" } = target.slot;
  const duration_ms = durationMs(samples);
  const words = use === "chunk" ? wordSpans(part, duration_ms, []) : [];
  const file = { bytes: encodeWav(samples), extension: "wav" };
  return queue(target, file, { duration_ms, peaks: peaksOf(samples), words });
}

const send = (upload: Upload) =>
  editorThunk(async ({ dispatch, getState, kept, local }) => {
    const { id, unit_id: unitId, slot } = upload;
    const path = kept.contentPathOf(upload);
    const isWanted = () => selectUpload(getState(), slot)?.id === id;
    const reach = (stage: UploadStage) => dispatch(uploadMoved({ id, stage, failure: null }));

    // Its file is gone if another window has sent it.
    if (isWanted() && selectDraft(getState(), unitId) && (await local.files.exists(path))) {
      reach("listing");
      await dispatch(storeFile(unitId, upload, path, () => reach("sending")));
      if (isWanted()) dispatch(fill({ unitId, slot }, upload));
      dispatch(timeWordsSoon(unitId));
    }
    await dispatch(endUpload(upload));
  });

function selectHasSlot(state: RootState, { unit_id, slot }: Upload): boolean {
  const line = selectLine(state, unit_id, slot.holder_id);
  return line ? hasSlot(line, slot) : slot.holder_id in selectCopies(state, "characters");
}

/** Sends the waiting files, of one unit or of all. Rejects if any of them is left. */
export const sendUploads = (unitId?: string) =>
  editorThunk(async ({ dispatch, getState, shared }) => {
    let failure: FailureKind | null = null;
    for (const upload of selectUploads(getState())) {
      if (unitId && upload.unit_id !== unitId) continue;
      try {
        await shared(upload.id, () => dispatch(send(upload)));
      } catch (error) {
        const kind = failureKindOf(error);
        // No screen shows such a file, so nobody could cancel it.
        if (kind !== "offline" && !selectHasSlot(getState(), upload)) {
          await dispatch(endUpload(upload));
        } else {
          failure = kind;
          dispatch(uploadMoved({ id: upload.id, stage: "waiting", failure }));
        }
      }
    }
    if (failure) throw new Failure(failure);
  });
