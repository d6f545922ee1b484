import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Text } from "@/components/ui";
import { useCharacters } from "@/hooks/useCourse";
import { useEased } from "@/hooks/useEased";
import { size, space, useIsShort } from "@/theme";

import type { Cue } from "./track";

type Props = { characterIds: string[]; cue: Cue };

/** Everyone in the scene, with the speaker ringed, named and in their line's mood. */
export function Spotlight({ characterIds, cue: { line, isLearner } }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const characters = useCharacters(characterIds);
  const isShort = useIsShort();
  const speakerAt = characters.findIndex(({ id }) => id === line.character_id);
  const name = characters[speakerAt]?.name ?? "";
  const room = Math.min(width, size.column) - 2 * space.lg;
  const diameter = Math.min(room / characters.length, height / (isShort ? 7.5 : 5.2));
  return (
    <View
      style={[styles.spotlight, !isShort && { marginTop: diameter / 5, marginBottom: space.md }]}
    >
      <View style={styles.row}>
        {characters.map((character, index) => {
          const isSpeaking = index === speakerAt;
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
      <View style={styles.row}>
        <View style={{ flexGrow: speakerAt }} />
        <Text variant="strong" centered style={{ minWidth: diameter }}>
          {isLearner ? t("dialogue.youAs", { name }) : name}
        </Text>
        <View style={{ flexGrow: characters.length - 1 - speakerAt }} />
      </View>
    </View>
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
  spotlight: { alignSelf: "center", gap: space.xs },
  row: { flexDirection: "row", justifyContent: "center" },
});
