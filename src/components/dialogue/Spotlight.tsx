import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Avatar } from "@/components/art/Avatar";
import { Text } from "@/components/ui";
import { useCharacters } from "@/hooks/useCourse";
import { size, space } from "@/theme";

import type { Cue } from "./track";

type Props = { characterIds: string[]; cue: Cue };

/** Everyone in the scene, with the speaker ringed and in their line's mood. */
export function Spotlight({ characterIds, cue: { line, isLearner } }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const transitionDuration = useReducedMotion() ? 0 : 200;
  const characters = useCharacters(characterIds);
  const name = characters.find(({ id }) => id === line.character_id)?.name ?? "";
  const room = Math.min(width, size.column) - 2 * space.lg;
  const diameter = Math.min(room / characters.length, height / 5.2);
  return (
    <>
      <View style={styles.row}>
        {characters.map((character, index) => {
          const isSpeaking = character.id === line.character_id;
          return (
            <Animated.View
              key={character.id}
              style={{
                opacity: isSpeaking ? 1 : 0.55,
                transform: [{ scale: isSpeaking ? 1 : 0.65 }],
                transitionProperty: ["opacity", "transform"],
                transitionDuration,
              }}
            >
              <Avatar
                person={character}
                size={diameter}
                facingLeft={index >= characters.length / 2}
                {...(isSpeaking && { ring: "cue", mood: line.mood })}
              />
            </Animated.View>
          );
        })}
      </View>
      <Text variant="strong" centered>
        {isLearner ? t("dialogue.youAs", { name }) : name}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", marginTop: space.sm },
});
