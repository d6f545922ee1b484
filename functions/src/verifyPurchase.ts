import { onCall } from "firebase-functions/https";

import { receiptSchema, type PurchaseVerdict } from "@/data/purchase";

import { dataOf, signInOf } from "./callers";
import { claimPurchase } from "./stores/ledger";
import type { StoreVerifiers } from "./stores/storeVerifier";

export const createVerifyPurchase = (verifiers: StoreVerifiers) =>
  onCall(async (call): Promise<{ verdict: PurchaseVerdict }> => {
    const { uid } = signInOf(call);
    const { store, token } = dataOf(call, receiptSchema);
    const verifier = verifiers.get(store);
    if (!verifier) return { verdict: "invalid" };

    const purchase = await verifier.checkReceipt(token);
    if (purchase === "invalid" || purchase === "pending") return { verdict: purchase };
    const verdict = await claimPurchase(uid, store, purchase);
    if (verdict === "active") await purchase.confirmDelivery?.();
    return { verdict };
  });
