import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, IconButton, Text, TopBar } from "@/components/ui";
import { selectDueCount } from "@/state/cards/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectStreak } from "@/state/learner/selectors";
import { radius, space, useColors } from "@/theme";

const MOST_SHOWN = 99;

export function MapBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const streak = useAppSelector(selectStreak);
  const due = useAppSelector(selectDueCount);
  return (
    <TopBar
      title={t("common.appName")}
      actions={
        <>
          <View accessible role="img" aria-label={t("course.streak", { count: streak })}>
            <Chip icon="fire" label={String(streak)} tone={streak > 0 ? "cue" : "disabled"} />
          </View>
          <View>
            <IconButton
              icon="clone"
              label={t("course.cards", { count: due })}
              onPress={() => navigation.navigate("Cards")}
            />
            {due > 0 && (
              <View aria-hidden style={[styles.badge, { backgroundColor: colors.main }]}>
                <Text variant="badge" color="onMain" centered numberOfLines={1}>
                  {Math.min(due, MOST_SHOWN)}
                </Text>
              </View>
            )}
          </View>
          <IconButton
            icon="circle-user"
            label={t("course.profile")}
            onPress={() => navigation.navigate("Profile")}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 2,
    left: "54%",
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    pointerEvents: "none",
  },
});
