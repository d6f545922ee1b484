import type { DraftLine, Exercise } from "@/data/line";
import type { Kind, Material } from "@/data/material";
import type { Draft } from "@/data/unit";
import {
  newCharacter,
  newDraft,
  newExercise,
  newLine,
  newStory,
  type Ownership,
} from "@/rules/editing/blanks";
import { castIdsOf } from "@/rules/editing/cast";
import { workingCopy } from "@/rules/editing/workingCopy";
import type { RootState } from "@/state/reducer";
import { selectIdentity } from "@/state/session/selectors";
import type { AppThunk } from "@/state/thunk";

import { editDraft, editExercises, hold } from "./edits";
import { selectCharacters, selectDrafts, selectStories } from "./selectors";

/** Adds something at once, with no need of the network, and gives its id. */
type Addition = AppThunk<string>;

const add =
  <K extends Kind>(
    kind: K,
    make: (ownership: Ownership, state: RootState) => Material[K],
  ): Addition =>
  (dispatch, getState, { newId }) => {
    const id = newId();
    const record = make({ id, owner_id: selectIdentity(getState())?.uid ?? null }, getState());
    void dispatch(hold({ kind, id }, workingCopy(null, record)));
    return id;
  };

export const addStory = () =>
  add("stories", (ownership, state) => newStory(ownership, selectStories(state)));

/** It continues the course's last story, or begins its first. */
export const addUnit = (): Addition => (dispatch, getState) => {
  const storyId = selectStories(getState()).at(-1)?.id ?? dispatch(addStory());
  return dispatch(
    add("drafts", (ownership, state) => newDraft(ownership, storyId, selectDrafts(state))),
  );
};

export const addCharacter = (storyId: string) =>
  add("characters", (ownership) => newCharacter(ownership, storyId));

export const addLine =
  (unitId: string): Addition =>
  (dispatch, _getState, { newId }) => {
    const id = newId();
    dispatch(
      editDraft(unitId, (draft) => ({ ...draft, lines: [...draft.lines, newLine(id, draft)] })),
    );
    return id;
  };

export const addExercise =
  (draft: Draft, line: DraftLine, type: Exercise["type"]): Addition =>
  (dispatch, getState, { newId }) => {
    const cast = selectCharacters(getState()).filter(({ id }) => castIdsOf(draft).includes(id));
    const exercise = newExercise({ id: newId(), type }, line, cast);
    dispatch(editExercises(line, (exercises) => [...exercises, exercise]));
    return exercise.id;
  };
