import { BricolageGrotesque_800ExtraBold } from "@expo-google-fonts/bricolage-grotesque/800ExtraBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { reloadAppAsync } from "expo";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ICON_FONT } from "@/components/ui/Icon";
import { selectIsStorageUnreadable, selectPreferences } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { selectSessionStatus } from "@/state/session/selectors";
import { fonts, useColors, useLook } from "@/theme";

import { Crashed } from "./CrashBoundary";
import { linking } from "./linking";
import { RootStack } from "./RootStack";

const FONT_FILES = {
  [fonts.display]: BricolageGrotesque_800ExtraBold,
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  ...ICON_FONT,
};

export function Root() {
  const { i18n } = useTranslation();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isStarting = useAppSelector((state) => selectSessionStatus(state) === "starting");
  const isUnreadable = useAppSelector(selectIsStorageUnreadable);
  const language = useAppSelector((state) => selectPreferences(state).language);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [i18n, language]);

  // A browser swaps a font in when it arrives; a phone must have it before the first text.
  const canShowText = hasFonts || fontError || Platform.OS === "web";
  if (!canShowText) return null;
  if (isUnreadable) return <Crashed cause="noStorage" onRetry={() => reloadAppAsync()} />;
  return isStarting ? null : <Navigation />;
}

const Navigation = memo(function Navigation() {
  const { t } = useTranslation();
  const { page } = useColors();
  const { isDark } = useLook();
  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: page },
      }}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={hideSplash}
    >
      <RootStack />
    </NavigationContainer>
  );
});
