import { z } from "zod";

import { mediaKeySchema } from "@/data/basics";
import { catalogSchema, dictionarySchema } from "@/data/catalog";
import { downloadSchema, identitySchema, preferencesSchema } from "@/data/local";
import { unitSchema } from "@/data/unit";
import type { FileArea } from "@/services/files/fileArea";

import { encode, readSaved } from "./format";
import { createTables, type KeyValueStore, type Rows } from "./tables";

const TABLES = {
  /** One row, `current`. */
  preferences: preferencesSchema,
  /** Who is signed in, as `current`. It spares a launch from waiting for Firebase Auth. */
  session: identitySchema,
  /** Every account with data on this device, by uid. */
  accounts: z.literal(true),
  /** By unit id. */
  downloads: downloadSchema,
};
export type DeviceRows = Rows<typeof TABLES>;

export const deviceTables = (store: KeyValueStore) => createTables(store, "device", TABLES);

/** `edition` tells which state of the course the entries were fetched for. */
const savedDictionarySchema = dictionarySchema.extend({ edition: z.int() });

/** The course as last fetched. It is the same for every account, so they share it. */
export function courseFiles(files: FileArea) {
  const fileOf = <T>(name: string, schema: z.ZodType<T>) => {
    const path = `course/${name}.json`;
    return {
      read: () => readSaved(files, path, schema),
      write: (data: T) => files.write(path, encode(data)),
    };
  };
  return {
    catalog: fileOf("catalog", catalogSchema),
    dictionary: fileOf("dictionary", savedDictionarySchema),
    unit: (id: string) => fileOf(`units/${id}`, unitSchema),
    /** The media keys that a unit's download holds. */
    manifest: (id: string) => fileOf(`manifests/${id}`, z.array(mediaKeySchema)),
  };
}
