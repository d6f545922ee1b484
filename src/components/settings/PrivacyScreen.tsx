import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Screen, Text, TopBar } from "@/components/ui";
import { useServices } from "@/state/hooks";

import { Topic } from "./Topic";

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const topics = [
    ["account", "user"],
    ["takes", "microphone"],
    [mediaStore ? "uploads" : "noUploads", "masks-theater"],
    ["purchases", "credit-card"],
    ["device", "mobile-screen"],
    ["deletion", "trash"],
  ] as const;
  // A visitor who came by a link has no screen behind this one.
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.popTo("Welcome"));
  return (
    <Screen header={<TopBar exit="back" onExit={leave} title={t("settings.privacy.title")} />}>
      <Text variant="lead">{t("settings.privacy.intro")}</Text>
      {topics.map(([topic, icon]) => (
        <Topic
          key={topic}
          icon={icon}
          title={t(`settings.privacy.${topic}.title`)}
          text={t(`settings.privacy.${topic}.text`)}
        />
      ))}
    </Screen>
  );
}
