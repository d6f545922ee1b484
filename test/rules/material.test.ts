import assert from "node:assert/strict";
import { describe, test } from "node:test";

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from "firebase/firestore";

import { ownedCharacterSchema, ownedStorySchema } from "@/data/catalog";
import { draftSchema } from "@/data/unit";

import { aCharacter, aDraft, aStory } from "../support/drafts";
import { accessTo, as, isAllowed, setUpRules, store, whoCan } from "./environment";

const EDITORS = ["editor", "colleague"];
const owned = { v: 1, owner_id: "editor", synced_at: serverTimestamp() };
const draft = aDraft("one", owned);

const KINDS = {
  stories: { schema: ownedStorySchema, record: aStory("one", owned), edit: { title: "Otra" } },
  characters: {
    schema: ownedCharacterSchema,
    record: aCharacter("one", owned),
    edit: { name: "Eva" },
  },
  drafts: { schema: draftSchema, record: draft, edit: { revision: 2 } },
};

const writes = (db, path, data) => isAllowed(setDoc(doc(db, path), data));

describe("course material", () => {
  setUpRules();

  for (const [kind, { schema, record, edit }] of Object.entries(KINDS)) {
    const path = `${kind}/one`;
    const edited = { ...record, ...edit };

    test(`editors read ${kind}, and only the owner writes`, async () => {
      assert.deepEqual(Object.keys(schema.parse(record)), Object.keys(schema.shape));
      assert.deepEqual(await accessTo(path, record, edited), {
        create: ["editor"],
        read: EDITORS,
        update: ["editor"],
        delete: ["editor"],
      });
      assert.deepEqual(await whoCan((db) => getDocs(collection(db, kind))), EDITORS);
    });

    test(`no editor takes or gives away ${kind}`, async () => {
      await store(path, record);
      assert.equal(await writes(as.colleague, path, { ...edited, owner_id: "colleague" }), false);
      assert.equal(await writes(as.editor, path, { ...edited, owner_id: "colleague" }), false);
      await store(path, { ...record, owner_id: null });
      assert.equal(await writes(as.editor, path, edited), false);
    });

    test(`a learner creates no ${kind}, and an editor no malformed ones`, async () => {
      await store(path, null);
      assert.equal(await writes(as.learner, path, { ...record, owner_id: "learner" }), false);
      assert.equal(await writes(as.editor, path, { ...record, id: "other" }), false);
      assert.equal(await writes(as.editor, path, { ...record, status: "published" }), false);
      assert.equal(await writes(as.editor, path, { ...record, synced_at: new Date(0) }), false);
      assert.equal(await writes(as.editor, path, { ...owned, id: "one" }), false);
    });
  }

  test("a window that missed a save cannot overwrite it", async () => {
    await store("drafts/one", draft);
    const saves = (revision) => writes(as.editor, "drafts/one", { ...draft, revision });
    assert.equal(await saves(2), true);
    for (const stale of [1, 2, 4]) assert.equal(await saves(stale), false);
    assert.equal(await saves(3), true);
  });

  test("a draft is deleted only once its unit is withdrawn", async () => {
    const deletes = () => isAllowed(deleteDoc(doc(as.editor, "drafts/one")));
    await store("drafts/one", draft);
    await store("units/one", { is_free: true });
    assert.equal(await deletes(), false);
    await store("units/one", null);
    assert.equal(await deletes(), true);
  });

  test("a character's photo cannot be a learner's file", async () => {
    await store("characters/one", null);
    const character = aCharacter("one", { ...owned, photo_url: "users/owner/performances/p.wav" });
    assert.equal(await writes(as.editor, "characters/one", character), false);
  });

  test("a stored role grants nothing, and a revoked or deleted editor is out at once", async () => {
    await store("users/learner", { role: "editor" });
    await store("users/editor", { role: "learner" });
    await store("deletions/colleague", { v: 1 });
    assert.deepEqual(await whoCan((db) => getDoc(doc(db, "drafts/one"))), []);
  });
});
