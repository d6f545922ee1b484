import { openDB, type DBSchema, type IDBPDatabase } from "idb";

import { Failure } from "@/data/failure";

import type { FileArea } from "./fileArea";
import { mimeTypeOf } from "./mimeType";

interface FileDatabase extends DBSchema {
  files: { key: string; value: { path: string; blob: Blob } };
}

let connection: Promise<IDBPDatabase<FileDatabase>> | undefined;
const objectUrls = new Map<string, string>();

const database = () =>
  (connection ??= openDB<FileDatabase>("tu-turno-files", 1, {
    upgrade: (db) => db.createObjectStore("files", { keyPath: "path" }),
    terminated: () => (connection = undefined),
  }));

/** "0" is the character after "/". */
const pathsUnder = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

async function blobAt(path: string): Promise<Blob> {
  const file = await (await database()).get("files", path);
  if (!file) throw new Failure("not_found");
  return file.blob;
}

function revokeUrls(fileOrFolder: string) {
  for (const [path, url] of objectUrls) {
    if (path !== fileOrFolder && !path.startsWith(`${fileOrFolder}/`)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }
}

export const files: FileArea = {
  async write(path, content) {
    const blob = new Blob([content as BlobPart], { type: mimeTypeOf(path) });
    try {
      await (await database()).put("files", { path, blob });
    } catch (error) {
      const isFull = error instanceof DOMException && error.name === "QuotaExceededError";
      throw new Failure(isFull ? "storage_full" : "refused", error);
    }
    revokeUrls(path);
  },
  readBytes: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  readText: async (path) => (await blobAt(path)).text(),
  exists: async (path) => (await (await database()).count("files", path)) > 0,
  async list(folder) {
    const found = await (await database()).getAll("files", pathsUnder(folder));
    return found.map(({ path, blob }) => ({ path, bytes: blob.size }));
  },
  async remove(path) {
    const { store, done } = (await database()).transaction("files", "readwrite");
    await Promise.all([store.delete(path), store.delete(pathsUnder(path)), done]);
    revokeUrls(path);
  },
  async uri(path) {
    if (objectUrls.has(path)) return objectUrls.get(path)!;
    const blob = await blobAt(path);
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
};
