import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, EvenRow, Text, Touchable } from "@/components/ui";
import { useTone } from "@/components/ui/tones";
import { useHasLasted } from "@/hooks/useHasLasted";
import type { Card } from "@/rules/cards";
import { intervalsOf, RATINGS, type Rating } from "@/rules/cardSchedule";
import { radius, size, space } from "@/theme";

/** The buttons take each other's place, and a double tap must not land on the new ones. */
const DOUBLE_TAP_MS = 300;

type Props = {
  card: Card;
  isFlipped: boolean;
  onFlip: () => void;
  onRate: (rating: Rating) => void;
};

export function CardActions({ card, isFlipped, onFlip, onRate }: Props) {
  const { t } = useTranslation();
  const hasSettled = useHasLasted(true, DOUBLE_TAP_MS);
  const intervals = intervalsOf(card.schedule);
  return (
    <View style={!hasSettled && styles.untouchable}>
      {isFlipped ? (
        <EvenRow>
          {RATINGS.map((rating) => (
            <RatingButton key={rating} rating={rating} days={intervals[rating]} onRate={onRate} />
          ))}
        </EvenRow>
      ) : (
        <Button label={t("cards.flip")} onPress={onFlip} style={styles.action} />
      )}
    </View>
  );
}

type RatingProps = Pick<Props, "onRate"> & { rating: Rating; days: number };

function RatingButton({ rating, days, onRate }: RatingProps) {
  const { t } = useTranslation();
  const { fill, ink } = useTone(rating === "good" ? "primary" : "soft");
  return (
    <Touchable onPress={() => onRate(rating)} style={[styles.action, styles.rating, fill]}>
      <Text variant="label" color={ink} centered>
        {t(`cards.rating.${rating}`)}
      </Text>
      <Text variant="small" color={ink} centered>
        {t("cards.interval", { count: days })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  action: { minHeight: size.button + space.sm },
  rating: { justifyContent: "center", paddingVertical: space.xs, borderRadius: radius.card },
});
