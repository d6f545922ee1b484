import { weakMapMemoize } from "@reduxjs/toolkit";
import PQueue from "p-queue";

import type { Kind } from "@/data/material";
import type { Cursor } from "@/data/records";
import { sharedByKey } from "@/services/sharedByKey";
import { accountTask, accountThunk } from "@/state/thunk";
import type { AccountStorage } from "@/storage/accountStorage";
import { editorFiles } from "@/storage/editorFiles";

/** What the editor has running for one signed-in account. It is made on first use. */
const deskOf = weakMapMemoize((local: AccountStorage, newId: () => string) => ({
  kept: editorFiles(local.files, local.folder, newId()),
  /** Reads and saves take turns, so that a slow read cannot bring back what a save replaced. */
  turns: new PQueue({ concurrency: 1 }),
  /** How far each collection has been fetched since the editor was opened. */
  cursors: new Map<Kind, Cursor>(),
  /** Work that both a tap and a background job may ask for. */
  shared: sharedByKey<void>(),
}));

type AccountContext = Parameters<Parameters<typeof accountThunk>[0]>[0];
type Work<Result> = (context: AccountContext & ReturnType<typeof deskOf>) => Promise<Result>;

const atDesk =
  <Result>(work: Work<Result>) =>
  (context: AccountContext) =>
    work({ ...context, ...deskOf(context.local, context.services.newId) });

export const editorThunk = <Result>(work: Work<Result>) => accountThunk(atDesk(work));

/** For what a screen starts and forgets. */
export const editorTask = (work: Work<void>) => accountTask(atDesk(work));
