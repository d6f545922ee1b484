import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui";
import { selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

export function WifiOnlyRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <SwitchRow
      title={t("downloads.wifiOnly")}
      detail={t("downloads.wifiOnlyDetail")}
      value={preferences.wifiOnly}
      onChange={(wifiOnly) => dispatch(setPreferences({ wifiOnly }))}
    />
  );
}
