import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, IconButton } from "@/components/ui";
import type { Step } from "@/rules/editing/lists";

type ToggleProps = { isOn: boolean; onChange: (isOn: boolean) => void };

export function ReorderToggle({ isOn, onChange }: ToggleProps) {
  const { t } = useTranslation();
  return (
    <Chip
      tone={isOn ? "primary" : "soft"}
      icon={isOn ? "check" : "arrows-up-down"}
      label={t(isOn ? "editor.done" : "editor.reorder")}
      onPress={() => onChange(!isOn)}
    />
  );
}

type Props = { name: string; canMove: (step: Step) => boolean; onMove: (step: Step) => void };

/** Buttons, unlike dragging, work with a keyboard and a screen reader too. */
export function MoveButtons({ name, canMove, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      <IconButton
        icon="arrow-up"
        label={t("editor.moveUp", { name })}
        disabled={!canMove(-1)}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t("editor.moveDown", { name })}
        disabled={!canMove(1)}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: "row" } });
