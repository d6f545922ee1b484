import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconBadge, Message } from "@/components/ui";
import { space, useColors } from "@/theme";

/** Turns a fault in a screen into a way back, in place of a closed app. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.page, { backgroundColor: useColors().page }]}>
      <Message
        picture={<IconBadge icon="triangle-exclamation" size={96} />}
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </Message>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: space.lg } });
