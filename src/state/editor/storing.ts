import { Failure } from "@/data/failure";
import type { MediaFile } from "@/data/unit";
import { uploadFolderOf } from "@/rules/editing/slots";
import { contentHash } from "@/services/contentHash";

import { editorThunk } from "./desk";
import { editDraft } from "./edits";
import { saveEdits } from "./saving";
import { selectIsMine } from "./selectors";

export async function mediaFileOf(
  unitId: string,
  content: Uint8Array<ArrayBuffer>,
  extension: string,
): Promise<MediaFile> {
  const name = `${await contentHash(content)}.${extension}`;
  return { key: uploadFolderOf(unitId) + name, bytes: content.length };
}

/** A MediaStore cannot list, so the saved draft names a file before the store gets it. */
export const storeFile = (
  unitId: string,
  { key, bytes }: MediaFile,
  path: string,
  onListed?: () => void,
) =>
  editorThunk(async ({ dispatch, getState, services: { mediaStore } }) => {
    if (!mediaStore) throw new Failure("refused");
    if (!selectIsMine(getState(), { kind: "drafts", id: unitId })) throw new Failure("denied");
    dispatch(
      editDraft(unitId, (draft) => {
        const isListed = draft.media.some((file) => file.key === key);
        return isListed ? draft : { ...draft, media: [...draft.media, { key, bytes }] };
      }),
    );
    await dispatch(saveEdits(unitId));
    onListed?.();
    await mediaStore.put(path, key);
  });
