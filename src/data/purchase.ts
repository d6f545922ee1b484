import { z } from "zod";

/** `token` is the App Store's signed transaction or Google Play's purchase token. */
export const receiptSchema = z.object({
  store: z.string().max(20),
  token: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseVerdictSchema = z.object({
  verdict: z.enum(["active", "pending", "refunded", "other_account", "invalid"]),
});
export type PurchaseVerdict = z.infer<typeof purchaseVerdictSchema>["verdict"];
