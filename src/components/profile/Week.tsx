import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, IconBadge, Text } from "@/components/ui";
import { noonOf } from "@/rules/days";
import { useAppSelector } from "@/state/hooks";
import { selectStreak, selectWeek } from "@/state/learner/selectors";
import { space } from "@/theme";

export function Week() {
  const { t } = useTranslation();
  const week = useAppSelector(selectWeek);
  const hasStreak = useAppSelector((state) => selectStreak(state) > 0);
  const hasPracticedToday = week.some(({ isToday, isActive }) => isToday && isActive);
  const nudge = hasStreak ? "profile.week.keep" : "profile.week.start";
  const weekdays = t("profile.week.fromSunday").split(" ");
  const nameOf = (day: string) => weekdays[noonOf(day).getDay()]!;
  return (
    <Card style={styles.card}>
      <View style={styles.days}>
        {week.map(({ day, isActive, isToday }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t(isActive ? "profile.week.active" : "profile.week.idle", {
              day: nameOf(day),
            })}
            style={styles.day}
          >
            <IconBadge
              icon={isActive || isToday ? "fire" : "minus"}
              tone={isActive ? "cue" : "disabled"}
              size={34}
            />
            <Text variant={isToday ? "label" : "small"} color={isToday ? "ink" : "muted"}>
              {nameOf(day).charAt(0).toUpperCase()}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" color="muted" centered>
        {t(hasPracticedToday ? "profile.week.done" : nudge)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm },
  days: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: space.xs },
});
