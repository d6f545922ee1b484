import PQueue from "p-queue";

import type { Catalog } from "@/data/catalog";
import { failureKindOf, type FailureKind } from "@/data/failure";
import type { MediaFile, Unit } from "@/data/unit";
import { union } from "@/rules/union";
import { selectCatalog, selectUnitSummaries } from "@/state/course/selectors";
import { loadCurrentUnit } from "@/state/course/thunks";
import type { RootState } from "@/state/reducer";
import { accountThunk } from "@/state/thunk";
import { courseFiles } from "@/storage/deviceStorage";

import { selectDownloadFailure, selectDownloadStatus } from "./selectors";
import { downloadAdvanced, downloadFailed, downloadStopped } from "./slice";
import { releaseMedia, saveDownloads } from "./thunks";

const FILES_AT_ONCE = 3;

/** After any other failure, such as a full disk, trying again unasked would only burn data. */
const passesByItself = (failure?: FailureKind) => failure === "offline" || failure === "busy";

/** The unit's own media, and its characters' pictures and voices. */
function filesOf(unit: Unit, catalog: Catalog | null): MediaFile[] {
  const cast = catalog?.characters.filter(({ id }) => unit.character_ids.includes(id)) ?? [];
  const keys = cast.flatMap(({ photo_url, voice_sample_url, mood_photo_urls }) => [
    photo_url,
    voice_sample_url,
    ...Object.values(mood_photo_urls),
  ]);
  return [...unit.media, ...keys.flatMap((key) => (key ? { key, bytes: 0 } : []))];
}

/** Tells whether it fetched them all. A cancel or a change of network makes it stop early. */
const fetchFiles = (id: string, files: MediaFile[]) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const queue = new PQueue({ concurrency: FILES_AT_ONCE });
    let bytes = 0;
    const fetchOne = async (file: MediaFile) => {
      if (selectDownloadStatus(getState(), id) !== "downloading") return false;
      await services.media.keep(file.key);
      bytes += file.bytes;
      dispatch(downloadAdvanced({ id, bytes }));
      return true;
    };
    try {
      return (await queue.addAll(files.map((file) => () => fetchOne(file)))).every(Boolean);
    } finally {
      queue.clear();
      await queue.onIdle();
    }
  });

const downloadUnit = (id: string) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const unit = await dispatch(loadCurrentUnit(id));
    const files = filesOf(unit, selectCatalog(getState()));
    const keys = files.map(({ key }) => key);
    const manifest = courseFiles(services.files).manifest(id);
    const held = union((await manifest.read()) ?? [], keys);
    await manifest.write(held);
    const request = getState().downloads.wanted[id];
    const isWhole = await dispatch(fetchFiles(id, files));
    const latest = getState().downloads.wanted[id];
    // Files that were on their way at a cancel have arrived only now.
    if (!latest) return dispatch(releaseMedia(id, held));
    // If it was cancelled and asked for again meanwhile, some of its files are gone.
    if (!isWhole || latest !== request) return;
    const included = keys.every(services.media.isInApp);
    await dispatch(saveDownloads({ [id]: { revision: unit.revision, included } }));
    const outdated = held.filter((key) => !keys.includes(key));
    await dispatch(releaseMedia(id, outdated));
    await manifest.write(keys);
  });

function isDue(state: RootState, id: string): boolean {
  const status = selectDownloadStatus(state, id);
  if (status === "failed") return passesByItself(selectDownloadFailure(state, id));
  return status === "queued";
}

/** Works through the wanted units in course order. The store skips files that it already holds. */
export const runDownloads = () =>
  accountThunk(async ({ dispatch, getState }) => {
    for (const { id } of selectUnitSummaries(getState())) {
      if (!isDue(getState(), id)) continue;
      dispatch(downloadAdvanced({ id, bytes: 0 }));
      try {
        await dispatch(downloadUnit(id));
      } catch (error) {
        const failure = failureKindOf(error);
        dispatch(downloadFailed({ id, failure }));
        if (passesByItself(failure)) throw error;
      } finally {
        dispatch(downloadStopped(id));
      }
    }
  });

/** Readies the loaded units whose media came inside the app, which need no download. */
export const keepIncludedUnits = () =>
  accountThunk(async ({ dispatch, getState, services: { media } }) => {
    for (const unit of Object.values(getState().course.units)) {
      if (selectDownloadStatus(getState(), unit.id) !== "none") continue;
      const keys = filesOf(unit, selectCatalog(getState())).map(({ key }) => key);
      if (!keys.every(media.isInApp)) continue;
      const queue = new PQueue({ concurrency: FILES_AT_ONCE });
      await queue.addAll(keys.map((key) => () => media.keep(key)));
      await dispatch(saveDownloads({ [unit.id]: { revision: unit.revision, included: true } }));
    }
  });
