import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { UnsecuredJWT } from "jose";

import { accountTokenOf } from "@/rules/accountToken";

import { configuredVerifiers } from "../../../functions/src/stores/configuration";
import { entitlementOf } from "../support";
import { newRoot, signerUnder } from "./certificates";
import { storeFunctions } from "./storeFunctions";

const BOUGHT_AT = Date.UTC(2022, 5, 1);
const root = newRoot();
const apple = signerUnder(root);

const SETTINGS = {
  APP_STORE_BUNDLE_ID: "app.tuturno",
  APP_STORE_PRODUCT_ID: "full_access",
  APP_STORE_ROOT_CERTIFICATE: root.base64,
};
const functionsWith = (settings) => storeFunctions(configuredVerifiers(settings), "app_store");
const { verify, notify } = functionsWith(SETTINGS);

function newSale(changes = {}) {
  const uid = randomUUID();
  const transaction = {
    transactionId: randomUUID(),
    originalTransactionId: randomUUID(),
    bundleId: "app.tuturno",
    productId: "full_access",
    environment: "Production",
    appAccountToken: accountTokenOf(uid).toUpperCase(),
    signedDate: BOUGHT_AT,
    ...changes,
  };
  const notice = async (notificationType, msLater, sign = apple, signInner = apple) => ({
    signedPayload: await sign({
      notificationType,
      signedDate: BOUGHT_AT + msLater,
      data: { signedTransactionInfo: await signInner(transaction) },
    }),
  });
  const buy = async (sign = apple) => verify(uid, await sign(transaction));
  return { uid, transaction, notice, buy };
}

const FORGERS = {
  "another root": signerUnder(newRoot()),
  "a root that only shows Apple's certificate": signerUnder({ ...newRoot(), base64: root.base64 }),
  "another key": signerUnder(root, { key: newRoot().privateKey }),
  "a leaf from another issuer": signerUnder(root, {
    leaf: { issuer: { ...newRoot(), name: "Intermediate" } },
  }),
  "a developer's leaf": signerUnder(root, { leaf: { marker: "1.2.840.113635.100.6.1.2" } }),
  "an unmarked intermediate": signerUnder(root, { intermediate: { marker: null } }),
  "an intermediate that may not issue": signerUnder(root, { intermediate: { isAuthority: false } }),
  "an expired leaf": signerUnder(root, { leaf: { years: [2020, 2021] } }),
  "an intermediate not yet valid": signerUnder(root, { intermediate: { years: [2023, 2040] } }),
  "no chain": signerUnder(root, { header: { x5c: undefined } }),
  "a chain of rubbish": signerUnder(root, { header: { x5c: ["AAAA", "AAAA", "AAAA"] } }),
  "no signature": async (payload) => new UnsecuredJWT(payload).encode(),
  "another payload's signature": async (payload) =>
    (await apple(payload)).replace(/[^.]+$/, (await apple({})).split(".")[2]),
};

for (const [name, forge] of Object.entries(FORGERS)) {
  test(`a receipt or notice with ${name} changes nothing`, async () => {
    const { uid, buy, notice } = newSale();
    assert.equal(await buy(forge), "invalid");
    assert.equal(await entitlementOf(uid), "none");
    assert.equal(await buy(), "active");
    assert.equal(await notify(await notice("REFUND", 1, forge)), 401);
    assert.equal(await notify(await notice("REFUND", 1, apple, forge)), 401);
    assert.equal(await entitlementOf(uid), "active");
  });
}

for (const [verdict, changes] of [
  ["invalid", { bundleId: "app.other" }],
  ["invalid", { productId: "stickers" }],
  ["invalid", { environment: "Sandbox" }],
  ["other_account", { appAccountToken: accountTokenOf("someone else") }],
  ["refunded", { revocationDate: BOUGHT_AT }],
]) {
  test(`a genuine receipt with ${JSON.stringify(changes)} opens nothing`, async () => {
    const { uid, buy } = newSale(changes);
    assert.equal(await buy(), verdict);
    assert.equal(await entitlementOf(uid), "none");
  });
}

test("a receipt stays good after the certificate that signed it expires", async () => {
  assert.equal(await newSale().buy(signerUnder(root, { leaf: { years: [2022, 2023] } })), "active");
});

test("a promotional code's purchase opens the first account that sends it", async () => {
  const { transaction, buy } = newSale({ appAccountToken: undefined });
  assert.equal(await buy(), "active");
  const restored = await apple({ ...transaction, transactionId: randomUUID() });
  assert.equal(await verify(randomUUID(), restored), "other_account");
});

test("of repeated and late notices, the newest signed wins", async () => {
  const { uid, buy, notice } = newSale();
  await buy();
  for (const [type, msLater, status] of [
    ["CONSUMPTION_REQUEST", 1, "active"],
    ["REFUND", 2, "refunded"],
    ["REFUND_REVERSED", 3, "active"],
    ["REFUND", 2, "active"],
    ["REVOKE", 4, "refunded"],
    ["REFUND_REVERSED", 3, "refunded"],
  ]) {
    assert.equal(await notify(await notice(type, msLater)), 200);
    assert.equal(await entitlementOf(uid), status, type);
  }
  assert.equal(await buy(), "refunded");
});

test("the settings decide what is accepted", async () => {
  const { uid, transaction } = newSale({ environment: "Sandbox" });
  const receipt = await apple(transaction);
  assert.equal(await functionsWith({}).verify(uid, receipt), "invalid");
  const inReview = functionsWith({ ...SETTINGS, APP_STORE_ACCEPT_SANDBOX: "true" });
  assert.equal(await inReview.verify(uid, receipt), "active");
  assert.throws(
    () => functionsWith({ APP_STORE_BUNDLE_ID: "app.tuturno" }),
    /APP_STORE_PRODUCT_ID/,
  );
});
