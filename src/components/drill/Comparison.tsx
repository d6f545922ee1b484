import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Clip } from "@/components/audio/lineClips";
import { PlayButton } from "@/components/audio/PlayButton";
import { SlowChip } from "@/components/audio/SlowChip";
import { SoundWave } from "@/components/audio/SoundWave";
import { Card, Text } from "@/components/ui";
import { space, type ColorName } from "@/theme";

type Recording = Omit<Clip, "spans">;
type Props = {
  coachName: string;
  coach: Recording;
  own: Recording | undefined;
  /** A newer take is being scored, and has replaced the file of `own`. */
  isReplaced: boolean;
};

/** The coach's recording, and the learner's beneath it. */
export function Comparison({ coachName, coach, own, isReplaced }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Voice
        name={coachName}
        label={t("lesson.hear", { name: coachName })}
        color="meter"
        {...coach}
      >
        {!own && <SlowChip sound={coach.sound} />}
      </Voice>
      {own && (
        <Voice
          name={t("drill.you")}
          label={t("drill.hearYourself")}
          color="ink"
          disabled={isReplaced}
          {...own}
        />
      )}
    </Card>
  );
}

type VoiceProps = Recording & {
  name: string;
  label: string;
  color: ColorName;
  disabled?: boolean;
  children?: ReactNode;
};

function Voice({ name, label, disabled, children, ...wave }: VoiceProps) {
  return (
    <View style={styles.voice}>
      <PlayButton sound={wave.sound} label={label} size={44} disabled={disabled} />
      <Text variant="small" color="muted" style={styles.name}>
        {name}
      </Text>
      <SoundWave {...wave} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: 2 },
  voice: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { minWidth: 46 },
});
