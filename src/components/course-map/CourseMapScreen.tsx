import { useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Screen } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { chaptersOf, type Chapter } from "@/rules/chapters";
import { selectCatalog } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { space } from "@/theme";

import { ChapterCard } from "./ChapterCard";
import { ContinueCard } from "./ContinueCard";
import { EmptyMap } from "./EmptyMap";
import { MapBar } from "./MapBar";
import { NotYetSheet } from "./NotYetSheet";

export function CourseMapScreen() {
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
        data={chapters}
        renderItem={renderChapter}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={7}
        ListHeaderComponent={chapters.length > 0 ? <ContinueCard /> : null}
        ListEmptyComponent={<EmptyMap />}
        contentContainerStyle={styles.list}
      />
      {blocker && <NotYetSheet blocker={blocker} onClose={() => setBlocker(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, gap: space.md },
});
