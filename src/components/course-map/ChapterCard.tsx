import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Group } from "@/components/art/Group";
import { RadioPlayRow } from "@/components/dialogue/RadioPlayRow";
import { DownloadRow } from "@/components/downloads/DownloadRow";
import { ListCard, SectionTitle, Text } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useCharacters } from "@/hooks/useCourse";
import type { Chapter } from "@/rules/chapters";
import { selectFinishedStoryIds } from "@/state/course/cast";
import { useAppSelector } from "@/state/hooks";
import { space, Theme, useColors, useIsCramped, useLook } from "@/theme";

import { UnitRow } from "./UnitRow";

type Props = { chapter: Chapter; onBlocked: (blocker: UnitSummary) => void };

export const ChapterCard = memo(function ChapterCard({ chapter, onBlocked }: Props) {
  const { t } = useTranslation();
  const { story, level, opensLevel, firstEpisode, units } = chapter;
  const isFinished = useAppSelector((state) => selectFinishedStoryIds(state).has(story.id));
  return (
    <Theme storyOrder={story.order}>
      {opensLevel && (
        <View style={styles.level}>
          <SectionTitle>{t("course.level", { level })}</SectionTitle>
        </View>
      )}
      <ListCard>
        <StoryHeader chapter={chapter} />
        {units.map((unit, index) => (
          <UnitRow key={unit.id} unit={unit} number={firstEpisode + index} onBlocked={onBlocked} />
        ))}
        {isFinished && <RadioPlayRow storyId={story.id} />}
        <DownloadRow unitIds={units.map(({ id }) => id)} />
      </ListCard>
    </Theme>
  );
});

function StoryHeader({ chapter: { story, units } }: Pick<Props, "chapter">) {
  const { t } = useTranslation();
  const { isDark } = useLook();
  const { width } = useWindowDimensions();
  const isCramped = useIsCramped();
  const leads = useCharacters(units[0]?.character_ids ?? []).slice(0, 2);
  return (
    <View style={[styles.header, { backgroundColor: useColors().backdrop }]}>
      <View style={styles.titles}>
        <Text variant="eyebrow" color={isDark ? "ink" : "accent"}>
          {t("course.story", { number: story.order })}
        </Text>
        <Text variant="heading" role="heading" lang="es">
          {story.title}
        </Text>
      </View>
      <Group people={leads} size={Math.min(96, width / (isCramped ? 5.5 : 4))} />
    </View>
  );
}

const styles = StyleSheet.create({
  level: { marginBottom: space.md },
  header: {
    minHeight: 104,
    flexDirection: "row",
    alignItems: "flex-end",
    paddingRight: space.lg,
  },
  titles: { flex: 1, alignSelf: "stretch", gap: space.xs, padding: space.lg, paddingRight: 0 },
});
