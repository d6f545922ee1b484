import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import type { Verdict } from "@/rules/answers";
import { shuffled } from "@/rules/exerciseQueue";
import { radius, size, space, useColors } from "@/theme";

const LOOKS = {
  open: { fill: "card", edge: "track", icon: null },
  chosen: { fill: "tint", edge: "meter", icon: "circle-dot" },
  right: { fill: "rightTint", edge: "right", icon: "circle-check" },
  wrong: { fill: "wrongTint", edge: "wrong", icon: "circle-xmark" },
} as const;

type Props = {
  choices: string[];
  answer: string;
  english: boolean;
  given: string;
  verdict: Verdict | null;
  onChange: (given: string) => void;
};

export function Choices({ choices, answer, english, given, verdict, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [order] = useState(() => shuffled(choices));

  function lookOf(choice: string) {
    if (verdict && choice === answer) return LOOKS.right;
    if (choice !== given) return LOOKS.open;
    return verdict ? LOOKS.wrong : LOOKS.chosen;
  }

  return (
    <View role="radiogroup" aria-label={t("exercises.answer")} style={styles.choices}>
      {order.map((choice, index) => {
        const { fill, edge, icon } = lookOf(choice);
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={choice === given}
            disabled={verdict !== null}
            onPress={() => onChange(choice)}
            style={[styles.choice, { backgroundColor: colors[fill], borderColor: colors[edge] }]}
          >
            <Text variant="lead" english={english} style={styles.text}>
              {choice}
            </Text>
            <View style={styles.mark}>{icon && <Icon name={icon} color={edge} />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  mark: { width: space.xl },
});
