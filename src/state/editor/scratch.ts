import { editorThunk } from "./desk";

/** A WAV that is needed for a moment. It lies among the takes, whose strays go at the next launch. */
export const writeScratch = (wav: Uint8Array) =>
  editorThunk(async ({ local, services }) => {
    const path = `${local.takesFolder}/${services.newId()}.wav`;
    await local.files.write(path, wav);
    return { path, remove: () => services.files.remove(path) };
  });
