import assert from "node:assert/strict";
import { test } from "node:test";

import { entitlementSchema } from "@/data/learner";

import { functionUrl, newClient, signedOutClient } from "../support/emulators";
import { entitlementOf, failsWith, read, testPurchase } from "./support";

async function newBuyer() {
  const buyer = await newClient();
  return { buyer, purchase: testPurchase(buyer) };
}

test("a purchase opens its buyer's account, as often as it is sent", async () => {
  const { buyer, purchase } = await newBuyer();
  assert.equal(await purchase.verifyAs(buyer), "active");
  assert.equal(await purchase.verifyAs(buyer), "active");
  assert.equal(
    entitlementSchema.parse(await read(buyer, `entitlements/${buyer.uid}`)).status,
    "active",
  );
});

test("it opens no other account, before or after its buyer sends it", async () => {
  const [{ buyer, purchase }, other] = await Promise.all([newBuyer(), newClient()]);
  await failsWith("unauthenticated", purchase.verifyAs(signedOutClient()));
  assert.equal(await purchase.verifyAs(other), "other_account");
  assert.equal(await purchase.verifyAs(buyer), "active");
  assert.equal(await purchase.verifyAs(other), "other_account");
  assert.equal(await entitlementOf(other.uid), "none");
});

test("a refund relocks, Restore does not undo it, and its reversal does", async () => {
  const { buyer, purchase } = await newBuyer();
  await purchase.verifyAs(buyer);
  await purchase.notify("refunded");
  assert.equal(await entitlementOf(buyer.uid), "refunded");
  assert.equal(await purchase.verifyAs(buyer), "refunded");
  assert.equal(await entitlementOf(buyer.uid), "refunded");
  await purchase.notify("active");
  assert.equal(await entitlementOf(buyer.uid), "active");
});

test("a refund that comes before its receipt still counts", async () => {
  const { buyer, purchase } = await newBuyer();
  await purchase.notify("refunded");
  assert.equal(await purchase.verifyAs(buyer), "refunded");
  assert.equal(await entitlementOf(buyer.uid), "none");
});

test("an old purchase's refund does not close a new one", async () => {
  const { buyer, purchase: old } = await newBuyer();
  await old.verifyAs(buyer);
  await old.notify("refunded");
  await testPurchase(buyer).verifyAs(buyer);
  await old.notify("refunded");
  assert.equal(await old.verifyAs(buyer), "refunded");
  assert.equal(await entitlementOf(buyer.uid), "active");
});

test("after a deletion, a purchase restores to one new account, unless it was refunded", async () => {
  const { buyer, purchase } = await newBuyer();
  const refunded = testPurchase(buyer);
  await purchase.verifyAs(buyer);
  await refunded.verifyAs(buyer);
  await buyer.call("deleteAccount");
  await refunded.notify("refunded");
  await failsWith("unauthenticated", purchase.verifyAs(buyer));
  assert.equal(await entitlementOf(buyer.uid), "none");

  const [next, another] = await Promise.all([newClient(), newClient()]);
  assert.equal(await refunded.verifyAs(next), "refunded");
  assert.equal(await purchase.verifyAs(next), "active");
  assert.equal(await purchase.verifyAs(another), "other_account");
});

test("malformed receipts and notices, and unknown stores, are refused", async () => {
  const buyer = await newClient();
  const verify = (store, token) => buyer.call("verifyPurchase", { store, token });
  for (const store of ["test", "app_store", "constructor"]) {
    assert.deepEqual(await verify(store, "made up"), { verdict: "invalid" });
  }
  await failsWith("invalid-argument", verify("test", "x".repeat(20_001)));

  const statusOf = async (method, store) =>
    (await fetch(functionUrl(`storeNotice/${store}`), { method })).status;
  assert.equal(await statusOf("POST", "test"), 401);
  assert.equal(await statusOf("POST", "google_play"), 404);
  assert.equal(await statusOf("GET", "test"), 405);
});
