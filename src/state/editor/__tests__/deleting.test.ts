import { newCharacter } from "@/rules/editing/blanks";
import { catalogLoaded } from "@/state/course/slice";

import { draftSaying } from "../../../../test/jest/drafts";
import { editorWorld } from "../../../../test/jest/editorWorld";
import { deleteUnit, removeFromCast } from "../deleting";
import { selectCharacters } from "../selectors";

jest.mock("expo-video", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("../publishing", () => ({ unpublishUnit: () => async () => {} }));

const [PHOTO, TAKE] = ["photo.png", "take.wav"].map((name) => `course/uploads/unit/${name}`);
const NORA = newCharacter({ id: "nora", owner_id: "eva" }, "story");
const DRAFT = {
  ...draftSaying("Hello."),
  character_ids: ["nora"],
  media: [PHOTO, TAKE].map((key) => ({ key, bytes: 1 })),
};

let server, openWindow;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  ({ server, openWindow } = editorWorld(DRAFT));
  server.others.characters.push(NORA);
});
afterEach(() => jest.clearAllTimers());

it("keeps a character whom another editor has cast meanwhile", async () => {
  const { dispatch, draft, editor } = await openWindow();
  server.others.drafts.push({ ...DRAFT, id: "theirs", owner_id: "max" });
  await dispatch(removeFromCast("unit", "nora"));

  expect(draft().character_ids).toEqual([]);
  expect(selectCharacters({ editor: editor() })).toEqual([NORA]);
});

it("deletes a unit's files, but for a photo that learners still see", async () => {
  const { dispatch } = await openWindow();
  const characters = [{ ...NORA, photo_url: PHOTO }];
  dispatch(catalogLoaded({ v: 1, stories: [], units: [], characters }));
  await dispatch(deleteUnit("unit"));

  expect(server.delete.mock.calls).toEqual([[TAKE]]);
  expect(server.draft).toBeNull();
});
