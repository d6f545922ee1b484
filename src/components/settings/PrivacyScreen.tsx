import { useTranslation } from "react-i18next";

import { Screen, Text, TopBar } from "@/components/ui";
import { useServices } from "@/state/hooks";

import { Topic } from "./Topic";

export function PrivacyScreen() {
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
  return (
    <Screen header={<TopBar exit="back" title={t("settings.privacy.title")} />}>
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
