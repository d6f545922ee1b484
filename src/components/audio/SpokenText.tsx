import type { ComponentProps } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { Text } from "@/components/ui";
import type { Span } from "@/data/basics";
import { useSpokenIndex } from "@/hooks/usePlayer";
import { writtenWords } from "@/rules/writtenWords";
import type { Sound } from "@/services/player/sound";
import { space, useColors, useLook } from "@/theme";

type Props = Omit<ComponentProps<typeof Text>, "children"> & {
  text: string;
  sound: Sound;
  /** Where each written word lies in the sound's file. */
  spans: Span[];
};

/** An English line that lights each word as it is said. */
export function SpokenText({ text, sound, spans, ...rest }: Props) {
  const { cue, onCue } = useColors();
  const lit = useLook().isStage ? { color: cue } : { backgroundColor: cue, color: onCue };
  const index = useSpokenIndex(sound, spans);
  const word = index === null ? undefined : writtenWords(text)[index];
  return (
    <Text english {...rest}>
      {text.slice(0, word?.start)}
      {word && (
        <>
          <NativeText style={[styles.lit, lit]}>{word.text}</NativeText>
          {text.slice(word.end)}
        </>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ lit: { borderRadius: space.xs } });
