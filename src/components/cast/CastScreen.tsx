import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyMap } from "@/components/course-map/EmptyMap";
import { Screen, Text, TopBar } from "@/components/ui";
import { selectMetCharacterIds } from "@/state/course/cast";
import { selectCatalog, selectUnitSummaries } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { space, useIsCramped } from "@/theme";

import { CastTile, StrangerTile } from "./CastTile";

export function CastScreen() {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const units = useAppSelector(selectUnitSummaries);
  const met = useAppSelector(selectMetCharacterIds);
  const cast = (useAppSelector(selectCatalog)?.characters ?? [])
    .map((character) => ({
      character,
      debut: units.findIndex((unit) => unit.character_ids.includes(character.id)) + 1,
    }))
    .filter(({ debut }) => debut > 0)
    .sort((a, b) => a.debut - b.debut);
  return (
    <Screen inTabs header={<TopBar title={t("common.tabs.cast")} />}>
      {cast.length === 0 ? (
        <EmptyMap />
      ) : (
        <Text color="muted">
          {met.size > 0
            ? t("cast.intro", { met: met.size, total: cast.length })
            : t("cast.nobodyYet")}
        </Text>
      )}
      <View style={styles.grid}>
        {cast.map(({ character, debut }) => (
          <View key={character.id} style={[styles.cell, isCramped && styles.wide]}>
            {met.has(character.id) ? (
              <CastTile character={character} />
            ) : (
              <StrangerTile character={character} debut={debut} />
            )}
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.md / 2 },
  cell: { width: "50%", padding: space.md / 2 },
  wide: { width: "100%" },
});
