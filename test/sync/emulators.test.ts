import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";

import fc from "fast-check";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { setLogLevel } from "firebase/firestore/lite";

import { learnerRecordSchema } from "@/data/records";
import { review } from "@/rules/cardSchedule";
import { newUser } from "@/rules/learner";
import { emptyProgress } from "@/rules/mastery";
import { createBackend } from "@/services/firebase/backend";
import { choosePlacement } from "@/state/learner/thunks";
import { deleteAccount } from "@/state/session/deletion";
import { selectIsEditor, selectIsEntitled } from "@/state/session/selectors";

import { admin, newClient, newLogin, signedOutClient } from "../support/emulators";
import { HISTORY_SEED, histories, playHistory } from "./support/history";
import { entitlementOf, signedInPhone } from "./support/learner";
import { createWorld } from "./support/world";

// The SDK prints every failed request in full, and these tests make many fail.
setLogLevel("silent");

const server = {
  connect: () => createBackend(signedOutClient()),
  async newLogin() {
    const login = newLogin();
    return { ...login, uid: (await admin.auth.createUser(login)).uid };
  },
  async recordsOf(uid: string, kind: string) {
    const user = admin.db.doc(`users/${uid}`);
    const docs = kind === "users" ? [await user.get()] : (await user.collection(kind).get()).docs;
    return docs.map(
      (doc) => learnerRecordSchema.parse({ kind, id: doc.id, data: doc.data() }).data,
    );
  },
};
const world = createWorld(server, setTimeout);

/** Histories delete no account, and asking would start a function's process for each phone. */
const historyWorld = createWorld(
  { ...server, connect: () => ({ ...server.connect(), accountExists: async () => true }) },
  setTimeout,
);

const cardOf = (user_id: string, id: string) =>
  review({ id, user_id, word_id: "word" }, null, "good", new Date());

for (const [index, history] of fc.sample(histories, { seed: HISTORY_SEED, numRuns: 3 }).entries()) {
  test(`history ${index + 1} holds against Auth, Firestore and its rules`, () =>
    playHistory(historyWorld, history));
}

test("a change sent twice is written once", async () => {
  const client = await newClient();
  const remote = createBackend(client).remoteFor(client.uid);
  const change = { kind: "cards", id: "card", data: cardOf(client.uid, "card") } as const;
  await remote.push([change]);
  const { records, cursor } = await remote.changes("cards", undefined);
  assert.deepEqual(records, [change]);
  await remote.push([change]);
  assert.deepEqual((await remote.changes("cards", cursor)).records, []);
});

test("a write that commits after one that was asked for later is still fetched", async () => {
  const client = await newClient();
  const { uid } = client;
  const remote = createBackend(client).remoteFor(uid);
  const push = (id: string) => remote.push([{ kind: "cards", id, data: cardOf(uid, id) }]);
  await remote.push([{ kind: "users", id: uid, data: newUser(client, new Date().toISOString()) }]);
  await push("slow");

  // The transaction's lock holds one write back between its request and its commit.
  const { pushes, first } = await admin.db.runTransaction(async (transaction) => {
    await transaction.get(admin.db.doc(`users/${uid}/cards/slow`));
    const both = [push("slow"), setTimeout(300).then(() => push("quick"))];
    await Promise.race([both[1], setTimeout(1_000)]);
    return { pushes: both, first: await remote.changes("cards", undefined) };
  });
  const written = (await Promise.all(pushes)).flat();

  const fetched = [...first.records, ...(await remote.changes("cards", first.cursor)).records];
  assert.deepEqual(
    written.map(({ id }) => fetched.findLast((record) => record.id === id)),
    written,
  );
});

test("a write that others keep overtaking is a passing failure", async (t) => {
  const client = await newClient();
  const card = cardOf(client.uid, "card");
  const { fetch } = globalThis;
  let reps = 0;
  t.mock.method(globalThis, "fetch", async (url, options) => {
    const rival = { ...card, reps: reps++, reviewed_at: new Date(0).toISOString() };
    if (url.includes(":commit")) await admin.db.doc(`users/${client.uid}/cards/card`).set(rival);
    return fetch(url, options);
  });
  const remote = createBackend(client).remoteFor(client.uid);
  await assert.rejects(remote.push([{ kind: "cards", id: "card", data: card }]), { kind: "busy" });
});

