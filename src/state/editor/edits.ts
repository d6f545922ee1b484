import type { DraftLine, Exercise, Word } from "@/data/line";
import type { Address, Conflict, Kind, Material, WorkingCopy } from "@/data/material";
import type { Draft } from "@/data/unit";
import { withTheirs } from "@/rules/editing/conflicts";
import { withText } from "@/rules/editing/lineText";
import { changed } from "@/rules/editing/lists";
import { edited, isUnsaved, workingCopy } from "@/rules/editing/workingCopy";
import { saveOrWarn } from "@/state/device/thunks";
import { syncNow } from "@/state/sync/thunks";
import type { AppThunk } from "@/state/thunk";

import { editorTask } from "./desk";
import { selectCopy, selectDrafts, selectIsMine } from "./selectors";
import { copyChanged } from "./slice";

/** Firestore sustains about one write a second to a document. */
const SAVE_DELAY_MS = 1500;

/** The one way in which a record changes: in the store at once, then on the device and the server. */
export const hold = (address: Address, copy: WorkingCopy<Material[Kind]> | null) =>
  editorTask(async ({ dispatch, getState, kept, wake }) => {
    const hasNews = copy?.saved !== selectCopy(getState(), address)?.saved;
    const hasEdits = copy && (isUnsaved(copy) || copy.conflicts.length > 0);
    dispatch(copyChanged({ ...address, copy }));
    wake("edits", SAVE_DELAY_MS);
    const writes = [
      hasNews && kept.keepFetched(address, copy?.saved ?? null),
      kept.keepEdits(address, hasEdits ? copy : null),
    ];
    await dispatch(saveOrWarn(Promise.all(writes)));
  });

export const edit =
  <K extends Kind>(
    address: Address<K>,
    change: (record: Material[K]) => Material[K],
  ): AppThunk<void> =>
  (dispatch, getState) => {
    const copy = selectCopy(getState(), address);
    if (!copy || !selectIsMine(getState(), address)) return;
    void dispatch(hold(address, edited(copy, change(copy.current))));
  };

export const editDraft = (id: string, change: (draft: Draft) => Draft) =>
  edit({ kind: "drafts", id }, change);

export const editLine = (
  { id, unit_id }: Pick<DraftLine, "id" | "unit_id">,
  change: (line: DraftLine) => DraftLine,
) => editDraft(unit_id, (draft) => ({ ...draft, lines: changed(draft.lines, id, change) }));

export const editExercises = (line: DraftLine, change: (exercises: Exercise[]) => Exercise[]) =>
  editLine(line, (now) => ({ ...now, exercises: change(now.exercises) }));

export const reword =
  (line: DraftLine, text: string, earlierWords: Word[]): AppThunk<void> =>
  (dispatch, getState) => {
    const lines = [line, ...selectDrafts(getState()).flatMap((draft) => draft.lines)];
    const courseWords = lines.flatMap((each) => each.words);
    dispatch(editLine(line, (now) => withText(now, text, courseWords, earlierWords)));
  };

export const settleConflict =
  (address: Address, conflict: Conflict, choice: "mine" | "theirs"): AppThunk<void> =>
  (dispatch, getState) => {
    const copy = selectCopy(getState(), address);
    if (!copy) return;
    const rest = { ...copy, conflicts: copy.conflicts.filter((each) => each !== conflict) };
    const chosen = choice === "mine" ? copy.current : withTheirs(copy.current, conflict);
    void dispatch(hold(address, edited(rest, chosen)));
  };

/** For edits that the server will never take, as when their record was handed to someone else. */
export const discardEdits =
  (address: Address): AppThunk<void> =>
  (dispatch, getState) => {
    const saved = selectCopy(getState(), address)?.saved;
    void dispatch(hold(address, saved ? workingCopy(saved, saved) : null));
    dispatch(syncNow());
  };
