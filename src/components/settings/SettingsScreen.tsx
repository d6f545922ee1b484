import { useTranslation } from "react-i18next";

import { WifiOnlyRow } from "@/components/downloads/WifiOnlyRow";
import { Card, ChoiceGroup, ListCard, Screen, Text, TopBar } from "@/components/ui";
import { PLACEMENTS } from "@/data/learner";
import { selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { useAppDispatch, useAppSelector, useServices } from "@/state/hooks";
import { selectPlacement } from "@/state/learner/selectors";
import { choosePlacement } from "@/state/learner/thunks";
import { selectIsEntitled } from "@/state/session/selectors";

import { LinkRow } from "./LinkRow";

/** Each in its own language, so that whoever chose the wrong one finds the way back. */
const LANGUAGE_OPTIONS = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const isEntitled = useAppSelector(selectIsEntitled);
  const plan = t(isEntitled ? "settings.plan.owned" : "settings.plan.offered");
  return (
    <Screen inTabs header={<TopBar title={t("common.tabs.settings")} />}>
      <LanguageCard />
      <PlacementCard />
      <ListCard>
        {mediaStore && <WifiOnlyRow />}
        <LinkRow to="Downloads" icon="download" title={t("downloads.title")} />
      </ListCard>
      <ListCard>
        <LinkRow to="Paywall" icon="masks-theater" title={t("settings.plan.title")} detail={plan} />
        <LinkRow to="About" icon="circle-info" title={t("settings.about.title")} />
        <LinkRow to="Privacy" icon="shield-halved" title={t("settings.privacy.title")} />
        <LinkRow to="Licences" icon="scale-balanced" title={t("settings.licences.title")} />
      </ListCard>
    </Screen>
  );
}

function LanguageCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <Card>
      <ChoiceGroup
        label={t("settings.language")}
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        onChange={(language) => dispatch(setPreferences({ language }))}
      />
      <Text variant="small" color="muted">
        {t("settings.languageDetail")}
      </Text>
    </Card>
  );
}

function PlacementCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const placement = useAppSelector(selectPlacement) ?? PLACEMENTS[0];
  return (
    <Card>
      <ChoiceGroup
        label={t("signIn.placement.title")}
        options={PLACEMENTS.map((value) => ({ value, label: t(`signIn.placement.${value}`) }))}
        value={placement}
        onChange={(chosen) => dispatch(choosePlacement(chosen))}
      />
      <Text variant="small" color="muted">
        {t(`signIn.placement.${placement}Detail`)}
      </Text>
    </Card>
  );
}
