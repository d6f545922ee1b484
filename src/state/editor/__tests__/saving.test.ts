import { Failure } from "@/data/failure";

import { draftSaying } from "../../../../test/jest/drafts";
import { editorWorld, settle } from "../../../../test/jest/editorWorld";
import { discardEdits, editDraft } from "../edits";
import { uploadSpeech } from "../uploads";

jest.mock("expo-video", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digest: async (name, bytes) =>
    Uint8Array.from(jest.requireActual("node:crypto").hash(name, bytes, "buffer")).buffer,
}));

const set = (fields) => editDraft("unit", (draft) => ({ ...draft, ...fields }));
const COACH = { unitId: "unit", slot: { use: "coach", holder_id: "l0" } };

let server, disk, openWindow;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  ({ server, disk, openWindow } = editorWorld(draftSaying("Hello.", "Hi.")));
});
afterEach(() => jest.clearAllTimers());

const filesIn = (folder) => [...disk.files.keys()].filter((path) => path.includes(folder));

describe("an editor's edits", () => {
  it("are sent together, as one revision", async () => {
    const { dispatch } = await openWindow();
    for (const title_en of ["T", "Th", "The"]) dispatch(set({ title_en }));
    await settle();

    expect(server.draft).toMatchObject({ title_en: "The", revision: 2 });
    expect(filesIn("/edits/")).toEqual([]);
  });

  it("are sent again after a failure, which shows meanwhile", async () => {
    const { dispatch, editor } = await openWindow();
    server.isDown = true;
    dispatch(set({ title_en: "Later" }));
    await jest.advanceTimersByTimeAsync(2000);
    expect(editor().saveFailures).toEqual([{ kind: "drafts", id: "unit", failure: "offline" }]);

    server.isDown = false;
    await settle();
    expect(server.draft.title_en).toBe("Later");
    expect(editor().saveFailures).toEqual([]);
  });

  it("stand when they are made while a save is on its way", async () => {
    const { dispatch, editor } = await openWindow();
    server.afterWrite = jest.fn().mockImplementationOnce(() => dispatch(set({ title_en: "Two" })));
    dispatch(set({ title_en: "One" }));
    await settle();

    expect(server.draft).toMatchObject({ title_en: "Two", revision: 3 });
    expect(editor().material.drafts.unit.conflicts).toEqual([]);
  });

  it("are written once when only the reply is lost", async () => {
    const { dispatch, editor } = await openWindow();
    server.afterWrite = jest.fn().mockImplementationOnce(() => {
      throw new Failure("offline");
    });
    dispatch(set({ title_en: "Once" }));
    await settle();

    expect(server.draft).toMatchObject({ title_en: "Once", revision: 2 });
    expect(editor().saveFailures).toEqual([]);
  });

  it("outlive two windows that close offline, for their own account alone", async () => {
    const [one, other] = [await openWindow(), await openWindow()];
    server.isDown = true;
    one.dispatch(set({ title_en: "English" }));
    other.dispatch(set({ title_es: "Español" }));
    await one.close();
    await other.close();

    expect((await openWindow("max")).draft()).toBeUndefined();
    expect((await openWindow()).draft()).toMatchObject({
      title_en: "English",
      title_es: "Español",
    });
    server.isDown = false;
    await jest.advanceTimersByTimeAsync(300_000);
    expect(server.draft).toMatchObject({ title_en: "English", title_es: "Español" });
    expect(filesIn("/edits/")).toEqual([]);
  });

  it("keep the other window's text over a restart, until the editor chooses", async () => {
    const first = await openWindow();
    server.draft = { ...server.draft, title_en: "Theirs", revision: 2 };
    first.dispatch(set({ title_en: "Mine" }));
    await settle();
    await first.close();

    expect((await openWindow()).editor().material.drafts.unit).toMatchObject({
      current: { title_en: "Mine" },
      conflicts: [{ theirs: { title_en: "Theirs" } }],
    });
  });

  it("bring back a draft that another window has deleted", async () => {
    const { dispatch } = await openWindow();
    server.draft = null;
    dispatch(set({ title_en: "Still here" }));
    await settle();
    expect(server.draft).toMatchObject({ title_en: "Still here", lines: [{}, {}] });
  });

  it("can be discarded once the draft is someone else's", async () => {
    const { dispatch, editor, draft } = await openWindow();
    server.draft = { ...server.draft, owner_id: "max", revision: 2 };
    dispatch(set({ title_en: "Too late" }));
    await settle();
    expect(editor().saveFailures).toMatchObject([{ failure: "denied" }]);
    expect(server.draft.title_en).toBe("");

    dispatch(discardEdits({ kind: "drafts", id: "unit" }));
    await jest.advanceTimersByTimeAsync(10);
    expect(draft()).toMatchObject({ title_en: "", owner_id: "max" });
    expect(editor().saveFailures).toEqual([]);
  });
});

describe("a recording", () => {
  it("is listed in the saved draft before it is stored, and used only after", async () => {
    const { dispatch } = await openWindow();
    const whenPut = [];
    server.put.mockImplementation(async () => void whenPut.push(server.draft));
    await dispatch(uploadSpeech(COACH, new Int16Array(8000)));
    await settle();

    const [[, key]] = server.put.mock.calls;
    expect(key).toMatch(/^course\/uploads\/unit\/[0-9a-f]{20}\.wav$/);
    expect(whenPut[0].media).toEqual([{ key, bytes: 16_044 }]);
    expect(whenPut[0].lines[0].coach_audio_url).not.toBe(key);
    expect(server.draft.lines[0]).toMatchObject({ coach_audio_url: key, character_audio_url: key });
  });

  it("that is refused holds nothing up once its line is deleted", async () => {
    const { dispatch, editor } = await openWindow();
    server.put.mockRejectedValue(new Failure("refused"));
    await dispatch(uploadSpeech(COACH, new Int16Array(8000)));
    dispatch(set({ lines: [] }));
    await settle();
    expect(editor().uploads).toEqual([]);
  });

  it("survives a refused upload and a restart", async () => {
    const first = await openWindow();
    server.put.mockRejectedValue(new Failure("refused"));
    await first.dispatch(uploadSpeech(COACH, new Int16Array(8000)));
    await settle();
    expect(first.editor().uploads).toMatchObject([{ failure: "refused" }]);
    await first.close();

    server.put.mockResolvedValue("url");
    await openWindow();
    expect(server.draft.lines[0].coach_audio_url).toBe(first.editor().uploads[0].key);
    expect([...filesIn("/uploads/"), ...filesIn("/media/")]).toEqual([]);
  });
});
