import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/theme";

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors().accent} />;
}
