import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, resolve, sep } from "node:path";
import { pathToFileURL } from "node:url";

import { Failure } from "@/data/failure";
import type { FileArea } from "@/services/files/fileArea";

/** A folder on disk as a FileArea, for code that runs in Node. */
export function diskFiles(root: string): FileArea {
  function locate(path: string): string {
    const absolute = resolve(root, path);
    if (!absolute.startsWith(resolve(root) + sep)) throw new Failure("denied");
    return absolute;
  }

  const statOf = (path: string) => statSync(locate(path), { throwIfNoEntry: false });
  const isFile = (path: string) => statOf(path)?.isFile() ?? false;

  function locateExisting(path: string): string {
    if (!isFile(path)) throw new Failure("not_found");
    return locate(path);
  }

  return {
    async write(path, content) {
      const staged = locate(`${randomUUID()}.part`);
      await mkdir(dirname(locate(path)), { recursive: true });
      await writeFile(staged, content);
      await rename(staged, locate(path));
    },
    readBytes: async (path) => new Uint8Array(await readFile(locateExisting(path))),
    readText: async (path) => readFile(locateExisting(path), "utf8"),
    exists: async (path) => isFile(path),
    async list(folder) {
      if (!statOf(folder)) return [];
      const names = await readdir(locate(folder), { recursive: true });
      return names.flatMap((name) => {
        const path = `${folder}/${name}`;
        const stats = statOf(path);
        return stats?.isFile() ? [{ path, bytes: stats.size }] : [];
      });
    },
    remove: async (path) => rm(locate(path), { recursive: true, force: true }),
    uri: async (path) => pathToFileURL(locateExisting(path)).href,
  };
}
