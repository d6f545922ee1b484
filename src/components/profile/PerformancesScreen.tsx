import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { IconBadge, ListCard, Loading, Message, Screen, TopBar } from "@/components/ui";
import type { Performance } from "@/data/learner";
import { usePlayer } from "@/hooks/usePlayer";
import { useAppSelector } from "@/state/hooks";
import { selectHasLibrary } from "@/state/learner/selectors";
import { selectPerformances } from "@/state/performances/selectors";
import { space } from "@/theme";

import { PerformanceRow } from "./PerformanceRow";

const renderPerformance = ({ item }: { item: Performance }) => (
  <ListCard>
    <PerformanceRow performance={item} />
  </ListCard>
);

export function PerformancesScreen() {
  const { t } = useTranslation();
  const hasLibrary = useAppSelector(selectHasLibrary);
  const performances = useAppSelector(selectPerformances);
  const hasPlaybackFailed = usePlayer().retry !== null;
  const empty = (
    <Message
      picture={<IconBadge icon="masks-theater" size={96} />}
      title={t("profile.performances.none")}
      message={t("profile.performances.noneDetail")}
    />
  );
  return (
    <Screen
      fixed
      header={<TopBar exit="back" title={t("profile.performances.title")} />}
      footer={hasPlaybackFailed && <PlaybackNotice />}
    >
      <FlatList
        data={performances}
        renderItem={renderPerformance}
        windowSize={5}
        ListEmptyComponent={hasLibrary ? empty : <Loading heights={[80, 80, 80]} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.sm },
});
