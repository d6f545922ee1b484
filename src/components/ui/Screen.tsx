import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space, useColors, useLook } from "@/theme";

import { useKeptFocus } from "./useKeptFocus";

type Props = {
  /** Stays at the top, usually a `TopBar`. */
  header?: ReactNode;
  /** A picture that reaches the edges and scrolls with the content, usually a `Hero`. */
  hero?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Takes the footer's place and reaches the edges; it keeps clear of the home bar itself. */
  panel?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  fixed?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function Screen({ header, hero, footer, panel, fixed, inTabs, scrollRef, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: hero ? 0 : insets.top,
    paddingBottom: inTabs || panel ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <Main style={[styles.fill, styles.column, safeArea]}>
        {header}
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            // So that a keyboard can scroll a page that holds only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            {hero}
            <View style={[styles.grow, styles.content, !!hero && styles.underHero]}>
              {children}
            </View>
          </ScrollView>
        )}
        {panel || (!!footer && <View style={styles.footer}>{footer}</View>)}
      </Main>
    </KeyboardAvoidingView>
  );
}

/** The screen in front sets the status bar and holds the keyboard's focus. */
function Main({ style, children }: ViewProps) {
  const { isDark, isStage } = useLook();
  const isInFront = useIsFocused();
  const ref = useKeptFocus(isInFront);
  return (
    <View ref={ref} role="main" style={style}>
      {isInFront && <StatusBar style={isDark || isStage ? "light" : "dark"} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  underHero: { paddingTop: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
