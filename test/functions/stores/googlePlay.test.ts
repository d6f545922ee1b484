import assert from "node:assert/strict";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import { SignJWT } from "jose";

import { accountTokenOf } from "@/rules/accountToken";

import { createGooglePlayVerifier } from "../../../functions/src/stores/googlePlay";
import { entitlementOf } from "../support";
import { ACCESS_TOKEN, startPlayServer } from "./playServer";
import { storeFunctions } from "./storeFunctions";

const BOUGHT_AT = Date.UTC(2026, 5, 1);
const PUSH = { audience: "tu-turno-refunds", serviceAccount: "push@tuturno.test" };
const newKeys = () => generateKeyPairSync("rsa", { modulusLength: 2048 });
const google = newKeys();

async function pushToken(changes = {}, key = google.privateKey) {
  const claims = {
    iss: "https://accounts.google.com",
    aud: PUSH.audience,
    email: PUSH.serviceAccount,
    email_verified: true,
    exp: Math.floor(Date.now() / 1000) + 3600,
    ...changes,
  };
  return `Bearer ${await new SignJWT(claims).setProtectedHeader({ alg: "RS256" }).sign(key)}`;
}

function refundOf(purchaseToken, changes = {}) {
  const notification = {
    packageName: "app.tuturno",
    eventTimeMillis: String(BOUGHT_AT + 1000),
    voidedPurchaseNotification: { purchaseToken, productType: 2, refundType: 1 },
    ...changes,
  };
  return { message: { data: btoa(JSON.stringify(notification)) } };
}

describe("Google Play", () => {
  let play, verify, notify;
  before(async () => {
    play = await startPlayServer();
    const verifier = createGooglePlayVerifier({
      packageName: "app.tuturno",
      productId: "full_access",
      apiOrigin: play.origin,
      authorize: async () => new Headers({ authorization: ACCESS_TOKEN }),
      push: { ...PUSH, keys: () => google.publicKey },
    });
    ({ verify, notify } = storeFunctions(new Map([["google_play", verifier]]), "google_play"));
  });
  after(() => play.stop());

  function newSale(changes = {}) {
    const [uid, token] = [randomUUID(), `abc.AO-J1_${randomUUID()}`];
    const purchase = {
      purchaseState: 0,
      acknowledgementState: 0,
      purchaseTimeMillis: String(BOUGHT_AT),
      obfuscatedExternalAccountId: accountTokenOf(uid),
      ...changes,
    };
    play.purchases.set(token, purchase);
    return { uid, token, purchase };
  }

  test("a purchase opens the account and is acknowledged once", async () => {
    const { uid, token, purchase } = newSale();
    assert.equal(await verify(uid, token), "active");
    assert.equal(purchase.acknowledgementState, 1);
    assert.equal(await verify(uid, token), "active");
    assert.equal(await entitlementOf(uid), "active");
  });

  for (const [verdict, changes] of [
    ["pending", { purchaseState: 2 }],
    ["refunded", { purchaseState: 1 }],
    ["invalid", { productId: "stickers" }],
    ["other_account", { obfuscatedExternalAccountId: accountTokenOf("someone else") }],
  ]) {
    test(`one with ${JSON.stringify(changes)} is neither opened nor acknowledged`, async () => {
      const { uid, token, purchase } = newSale(changes);
      assert.equal(await verify(uid, token), verdict);
      assert.equal(await entitlementOf(uid), "none");
      assert.equal(purchase.acknowledgementState, 0);
    });
  }

  test("a made-up token opens nothing and stays within its place in the URL", async () => {
    const { uid, token } = newSale();
    for (const madeUp of [
      "another app's",
      "..",
      `x/../${token}`,
      `${token}?a`,
      `${token}#`,
      "\ud800",
    ]) {
      assert.equal(await verify(uid, madeUp), "invalid");
    }
    assert.deepEqual(play.strayRequests, []);
  });

  test("an outage is no verdict, and the next try finishes the purchase", async () => {
    const { uid, token, purchase } = newSale();
    for (const [method, status] of [
      ["GET", 503],
      ["GET", 403],
      ["POST", 503],
    ]) {
      play.outage = { method, status };
      await assert.rejects(verify(uid, token), /Google Play answered/);
    }
    play.outage = null;
    assert.equal(await verify(uid, token), "active");
    assert.equal(purchase.acknowledgementState, 1);
  });

  test("a refund relocks, even while the API still calls the purchase bought", async () => {
    const { uid, token } = newSale();
    await verify(uid, token);
    assert.equal(await notify(refundOf(token), await pushToken()), 200);
    assert.equal(await verify(uid, token), "refunded");
    assert.equal(await entitlementOf(uid), "refunded");
  });

  test("a cancellation found by Restore relocks without a notice", async () => {
    const { uid, token, purchase } = newSale();
    await verify(uid, token);
    purchase.purchaseState = 1;
    assert.equal(await verify(uid, token), "refunded");
    assert.equal(await entitlementOf(uid), "refunded");
  });

  test("a push from anyone else, or about anything else, changes nothing", async () => {
    const { uid, token } = newSale();
    await verify(uid, token);
    for (const authorization of [
      undefined,
      "Bearer rubbish",
      await pushToken({}, newKeys().privateKey),
      await pushToken({ iss: "https://issuer.test" }),
      await pushToken({ aud: "another-service" }),
      await pushToken({ email: "stranger@tuturno.test" }),
      await pushToken({ email_verified: false }),
      await pushToken({ exp: 1 }),
    ]) {
      assert.equal(await notify(refundOf(token), authorization), 401);
    }
    for (const changes of [
      { packageName: "app.other" },
      { voidedPurchaseNotification: undefined },
    ]) {
      assert.equal(await notify(refundOf(token, changes), await pushToken()), 200);
    }
    assert.equal(await entitlementOf(uid), "active");
  });
});
