import {
  NavigationContainer,
  NavigationIndependentTree,
  useNavigationContainerRef,
  useTheme,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { Stack, unitScreens } from "@/app/Stack";
import { Chip, Icon, Text, useBrowserBack } from "@/components/ui";
import type { Preview } from "@/state/editor/preview";
import { space, useColors } from "@/theme";

type Props = { unitId: string; preview: Preview; onClose: () => void };

/** The learner's own screens, on a store that forgets everything when it closes. */
export function PreviewWindow({ unitId, preview, onClose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : onClose());
  useBrowserBack(goBack);
  useEffect(() => () => void preview.close(), [preview]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t("editor.preview.title")}
      onRequestClose={goBack}
    >
      <View style={[styles.banner, { backgroundColor: colors.cue, paddingTop: insets.top }]}>
        <Icon name="eye" size={16} color="onCue" />
        <Text variant="label" color="onCue" style={styles.fill}>
          {t("editor.preview.title")}
        </Text>
        <Chip tone="cue" icon="xmark" label={t("editor.preview.leave")} onPress={onClose} />
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <Provider store={preview.store}>
          <NavigationIndependentTree>
            <NavigationContainer
              ref={navigation}
              theme={theme}
              documentTitle={{ enabled: false }}
              // Such as going back from the first screen.
              onUnhandledAction={onClose}
              initialState={{ routes: [{ name: "Unit", params: { unitId } }] }}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                {unitScreens}
              </Stack.Navigator>
            </NavigationContainer>
          </NavigationIndependentTree>
        </Provider>
      </SafeAreaInsetsContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingLeft: space.lg },
  fill: { flex: 1 },
});
