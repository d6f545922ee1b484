import { failureKindOf } from "@/data/failure";
import { KINDS, type Kind } from "@/data/material";
import { combined, workingCopy } from "@/rules/editing/workingCopy";
import { createWorker } from "@/services/worker";
import { selectIsStorageFull } from "@/state/device/slice";
import type { JobName } from "@/state/session/account";
import type { AppThunk } from "@/state/thunk";

import { editorThunk } from "./desk";
import { hold } from "./edits";
import { fetchMaterial } from "./fetching";
import { saveEdits } from "./saving";
import { selectCopy } from "./selectors";
import { copyChanged, deviceRead, fetchEnded, uploadQueued } from "./slice";
import { sendUploads } from "./uploads";

/** Takes over the edits that earlier windows left unsent. */
const restoreKind = (kind: Kind) =>
  editorThunk(async ({ dispatch, getState, kept }) => {
    for (const { data } of await kept.readFetched(kind)) {
      dispatch(copyChanged({ kind, id: data.id, copy: workingCopy(data, data) }));
    }
    const restored = new Set<string>();
    for (const { data, remove } of await kept.readEdits(kind)) {
      const address = { kind, id: data.current.id };
      const other = restored.has(address.id) && selectCopy(getState(), address);
      const copy = workingCopy(data.saved, data.current, data.conflicts);
      restored.add(address.id);
      await dispatch(hold(address, other ? combined(other, copy) : copy));
      if (!selectIsStorageFull(getState())) await remove();
    }
  });

const restore = () =>
  editorThunk(async ({ dispatch, kept, wake }) => {
    for (const kind of KINDS) await dispatch(restoreKind(kind));
    for (const { data } of await kept.readUploads()) dispatch(uploadQueued(data));
    dispatch(deviceRead());
    wake("editorUploads");
  });

const loadMaterial = () =>
  editorThunk(async ({ dispatch, getState, turns }) => {
    try {
      if (!getState().editor.hasReadDevice) await turns.add(() => dispatch(restore()));
      await dispatch(fetchMaterial());
    } catch (error) {
      dispatch(fetchEnded(failureKindOf(error)));
      throw error;
    }
    dispatch(fetchEnded(null));
  });

const JOBS: [JobName, () => AppThunk][] = [
  ["material", loadMaterial],
  ["edits", saveEdits],
  ["editorUploads", sendUploads],
];

/** Adds the editor's jobs to the account's, which run again whenever the app or the network returns. */
export const openEditor =
  (): AppThunk<void> =>
  (dispatch, _getState, { session: { account } }) => {
    for (const [name, job] of JOBS) {
      if (!account || account.workers.has(name)) continue;
      const worker = createWorker(() => dispatch(job()));
      account.workers.set(name, worker);
      worker.wake();
    }
  };
