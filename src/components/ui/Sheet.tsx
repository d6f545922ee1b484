import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, size, space, Theme, useColors } from "@/theme";

import { Text } from "./Text";
import { useBrowserBack } from "./useBrowserBack";

type Props = {
  title: string;
  onClose: () => void;
  /** Its buttons. One of them closes it, for those who cannot tap outside. */
  footer: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet, open while it is mounted. Escape and the back button close it. */
export function Sheet(props: Props) {
  useBrowserBack(props.onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // While it fades in, a browser's modal ignores Escape and lets Tab leave it.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Theme>
        <SheetBody {...props} />
      </Theme>
    </Modal>
  );
}

function SheetBody({ title, onClose, footer, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
    >
      <View
        style={[styles.fill, styles.outside]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
        <View style={[styles.grip, { backgroundColor: colors.track }]} />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { minHeight: size.target },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { width: 40, height: 4, margin: space.md, alignSelf: "center", borderRadius: radius.round },
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.md },
  footer: { padding: space.lg, paddingTop: space.md, gap: space.sm },
});
