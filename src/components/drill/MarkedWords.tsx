import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Clip } from "@/components/audio/lineClips";
import { Text, Touchable } from "@/components/ui";
import type { HeardWord } from "@/data/scoring";
import { useSpokenIndex } from "@/hooks/usePlayer";
import { writtenWords } from "@/rules/writtenWords";
import { radius, size, space, useColors } from "@/theme";

import { useLineVariant } from "../line-lesson/useLineVariant";
import { MARK_COLORS, WordMark } from "./WordMark";

type Props = {
  text: string;
  coach: Clip;
  heard: HeardWord[] | undefined;
  onPress: (index: number) => void;
};

/** What to say. Each word lights as the coach says it, shows how it came out, and can be tapped. */
export function MarkedWords({ text, coach, heard, onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const spoken = useSpokenIndex(coach.sound, coach.spans);
  const variant = useLineVariant(text);
  const words = writtenWords(text);
  return (
    <View role="group" aria-label={text} style={styles.words}>
      {words.map((word, index) => {
        const mark = heard?.[index]?.mark;
        const isLit = index === spoken;
        return (
          <Touchable
            key={index}
            aria-label={t(`drill.word.${mark ?? "unsaid"}`, { word: word.text })}
            onPress={() => onPress(index)}
            style={[styles.word, isLit && { backgroundColor: colors.cue }]}
          >
            <Text variant={variant} color={isLit ? "onCue" : MARK_COLORS[mark ?? "clear"]} english>
              {text.slice(index === 0 ? 0 : word.start, words[index + 1]?.start).trim()}
            </Text>
            {mark && mark !== "clear" && <WordMark mark={mark} style={styles.mark} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.xs },
  word: {
    maxWidth: "100%",
    minWidth: size.target - space.xs,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  mark: { position: "absolute", left: space.xs, right: space.xs, bottom: 0 },
});
