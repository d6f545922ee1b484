import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { addHours } from "date-fns";
import { collection, doc, getDoc, getDocs } from "firebase/firestore";

import { accessTo, setUpRules, SIGNED_IN, store, whoCan } from "./environment";

const readOnlyFor = (read) => ({ create: [], read, update: [], delete: [] });
const entitlement = (status, expires_at = null) => ({
  v: 1,
  user_id: "owner",
  status,
  payment_ref: "purchase",
  expires_at,
});

describe("what only the server writes", () => {
  setUpRules();

  for (const path of ["catalog/course", "catalog/dictionary", "units/free"]) {
    test(`anyone signed in reads ${path}`, async () => {
      const data = { v: 1, is_free: true, owner_id: "editor" };
      assert.deepEqual(await accessTo(path, data), readOnlyFor(SIGNED_IN));
    });
  }

  test("an entitlement is read by its owner", async () => {
    const access = await accessTo("entitlements/owner", entitlement("active"));
    assert.deepEqual(access, readOnlyFor(["owner"]));
  });

  for (const [name, held, readers] of [
    ["no entitlement", null, []],
    ["an active entitlement", entitlement("active"), ["owner"]],
    ["one that ends later", entitlement("active", addHours(new Date(), 1)), ["owner"]],
    ["one whose time has passed", entitlement("active", addHours(new Date(), -1)), []],
    ["an expired one", entitlement("expired"), []],
    ["a refunded one", entitlement("refunded"), []],
  ]) {
    test(`a paid unit is ${readers.length > 0 ? "open" : "closed"} with ${name}`, async () => {
      await store("units/paid", { v: 1, is_free: false });
      await store("entitlements/owner", held);
      assert.deepEqual(await whoCan((db) => getDoc(doc(db, "units/paid"))), readers);
      assert.deepEqual(await whoCan((db) => getDocs(collection(db, "units"))), []);
    });
  }

  test("a withdrawn unit reads as missing", async () => {
    assert.deepEqual(await whoCan((db) => getDoc(doc(db, "units/withdrawn"))), SIGNED_IN);
  });

  for (const name of [
    "purchases",
    "usage",
    "extracts",
    "shipped",
    "users/owner/other",
    "deletions",
  ]) {
    test(`no client touches ${name}`, async () => {
      const access = await accessTo(`${name}/owner`, { v: 1, user_id: "owner", is_free: true });
      assert.deepEqual(access, readOnlyFor([]));
    });
  }
});
