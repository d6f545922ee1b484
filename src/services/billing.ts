import type { Receipt } from "@/data/purchase";

export type PaymentOutcome =
  { status: "paid"; receipt: Receipt } | { status: "pending" | "cancelled" | "refused" };

/** The app store's billing, for the one product that opens the whole course. */
export interface Billing {
  /** The price as the store words it, with its currency. */
  getPrice(): Promise<string>;
  /** `accountToken` is Apple's `appAccountToken` and Google's `obfuscatedAccountId`. */
  buy(accountToken: string): Promise<PaymentOutcome>;
  /** The receipts that the store holds for whoever is signed in to it. */
  restore(): Promise<Receipt[]>;
}
