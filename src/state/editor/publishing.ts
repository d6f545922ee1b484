import { z } from "zod";

import { publishResultSchema } from "@/data/editing";
import { Failure } from "@/data/failure";
import { fetchCatalog } from "@/state/course/thunks";

import { editorThunk } from "./desk";
import { renewDialogue } from "./dialogue";
import { refreshDraft } from "./fetching";
import { saveEdits } from "./saving";
import { selectCopy, selectIsMine } from "./selectors";
import { timeWords } from "./timing";
import { sendUploads } from "./uploads";

/** Does all that the app owes a draft before learners, or a preview, can use it. */
export const finishDraft = (unitId: string) =>
  editorThunk(async ({ dispatch, getState }) => {
    if (!selectIsMine(getState(), { kind: "drafts", id: unitId })) return;
    // The first save brings in what another window has changed.
    for (const step of [saveEdits, sendUploads, timeWords, renewDialogue, saveEdits]) {
      await dispatch(step(unitId));
    }
  });

/** Gives the server's objections, or null if the editor has two versions to choose from first. */
export const publishUnit = (unit_id: string) =>
  editorThunk(async ({ dispatch, getState, remote }) => {
    await dispatch(refreshDraft(unit_id));
    await dispatch(finishDraft(unit_id));
    const copy = selectCopy(getState(), { kind: "drafts", id: unit_id });
    if (!copy) throw new Failure("not_found");
    if (copy.conflicts.length > 0) return null;
    const { problems } = await remote.call("publishUnit", { unit_id }, publishResultSchema);
    if (problems.length === 0) await dispatch(fetchCatalog());
    return { draft: copy.current, problems };
  });

export const unpublishUnit = (unit_id: string) =>
  editorThunk(async ({ dispatch, remote }) => {
    await remote.call("unpublishUnit", { unit_id }, z.unknown());
    await dispatch(fetchCatalog());
  });
