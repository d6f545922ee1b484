import { Failure } from "@/data/failure";
import type { FileArea } from "@/services/files/fileArea";
import type { KeyValueStore } from "@/storage/tables";

/** What a phone keeps when its app is killed. */
export const newDisk = () => ({
  keys: new Map<string, string>(),
  files: new Map<string, Buffer>(),
  hasRoomFor: (_name: string) => true,
});
export type Disk = ReturnType<typeof newDisk>;

/** Runs one indivisible operation, unless the app is killed just before it. */
export type Step = <T>(operation: () => T) => Promise<Awaited<T>>;

export function storageOn(disk: Disk, step: Step, onSave = () => {}): KeyValueStore {
  const set = (key: string, value: string) => {
    if (!disk.hasRoomFor(key)) throw new Error("database or disk is full");
    disk.keys.set(key, value);
    onSave();
  };
  return {
    getAllKeys: () => step(() => [...disk.keys.keys()]),
    multiGet: (keys) => step(() => keys.map((key) => [key, disk.keys.get(key) ?? null])),
    // A kill can fall between two keys, as on iOS and the web.
    multiSet: async (pairs) => void (await Promise.all(pairs.map((p) => step(() => set(...p))))),
    multiRemove: (keys) => step(() => keys.forEach((key) => disk.keys.delete(key) && onSave())),
  };
}

export function filesOn(disk: Disk, step: Step): FileArea {
  const under = (folder: string) =>
    [...disk.files.keys()].filter((p) => p.startsWith(`${folder}/`));
  const read = (path: string) => {
    const content = disk.files.get(path);
    if (!content) throw new Failure("not_found");
    return content;
  };
  return {
    write: (path, content) =>
      step(() => {
        if (!disk.hasRoomFor(path)) throw new Failure("storage_full");
        disk.files.set(path, Buffer.from(content));
      }),
    readBytes: (path) => step(() => new Uint8Array(read(path))),
    readText: (path) => step(() => read(path).toString()),
    exists: (path) => step(() => disk.files.has(path)),
    list: (folder) => step(() => under(folder).map((path) => ({ path, bytes: read(path).length }))),
    remove: (path) => step(() => [path, ...under(path)].forEach((p) => disk.files.delete(p))),
    uri: (path) => step(() => read(path) && `file:///${path}`),
  };
}
