import { failureKindOf } from "@/data/failure";
import { KINDS, MATERIAL_SCHEMAS, type Address, type Kind, type Material } from "@/data/material";
import { draftSchema } from "@/data/unit";
import { isUnsaved, rebased, workingCopy } from "@/rules/editing/workingCopy";
import { isSameData } from "@/rules/merge";

import { editorThunk } from "./desk";
import { hold } from "./edits";
import { selectCopies, selectCopy } from "./selectors";
import { fetchEnded, materialLoaded } from "./slice";

/** Takes in the server's version of a record, under whatever this window has yet to send. */
const receive = (address: Address, stored: Material[Kind] | null) =>
  editorThunk(async ({ dispatch, getState }) => {
    const copy = selectCopy(getState(), address);
    if (!stored) {
      if (copy && !isUnsaved(copy)) await dispatch(hold(address, null));
    } else if (!isSameData(stored, copy?.saved)) {
      await dispatch(hold(address, copy ? rebased(copy, stored) : workingCopy(stored, stored)));
    }
  });

const fetchKind = (kind: Kind) =>
  editorThunk(async ({ dispatch, getState, remote }) => {
    const records = await remote.list<Material[Kind]>(kind, MATERIAL_SCHEMAS[kind]);
    const stored = new Map(records.map((record) => [record.id, record]));
    const ids = new Set([...stored.keys(), ...Object.keys(selectCopies(getState(), kind))]);
    await Promise.all(
      [...ids].map((id) => dispatch(receive({ kind, id }, stored.get(id) ?? null))),
    );
  });

export const fetchMaterial = () =>
  editorThunk(async ({ dispatch, turns }) => {
    try {
      for (const kind of KINDS) await turns.add(() => dispatch(fetchKind(kind)));
    } catch (error) {
      dispatch(fetchEnded(failureKindOf(error)));
      throw error;
    }
    dispatch(fetchEnded(null));
    dispatch(materialLoaded());
  });

/** Looks for another window's edits. If that fails, the next save merges them. */
export const refreshDraft = (id: string) =>
  editorThunk(({ dispatch, remote, turns }) =>
    turns
      .add(async () => {
        const stored = await remote.read(`drafts/${id}`, draftSchema);
        await dispatch(receive({ kind: "drafts", id }, stored));
      })
      .catch(() => undefined),
  );
