import { MATERIAL_SCHEMAS, type Address, type Kind, type Material } from "@/data/material";
import { castIdsOf, withoutCastMember } from "@/rules/editing/cast";
import { uploadFolderOf } from "@/rules/editing/slots";
import { selectCatalog } from "@/state/course/selectors";
import type { RootState } from "@/state/reducer";

import { editorThunk } from "./desk";
import { editDraft, hold } from "./edits";
import { fetchMaterial } from "./fetching";
import { unpublishUnit } from "./publishing";
import {
  selectCharacters,
  selectCopy,
  selectDrafts,
  selectIsMine,
  selectUploads,
} from "./selectors";
import { endUpload } from "./uploads";

export const deleteRecord = (address: Address) =>
  editorThunk(({ dispatch, getState, remote, turns }) =>
    turns.add(async () => {
      const { kind, id } = address;
      if (selectCopy(getState(), address)?.saved) {
        await remote.revise<Material[Kind]>(`${kind}/${id}`, MATERIAL_SCHEMAS[kind], () => null);
      }
      await dispatch(hold(address, null));
    }),
  );

/** Whether a character is this editor's own, and in no unit but this one. */
export const selectEndsWithUnit = (state: RootState, unitId: string, id: string): boolean =>
  selectIsMine(state, { kind: "characters", id }) &&
  selectDrafts(state).every((draft) => draft.id === unitId || !castIdsOf(draft).includes(id));

export const removeFromCast = (unitId: string, id: string) =>
  editorThunk(async ({ dispatch, getState }) => {
    const address = { kind: "characters", id } as const;
    const endsHere = () => selectEndsWithUnit(getState(), unitId, id);
    // Another editor may have cast them since the last fetch.
    if (endsHere() && selectCopy(getState(), address)?.saved) await dispatch(fetchMaterial());
    if (endsHere()) await dispatch(deleteRecord(address));
    dispatch(editDraft(unitId, (draft) => withoutCastMember(draft, id)));
  });

/** Characters outlive the unit that their files were added in, and so do learners' word cards. */
const deleteFilesOf = (id: string) =>
  editorThunk(async ({ getState, services: { mediaStore } }) => {
    const draft = selectCopy(getState(), { kind: "drafts", id })?.current;
    if (!draft || !mediaStore) return;
    // Learners may have an earlier photo or voice than the one that is being edited.
    const published = selectCatalog(getState())?.characters ?? [];
    const inUse = new Set([
      ...draft.lines.flatMap((line) => line.words.map((word) => word.audio_url)),
      ...[...selectCharacters(getState()), ...published].flatMap((character) => [
        character.photo_url,
        character.voice_sample_url,
        ...Object.values(character.mood_photo_urls),
      ]),
    ]);
    for (const { key } of draft.media) {
      if (key.startsWith(uploadFolderOf(id)) && !inUse.has(key)) await mediaStore.delete(key);
    }
  });

/** The draft goes last, since it is the only list of the unit's files. */
export const deleteUnit = (id: string) =>
  editorThunk(async ({ dispatch, getState }) => {
    const isOnServer = () => Boolean(selectCopy(getState(), { kind: "drafts", id })?.saved);
    if (isOnServer()) await dispatch(fetchMaterial());
    for (const upload of selectUploads(getState())) {
      if (upload.unit_id === id) await dispatch(endUpload(upload));
    }
    if (isOnServer()) {
      await dispatch(unpublishUnit(id));
      await dispatch(deleteFilesOf(id));
    }
    await dispatch(deleteRecord({ kind: "drafts", id }));
  });
