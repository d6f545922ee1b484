import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { diskFiles } from "../../dev/media/diskFiles";
import { createDevMediaStore } from "../../dev/media/store";
import { moveMaterial } from "../../functions/src/course/ownership";
import { createCommands } from "../../scripts/operator/commands";
import { publishCourse } from "../../scripts/operator/publishCourse";
import { aDraft, castOf } from "../support/drafts";
import { admin, mediaUrl, newClient, storedMedia } from "../support/emulators";
import { newEditor, newId, publish, read, removeTestMaterial, save, saveDraft } from "./support";

const builtFolder = mkdtempSync(path.join(tmpdir(), "built-course-"));
const built = diskFiles(builtFolder);
const CLIP = `${newId()}.mp3`;

const run = (name, ...args) =>
  createCommands()
    .get(name)
    .run(...args);
const ownerOf = async (document) => (await admin.db.doc(document).get()).get("owner_id");

describe("the operator's commands", () => {
  let editor;
  before(async () => {
    editor = await newEditor();
    await built.write(`media/${CLIP}`, "sound");
    await built.write("media/.DS_Store", "");
  });
  after(async () => {
    rmSync(builtFolder, { recursive: true });
    await Promise.all([removeTestMaterial(), storedMedia.remove(`course/${CLIP}`)]);
  });

  async function ship(id, draftChanges = {}, cast = castOf(id)) {
    await built.write(
      "course.json",
      JSON.stringify({ ...cast, drafts: [aDraft(id, draftChanges)] }),
    );
    const mediaStore = createDevMediaStore(built, mediaUrl);
    return publishCourse({ builtFolder, editorId: editor.uid, mediaStore });
  }

  const titlesOf = async (id) => ({
    draft: (await read(editor, `drafts/${id}`))?.title_en,
    unit: (await read(editor, `units/${id}`))?.title_en,
  });

  test("publish a course as the editor's, with its media, and then find nothing to do", async () => {
    const id = newId();
    assert.equal((await ship(id, { title_en: "One" })).written.length, 4);
    assert.deepEqual(await titlesOf(id), { draft: "One", unit: "One" });
    assert.equal(await ownerOf(`characters/${id}-ana`), editor.uid);
    assert.equal(await storedMedia.readText(`course/${CLIP}`), "sound");
    assert.deepEqual(await ship(id, { title_en: "One" }), { written: [], kept: [] });
  });

  test("bring in changes to what nobody edited, under its present owner", async () => {
    const [id, heir] = [newId(), await newEditor()];
    await ship(id);
    await run("hand-over", `drafts/${id}`, heir.email);
    await ship(id, { title_en: "Two" });
    assert.deepEqual(await titlesOf(id), { draft: "Two", unit: "Two" });
    assert.equal((await read(editor, `units/${id}`)).revision, 2);
    assert.equal(await ownerOf(`drafts/${id}`), heir.uid);
  });

  test("neither overwrite nor publish an edit, yet bring in its unit's characters", async () => {
    const id = newId();
    await ship(id, { title_en: "One" });
    await save(editor, "drafts", aDraft(id, { title_en: "Mine", revision: 2 }));
    const cast = castOf(id);
    cast.characters[0].name = "Anita";
    assert.deepEqual(await ship(id, { title_en: "Two" }, cast), {
      written: [`characters/${id}-ana`],
      kept: [`drafts/${id}`],
    });
    assert.deepEqual(await titlesOf(id), { draft: "Mine", unit: "One" });
    const { characters } = await read(editor, "catalog/course");
    assert.equal(characters.find((one) => one.id === `${id}-ana`).name, "Anita");
  });

  test("leave a withdrawn unit withdrawn, and a deleted one deleted", async () => {
    const id = newId();
    await ship(id);
    await editor.call("unpublishUnit", { unit_id: id });
    await ship(id, { title_en: "Two" });
    assert.deepEqual(await titlesOf(id), { draft: "Two", unit: undefined });
    await admin.db.doc(`drafts/${id}`).delete();
    await ship(id, { title_en: "Three" });
    assert.deepEqual(await titlesOf(id), { draft: undefined, unit: undefined });
  });

  test("refuse a unit by the publishing rule, and take it once it is mended", async () => {
    const id = newId();
    await assert.rejects(ship(id, { lines: [] }), new RegExp(`${id}: no_lines`));
    await ship(id, { title_en: "Mended" });
    assert.deepEqual(await titlesOf(id), { draft: "Mended", unit: "Mended" });
  });

  test("make an editor, hand them material, and revoke them", async () => {
    const [author, heir] = await Promise.all([newEditor(), newClient()]);
    const draft = await saveDraft(author);
    await assert.rejects(run("hand-over", author.email, heir.email), /not an editor/);
    await assert.rejects(run("publish-course", heir.email), /not an editor/);
    await run("grant-editor", heir.email);
    for (const source of ["drafts/missing", "drafts/", "drafts/a/b"]) {
      await assert.rejects(run("hand-over", source, heir.email), /There is no/);
    }
    assert.match(await run("hand-over", author.email, heir.email), /: 4$/);
    await heir.auth.currentUser.getIdToken(true);
    await publish(heir, draft);

    await moveMaterial(heir.uid, null);
    await run("hand-over", "unowned", author.email);
    assert.equal(await ownerOf(`stories/${draft.story_id}`), author.uid);
    await run("revoke-editor", heir.email);
    assert.equal((await admin.auth.getUser(heir.uid)).customClaims.role, "learner");
  });
});
