import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Text } from "@/components/ui";
import { useCharacters } from "@/hooks/useCourse";
import { useEased } from "@/hooks/useEased";
import { size, space } from "@/theme";

import type { Cue } from "./track";

type Props = { characterIds: string[]; cue: Cue };

/** Everyone in the scene, with the speaker ringed and in their line's mood. */
export function Spotlight({ characterIds, cue: { line, isLearner } }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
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
            <Lit key={character.id} isOn={isSpeaking}>
              <Avatar
                person={character}
                size={diameter}
                facingLeft={index >= characters.length / 2}
                {...(isSpeaking && { ring: "cue", mood: line.mood })}
              />
            </Lit>
          );
        })}
      </View>
      <Text variant="strong" centered>
        {isLearner ? t("dialogue.youAs", { name }) : name}
      </Text>
    </>
  );
}

function Lit({ isOn, children }: { isOn: boolean; children: ReactNode }) {
  const presence = useEased(isOn ? 1 : 0.62);
  return (
    <Animated.View style={{ opacity: presence, transform: [{ scale: presence }] }}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", marginTop: space.sm },
});
