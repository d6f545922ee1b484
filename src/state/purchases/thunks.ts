import { failureKindOf } from "@/data/failure";
import { purchaseVerdictSchema, type PurchaseVerdict, type Receipt } from "@/data/purchase";
import { accountTokenOf } from "@/rules/accountToken";
import { textHash } from "@/rules/textHash";
import type { Billing } from "@/services/billing";
import { selectIsOnline } from "@/state/device/slice";
import { saveOrWarn } from "@/state/device/thunks";
import { pullEntitlement } from "@/state/sync/pull";
import { accountThunk, type AppDispatch } from "@/state/thunk";

import { receiptObtained, receiptSettled } from "./slice";

export type PurchaseOutcome =
  | PurchaseVerdict
  | "cancelled"
  | "refused"
  | "offline"
  /** The app was given no Billing. */
  | "unavailable"
  | "nothing_to_restore"
  /** Paid, but the server's check was cut off. The app finishes it by itself. */
  | "unconfirmed";

const verify = (id: string, receipt: Receipt) =>
  accountThunk(async ({ dispatch, remote, local, wake }) => {
    const { verdict } = await remote.call("verifyPurchase", receipt, purchaseVerdictSchema);
    // A pending payment's receipt is kept, and checked again at each start.
    if (verdict === "pending") return verdict;
    await dispatch(pullEntitlement());
    await local.tables.remove("receipts", id);
    dispatch(receiptSettled(id));
    // Also corrects a read that began before the purchase and answers after it.
    wake("refresh");
    return verdict;
  });

const redeem = (receipt: Receipt) =>
  accountThunk(async ({ dispatch, local, wake }): Promise<PurchaseOutcome> => {
    const id = String(textHash(receipt.token));
    dispatch(receiptObtained({ id, receipt }));
    await dispatch(saveOrWarn(local.tables.set("receipts", { [id]: receipt })));
    try {
      return await dispatch(verify(id, receipt));
    } catch {
      wake("receipts");
      return "unconfirmed";
    }
  });

const atStore = (
  deal: (billing: Billing, dispatch: AppDispatch, uid: string) => Promise<PurchaseOutcome>,
) =>
  accountThunk(async ({ dispatch, getState, services, uid }): Promise<PurchaseOutcome> => {
    if (!services.billing) return "unavailable";
    if (!selectIsOnline(getState())) return "offline";
    return deal(services.billing, dispatch, uid).catch((error) =>
      failureKindOf(error) === "offline" ? "offline" : "refused",
    );
  });

export const buyCourse = () =>
  atStore(async (billing, dispatch, uid) => {
    const payment = await billing.buy(accountTokenOf(uid));
    return payment.status === "paid" ? dispatch(redeem(payment.receipt)) : payment.status;
  });

export const restorePurchase = () =>
  atStore(async (billing, dispatch) => {
    let outcome: PurchaseOutcome = "nothing_to_restore";
    for (const receipt of await billing.restore()) {
      outcome = await dispatch(redeem(receipt));
      if (outcome === "active") break;
    }
    return outcome;
  });

export const verifySavedReceipts = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const saved = Object.entries(getState().receipts);
    await Promise.all(saved.map(([id, receipt]) => dispatch(verify(id, receipt))));
  });
