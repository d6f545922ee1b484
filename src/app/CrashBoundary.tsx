import { hide as hideSplash } from "expo-splash-screen";
import { Component, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button, IconBadge, Message } from "@/components/ui";
import { size, space, useColors } from "@/theme";

/** Turns a fault in a screen into a way back, in place of a closed app. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  startAgain = () => {
    // A browser would otherwise open the very screen that failed.
    if (Platform.OS === "web") history.replaceState(null, "", "/");
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? (
      <Crashed cause="crash" onRetry={this.startAgain} />
    ) : (
      this.props.children
    );
  }
}

type CrashedProps = { cause: "crash" | "noStorage"; onRetry: () => void };

export function Crashed({ cause, onRetry }: CrashedProps) {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: useColors().page }]}>
      <View role="main" style={styles.column}>
        <Message
          picture={<IconBadge icon="triangle-exclamation" size={96} />}
          title={t(`common.${cause}.title`)}
          message={t(`common.${cause}.message`)}
        />
        <Button label={t("common.retry")} onPress={onRetry} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: size.column, padding: space.lg },
});
