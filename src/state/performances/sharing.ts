import type { Performance } from "@/data/learner";
import { fileNameOf } from "@/rules/fileName";
import { selectCatalog, selectUnitSummary } from "@/state/course/selectors";
import { accountThunk } from "@/state/thunk";

import { loadPerformanceFile } from "./thunks";
import { uploadNow } from "./uploads";

/**
 * Uploads first, and whether or not that worked gives the path of a well-named copy to share.
 * Rejects with a `Failure`.
 */
export const prepareShare = (performance: Performance) =>
  accountThunk(async ({ dispatch, getState, local }) => {
    await dispatch(uploadNow(performance));
    const original = await dispatch(loadPerformanceFile(performance));
    const title = selectUnitSummary(getState(), performance.unit_id)?.title_en ?? "";
    const part = selectCatalog(getState())?.characters.find(
      ({ id }) => id === performance.character_id,
    );
    const copy = `${local.sharedFolder}/${fileNameOf(["Tu Turno", title, part?.name ?? ""], "wav")}`;
    // On Android the receiver reads a copy after the sheet closes, so each stays until the next.
    await local.files.remove(local.sharedFolder);
    await local.files.write(copy, await local.files.readBytes(original));
    return copy;
  });
