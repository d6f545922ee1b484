import type { X509Certificate } from "node:crypto";

import { z } from "zod";

import { payloadSignedByApple } from "./appleSignature";
import type { Purchase, Statement, StoreVerifier } from "./storeVerifier";

type AppStoreSettings = {
  root: X509Certificate;
  bundleId: string;
  productId: string;
  environments: string[];
};

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
});

const noticeBodySchema = z.object({ signedPayload: z.string() });

const noticeSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const STATUS_AFTER = new Map<string, Statement["status"]>([
  ["REFUND", "refunded"],
  ["REVOKE", "refunded"],
  ["REFUND_REVERSED", "active"],
]);

/** Checks StoreKit 2 transactions and App Store Server Notifications V2 by their signatures. */
export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const open = async <T>(jws: string, schema: z.ZodType<T>) =>
    schema.safeParse(await payloadSignedByApple(jws, settings.root)).data;

  async function purchaseIn(jws: string): Promise<Purchase | "invalid" | "irrelevant"> {
    const transaction = await open(jws, transactionSchema);
    if (!transaction) return "invalid";
    const isOurs =
      transaction.bundleId === settings.bundleId &&
      transaction.productId === settings.productId &&
      settings.environments.includes(transaction.environment);
    if (!isOurs) return "irrelevant";
    return {
      // A restored purchase may get a new `transactionId`; the original one never changes.
      transactionId: `${transaction.environment}/${transaction.originalTransactionId}`,
      status: transaction.revocationDate === undefined ? "active" : "refunded",
      statedAt: new Date(transaction.signedDate),
      accountToken: transaction.appAccountToken || null,
    };
  }

  return {
    async checkReceipt(token) {
      const purchase = await purchaseIn(token);
      return purchase === "irrelevant" ? "invalid" : purchase;
    },

    async checkNotice({ body }) {
      const signed = noticeBodySchema.safeParse(body).data?.signedPayload;
      const notice = signed && (await open(signed, noticeSchema));
      if (!notice) return "invalid";
      const status = STATUS_AFTER.get(notice.notificationType);
      if (!status) return "irrelevant";
      const purchase = await purchaseIn(notice.data?.signedTransactionInfo ?? "");
      if (typeof purchase === "string") return purchase;
      return {
        transactionId: purchase.transactionId,
        status,
        statedAt: new Date(notice.signedDate),
      };
    },
  };
}
