import { useNavigation } from "@react-navigation/native";
import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";

import { NotDownloadedNotice } from "@/components/downloads/NotDownloadedNotice";
import { BelowTheFold, IconBadge, ListCard, Row, Screen, Text } from "@/components/ui";
import type { Unit } from "@/data/unit";

import { Encore } from "./Encore";
import { LineList } from "./LineList";
import { Recap } from "./Recap";
import { Speakers } from "./Speakers";
import { UnitActions } from "./UnitActions";
import { UnitBar } from "./UnitBar";
import { UnitTitle } from "./UnitTitle";

export function UnitOverview({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<UnitBar unit={unit} />} footer={<UnitActions unit={unit} />}>
      <NotDownloadedNotice unitId={unit.id} />
      <Speakers unit={unit} />
      <UnitTitle unit={unit} />
      <ListCard>
        <Row
          title={t("unit.listen")}
          titleVariant="strong"
          leading={<IconBadge icon="play" tone="primary" />}
          trailing={
            <Text variant="small" color="muted">
              {formatDuration(unit.dialogue_times.at(-1)?.end_ms ?? 0)}
            </Text>
          }
          onPress={() => navigation.navigate("Dialogue", { unitId: unit.id })}
        />
      </ListCard>
      <Encore unit={unit} />
      <LineList unit={unit} />
      <BelowTheFold>
        <Recap unit={unit} />
      </BelowTheFold>
    </Screen>
  );
}
