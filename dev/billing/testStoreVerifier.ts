import { z } from "zod";

import type { StoreVerifier } from "../../functions/src/stores/storeVerifier";

const receiptSchema = z.object({ transaction_id: z.string(), account_token: z.string() });

const noticeSchema = z.object({
  transaction_id: z.string(),
  status: z.enum(["refunded", "active"]),
});

/** Believes the test payment sheet's receipts, and any notice posted to storeNotice/test. */
export const testStoreVerifier: StoreVerifier = {
  async checkReceipt(token) {
    try {
      const receipt = receiptSchema.parse(JSON.parse(token));
      return {
        transactionId: receipt.transaction_id,
        accountToken: receipt.account_token,
        status: "active",
        // Older than any notice, like a receipt that was signed when it was paid.
        statedAt: new Date(0),
      };
    } catch {
      return "invalid";
    }
  },

  async checkNotice({ body }) {
    const notice = noticeSchema.safeParse(body).data;
    if (!notice) return "invalid";
    return { transactionId: notice.transaction_id, status: notice.status, statedAt: new Date() };
  },
};
