import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { Failure } from "@/data/failure";

import type { FileArea } from "./fileArea";

/** Both systems refuse writes somewhat before they report no space at all. */
const RESERVED_BYTES = 16 * 1024 * 1024;

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

function existingFile(path: string): File {
  const file = fileAt(path);
  if (!file.exists) throw new Failure("not_found");
  return file;
}

function filesUnder(folder: string): { path: string; bytes: number }[] {
  const directory = folderAt(folder);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    return entry instanceof File ? [{ path, bytes: entry.size }] : filesUnder(path);
  });
}

export const files: FileArea = {
  async write(path, content) {
    // Staged in the cache, so that the system clears whatever a killed app leaves there.
    const staged = new File(Paths.cache, `${randomUUID()}.part`);
    try {
      staged.write(content);
      const target = fileAt(path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      staged.moveSync(target, { overwrite: true });
    } catch (error) {
      // The native errors carry no code, and iOS translates their text.
      const isFull = Paths.availableDiskSpace < content.length + RESERVED_BYTES;
      if (staged.exists) staged.delete();
      throw new Failure(isFull ? "storage_full" : "refused", error);
    }
  },
  readBytes: async (path) => existingFile(path).bytes(),
  readText: async (path) => existingFile(path).text(),
  exists: async (path) => fileAt(path).exists,
  list: async (folder) => filesUnder(folder),
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },
  uri: async (path) => existingFile(path).uri,
};
