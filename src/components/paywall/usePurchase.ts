import { useState } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { useTask } from "@/hooks/useTask";
import { selectIsOnline } from "@/state/device/slice";
import { useAppDispatch, useAppSelector, useServices } from "@/state/hooks";
import { selectEarlierPurchase } from "@/state/purchases/selectors";
import { buyCourse, restorePurchase, type PurchaseOutcome } from "@/state/purchases/thunks";

const DEALS = { buy: buyCourse, restore: restorePurchase };
type Deal = keyof typeof DEALS;

export type Purchase = ReturnType<typeof usePurchase>;

export function usePurchase() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const earlier = useAppSelector(selectEarlierPurchase);
  const [latest, setLatest] = useState<{ deal: Deal; outcome?: PurchaseOutcome }>();
  const price = useLoaded(async () => (isOnline ? billing?.getPrice() : undefined), isOnline);
  const { run, isBusy } = useTask(async (deal: Deal) => {
    setLatest({ deal });
    const outcome = await dispatch(DEALS[deal]());
    // An unconfirmed payment is settled in the background, and `earlier` follows it.
    if (outcome !== "unconfirmed") setLatest({ deal, outcome });
  });

  const obstacle: PurchaseOutcome | null = !billing ? "unavailable" : !isOnline ? "offline" : null;
  return {
    price,
    run,
    busyWith: isBusy ? latest?.deal : undefined,
    news: isBusy ? null : (obstacle ?? latest?.outcome ?? earlier),
    // While a payment waits for its check, another would be paying twice.
    canBuy: !obstacle && !!price.value && (isBusy || earlier !== "unconfirmed"),
    canRestore: !obstacle,
  };
}
