import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Announced, Text } from "@/components/ui";
import { useCharacter } from "@/hooks/useCharacter";
import type { CardFace } from "@/rules/cards";
import { writtenWords } from "@/rules/writtenWords";
import { space } from "@/theme";

/** The word's meaning, and the line in which the learner met it. */
export function CardAnswer({ card: { word, line } }: { card: CardFace }) {
  const speaker = useCharacter(line.character_id);
  const { start = 0, end = 0 } = writtenWords(line.text_en)[word.position] ?? {};
  return (
    <Announced message={word.gloss_es} style={styles.answer}>
      <Text variant="title" color="meter" lang="es" centered>
        {word.gloss_es}
      </Text>
      <View style={styles.origin}>
        <Avatar person={speaker} size={44} />
        <Text english style={styles.line}>
          {line.text_en.slice(0, start)}
          <Text variant="strong">{line.text_en.slice(start, end)}</Text>
          {line.text_en.slice(end)}
        </Text>
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.xl },
  origin: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.md },
  line: { flexShrink: 1 },
});
