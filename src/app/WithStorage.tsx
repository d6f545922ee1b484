import { reloadAppAsync } from "expo";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconBadge, Message } from "@/components/ui";
import { selectIsStorageUnreadable } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { space, useColors } from "@/theme";

/** Says why the app cannot start, in place of a splash screen that never ends. */
export function WithStorage({ children }: { children: ReactNode }) {
  return useAppSelector(selectIsStorageUnreadable) ? <Unreadable /> : children;
}

function Unreadable() {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);
  return (
    <View style={[styles.page, { backgroundColor: useColors().page }]}>
      <Message
        picture={<IconBadge icon="triangle-exclamation" size={96} />}
        title={t("common.noStorage.title")}
        message={t("common.noStorage.message")}
      >
        <Button label={t("common.retry")} onPress={() => reloadAppAsync()} />
      </Message>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: space.lg } });
