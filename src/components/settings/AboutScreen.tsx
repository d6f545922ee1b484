import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { Group } from "@/components/art/Group";
import { castMember } from "@/components/art/person";
import { Hero, Screen, Text } from "@/components/ui";
import { COACHES } from "@/data/unit";

import { Topic } from "./Topic";

const TOPICS = [
  ["method", "masks-theater"],
  ["voices", "volume-high"],
  ["score", "microphone"],
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen
      hero={
        <Hero exit="back" height={200}>
          <Group people={COACHES.map(castMember)} size={170} />
        </Hero>
      }
    >
      <Text variant="display" role="heading">
        {t("common.appName")}
      </Text>
      <Text variant="lead" color="muted">
        {t("signIn.tagline")}
      </Text>
      {TOPICS.map(([topic, icon]) => (
        <Topic
          key={topic}
          icon={icon}
          title={t(`settings.about.${topic}.title`)}
          text={t(`settings.about.${topic}.text`)}
        />
      ))}
      {!!version && (
        <Text variant="small" color="muted" centered>
          {t("settings.about.version", { version })}
        </Text>
      )}
    </Screen>
  );
}
