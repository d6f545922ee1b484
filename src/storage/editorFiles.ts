import PQueue from "p-queue";
import { z } from "zod";

import {
  conflictSchema,
  MATERIAL_SCHEMAS,
  uploadSchema,
  type Address,
  type Kind,
  type Material,
  type Upload,
  type WorkingCopy,
} from "@/data/material";
import type { FileArea } from "@/services/files/fileArea";

import { encode, readSaved } from "./format";

const workingCopySchema = <T>(record: z.ZodType<T>) =>
  z.object({
    saved: record.nullable(),
    current: record,
    conflicts: z.array(conflictSchema),
  }) as z.ZodType<WorkingCopy<T>>;

/**
 * An editor's work on the device. Two browser windows share these files, so each writes its
 * unsaved edits under a name of its own.
 */
export function editorFiles(files: FileArea, accountFolder: string, windowId: string) {
  const root = `${accountFolder}/editor`;
  const writes = new PQueue({ concurrency: 1 });
  const unwritten = new Map<string, unknown>();
  const lastWrites = new Map<string, Promise<void>>();

  /** Null removes the file. Of the versions that wait for their turn, only the last is written. */
  function keep(path: string, data: unknown): Promise<void> {
    const waiting = unwritten.has(path) && lastWrites.get(path);
    unwritten.set(path, data);
    if (waiting) return waiting;
    const write = writes.add(() => {
      const latest = unwritten.get(path);
      unwritten.delete(path);
      return latest === null ? files.remove(path) : files.write(path, encode(latest));
    });
    lastWrites.set(path, write);
    return write;
  }

  async function readAll<T>(folder: string, schema: z.ZodType<T>) {
    const found = await Promise.all(
      (await files.list(`${root}/${folder}`)).map(async ({ path }) => {
        const data = await readSaved(files, path, schema);
        return data === undefined ? [] : [{ data, remove: () => keep(path, null) }];
      }),
    );
    return found.flat();
  }

  const contentPathOf = ({ id, key }: Upload) => `${root}/media/${id}.${key.split(".").at(-1)}`;

  return {
    /** What the server held when it was last asked. */
    readFetched: <K extends Kind>(kind: K) =>
      readAll<Material[K]>(`fetched/${kind}`, MATERIAL_SCHEMAS[kind]),
    keepFetched: ({ kind, id }: Address, record: Material[Kind] | null) =>
      keep(`${root}/fetched/${kind}/${id}.json`, record),

    /** Those of every window. */
    readEdits: <K extends Kind>(kind: K) =>
      readAll(`edits/${kind}`, workingCopySchema<Material[K]>(MATERIAL_SCHEMAS[kind])),
    keepEdits: ({ kind, id }: Address, copy: WorkingCopy<Material[Kind]> | null) =>
      keep(`${root}/edits/${kind}/${id}.${windowId}.json`, copy),

    contentPathOf,
    readUploads: () => readAll("uploads", uploadSchema),
    async keepUpload(upload: Upload, content: Uint8Array) {
      await files.write(contentPathOf(upload), content);
      await keep(`${root}/uploads/${upload.id}.json`, upload);
    },
    async removeUpload(upload: Upload) {
      await keep(`${root}/uploads/${upload.id}.json`, null);
      await files.remove(contentPathOf(upload));
    },
  };
}
