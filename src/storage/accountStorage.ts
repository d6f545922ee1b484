import PQueue from "p-queue";
import { z } from "zod";

import { Failure } from "@/data/failure";
import { entitlementSchema } from "@/data/learner";
import {
  bestTakeSchema,
  lateScoreSchema,
  pendingTakeSchema,
  placeSchema,
  recitalSchema,
} from "@/data/local";
import { receiptSchema } from "@/data/purchase";
import { learnerRecordSchema } from "@/data/records";
import type { FileArea } from "@/services/files/fileArea";

import { createArchive } from "./archive";
import { createTables, type KeyValueStore, type Rows } from "./tables";

const TABLES = {
  /** Changed records that the server has not confirmed, by record key. */
  outbox: learnerRecordSchema,
  /** What the server last granted, as `current`. */
  grants: z.object({ entitlement: entitlementSchema.nullable(), isEditor: z.boolean() }),
  /** By unit id. */
  places: placeSchema,
  recitals: recitalSchema,
  /** By line id. */
  bestTakes: bestTakeSchema,
  lateScores: lateScoreSchema,
  pendingTakes: pendingTakeSchema,
  /** Payments that the server has yet to check. */
  receipts: receiptSchema,
  /** Deleted performances whose media this device has removed. */
  erased: z.literal(true),
};
export type AccountRows = Rows<typeof TABLES>;

export type AccountStorage = ReturnType<typeof openAccountStorage>;

/** All that one account keeps on the device. */
export function openAccountStorage(store: KeyValueStore, area: FileArea, uid: string) {
  const folder = `accounts/${uid}`;
  const writes = new PQueue();
  let isOpen = true;

  /** Work that is still under way when the account closes must not bring its data back. */
  const whileOpen = (write: () => Promise<void>) =>
    isOpen ? writes.add(write) : Promise.reject(new Failure("signed_out"));

  const files: FileArea = {
    ...area,
    write: (path, content) => whileOpen(() => area.write(path, content)),
    remove: (path) => whileOpen(() => area.remove(path)),
  };
  const guardedStore: KeyValueStore = {
    getAllKeys: () => store.getAllKeys(),
    multiGet: (keys) => store.multiGet(keys),
    multiSet: (pairs) => whileOpen(() => store.multiSet(pairs)),
    multiRemove: (keys) => whileOpen(() => store.multiRemove(keys)),
  };

  async function close() {
    isOpen = false;
    await writes.onIdle();
  }

  return {
    folder,
    takesFolder: `${folder}/takes`,
    recitalFolder: (unitId: string) => `${folder}/recitals/${unitId}`,
    performancePath: (id: string) => `${folder}/performances/${id}.wav`,
    files,
    tables: createTables(guardedStore, folder, TABLES),
    archive: createArchive(files, `${folder}/records`),
    close,
    async wipe() {
      await close();
      await Promise.all([createTables(store, folder, TABLES).clear(), area.remove(folder)]);
    },
  };
}
