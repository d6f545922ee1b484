import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { selectResumePlace } from "@/state/course/resume";
import { selectUnitProgress } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { space } from "@/theme";

export function UnitActions({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitId = unit.id;
  const canPerform = useAppSelector((state) => selectUnitProgress(state, unitId)?.canPerform);
  const resumeAt = useAppSelector((state) => selectResumePlace(state, unitId)?.line_id);
  const lineId = resumeAt ?? unit.lines[0]?.id;
  return (
    <>
      <View style={styles.buttons}>
        <Button
          label={t("unit.learn")}
          tone={canPerform ? "soft" : "primary"}
          onPress={() => lineId && navigation.navigate("Lesson", { unitId, lineId })}
          style={styles.button}
        />
        <Button
          label={t("unit.perform")}
          icon={canPerform ? "microphone" : "lock"}
          disabled={!canPerform}
          onPress={() => navigation.navigate("Perform", { unitId })}
          style={styles.button}
        />
      </View>
      {!canPerform && (
        <Text variant="small" color="muted" style={styles.hint}>
          {t("unit.performHint")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
  hint: { textAlign: "right" },
});
