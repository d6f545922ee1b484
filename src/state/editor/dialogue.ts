import { joinTurns } from "@/audio/conversation";
import { decodeWav, encodeWav } from "@/audio/wav";
import { unitSchema, type Draft } from "@/data/unit";
import { dialogueRecipeOf } from "@/rules/editing/derived";

import { editorThunk } from "./desk";
import { editDraft } from "./edits";
import { writeScratch } from "./scratch";
import { selectDraft } from "./selectors";
import { mediaFileOf, storeFile } from "./storing";

type Dialogue = Pick<Draft, "dialogue_audio_url" | "dialogue_times">;

/** It fits again once a change has been taken back. An editor may have no access to a paid one. */
const publishedDialogue = (draft: Draft) =>
  editorThunk(async ({ remote }): Promise<Dialogue | null> => {
    const unit = await remote.read(`units/${draft.id}`, unitSchema).catch(() => null);
    if (!unit || dialogueRecipeOf(unit) !== dialogueRecipeOf(draft)) return null;
    return { dialogue_audio_url: unit.dialogue_audio_url, dialogue_times: unit.dialogue_times };
  });

const joinedDialogue = ({ id, lines }: Draft) =>
  editorThunk(async ({ dispatch, services: { media, mediaStore } }): Promise<Dialogue | null> => {
    const parts = lines.flatMap(({ character_audio_url: key, caption_es }) =>
      key ? { key, hasCaption: caption_es !== "" } : [],
    );
    if (!mediaStore || parts.length === 0 || parts.length < lines.length) return null;

    const turns = parts.map(async ({ key, hasCaption }) => ({
      samples: decodeWav(await media.bytes(key)),
      hasCaption,
    }));
    const { samples, times } = joinTurns(await Promise.all(turns));
    const content = encodeWav(samples);
    const file = await mediaFileOf(id, content, "wav");
    const { path, remove } = await dispatch(writeScratch(content));
    await dispatch(storeFile(id, file, path)).finally(remove);
    return { dialogue_audio_url: file.key, dialogue_times: times };
  });

/** Gives a draft whose lines have changed its dialogue again, if every line has a voice. */
export const renewDialogue = (unitId: string) =>
  editorThunk(async ({ dispatch, getState }) => {
    const draft = selectDraft(getState(), unitId);
    if (!draft || draft.dialogue_audio_url) return;
    const dialogue =
      (await dispatch(publishedDialogue(draft))) ?? (await dispatch(joinedDialogue(draft)));
    dispatch(
      editDraft(unitId, (now) =>
        dialogueRecipeOf(now) === dialogueRecipeOf(draft) ? { ...now, ...dialogue } : now,
      ),
    );
  });
