import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip, Notice } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectLateScores } from "@/state/takes/selectors";
import { dismissLateScore } from "@/state/takes/thunks";
import { floatingShadow, radius, size, space } from "@/theme";

/** Tells of pending scores as they arrive, over whatever screen is open. Good news comes as one. */
export function LateScores() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const results = useAppSelector(selectLateScores);
  const mastered = results.filter(({ outcome }) => outcome === "mastered");
  const shown = mastered.length > 0 ? mastered : results.slice(0, 1);
  if (!shown[0]) return null;
  const { outcome, text_en: line, unit_id: unitId, line_id: lineId } = shown[0];

  function dismiss() {
    for (const { line_id } of shown) void dispatch(dismissLateScore(line_id));
  }

  function openLine() {
    dismiss();
    navigation.dispatch(StackActions.push("Lesson", { unitId, lineId }));
  }

  return (
    <View style={[styles.overlay, { top }]}>
      <View style={styles.raised}>
        <Notice
          kind={outcome === "failed" ? "waiting" : "success"}
          title={t("course.lateScore.title")}
          english="quoted"
          message={t(`course.lateScore.${outcome}`, { count: shown.length, line })}
        >
          {outcome !== "mastered" && (
            <Chip tone="primary" label={t("course.lateScore.open")} onPress={openLine} />
          )}
          <Chip tone="card" label={t("common.understood")} onPress={dismiss} />
        </Notice>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    padding: space.sm,
  },
  raised: { borderRadius: radius.card, boxShadow: floatingShadow },
});
