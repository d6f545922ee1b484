import type { MediaKey } from "@/data/basics";
import type { Download } from "@/data/local";
import { selectUnitAccess } from "@/state/course/selectors";
import { saveOrWarn } from "@/state/device/thunks";
import { accountTask, accountThunk, type AppThunk } from "@/state/thunk";
import { courseFiles, deviceTables } from "@/storage/deviceStorage";

import { selectIsDownloaded } from "./selectors";
import { downloadsChanged, downloadsRemoved } from "./slice";

export const saveDownloads =
  (downloads: Record<string, Download>): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    dispatch(downloadsChanged(downloads));
    await dispatch(saveOrWarn(deviceTables(storage).set("downloads", downloads)));
  };

const requestDownloads = (unitIds: string[], anyNetwork: boolean) =>
  accountTask(async ({ dispatch, getState, workers }) => {
    const ids = unitIds.filter(
      (id) =>
        selectUnitAccess(getState(), id)?.kind !== "paywall" && !selectIsDownloaded(getState(), id),
    );
    const request = { revision: null, included: false, anyNetwork };
    await dispatch(saveDownloads(Object.fromEntries(ids.map((id) => [id, request]))));
    workers.get("downloads")?.restart();
  });

/** Starts, or retries, one unit or a whole story. Units behind the paywall are left out. */
export const downloadUnits = (unitIds: string[]) => requestDownloads(unitIds, false);

/** Goes ahead without Wi-Fi this once, and leaves the setting as it is. */
export const downloadOnMobileData = (unitIds: string[]) => requestDownloads(unitIds, true);

/** Removes those of the files that no other download needs, as units share their words' clips. */
export const releaseMedia =
  (unitId: string, keys: MediaKey[]): AppThunk =>
  async (_dispatch, getState, { files, media }) => {
    if (keys.length === 0) return;
    const others = Object.keys(getState().downloads.wanted).filter((id) => id !== unitId);
    const manifests = await Promise.all(others.map((id) => courseFiles(files).manifest(id).read()));
    const needed = new Set(manifests.flat());
    await media.evict(keys.filter((key) => !needed.has(key)));
  };

/** Cancels downloads, or frees finished ones. */
export const removeDownloads =
  (unitIds: string[]): AppThunk =>
  async (dispatch, getState, { storage, files }) => {
    const ids = unitIds.filter((id) => getState().downloads.wanted[id]?.included === false);
    dispatch(downloadsRemoved(ids));
    await deviceTables(storage).remove("downloads", ...ids);
    for (const id of ids) {
      await dispatch(releaseMedia(id, (await courseFiles(files).manifest(id).read()) ?? []));
    }
  };

/** `downloads` is what `freeSpace` would free. `recordings` are the learner's own. In bytes. */
export const measureSpace = () =>
  accountThunk(async ({ local, services: { media }, uid }) => {
    const own = await local.files.list(local.folder);
    return {
      downloads: (await media.cachedBytes("course")) + (await media.cachedBytes(`users/${uid}`)),
      recordings: own.reduce(
        (sum, { path, bytes }) => sum + (path.endsWith(".wav") ? bytes : 0),
        0,
      ),
    };
  });

/** Removes every download, and whatever else can be fetched again. */
export const freeSpace = () =>
  accountThunk(async ({ dispatch, getState, services: { media }, uid }) => {
    await dispatch(removeDownloads(Object.keys(getState().downloads.wanted)));
    for (const folder of ["course", `users/${uid}`]) {
      await media.evict(await media.cachedKeys(folder));
    }
  });
