import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";

import { receiptSchema, type Receipt } from "@/data/purchase";
import type { Billing, PaymentOutcome } from "@/services/billing";

interface BillingSubject {
  /** A customer who owns nothing, and whose payments end as `status`. Each call restarts the app. */
  newCustomer(status: PaymentOutcome["status"]): () => Billing;
  /** The account token that the server would find in a receipt. */
  accountTokenOf(receipt: Receipt): Promise<string>;
}

/** What the Paywall relies on. Call it inside a `describe` for each implementation. */
export function itIsABilling({ newCustomer, accountTokenOf }: BillingSubject) {
  it("words a price with its currency", async () => {
    const startApp = newCustomer("paid");
    const price = await startApp().getPrice();
    assert.match(price, /\d/);
    assert.match(price, /[^\d\s.,]/);
  });

  it("has nothing to restore before a purchase", async () => {
    const startApp = newCustomer("paid");
    assert.deepEqual(await startApp().restore(), []);
  });

  it("gives a receipt that is bound to the buyer's account", async () => {
    const startApp = newCustomer("paid");
    const accountToken = randomUUID();
    const outcome = await startApp().buy(accountToken);
    assert.equal(outcome.status, "paid");
    assert.equal(await accountTokenOf(receiptSchema.parse(outcome.receipt)), accountToken);
  });

  it("restores a purchase after a restart, as often as asked", async () => {
    const startApp = newCustomer("paid");
    const accountToken = randomUUID();
    await startApp().buy(accountToken);
    for (const billing of [startApp(), startApp()]) {
      const receipts = await billing.restore();
      assert.deepEqual(await Promise.all(receipts.map(accountTokenOf)), [accountToken]);
    }
  });

  for (const status of ["pending", "refused", "cancelled"] as const) {
    it(`reports a ${status} payment without a receipt`, async () => {
      const startApp = newCustomer(status);
      assert.deepEqual(await startApp().buy(randomUUID()), { status });
      assert.deepEqual(await startApp().restore(), []);
    });
  }
}
