import { Failure } from "@/data/failure";
import type { Backend } from "@/services/backend";
import type { FileArea } from "@/services/files/fileArea";
import type { MediaStore } from "@/services/mediaStore";

import { catalogFor, CLIP_BYTES } from "./course";
import type { World } from "./world";

/** Takes a request to the world and its reply back, as far as the phone's network lets them. */
export type Travel = <T>(name: string, request: () => T) => Promise<Awaited<T>>;

export function backendOver(travel: Travel, world: World, client: Backend): Backend {
  function remoteFor(uid: string) {
    const remote = client.remoteFor(uid);
    const read = (path, schema) => {
      if (path === "catalog/course") return catalogFor(world.units);
      if (!path.startsWith("units/")) return remote.read(path, schema);
      return world.units.find(({ id }) => path === `units/${id}`) ?? null;
    };
    const call = (name, data, schema) =>
      name in world.functions ? world.functions[name](data) : remote.call(name, data, schema);
    return {
      read: (path, schema) => travel(`read ${path}`, () => read(path, schema)),
      call: (name, data, schema) => travel(`call ${name}`, () => call(name, data, schema)),
      push: (records) => travel("push", () => remote.push(records)),
      changes: (kind, since) => travel(`read ${kind}`, () => remote.changes(kind, since)),
      isEditor: () => travel("token", remote.isEditor),
    };
  }
  const accountExists = (uid: string) => travel("exists", () => client.accountExists(uid));
  return { ...client, remoteFor, accountExists };
}

export function mediaStoreOver(travel: Travel, world: World, files: FileArea): MediaStore {
  const fetchFile = (key: string) =>
    travel(`fetch ${key}`, () => {
      const bytes = key.startsWith("course/") ? new Uint8Array(CLIP_BYTES) : world.media.get(key);
      if (!bytes) throw new Failure("not_found");
      return bytes;
    });
  return {
    async put(path, key) {
      const bytes = await files.readBytes(path);
      await travel("put", () => world.media.set(key, bytes));
      return key;
    },
    get: (key) => fetchFile(key).then(() => key),
    async delete(key) {
      await files.remove(`store/${key}`);
      await travel("delete", () => world.media.delete(key));
    },
    async cache(key) {
      const path = `store/${key}`;
      if (!(await files.exists(path))) await files.write(path, await fetchFile(key));
      return path;
    },
  };
}
