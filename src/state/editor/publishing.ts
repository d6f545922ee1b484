import { z } from "zod";

import { joinTurns } from "@/audio/conversation";
import { decodeWav, encodeWav } from "@/audio/wav";
import { publishResultSchema } from "@/data/editing";
import { Failure } from "@/data/failure";
import { dialogueRecipeOf } from "@/rules/editing/derived";
import { fetchCatalog } from "@/state/course/thunks";

import { editorThunk } from "./desk";
import { editDraft } from "./edits";
import { refreshDraft } from "./fetching";
import { saveEdits } from "./saving";
import { writeScratch } from "./scratch";
import { selectCopy, selectDraft, selectIsMine } from "./selectors";
import { mediaFileOf, storeFile } from "./storing";
import { timeWords } from "./timing";
import { sendUploads } from "./uploads";

const joinDialogue = (unitId: string) =>
  editorThunk(async ({ dispatch, getState, services: { media, mediaStore } }) => {
    const draft = selectDraft(getState(), unitId);
    if (!draft || draft.dialogue_audio_url || !mediaStore) return;
    const parts = draft.lines.flatMap(({ character_audio_url: key, caption_es }) =>
      key ? { key, hasCaption: caption_es !== "" } : [],
    );
    if (parts.length === 0 || parts.length < draft.lines.length) return;

    const turns = parts.map(async ({ key, hasCaption }) => ({
      samples: decodeWav(await media.bytes(key)),
      hasCaption,
    }));
    const { samples, times } = joinTurns(await Promise.all(turns));
    const content = encodeWav(samples);
    const file = await mediaFileOf(unitId, content, "wav");
    const { path, remove } = await dispatch(writeScratch(content));
    await dispatch(storeFile(unitId, file, path)).finally(remove);
    dispatch(
      editDraft(unitId, (now) =>
        dialogueRecipeOf(now) === dialogueRecipeOf(draft)
          ? { ...now, dialogue_audio_url: file.key, dialogue_times: times }
          : now,
      ),
    );
  });

/** Does all that the app owes a draft before learners, or a preview, can use it. */
export const finishDraft = (unitId: string) =>
  editorThunk(async ({ dispatch, getState }) => {
    if (!selectIsMine(getState(), { kind: "drafts", id: unitId })) return;
    // The first save brings in what another window has changed.
    for (const step of [saveEdits, sendUploads, timeWords, joinDialogue, saveEdits]) {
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
