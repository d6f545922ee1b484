import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import { Failure } from "@/data/failure";

import { decode, encode } from "./format";

/** It runs its calls in the order in which they were made. */
export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

type Schemas = Record<string, z.ZodType>;
export type Rows<Of extends Schemas> = { [Name in keyof Of]: Record<string, z.infer<Of[Name]>> };

/** Small records, one to a key, so that saving one rewrites no other. */
export function createTables<Of extends Schemas>(
  store: KeyValueStore,
  folder: string,
  schemas: Of,
) {
  const keyOf = (table: string, id: string) => `${folder}/${table}/${id}`;
  const ownKeys = async () =>
    (await store.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));

  // On a phone, AsyncStorage's calls throw when given no keys.
  async function removeKeys(keys: string[]) {
    if (keys.length > 0) await store.multiRemove(keys);
  }

  return {
    async load(): Promise<Rows<Of>> {
      const keys = await ownKeys();
      const pairs = keys.length > 0 ? await store.multiGet(keys) : [];
      const rowsOf = (prefix: string, schema: z.ZodType) =>
        pairs.flatMap(([key, text]) => {
          const row = text && key.startsWith(prefix) ? decode(text, schema) : undefined;
          return row === undefined ? [] : [[key.slice(prefix.length), row]];
        });
      return Object.fromEntries(
        Object.entries(schemas).map(([table, schema]) => [
          table,
          Object.fromEntries(rowsOf(keyOf(table, ""), schema)),
        ]),
      ) as Rows<Of>;
    },

    async set<Name extends keyof Of & string>(table: Name, rows: Rows<Of>[Name]): Promise<void> {
      const pairs = Object.entries(rows).map(
        ([id, row]) => [keyOf(table, id), encode(row)] as const,
      );
      try {
        if (pairs.length > 0) await store.multiSet(pairs);
      } catch (error) {
        // AsyncStorage's errors carry no code; lack of room is what makes its writes fail.
        throw new Failure("storage_full", error);
      }
    },

    async has(table: keyof Of & string, id: string): Promise<boolean> {
      return (await store.multiGet([keyOf(table, id)])).some(([, text]) => text);
    },

    remove: (table: keyof Of & string, ...ids: string[]) =>
      removeKeys(ids.map((id) => keyOf(table, id))),

    clear: async () => removeKeys(await ownKeys()),
  };
}
