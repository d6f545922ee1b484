import { randomUUID } from "node:crypto";

import { Failure } from "@/data/failure";
import { openEditor } from "@/state/editor/opening";
import { selectDraft } from "@/state/editor/selectors";
import { accountOpened } from "@/state/events";
import { createAccount } from "@/state/session/account";
import { createStore } from "@/state/store";

import { filesOn, newDisk, storageOn } from "../sync/support/disk";

const atOnce = async (operation) => operation();

/** Lets saves, and a few of their retries, run. It needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(30_000);

/** A server with one draft to write and `others` to read, and a device to open editor windows on. */
export function editorWorld(draft) {
  const disk = newDisk();
  const server = {
    draft,
    others: { stories: [], characters: [], drafts: [] },
    isDown: false,
    afterWrite: () => {},
    put: jest.fn(),
    delete: jest.fn(),
  };

  function reach() {
    if (server.isDown) throw new Failure("offline");
    return structuredClone(server.draft);
  }

  const recordsOf = (kind) =>
    [reach()].filter((each) => each && kind === "drafts").concat(server.others[kind]);

  const remote = {
    list: async (kind, _schema, since = 0) => ({
      records: recordsOf(kind).filter(({ revision = 1 }) => revision > since),
      cursor: server.draft?.revision,
    }),
    count: async (kind) => recordsOf(kind).length,
    async revise(_path, _schema, change) {
      const stored = reach();
      const revised = change(stored);
      const isUpdate = stored && revised && revised !== stored;
      if (isUpdate) expect(revised.revision).toBe(stored.revision + 1);
      server.draft = revised;
      server.afterWrite();
      return revised;
    },
  };

  async function openWindow(uid = "eva") {
    const services = {
      backend: { remoteFor: () => remote },
      storage: storageOn(disk, atOnce),
      files: filesOn(disk, atOnce),
      mediaStore: { put: server.put, delete: server.delete },
      media: { bytes: () => Promise.reject(new Failure("offline")) },
      newId: randomUUID,
    };
    const identity = { uid, email: `${uid}@example.com` };
    const account = createAccount(services, identity);
    const { dispatch, getState } = createStore(services);
    dispatch((_dispatch, _getState, { session }) => (session.account = account));
    const rows = await account.local.tables.load();
    dispatch(accountOpened({ identity, rows, records: [], catalog: null }));
    dispatch(openEditor());
    await settle();
    return {
      dispatch,
      editor: () => getState().editor,
      draft: () => selectDraft(getState(), draft.id),
      async close() {
        await jest.advanceTimersByTimeAsync(1);
        account.workers.forEach((worker) => worker.stop());
      },
    };
  }

  return { server, disk, openWindow };
}
