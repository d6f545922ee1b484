import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { castMember } from "@/components/art/person";
import { Button, Icon, ListCard, Row, Screen, Text, TopBar } from "@/components/ui";
import { useStoryOrder } from "@/hooks/useCourse";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import { useEased } from "@/hooks/useEased";
import { withoutEmphasis } from "@/rules/emphasis";
import { isLevelAbove } from "@/rules/level";
import { haptics } from "@/services/haptics";
import { selectUnitSummaries } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectLevel } from "@/state/learner/selectors";
import { radius, space, Theme, useColors } from "@/theme";

const MEDAL = 140;

export function LevelUpScreen() {
  const { t } = useTranslation();
  const { cue } = useColors();
  const scale = useEased(1, 0.3);
  const { moveOnTo } = useCourseNavigation();
  const level = useAppSelector(selectLevel);
  const units = useAppSelector(selectUnitSummaries);
  const behind = units.filter((unit) => isLevelAbove(level, unit.level));
  const first = units.find((unit) => unit.level === level);

  useEffect(() => haptics.pass(), []);

  return (
    <Theme stage storyOrder={useStoryOrder(first?.story_id)}>
      <Screen
        header={<TopBar exit="close" />}
        footer={
          <Button
            tone="cue"
            label={t("perform.levelUp.start", { level })}
            onPress={() => moveOnTo(first?.id)}
          />
        }
      >
        <View style={styles.podium}>
          <Avatar person={castMember("elena")} mood="cute" size={68} />
          <Animated.View style={[styles.medal, { backgroundColor: cue, transform: [{ scale }] }]}>
            <Text variant="hero" color="onCue">
              {level}
            </Text>
          </Animated.View>
          <Avatar person={castMember("marco")} size={68} facingLeft />
        </View>
        <Text variant="display" role="heading" centered>
          {t("perform.levelUp.title", { level })}
        </Text>
        <Text variant="lead" centered>
          {t("perform.levelUp.message", { count: behind.length })}
        </Text>
        <ListCard>
          {behind.map(
            ({ id, can_do_es }) =>
              !!can_do_es && (
                <Row
                  key={id}
                  title={withoutEmphasis(can_do_es)}
                  leading={<Icon name="check" color="cue" />}
                />
              ),
          )}
        </ListCard>
      </Screen>
    </Theme>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center", gap: space.xs },
  medal: {
    width: MEDAL,
    height: MEDAL,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