test("records that share one server time all arrive, over several pages", async () => {
  const client = await newClient();
  const batch = admin.db.batch();
  for (let n = 0; n < 520; n++) {
    const data = emptyProgress(client.uid, { id: `l${n}`, unit_id: "u" }, new Date().toISOString());
    const ref = admin.db.doc(`users/${client.uid}/progress/${data.line_id}`);
    batch.set(ref, { ...data, synced_at: FieldValue.serverTimestamp() });
  }
  await batch.commit();
  const { changes } = createBackend(client).remoteFor(client.uid);
  const first = await changes("progress", undefined);
  const second = await changes("progress", first.cursor);
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
  assert.equal(new Set([...first.records, ...second.records].map(({ id }) => id)).size, 520);
});

test("a lost network and another account's turn are passing failures; a denial is final", async (t) => {
  const client = await newClient();
  const backend = createBackend(client);
  const remote = backend.remoteFor(client.uid);
  const forged = { kind: "cards", id: "card", data: cardOf("someone-else", "card") } as const;
  await assert.rejects(remote.push([forged]), { kind: "denied" });
  await assert.rejects(backend.remoteFor("someone-else").push([forged]), { kind: "signed_out" });

  t.mock.method(globalThis, "fetch", () => Promise.reject(new TypeError("Failed to fetch")));
  const requests = [
    remote.push([forged]),
    remote.changes("cards", undefined),
    backend.accountExists(client.uid),
  ];
  await Promise.all(requests.map((request) => assert.rejects(request, { kind: "offline" })));
});

test("mistakes at sign-up and sign-in come back as problems", async () => {
  const { email, password } = await server.newLogin();
  const { accounts } = server.connect();
  assert.equal(await accounts.signUp(email, password), "email_in_use");
  assert.equal(await accounts.signUp(newLogin().email, "123"), "weak_password");
  assert.equal(await accounts.signUp("ana", password), "invalid_email");
  assert.equal(await accounts.signIn(email, "wrong password"), "wrong_credentials");
  assert.equal(await accounts.signIn(newLogin().email, password), "wrong_credentials");
  assert.equal(await accounts.resetPassword(newLogin().email, "es"), null);
});

test("a role and an entitlement from the server reach the app, which leaves them be", async (t) => {
  const login = await server.newLogin();
  const phone = await signedInPhone(world, login);
  t.after(() => phone.kill());
  const user = admin.db.doc(`users/${login.uid}`);
  const expires_at = Timestamp.fromMillis(Date.now() + 3_600_000);
  await admin.auth.setCustomUserClaims(login.uid, { role: "editor" });
  await user.update({ role: "editor" });
  await admin.db.doc(`entitlements/${login.uid}`).set({ ...entitlementOf(login.uid), expires_at });

  await phone.do(choosePlacement("knows_some"));
  await phone.sync();
  assert.ok(selectIsEditor(phone.state) && selectIsEntitled(phone.state));
  const { role, placement } = (await user.get()).data();
  assert.deepEqual([role, placement], ["editor", "knows_some"]);
});

test("after a deletion on one phone, the other wipes itself", async (t) => {
  const login = await server.newLogin();
  const phones = [await signedInPhone(world, login), await signedInPhone(world, login)];
  t.after(() => phones.forEach((phone) => phone.kill()));
  assert.equal(await phones[0].do(deleteAccount()), "deleted");
  await phones[1].do(choosePlacement("knows_some"));
  await phones[1].sync();

  for (const { disk } of phones)
    assert.ok(![...disk.keys, ...disk.files].join().includes(login.uid));
  assert.ok(!(await admin.db.doc(`users/${login.uid}`).get()).exists);
});
