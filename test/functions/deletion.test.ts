import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { setTimeout } from "node:timers/promises";

import { subHours } from "date-fns";
import { deleteUser } from "firebase/auth";
import { doc, serverTimestamp, setDoc } from "firebase/firestore/lite";

import { mediaStore } from "../../dev/media/functionsMedia";
import { createDeleteAccount } from "../../functions/src/deleteAccount";
import { createSweepDeletions } from "../../functions/src/sweepDeletions";
import { countTake } from "../../functions/src/takes/allowance";
import {
  admin,
  newClient,
  signedInClient,
  signedOutClient,
  storedMedia,
} from "../support/emulators";
import { recordsOf } from "../support/learnerRecords";
import {
  failsWith,
  newEditor,
  publish,
  removeTestMaterial,
  saveDraft,
  testPurchase,
} from "./support";

const write = (client, path, record) =>
  setDoc(doc(client.firestore, path), { ...record, synced_at: serverTimestamp() }, { merge: true });

const audioOf = ({ uid }) => `users/${uid}/performances/performance.wav`;

async function withData(client) {
  const records = Object.entries(recordsOf(client.uid, client.email));
  await Promise.all(records.map(([path, record]) => write(client, path, record)));
  await storedMedia.write(audioOf(client), "audio");
  await testPurchase(client).verifyAs(client);
  await countTake(client.uid, {}, new Date());
  return client;
}

async function documentsUnder(parent) {
  const found = [];
  for (const collection of await parent.listCollections()) {
    // Unlike a query, this also finds a deleted document that still has subcollections.
    const refs = await collection.listDocuments();
    if (refs.length === 0) continue;
    found.push(
      ...(await admin.db.getAll(...refs)),
      ...(await Promise.all(refs.map(documentsUnder))).flat(),
    );
  }
  return found;
}

/** Every document and file, anywhere, that holds the account's uid or email. */
async function tracesOf({ uid, email }) {
  const documents = (await documentsUnder(admin.db)).map((one) => [one.ref.path, one.data()]);
  const files = (await Promise.all(["users", "course"].map(storedMedia.list))).flat();
  return [...documents, ...files.map(({ path }) => [path])]
    .filter((item) => [uid, email].some((mark) => JSON.stringify(item).includes(mark)))
    .map(([path]) => path);
}

const sweep = (store = mediaStore) => createSweepDeletions(store).run({});
const tombstoneOf = ({ uid }) => admin.db.doc(`deletions/${uid}`);
const ageTombstone = (client) =>
  tombstoneOf(client).set({ v: 1, closed_at: subHours(new Date(), 3) }, { merge: true });
const exists = async ({ uid }) => (await signedOutClient().call("accountExists", { uid })).exists;
const callFrom = ({ uid }, secondsSinceSignIn) => ({
  auth: { uid, token: { auth_time: Date.now() / 1000 - secondsSinceSignIn } },
});

describe("deleting an account", () => {
  after(removeTestMaterial);

  test("leaves only a tombstone, which the sweep removes once no token is left", async () => {
    const account = await withData(await newEditor());
    const unit = await publish(account, await saveDraft(account));
    const secondDevice = await signedInClient(account);
    assert.equal((await tracesOf(account)).length, 13);
    assert.equal(await exists(account), true);

    await account.call("deleteAccount");
    await assert.rejects(signedInClient(account), /user-not-found|invalid-credential/);
    for (const [path, record] of Object.entries(recordsOf(account.uid, account.email))) {
      await assert.rejects(write(secondDevice, path, record), { code: "permission-denied" });
    }
    assert.deepEqual(await tracesOf(account), [`deletions/${account.uid}`]);
    assert.equal((await admin.db.doc(`drafts/${unit.id}`).get()).get("owner_id"), null);
    assert.equal((await admin.db.doc(`units/${unit.id}`).get()).exists, true);

    await sweep();
    assert.equal((await tombstoneOf(account).get()).exists, true);
    await storedMedia.write(audioOf(account), "an upload that was still on its way");
    await ageTombstone(account);
    await sweep();
    assert.deepEqual(await tracesOf(account), []);
    assert.equal(await exists(account), false);
  });

  test("needs a recent sign-in, except to repeat one that went through", async () => {
    const account = await newClient();
    const { run } = createDeleteAccount(mediaStore);
    await failsWith("unauthenticated", signedOutClient().call("deleteAccount"));
    await assert.rejects(run(callFrom(account, 360)), {
      code: "failed-precondition",
      details: { reason: "requires-recent-login" },
    });
    assert.equal(await exists(account), true);
    await run(callFrom(account, 10));
    await run(callFrom(account, 360));
    assert.equal(await exists(account), false);
  });

  test("removes nobody else's media, whatever a record names", async () => {
    const [account, other] = await Promise.all([newClient(), newClient().then(withData)]);
    await admin.db.doc(`users/${account.uid}/performances/p`).set({ audio_url: audioOf(other) });
    await account.call("deleteAccount", { uid: other.uid });
    assert.equal(await storedMedia.exists(audioOf(other)), true);
    assert.equal(await exists(other), true);
  });

  test("is finished by the sweep after a failure, and one stuck holds up no other", async () => {
    const [stuck, cutOff] = [await withData(await newClient()), await withData(await newClient())];
    const failingStore = {
      delete: (key) =>
        key === audioOf(stuck) ? Promise.reject(new Error("down")) : mediaStore.delete(key),
    };
    await createDeleteAccount(failingStore).run(callFrom(stuck, 0));
    // The second was cut off right after its tombstone, so it can still sign in.
    await ageTombstone(stuck);
    await ageTombstone(cutOff);

    await assert.rejects(sweep(failingStore), /unfinished/);
    assert.equal(await storedMedia.exists(audioOf(stuck)), true);
    await assert.rejects(admin.auth.getUser(cutOff.uid), { code: "auth/user-not-found" });
    assert.deepEqual(await tracesOf(cutOff), [`deletions/${cutOff.uid}`]);
    await sweep();
    assert.deepEqual(await tracesOf(stuck), []);
  });

  test("follows Auth's own deleteUser too", { timeout: 120_000 }, async ({ signal }) => {
    const account = await withData(await newClient());
    await deleteUser(account.auth.currentUser);
    while (await storedMedia.exists(audioOf(account))) await setTimeout(100, null, { signal });
    assert.deepEqual(await tracesOf(account), [`deletions/${account.uid}`]);
  });
});
