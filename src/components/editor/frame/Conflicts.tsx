import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Announced, Card, Chip, Text } from "@/components/ui";
import type { Address, Conflict } from "@/data/material";
import { holdersOf, mySide } from "@/rules/editing/conflicts";
import type { Fields } from "@/rules/editing/shape";
import { settleConflict } from "@/state/editor/edits";
import { selectCopy } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { space } from "@/theme";

import { isFieldName } from "../form/fieldNames";

import { ConflictValue } from "./ConflictValue";

/** Both versions of each field that two windows changed, for the editor to choose from. */
export function Conflicts({ address }: { address: Address }) {
  const dispatch = useAppDispatch();
  const copy = useAppSelector((state) => selectCopy(state, address));
  return copy?.conflicts.map((conflict, index) => (
    <ConflictCard
      key={index}
      record={copy.current}
      conflict={conflict}
      onChoose={(side) => dispatch(settleConflict(address, conflict, side))}
    />
  ));
}

type Props = { record: Fields; conflict: Conflict; onChoose: (side: "mine" | "theirs") => void };

function ConflictCard({ record, conflict, onChoose }: Props) {
  const { t } = useTranslation();
  const sides = { mine: mySide(record, conflict), theirs: conflict.theirs };
  const [, line, part] = holdersOf(record, conflict.path) ?? [];
  const field = Object.keys(conflict.theirs).find(isFieldName) ?? "photo_url";
  const place = [
    conflict.path[0] === "lines" && t("editor.line.title", { number: Number(line?.order) }),
    part?.text,
    t(`editor.field.${field}`),
  ];
  return (
    <Card color="cueTint">
      <Announced message={t("editor.conflict.title")} urgent>
        <Text variant="strong">{t("editor.conflict.title")}</Text>
        <Text variant="small">{place.filter(Boolean).join(" · ")}</Text>
      </Announced>
      {(["mine", "theirs"] as const).map((side) => (
        <Card key={side} role="group" aria-label={t(`editor.conflict.${side}`)} style={styles.side}>
          <View style={styles.texts}>
            <Text variant="small" color="muted">
              {t(`editor.conflict.${side}`)}
            </Text>
            <ConflictValue field={field} fields={sides[side]} />
          </View>
          <Chip icon="check" label={t("editor.conflict.choose")} onPress={() => onChoose(side)} />
        </Card>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", padding: space.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
