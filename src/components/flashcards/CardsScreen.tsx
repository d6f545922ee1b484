import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { ProgressBar, Screen, Text, TopBar } from "@/components/ui";
import { space } from "@/theme";

import { CardActions } from "./CardActions";
import { FlipCard } from "./FlipCard";
import { NoCardsDue } from "./NoCardsDue";
import { useReview } from "./useReview";

export function CardsScreen() {
  const { t } = useTranslation();
  const { card, isFlipped, ratings, total, flip, rate } = useReview();
  if (!card) return <NoCardsDue ratings={ratings} />;
  const count = (
    <Text variant="small" color="muted" style={styles.count}>
      {ratings.length + 1}/{total}
    </Text>
  );
  return (
    <Screen
      header={<TopBar exit="back" title={t("cards.title")} actions={count} />}
      footer={
        <>
          <PlaybackNotice />
          <CardActions
            key={`${card.id} ${isFlipped}`}
            card={card}
            isFlipped={isFlipped}
            onFlip={flip}
            onRate={rate}
          />
        </>
      }
    >
      <ProgressBar label={t("cards.progress")} percent={(100 * ratings.length) / total} />
      <FlipCard key={card.id} card={card} isFlipped={isFlipped} onFlip={flip} />
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { marginRight: space.md } });
