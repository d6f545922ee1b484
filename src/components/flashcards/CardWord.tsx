import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { PhoneticKey } from "@/components/line-lesson/PhoneticKey";
import { Chip, IconBadge, Text, Touchable } from "@/components/ui";
import { usePlayer } from "@/hooks/usePlayer";
import type { CardFace } from "@/rules/cards";
import { size, space } from "@/theme";

import { useWordSound } from "./useWordSound";

/** In the largest type, a longer word would not fit a small phone. */
const SHORT_WORD = 6;

type Props = { word: CardFace["word"]; isSpoken: boolean };

export function CardWord({ word, isSpoken }: Props) {
  return (
    <View style={styles.word}>
      <Text
        variant={word.text.length > SHORT_WORD ? "display" : "hero"}
        role="heading"
        english
        centered
      >
        {word.text}
      </Text>
      {!!word.phonetic && <Phonetic phonetic={word.phonetic} />}
      <View style={styles.sound}>
        <WordSound word={word} isSpoken={isSpoken} />
      </View>
    </View>
  );
}

function Phonetic({ phonetic }: { phonetic: string }) {
  const { t } = useTranslation();
  const [isExplained, setExplained] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("lesson.words.explain", { phonetic })}
        aria-expanded={isExplained}
        onPress={() => setExplained(!isExplained)}
        style={styles.phonetic}
      >
        <Text variant="lead" color="muted" centered style={styles.explained}>
          /{phonetic}/
        </Text>
      </Touchable>
      {isExplained && <PhoneticKey phonetic={phonetic} />}
    </>
  );
}

function WordSound({ word, isSpoken }: Props) {
  const { t } = useTranslation();
  const { play } = usePlayer();
  const { value: sound, failure, retry } = useWordSound(word);

  useEffect(() => {
    if (isSpoken && sound) void play(sound);
  }, [isSpoken, sound, play]);

  if (failure) {
    const label = t(failure === "offline" ? "cards.soundOffline" : "cards.soundMissing");
    return <Chip tone="quiet" icon="volume-xmark" label={label} onPress={retry} />;
  }
  if (!sound) return <IconBadge icon="volume-high" size={size.button} />;
  const label = t("cards.listen", { word: word.text });
  return <PlayButton brief sound={sound} size={size.button} label={label} />;
}

const styles = StyleSheet.create({
  word: { gap: space.xs },
  phonetic: {
    minWidth: size.target,
    maxWidth: "100%",
    minHeight: size.target,
    alignSelf: "center",
    justifyContent: "center",
  },
  explained: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
  sound: { alignItems: "center" },
});
