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
import type { Services } from "@/services/services";

import { createArchive } from "./archive";
import { createOutboxRows } from "./outboxRows";
import { createTables, type KeyValueStore, type Rows } from "./tables";

const TABLES = {
  /** Changed records that the server has not confirmed. One record may have several rows. */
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

/** The folder within an editor's own in which each preview of a draft keeps its takes. */
export const PREVIEWS = "preview";

export type AccountStorage = ReturnType<typeof openAccountStorage>;

/** All that one account keeps on the device. */
export function openAccountStorage(services: Services, uid: string) {
  const { storage: store, files: area, windows, newId } = services;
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
  const tables = createTables(guardedStore, folder, TABLES);

  async function close() {
    isOpen = false;
    await writes.onIdle();
  }

  return {
    folder,
    takesFolder: `${folder}/takes`,
    previewsFolder: `${folder}/${PREVIEWS}`,
    sharedFolder: `${folder}/shared`,
    recitalFolder: (unitId: string) => `${folder}/recitals/${unitId}`,
    performancePath: (id: string) => `${folder}/performances/${id}.wav`,
    files,
    tables,
    outbox: createOutboxRows(tables, newId),
    archive: createArchive(files, windows, `${folder}/records`),
    close,
    async wipe() {
      await close();
      await Promise.all([createTables(store, folder, TABLES).clear(), area.remove(folder)]);
    },
  };
}
