import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Announced, Message } from "@/components/ui";
import type { Coach } from "@/data/unit";

import { CoachPortrait } from "./CoachPortrait";

/** Fills a screen whose microphone is denied. `OpenSettingsButton` goes in its footer. */
export function MicrophoneNeeded({ coach }: { coach: Coach }) {
  const { t } = useTranslation();
  const message = t("audio.needed.message");
  const picture = <CoachPortrait coach={coach} icon="microphone-slash" tone="cue" />;
  return (
    <Announced message={message} urgent style={styles.fill}>
      <Message picture={picture} title={t("audio.needed.title")} message={message} />
    </Announced>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
