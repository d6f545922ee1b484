import type { MediaKey } from "@/data/basics";

/** Where audio, video and photos are kept. Local paths are those of the device's `FileArea`. */
export interface MediaStore {
  /** Uploads a file and gives its URL. A repeat with the same key is harmless. */
  put(localPath: string, key: MediaKey): Promise<string>;
  /** Gives the URL of a stored file, and rejects if there is none. */
  get(key: MediaKey): Promise<string>;
  /** Removes the file and its cached copy. A missing key is no error. */
  delete(key: MediaKey): Promise<void>;
  /**
   * Gives the path of a whole local copy, without the network if it holds one.
   * The app may remove that file to free space; the next call fetches it again.
   */
  cache(key: MediaKey): Promise<string>;
}
