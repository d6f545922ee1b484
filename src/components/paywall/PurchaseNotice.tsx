import { useTranslation } from "react-i18next";

import { Chip, Notice, Text } from "@/components/ui";

import type { Purchase } from "./usePurchase";

const KINDS = {
  active: "success",
  pending: "waiting",
  unconfirmed: "waiting",
  offline: "waiting",
  cancelled: "info",
  unavailable: "info",
  nothing_to_restore: "info",
  refunded: "info",
  refused: "error",
  other_account: "error",
  invalid: "error",
} as const;

/** What stands above the buttons: how things went, or else the terms. */
export function PurchaseNotice({ news, price }: Pick<Purchase, "news" | "price">) {
  const { t } = useTranslation();
  const retry = price.failure && (
    <Chip tone="card" icon="rotate-right" label={t("paywall.askPrice")} onPress={price.retry} />
  );
  if (news)
    return (
      <Notice kind={KINDS[news]} message={t(`paywall.outcome.${news}`)}>
        {retry}
      </Notice>
    );
  if (price.failure)
    return (
      <Notice kind="error" message={t("paywall.noPrice")}>
        {retry}
      </Notice>
    );
  return (
    <Text variant="small" color="muted" centered>
      {t("paywall.terms")}
    </Text>
  );
}
