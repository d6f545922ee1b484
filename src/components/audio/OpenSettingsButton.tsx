import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button } from "@/components/ui";

export function OpenSettingsButton() {
  const { t } = useTranslation();
  return <Button label={t("audio.needed.openSettings")} onPress={() => Linking.openSettings()} />;
}
