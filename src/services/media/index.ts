import type { MediaKey } from "@/data/basics";
import { Failure } from "@/data/failure";
import type { FileArea } from "@/services/files/fileArea";
import type { MediaStore } from "@/services/mediaStore";
import { sharedByKey } from "@/services/sharedByKey";

/** The media that ships inside the app. */
export type AppAssets = {
  has(key: MediaKey): boolean;
  uri(key: MediaKey): Promise<string>;
  bytes(key: MediaKey): Promise<Uint8Array>;
};

/** A MediaStore cannot list, so each key that it has cached gets a note here with its path. */
const NOTES = "cached";
const noteOf = (key: MediaKey) => `${NOTES}/${key}.txt`;
const keyOf = (note: string) => note.slice(NOTES.length + 1, -".txt".length);

export type Media = ReturnType<typeof createMedia>;

/** Finds a clip, video or picture: in the app itself if it is there, else through the store. */
export function createMedia(assets: AppAssets, files: FileArea, store: MediaStore | undefined) {
  const fetching = sharedByKey<string>();

  const localPath = (key: MediaKey) =>
    fetching(key, async () => {
      if (!store) throw new Failure("not_found");
      const [path, isNoted] = await Promise.all([store.cache(key), files.exists(noteOf(key))]);
      if (!isNoted) await files.write(noteOf(key), path);
      return path;
    });

  const cachedKeys = async (folder: string) =>
    (await files.list(`${NOTES}/${folder}`)).map(({ path }) => keyOf(path));

  return {
    isInApp: assets.has,
    localPath,
    cachedKeys,

    /** An address that players and images can open. */
    source: async (key: MediaKey) =>
      assets.has(key) ? assets.uri(key) : files.uri(await localPath(key)),

    bytes: async (key: MediaKey) =>
      assets.has(key) ? assets.bytes(key) : files.readBytes(await localPath(key)),

    /** Makes the file usable offline. */
    async keep(key: MediaKey): Promise<void> {
      await (assets.has(key) ? assets.uri(key) : localPath(key));
    },

    async evict(keys: MediaKey[]): Promise<void> {
      for (const note of keys.map(noteOf)) {
        if (!(await files.exists(note))) continue;
        await files.remove(await files.readText(note));
        await files.remove(note);
      }
    },

    /** The space taken by cached files whose keys lie under `folder`. */
    async cachedBytes(folder: string): Promise<number> {
      const notes = (await cachedKeys(folder)).map(noteOf);
      const paths = new Set(await Promise.all(notes.map((note) => files.readText(note))));
      const folders = new Set([...paths].map((path) => path.replace(/\/[^/]*$/, "")));
      const listed = (await Promise.all([...folders].map((each) => files.list(each)))).flat();
      return listed.reduce((sum, file) => sum + (paths.delete(file.path) ? file.bytes : 0), 0);
    },
  };
}
