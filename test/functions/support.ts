import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { doc, getDoc, serverTimestamp, setDoc, setLogLevel } from "firebase/firestore/lite";

import { KINDS } from "@/data/material";
import { accountTokenOf } from "@/rules/accountToken";

import { assignRole } from "../../functions/src/accounts/roles";
import {
  courseWithout,
  inCourseTransaction,
  readCourse,
  removeUnit,
  writeCourse,
} from "../../functions/src/course/publishedCourse";
import { aDraft, castOf } from "../support/drafts";
import { admin, functionUrl, newClient } from "../support/emulators";

// The SDK prints each refused request in full, and these tests ask for many.
setLogLevel("silent");

const PREFIX = "function-test-";

export const newId = () => PREFIX + randomUUID().slice(0, 8);

export const failsWith = (code, call) => assert.rejects(call, { code: `functions/${code}` });

export const read = async (client, path) => (await getDoc(doc(client.firestore, path))).data();

export async function newEditor() {
  const editor = await newClient();
  await assignRole(await admin.auth.getUser(editor.uid), "editor");
  await editor.auth.currentUser.getIdToken(true);
  return editor;
}

export const save = (editor, kind, record) =>
  setDoc(doc(editor.firestore, kind, record.id), {
    ...record,
    v: 1,
    owner_id: editor.uid,
    synced_at: serverTimestamp(),
  });

/** Saves a draft with its story and characters, as the editor's screens do. */
export async function saveDraft(editor, changes = {}) {
  const draft = aDraft(changes.id ?? newId(), changes);
  for (const [kind, records] of Object.entries({ ...castOf(draft.id), drafts: [draft] })) {
    await Promise.all(records.map((record) => save(editor, kind, record)));
  }
  return draft;
}

export async function publish(editor, draft) {
  assert.deepEqual(await editor.call("publishUnit", { unit_id: draft.id }), { problems: [] });
  return draft;
}

/** Removes all that was made under `newId`, leaving the course as other tests expect it. */
export async function removeTestMaterial() {
  const refsIn = async (name) =>
    (await admin.db.collection(name).select().get()).docs
      .map(({ ref }) => ref)
      .filter(({ id }) => id.includes(PREFIX));
  const unitIds = (await refsIn("units")).map(({ id }) => id);
  const material = (await Promise.all([...KINDS, "shipped"].map(refsIn))).flat();
  await inCourseTransaction(async (transaction) => {
    writeCourse(transaction, unitIds.reduce(courseWithout, await readCourse(transaction)));
    for (const id of unitIds) removeUnit(transaction, id);
    for (const ref of material) transaction.delete(ref);
  });
}

/** A purchase in the dev store, and the notices that the store could send about it. */
export function testPurchase(buyer) {
  const transaction_id = randomUUID();
  const token = JSON.stringify({ transaction_id, account_token: accountTokenOf(buyer.uid) });
  return {
    verifyAs: async (client) =>
      (await client.call("verifyPurchase", { store: "test", token })).verdict,
    async notify(status) {
      const response = await fetch(functionUrl("storeNotice/test"), {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ transaction_id, status }),
      });
      assert.equal(response.status, 200);
    },
  };
}

export const entitlementOf = async (uid) =>
  (await admin.db.doc(`entitlements/${uid}`).get()).get("status") ?? "none";
