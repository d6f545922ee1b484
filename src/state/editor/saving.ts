import { Failure, failureKindOf } from "@/data/failure";
import { MATERIAL_SCHEMAS, type Address, type Kind, type Material } from "@/data/material";
import { isUnsaved, nextVersion, rebased } from "@/rules/editing/workingCopy";
import { selectIsOnline } from "@/state/device/slice";

import { editorThunk } from "./desk";
import { hold } from "./edits";
import { selectCopy, selectUnsaved } from "./selectors";
import { savingEnded } from "./slice";

const save = <K extends Kind>(address: Address<K>) =>
  editorThunk(async ({ dispatch, getState, remote, uid }) => {
    const sent = selectCopy(getState(), address);
    if (!sent || !isUnsaved(sent)) return;
    if (!selectIsOnline(getState())) throw new Failure("offline");

    const edits = { ...sent, conflicts: [] };
    let merged: typeof sent = edits;
    const path = `${address.kind}/${address.id}`;
    const schema = MATERIAL_SCHEMAS[address.kind];
    const written = await remote.revise<Material[K]>(path, schema, (stored) => {
      if (stored && stored.owner_id !== uid) throw new Failure("denied");
      // If another window has deleted it, the edits bring it back.
      merged = stored ? rebased(edits, stored) : edits;
      return nextVersion(merged.current, stored);
    });

    // The editor may have typed on meanwhile.
    const now = selectCopy(getState(), address);
    if (!now || !written) return;
    const conflicts = [...now.conflicts, ...merged.conflicts];
    await dispatch(hold(address, rebased({ ...now, saved: sent.current, conflicts }, written)));
  });

/** Sends every unsaved record. One that fails holds up no other; those are what it gives. */
const saveAll = () =>
  editorThunk(({ dispatch, getState, turns }) =>
    turns.add(async () => {
      const failures = [];
      for (const address of selectUnsaved(getState())) {
        const failure = await dispatch(save(address)).then(() => null, failureKindOf);
        if (failure) failures.push({ ...address, failure });
      }
      dispatch(savingEnded(failures));
      return failures;
    }),
  );

/** Rejects unless all is saved. Given a unit, it overlooks what fails in the others. */
export const saveEdits = (unitId?: string) =>
  editorThunk(async ({ dispatch }) => {
    const failed = (await dispatch(saveAll())).find(
      ({ kind, id }) => !unitId || kind !== "drafts" || id === unitId,
    );
    if (failed) throw new Failure(failed.failure);
  });
