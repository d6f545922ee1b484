import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { PlayButton } from "@/components/audio/PlayButton";
import { SpokenText } from "@/components/audio/SpokenText";
import { Card, IconButton } from "@/components/ui";
import type { Line } from "@/data/line";
import { useCharacter } from "@/hooks/useCharacter";
import { size, space, useIsCramped } from "@/theme";

type Props = {
  line: Line;
  isMine: boolean;
  takePath: string | undefined;
  onRetake: (line: Line) => void;
};

/** A line of the scene so far. The learner's own stand on the right, to hear or retake. */
export const SaidLine = memo(function SaidLine({ line, isMine, takePath, onRetake }: Props) {
  const { t } = useTranslation();
  const speaker = useCharacter(line.character_id);
  const isCramped = useIsCramped();
  const number = line.order;
  return (
    <View style={[styles.row, isMine && styles.mine]}>
      <Avatar person={speaker} mood={line.mood} size={size.target} facingLeft={isMine} />
      <View style={[styles.speech, isMine && styles.mine, isCramped && styles.wrapping]}>
        <Card color="tint" style={styles.bubble}>
          <SpokenText
            text={line.text_en}
            sound={{ key: line.character_audio_url }}
            spans={line.character_timing.words}
            variant={isMine ? "body" : "lead"}
          />
        </Card>
        {takePath && (
          <View style={styles.actions}>
            <PlayButton
              sound={{ path: takePath }}
              tone="plain"
              label={t("perform.hearTurn", { number })}
            />
            <IconButton
              icon="rotate-left"
              label={t("perform.retake", { number })}
              onPress={() => onRetake(line)}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  speech: { flex: 1, flexDirection: "row", alignItems: "center" },
  mine: { flexDirection: "row-reverse" },
  wrapping: { flexWrap: "wrap" },
  bubble: { flexShrink: 1, paddingVertical: space.md },
  actions: { flexDirection: "row" },
});
