import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { WaitingNotice } from "@/components/downloads/WaitingNotice";
import { Screen } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { chaptersOf, type Chapter } from "@/rules/chapters";
import { selectCatalog } from "@/state/course/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { sendOutbox } from "@/state/sync/thunks";
import { space } from "@/theme";

import { ChapterCard } from "./ChapterCard";
import { ContinueCard } from "./ContinueCard";
import { EmptyMap } from "./EmptyMap";
import { MapBar } from "./MapBar";
import { NotYetSheet } from "./NotYetSheet";
import { usePreloadedScreens } from "./usePreloadedScreens";

export function CourseMapScreen() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => dispatch(sendOutbox()), [dispatch]));
  usePreloadedScreens();
  const catalog = useAppSelector(selectCatalog);
  const chapters = useMemo(() => (catalog ? chaptersOf(catalog) : []), [catalog]);
  const [blocker, setBlocker] = useState<UnitSummary | null>(null);
  const renderChapter = useCallback(
    ({ item }: { item: Chapter }) => <ChapterCard chapter={item} onBlocked={setBlocker} />,
    [],
  );
  return (
    <Screen fixed inTabs header={<MapBar />}>
      <FlatList
        tabIndex={0}
        data={chapters}
        renderItem={renderChapter}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={3}
        ListHeaderComponent={chapters.length > 0 ? MapHeader : null}
        ListEmptyComponent={<EmptyMap />}
        contentContainerStyle={styles.list}
      />
      {blocker && <NotYetSheet blocker={blocker} onClose={() => setBlocker(null)} />}
    </Screen>
  );
}

function MapHeader() {
  return (
    <View style={styles.header}>
      <WaitingNotice />
      <ContinueCard />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  list: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, gap: space.md },
});
