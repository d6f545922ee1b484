import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

import { receiptSchema, type Receipt } from "@/data/purchase";
import type { Billing, PaymentOutcome } from "@/services/billing";

export type PaymentStatus = PaymentOutcome["status"];

export const TEST_PRICE = "US$ 9.99";

const RECEIPTS_KEY = "test-store-receipts";

function newReceipt(accountToken: string): Receipt {
  const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const token = JSON.stringify({ transaction_id: transactionId, account_token: accountToken });
  return { store: "test", token };
}

/** A store that charges nothing. `ask` decides how each payment ends. */
export function createTestBilling(
  ask: () => Promise<PaymentStatus>,
  storage: Pick<AsyncStorageStatic, "getItem" | "setItem">,
): Billing {
  const restore = async () =>
    receiptSchema.array().parse(JSON.parse((await storage.getItem(RECEIPTS_KEY)) ?? "[]"));

  return {
    getPrice: async () => TEST_PRICE,
    async buy(accountToken) {
      const status = await ask();
      if (status !== "paid") return { status };
      const receipt = newReceipt(accountToken);
      await storage.setItem(RECEIPTS_KEY, JSON.stringify([...(await restore()), receipt]));
      return { status, receipt };
    },
    restore,
  };
}
