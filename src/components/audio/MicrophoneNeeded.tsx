import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { castMember } from "@/components/art/person";
import { Announced, IconBadge, Message } from "@/components/ui";
import type { Coach } from "@/data/unit";

/** Fills a screen whose microphone is denied. `OpenSettingsButton` goes in its footer. */
export function MicrophoneNeeded({ coach }: { coach: Coach }) {
  const { t } = useTranslation();
  const message = t("audio.needed.message");
  const picture = (
    <View>
      <Avatar person={castMember(coach)} mood="calm" size={168} />
      <View style={styles.badge}>
        <IconBadge icon="microphone-slash" tone="cue" size={60} />
      </View>
    </View>
  );
  return (
    <Announced message={message} urgent style={styles.fill}>
      <Message picture={picture} title={t("audio.needed.title")} message={message} />
    </Announced>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  badge: { position: "absolute", right: -8, bottom: 4 },
});
