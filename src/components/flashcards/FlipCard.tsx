import { useTranslation } from "react-i18next";
import { Animated, Pressable, StyleSheet, View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { useEased } from "@/hooks/useEased";
import type { Card as Flashcard } from "@/rules/cards";
import { radius, space, useColors } from "@/theme";

import { CardAnswer } from "./CardAnswer";
import { CardWord } from "./CardWord";

type Props = { card: Flashcard; isFlipped: boolean; onFlip: () => void };

/** Halfway through, the card is edge on, and its other side takes over unseen. */
const HALVES = [0, 0.5, 0.501, 1];

export function FlipCard({ card, isFlipped, onFlip }: Props) {
  const { t } = useTranslation();
  const { tint } = useColors();
  const turn = useEased(isFlipped ? 1 : 0);
  const opacity = turn.interpolate({ inputRange: HALVES, outputRange: [0, 0, 1, 1] });
  const rotateY = turn.interpolate({
    inputRange: HALVES,
    outputRange: ["0deg", "90deg", "-90deg", "0deg"],
  });
  return (
    // A shortcut for the thumb. Keyboards and screen readers have the button below the card.
    <Pressable accessible={false} tabIndex={-1} onPress={onFlip} style={styles.deck}>
      <View style={[styles.nextCard, { backgroundColor: tint }]} />
      <Animated.View style={[styles.fill, { transform: [{ perspective: 1200 }, { rotateY }] }]}>
        <Card style={styles.fill}>
          <Text variant="eyebrow" color="accent">
            {t(card.schedule ? "cards.review" : "cards.new")}
          </Text>
          <View style={styles.face}>
            <CardWord word={card.word} isSpoken={isFlipped} />
            <View style={styles.lowerHalf}>
              {isFlipped ? (
                <Animated.View style={{ opacity }}>
                  <CardAnswer card={card} />
                </Animated.View>
              ) : (
                <View style={styles.question}>
                  <Icon name="rotate" color="muted" />
                  <Text color="muted" centered>
                    {t("cards.question")}
                  </Text>
                </View>
              )}
            </View>
          </View>
        </Card>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, paddingBottom: 6 },
  nextCard: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    bottom: 0,
    height: 6,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  fill: { flexGrow: 1 },
  face: { flexGrow: 1, justifyContent: "center", gap: space.md },
  lowerHalf: { minHeight: 132, justifyContent: "center" },
  question: { alignItems: "center", gap: space.sm },
});
