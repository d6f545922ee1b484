import pTimeout from "p-timeout";

import type { Performance } from "@/data/learner";
import { recordKey } from "@/data/records";
import { selectIsOnline } from "@/state/device/slice";
import type { RootState } from "@/state/reducer";
import { commit, drainOutbox } from "@/state/sync/outbox";
import { accountThunk } from "@/state/thunk";

import { mediaErased, uploadEnded, uploadStarted } from "./slice";

/** How long Share waits before it goes on with the local file. The upload itself continues. */
const SHARE_PATIENCE_MS = 8_000;

/** A file goes up only once Firestore has its key, or an account's deletion could miss it. */
function isReadyToUpload(state: RootState, id: string): boolean {
  const performance = state.learner.performances[id];
  const isRecorded = !state.sync.outbox[recordKey({ kind: "performances", id })];
  return performance?.status === "saved" && !performance.deleted && isRecorded;
}

const upload = ({ id, audio_url }: Performance) =>
  accountThunk(({ dispatch, getState, local, services: { mediaStore }, uploads, wake }) =>
    uploads(id, async () => {
      const path = local.performancePath(id);
      if (!mediaStore || !(await local.files.exists(path))) return;
      if (!selectIsOnline(getState()) || !isReadyToUpload(getState(), id)) return;
      const held = () => getState().learner.performances[id]!;
      dispatch(uploadStarted(id));
      try {
        await mediaStore.put(path, audio_url);
        const data = { ...held(), status: "uploaded" } as const;
        await dispatch(commit([{ kind: "performances", id, data }]));
      } finally {
        dispatch(uploadEnded(id));
        if (held().deleted) wake("uploads");
      }
    }),
  );

/** Every device does this once, so an upload that ends after another's deletion is undone too. */
const eraseMedia = ({ id, audio_url }: Performance) =>
  accountThunk(async ({ dispatch, getState, local, services: { media, mediaStore } }) => {
    const { erased, uploading } = getState().performances;
    if (erased[id] || uploading[id]) return;
    await local.files.remove(local.performancePath(id));
    await media.evict([audio_url]);
    if (!selectIsOnline(getState())) return;
    await mediaStore?.delete(audio_url);
    await local.tables.set("erased", { [id]: true });
    dispatch(mediaErased(id));
  });

/** Brings the store's files in line with the records. Whatever fails is tried again later. */
export const syncPerformanceMedia = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const errors: unknown[] = [];
    for (const performance of Object.values(getState().learner.performances)) {
      if (performance.status === "uploaded" && !performance.deleted) continue;
      const step = performance.deleted ? eraseMedia : upload;
      await dispatch(step(performance)).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });

/** For Share: tries the upload at once, and tells whether the performance is uploaded. */
export const uploadNow = (performance: Performance) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const isUploaded = () => getState().learner.performances[performance.id]?.status === "uploaded";
    if (isUploaded() || !services.mediaStore) return isUploaded();
    const attempt = dispatch(drainOutbox()).then(() => dispatch(upload(performance)));
    await pTimeout(attempt, { milliseconds: SHARE_PATIENCE_MS }).catch(() => null);
    return isUploaded();
  });
