import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Card, Text, Touchable } from "@/components/ui";
import type { Line } from "@/data/line";
import { useCharacter } from "@/hooks/useCharacter";
import { space } from "@/theme";

type Props = {
  line: Line;
  /** Whether it is the learner's voice. */
  isOwn: boolean;
  /** Replies stand on the right. */
  isReply: boolean;
  isSounding: boolean;
  onPress: () => void;
};

export function SceneTurn({ line, isOwn, isReply, isSounding, onPress }: Props) {
  const { t } = useTranslation();
  const speaker = useCharacter(line.character_id);
  return (
    <Touchable onPress={onPress} style={[styles.turn, isReply && styles.reply]}>
      <Avatar
        person={speaker}
        mood={line.mood}
        size={48}
        facingLeft={isReply}
        ring={isSounding ? "cue" : undefined}
      />
      <Card color={isSounding ? "cue" : "card"} style={styles.bubble}>
        <Text variant="eyebrow" color={isSounding ? "onCue" : "accent"}>
          {isOwn ? t("lesson.scene.youAs", { name: speaker.name }) : speaker.name}
        </Text>
        <Text variant="lead" color={isSounding ? "onCue" : "ink"} english>
          {line.text_en}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  turn: { flexDirection: "row", alignItems: "flex-end", gap: space.sm, marginRight: space.xxl },
  reply: { flexDirection: "row-reverse", marginRight: 0, marginLeft: space.xxl },
  bubble: { flexShrink: 1, gap: 0, paddingVertical: space.md },
});
