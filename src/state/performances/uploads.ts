import pTimeout from "p-timeout";

import type { Performance } from "@/data/learner";
import type { Services } from "@/services/services";
import { selectIsOnline } from "@/state/device/slice";
import { recordsArrived } from "@/state/learner/slice";
import { commit } from "@/state/sync/outbox";
import { accountThunk } from "@/state/thunk";

import { fileIsElsewhere, mediaErased, uploadEnded, uploadStarted } from "./slice";

/** If the account was deleted while the file travelled, the server no longer knows its key. */
async function undoIfOrphaned({ backend, mediaStore }: Services, performance: Performance) {
  if (await backend.accountExists(performance.user_id)) return;
  await mediaStore?.delete(performance.audio_url);
}

const upload = (performance: Performance) =>
  accountThunk(({ dispatch, getState, local, remote, services }) =>
    services.session.uploads(performance.id, async () => {
      const { id, audio_url } = performance;
      const held = () => getState().learner.performances[id]!;
      const isWanted = () => held().status === "saved" && !held().deleted;
      const path = local.performancePath(id);
      if (!services.mediaStore || !isWanted()) return;
      if (!(await local.files.exists(path))) return void dispatch(fileIsElsewhere(id));
      if (!selectIsOnline(getState())) return;
      dispatch(uploadStarted(id));
      try {
        // Firestore must have the key first, or deleting the account could miss the file.
        dispatch(recordsArrived(await remote.push([{ kind: "performances", id, data: held() }])));
        if (!isWanted()) return;
        await services.mediaStore.put(path, audio_url);
        undoIfOrphaned(services, performance).catch(() => null);
        const data = { ...held(), status: "uploaded" } as const;
        await dispatch(commit([{ kind: "performances", id, data }]));
      } finally {
        dispatch(uploadEnded(id));
      }
    }),
  );

/** Every device does this once, so an upload that ends after another's deletion is undone too. */
const eraseMedia = ({ id, audio_url }: Performance) =>
  accountThunk(async ({ dispatch, getState, local, services: { media, mediaStore, session } }) => {
    if (getState().performances.erased[id]) return;
    // Waits out an upload that is under way, however it ends.
    await session.uploads(id, async () => {}).catch(() => null);
    await local.files.remove(local.performancePath(id));
    await local.files.remove(local.sharedFolder);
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
      const step = performance.deleted ? eraseMedia : upload;
      await dispatch(step(performance)).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });

/** How long Share waits before it goes on with the local file. The upload itself continues. */
const SHARE_PATIENCE_MS = 8_000;

/** For Share: tries the upload at once, however it ends. */
export const uploadNow = (performance: Performance) =>
  accountThunk(async ({ dispatch }) => {
    const attempt = dispatch(upload(performance));
    await pTimeout(attempt, { milliseconds: SHARE_PATIENCE_MS }).catch(() => null);
  });
