import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { accountTokenOf } from "@/rules/accountToken";

import production from "../../../functions/src";

test("the production entry accepts no test receipt", async () => {
  const uid = randomUUID();
  const token = JSON.stringify({ transaction_id: "1", account_token: accountTokenOf(uid) });
  const call = { auth: { uid }, data: { store: "test", token } };
  assert.deepEqual(await production.verifyPurchase.run(call), { verdict: "invalid" });
});
