import type { RootState } from "@/state/reducer";

/** What an earlier purchase has come to, if the course is still closed in spite of it. */
export function selectEarlierPurchase({ receipts, session }: RootState) {
  if (Object.keys(receipts).length > 0) return "unconfirmed";
  return session.grants.entitlement?.status === "refunded" ? "refunded" : null;
}
