import { mediaKeySchema, type MediaKey } from "@/data/basics";
import { Failure } from "@/data/failure";
import type { FileArea } from "@/services/files/fileArea";
import type { MediaStore } from "@/services/mediaStore";

function checked(key: MediaKey): MediaKey {
  const result = mediaKeySchema.safeParse(key);
  if (!result.success) throw new Failure("refused", result.error);
  return result.data;
}

function unreachable(error: unknown): never {
  throw new Failure("offline", error);
}

async function request(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init).catch(unreachable);
  if (response.status === 404) throw new Failure("not_found");
  if (!response.ok) throw new Failure(response.status >= 500 ? "busy" : "refused");
  return response;
}

/** Keeps copies in a file area, and passes files on through the media server at `address`. */
export function createDevMediaStore(files: FileArea, address: string): MediaStore {
  const urlOf = (key: MediaKey) => `${address}/${checked(key)}`;
  const copyOf = (key: MediaKey) => `media-store/${checked(key)}`;

  return {
    async put(localPath, key) {
      const body = (await files.readBytes(localPath)) as Uint8Array<ArrayBuffer>;
      await request(urlOf(key), { method: "PUT", body });
      if (localPath !== copyOf(key)) await files.remove(copyOf(key));
      return urlOf(key);
    },
    async get(key) {
      await request(urlOf(key), { method: "HEAD" });
      return urlOf(key);
    },
    async delete(key) {
      await files.remove(copyOf(key));
      await request(urlOf(key), { method: "DELETE" });
    },
    async cache(key) {
      if (!(await files.exists(copyOf(key)))) {
        const response = await request(urlOf(key), { method: "GET" });
        const content = await response.arrayBuffer().catch(unreachable);
        await files.write(copyOf(key), new Uint8Array(content));
      }
      return copyOf(key);
    },
  };
}
