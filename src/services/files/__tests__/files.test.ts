import { Directory, File, Paths } from "expo-file-system";

import { files } from "..";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

/** Has the next write stop part-way, as it does when the disk fills. */
function failNextWrite(freeBytes) {
  const write = File.prototype.write;
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(freeBytes);
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, 2));
    throw new Error("No se pudo guardar el archivo");
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove("takes");
});

describe("the phone's files", () => {
  it("reads back bytes and text from folders that it made", async () => {
    await files.write("takes/ana/one.wav", Uint8Array.of(0, 255, 7));
    await files.write("takes/ana/note.json", "¿café?");

    expect([...(await files.readBytes("takes/ana/one.wav"))]).toEqual([0, 255, 7]);
    expect(await files.readText("takes/ana/note.json")).toBe("¿café?");
    expect(await files.uri("takes/ana/one.wav")).toBe(`${Paths.document.uri}takes/ana/one.wav`);
  });

  it("replaces a file whole", async () => {
    await files.write("takes/note.json", "the longer first text");
    await files.write("takes/note.json", "second");

    expect(await files.readText("takes/note.json")).toBe("second");
  });

  it("lists files at any depth with their sizes", async () => {
    await files.write("takes/ana/unit/one.wav", new Uint8Array(3));
    await files.write("takes/anabel/two.wav", new Uint8Array(5));

    expect(await files.list("takes/ana")).toEqual([{ path: "takes/ana/unit/one.wav", bytes: 3 }]);
    expect(await files.list("takes")).toHaveLength(2);
    expect(await files.list("takes/nobody")).toEqual([]);
  });

  it("removes a file or a folder, and takes a missing one", async () => {
    for (const path of ["takes/ana/one.wav", "takes/ben/one.wav", "takes/ben/two.wav"]) {
      await files.write(path, "sound");
    }
    for (const path of ["takes/ana", "takes/ben/one.wav", "takes/nobody"]) await files.remove(path);

    expect(await files.list("takes")).toEqual([{ path: "takes/ben/two.wav", bytes: 5 }]);
  });

  it.each(["readBytes", "readText", "uri"])("%s reports a missing file", async (method) => {
    await expect(files[method]("takes/none.wav")).rejects.toMatchObject({ kind: "not_found" });
  });

  it("keeps earlier work and leaves no half file when the disk fills", async () => {
    await files.write("takes/best.wav", "earlier");
    failNextWrite(0);

    await expect(files.write("takes/best.wav", "later")).rejects.toMatchObject({
      kind: "storage_full",
    });
    expect(await files.readText("takes/best.wav")).toBe("earlier");
    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

  it("does not blame the disk while it has room", async () => {
    failNextWrite(10 ** 9);

    await expect(files.write("takes/one.wav", "sound")).rejects.toMatchObject({ kind: "refused" });
    expect(await files.exists("takes/one.wav")).toBe(false);
  });
});
