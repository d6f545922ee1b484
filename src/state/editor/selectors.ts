import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { LEVELS } from "@/data/basics";
import {
  KINDS,
  type Address,
  type Kind,
  type Material,
  type Slot,
  type WorkingCopy,
} from "@/data/material";
import { isSameSlot } from "@/rules/editing/slots";
import { standingOf, type Standing } from "@/rules/editing/standing";
import { isUnsaved } from "@/rules/editing/workingCopy";
import { selectCatalog, selectUnitSummaries } from "@/state/course/selectors";
import type { RootState } from "@/state/reducer";
import { selectIdentity } from "@/state/session/selectors";

type Copies<K extends Kind> = Record<string, WorkingCopy<Material[K]>>;

export const selectCopies = <K extends Kind>(state: RootState, kind: K): Copies<K> =>
  state.editor.material[kind];

export const selectCopy = <K extends Kind>(state: RootState, { kind, id }: Address<K>) =>
  selectCopies(state, kind)[id];

export const selectDraft = (state: RootState, id: string) =>
  selectCopy(state, { kind: "drafts", id })?.current;

export const selectLine = (state: RootState, unitId: string, lineId: string) =>
  selectDraft(state, unitId)?.lines.find(({ id }) => id === lineId);

const currentOf = <T>(copies: Record<string, WorkingCopy<T>>) =>
  Object.values(copies).map((copy) => copy.current);

/** In course order. */
export const selectDrafts = createSelector(
  [(state: RootState) => selectCopies(state, "drafts")],
  (copies) =>
    currentOf(copies).sort(
      (a, b) =>
        LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
        a.order - b.order ||
        (a.id < b.id ? -1 : 1),
    ),
);

export const selectStories = createSelector(
  [(state: RootState) => selectCopies(state, "stories")],
  (copies) => currentOf(copies).sort((a, b) => a.order - b.order),
);

export const selectCharacters = createSelector(
  [(state: RootState) => selectCopies(state, "characters")],
  (copies) => currentOf(copies).sort((a, b) => a.name.localeCompare(b.name)),
);

/** What the publishing rule checks a draft against. */
export const selectSurroundings = createSelector(
  [selectStories, selectCharacters, selectUnitSummaries],
  (stories, characters, units) => ({ stories, characters, units }),
);

const knownStanding = weakMapMemoize(standingOf);

export function selectStanding(state: RootState, id: string): Standing {
  const copy = selectCopy(state, { kind: "drafts", id });
  return copy ? knownStanding(copy, selectSurroundings(state), selectCatalog(state)) : "draft";
}

export const selectIsMine = (state: RootState, address: Address): boolean =>
  selectCopy(state, address)?.current.owner_id === selectIdentity(state)?.uid;

export const selectUnsaved = (state: RootState): Address[] =>
  KINDS.flatMap((kind) =>
    Object.values(selectCopies<Kind>(state, kind))
      .filter(isUnsaved)
      .map(({ current }) => ({ kind, id: current.id })),
  );

export const selectHasMaterial = (state: RootState) => state.editor.hasMaterial;
export const selectFetchFailure = (state: RootState) => state.editor.fetchFailure;
export const selectSaveFailures = (state: RootState) => state.editor.saveFailures;
export const selectMismatches = (state: RootState) => state.editor.mismatches;
export const selectUploads = (state: RootState) => state.editor.uploads;

export const selectUpload = (state: RootState, slot: Slot) =>
  selectUploads(state).find((upload) => isSameSlot(upload.slot, slot));
