/** The app's own files on the device. Paths are relative, with forward slashes. */
export interface FileArea {
  /** Writes the whole file or nothing, and makes its folders. A full disk is `storage_full`. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Reading a missing file, or asking for its `uri`, throws the Failure `not_found`. */
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Every file under a folder, at any depth. */
  list(folder: string): Promise<{ path: string; bytes: number }[]>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** An address that players, images and the share sheet can open. */
  uri(path: string): Promise<string>;
}
