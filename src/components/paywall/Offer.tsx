import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { Button, Text } from "@/components/ui";
import { space } from "@/theme";

import { Benefits } from "./Benefits";
import { PaywallFrame } from "./PaywallFrame";
import { PurchaseNotice } from "./PurchaseNotice";
import { usePurchase } from "./usePurchase";

export function Offer() {
  const { t } = useTranslation();
  const { price, news, busyWith, canBuy, canRestore, run } = usePurchase();
  const scroll = useRef<ScrollView>(null);

  // On a small phone the notice lies below the fold.
  useEffect(() => {
    if (news || price.failure) scroll.current?.scrollToEnd({ animated: false });
  }, [news, price.failure]);

  return (
    <PaywallFrame
      scrollRef={scroll}
      footer={
        <>
          <Button
            label={price.value ? t("paywall.buyFor", { price: price.value }) : t("paywall.buy")}
            disabled={!canBuy}
            busy={busyWith === "buy"}
            onPress={() => run("buy")}
          />
          <Button
            tone="soft"
            label={t("paywall.restore")}
            disabled={!canRestore}
            busy={busyWith === "restore"}
            onPress={() => run("restore")}
          />
        </>
      }
    >
      <Text variant="display" role="heading">
        {t("paywall.title")}
      </Text>
      <Benefits />
      <View style={styles.terms}>
        <PurchaseNotice news={news} price={price} />
      </View>
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({ terms: { marginTop: "auto", marginBottom: -space.md } });
