import { KINDS, MATERIAL_SCHEMAS, type Address, type Kind, type Material } from "@/data/material";
import type { Cursor } from "@/data/records";
import { draftSchema } from "@/data/unit";
import { isUnsaved, rebased, workingCopy } from "@/rules/editing/workingCopy";
import { isSameData } from "@/rules/merge";

import { editorThunk } from "./desk";
import { hold } from "./edits";
import { selectCopies, selectCopy } from "./selectors";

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

/** Without `since` it reads the whole collection, and so also learns what is gone. */
const fetchRecords = (kind: Kind, since?: Cursor) =>
  editorThunk(async ({ cursors, dispatch, getState, remote }) => {
    const schema = MATERIAL_SCHEMAS[kind];
    const { records, cursor } = await remote.list<Material[Kind]>(kind, schema, since);
    const stored = new Map(records.map((record) => [record.id, record]));
    const expected = since ? [] : Object.keys(selectCopies(getState(), kind));
    const ids = [...new Set([...stored.keys(), ...expected])];
    await Promise.all(ids.map((id) => dispatch(receive({ kind, id }, stored.get(id) ?? null))));
    cursors.set(kind, cursor);
  });

/** A deletion leaves nothing to fetch, so it shows only in the collection's count. */
const fetchKind = (kind: Kind) =>
  editorThunk(async ({ cursors, dispatch, getState, remote }) => {
    if (cursors.has(kind)) {
      await dispatch(fetchRecords(kind, cursors.get(kind)));
      const held = Object.values(selectCopies(getState(), kind)).filter(({ saved }) => saved);
      if (held.length === (await remote.count(kind))) return;
    }
    await dispatch(fetchRecords(kind));
  });

export const fetchMaterial = () =>
  editorThunk(async ({ dispatch, turns }) => {
    for (const kind of KINDS) await turns.add(() => dispatch(fetchKind(kind)));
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
