import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Announced, Card, Chip, Text } from "@/components/ui";
import type { Line } from "@/data/line";
import { useCharacter } from "@/hooks/useCharacter";
import { selectPreferences } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { size, space } from "@/theme";

/** The learner's line, with as much of a prompt as they asked for. They can always peek. */
export const TurnCard = memo(function TurnCard({ line }: { line: Line }) {
  const { t } = useTranslation();
  const speaker = useCharacter(line.character_id);
  const chosen = useAppSelector((state) => selectPreferences(state).performPrompt);
  const [hasPeeked, setPeeked] = useState(false);
  const prompt = hasPeeked ? "english" : chosen;
  return (
    <Announced message={t("perform.yourTurn")}>
      <Card color="cue" style={styles.card}>
        <View style={styles.heading}>
          <Avatar person={speaker} mood={line.mood} size={size.target} />
          <Text variant="heading" color="onCue" role="heading">
            {t("perform.yourTurn")}
          </Text>
        </View>
        {prompt === "english" ? (
          <>
            <Text variant="display" color="onCue" english>
              {line.text_en}
            </Text>
            <Text variant="lead" color="onCue" lang="es">
              {line.text_es}
            </Text>
          </>
        ) : (
          <>
            <Text variant="title" color="onCue">
              {prompt === "spanish" ? line.text_es : t("perform.fromMemory")}
            </Text>
            <Chip icon="eye" label={t("perform.peek")} onPress={() => setPeeked(true)} />
          </>
        )}
      </Card>
    </Announced>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: "flex-start", padding: space.xl, marginTop: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
});
