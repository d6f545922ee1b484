import type { Step } from "@/rules/editing/lists";
import type { RootState } from "@/state/reducer";
import type { AppThunk } from "@/state/thunk";

import { editDraft } from "./edits";
import { selectDraft, selectDrafts, selectIsMine } from "./selectors";

/** The unit that this one can swap places with: of its level, and both the editor's own. */
export function selectNeighbour(state: RootState, id: string, step: Step) {
  const drafts = selectDrafts(state);
  const index = drafts.findIndex((draft) => draft.id === id);
  const neighbour = drafts[index + step];
  if (!neighbour || neighbour.level !== drafts[index]?.level) return undefined;
  const ownsBoth = [id, neighbour.id].every((id) => selectIsMine(state, { kind: "drafts", id }));
  return ownsBoth ? neighbour : undefined;
}

export const moveUnit =
  (id: string, step: Step): AppThunk<void> =>
  (dispatch, getState) => {
    const pair = [selectDraft(getState(), id), selectNeighbour(getState(), id, step)];
    const [upper, lower] = step > 0 ? pair : pair.reverse();
    if (!upper || !lower) return;
    // They may share a number, which a plain swap would leave as it was.
    const later = Math.max(lower.order, upper.order + 1);
    dispatch(editDraft(lower.id, (draft) => ({ ...draft, order: upper.order })));
    dispatch(editDraft(upper.id, (draft) => ({ ...draft, order: later })));
  };
