import assert from "node:assert/strict";
import { describe, test } from "node:test";

import {
  arrayUnion,
  collection,
  collectionGroup,
  deleteField,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
} from "firebase/firestore";

import {
  attemptSchema,
  flashcardSchema,
  lineProgressSchema,
  performanceSchema,
  userSchema,
} from "@/data/learner";

import { recordsOf } from "../support/learnerRecords";
import { accessTo, as, isAllowed, setUpRules, store, whoCan } from "./environment";

const RECORDS = recordsOf("owner", "owner@tuturno.test");
const synced = (record) => ({ synced_at: serverTimestamp(), ...record });
const ownerWrites = (path, record, options = {}) =>
  isAllowed(setDoc(doc(as.owner, path), synced(record), options));

const KINDS = {
  "users/owner": {
    schema: userSchema.omit({ role: true }),
    wrong: { id: "learner", level: "C2", streak_days: -1, last_active: "ayer", placement: "all" },
  },
  "users/owner/progress/line": {
    schema: lineProgressSchema,
    wrong: { user_id: "learner", line_id: "other", pron_best: 101, mastered: "yes" },
  },
  "users/owner/cards/card": {
    schema: flashcardSchema,
    wrong: { user_id: "learner", id: "other", ease: 1.2, interval_days: 0, due: "mañana" },
  },
  "users/owner/attempts/attempt": {
    schema: attemptSchema,
    wrong: { user_id: "learner", score: 70.5, chunk_index: -1, audio_path: "x".repeat(1001) },
  },
  "users/owner/performances/performance": {
    schema: performanceSchema,
    wrong: { user_id: "learner", status: "shared", created_at: "2027-01-01" },
  },
};

describe("a learner's records", () => {
  setUpRules();

  for (const [path, { schema, wrong }] of Object.entries(KINDS)) {
    const record = RECORDS[path];

    test(`${path} is its owner's alone`, async () => {
      // With every field present, one added to the schema but not to the rules fails here.
      assert.deepEqual(Object.keys(schema.parse(record)), Object.keys(schema.shape));
      assert.deepEqual(await accessTo(path, synced(record)), {
        create: ["owner"],
        read: ["owner"],
        update: ["owner"],
        delete: [],
      });
    });

    test(`${path} takes no wrong, missing or unknown field`, async () => {
      const changes = [
        ...Object.entries({ ...wrong, v: 2, unknown: 1, synced_at: new Date(0) }),
        ...Object.keys(record).map((field) => [field, { of: "another type" }]),
      ];
      for (const [field, value] of changes) {
        assert.equal(await ownerWrites(path, { ...record, [field]: value }), false, field);
      }
      assert.equal(await ownerWrites(path, { v: 1 }), false);
    });
  }

  test("only the owner lists what changed, and nobody lists across accounts", async () => {
    for (const name of ["progress", "cards", "attempts", "performances"]) {
      const changed = (db) => query(collection(db, "users/owner", name), orderBy("synced_at"));
      assert.deepEqual(await whoCan((db) => getDocs(changed(db))), ["owner"]);
      assert.deepEqual(await whoCan((db) => getDocs(collectionGroup(db, name))), []);
    }
    assert.deepEqual(await whoCan((db) => getDocs(collection(db, "users"))), []);
  });

  test("one transaction reads and writes many new records", async () => {
    const refs = Array.from({ length: 25 }, (_, i) => doc(as.owner, `users/owner/cards/new-${i}`));
    const saving = runTransaction(as.owner, async (transaction) => {
      await Promise.all(refs.map((ref) => transaction.get(ref)));
      for (const ref of refs) {
        transaction.set(ref, synced({ ...RECORDS["users/owner/cards/card"], id: ref.id }));
      }
    });
    assert.equal(await isAllowed(saving), true);
  });

  test("a performance names no media but its own", async () => {
    const path = "users/owner/performances/performance";
    for (const audio_url of [
      "users/learner/performances/performance.wav",
      "users/owner/performances/other.wav",
      "users/owner/../learner/performances/performance.wav",
      "course/dialogue.mp3",
    ]) {
      assert.equal(await ownerWrites(path, { ...RECORDS[path], audio_url }), false, audio_url);
    }
  });

  test("nobody writes their own role, and a stored role blocks no other change", async () => {
    const [path, merge] = ["users/owner", { merge: true }];
    await store(path, null);
    assert.equal(await ownerWrites(path, { ...RECORDS[path], role: "editor" }), false);
    await store(path, RECORDS[path]);
    assert.equal(await ownerWrites(path, { role: "editor" }, merge), false);
    await store(path, { ...RECORDS[path], role: "learner" });
    assert.equal(await ownerWrites(path, { role: "editor" }, merge), false);
    assert.equal(await ownerWrites(path, { role: deleteField() }, merge), false);
    assert.equal(await ownerWrites(path, { opened_unit_ids: arrayUnion("next") }, merge), true);
  });

  test("a deleted account's token reads and writes nothing", async () => {
    await store("deletions/owner", { v: 1 });
    for (const [path, record] of Object.entries(RECORDS)) {
      await store(path, null);
      assert.equal(await ownerWrites(path, record), false, path);
      assert.equal(await isAllowed(getDoc(doc(as.owner, path))), false, path);
    }
    assert.equal(await isAllowed(getDoc(doc(as.owner, "catalog/course"))), false);
  });
});
