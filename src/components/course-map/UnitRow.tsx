import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Icon, IconBadge, Text, Touchable } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useCharacters } from "@/hooks/useCourse";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import { selectUnitAccess, selectUnitProgress } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectIsEntitled } from "@/state/session/selectors";
import { space, useIsCramped } from "@/theme";

type Props = { unit: UnitSummary; number: number; onBlocked: (blocker: UnitSummary) => void };

const AVATAR = 38;
const AVATARS_WIDTH = 66;

export function UnitRow({ unit, number, onBlocked }: Props) {
  const { t } = useTranslation();
  const { anticipateUnit, openUnit } = useCourseNavigation();
  const characters = useCharacters(unit.character_ids);
  const access = useAppSelector((state) => selectUnitAccess(state, unit.id));
  const percent = useAppSelector((state) => selectUnitProgress(state, unit.id)?.percent ?? 0);
  const isEntitled = useAppSelector(selectIsEntitled);
  const isCramped = useIsCramped();

  const isOpen = access?.kind === "open";
  const title = `${number}. ${unit.title_en}`;
  const place = t(`course.scene.${unit.scene}`);
  const detail = isEntitled
    ? place
    : `${place} · ${t(unit.is_free ? "course.free" : "course.paid")}`;
  const names = characters.map(({ name }) => name);
  const standing = isOpen ? `${percent}%` : t("course.locked");
  const avatarStep = (AVATARS_WIDTH - AVATAR) / Math.max(1, characters.length - 1);

  return (
    <Touchable
      aria-label={[title, unit.title_es, detail, ...names, standing].join(", ")}
      onPressIn={() => anticipateUnit(unit.id)}
      onPress={() => (access?.kind === "locked" ? onBlocked(access.by) : openUnit(unit.id))}
      style={styles.row}
    >
      {!isCramped && (
        <View style={styles.avatars}>
          {characters.map((character, index) => (
            <View key={character.id} style={[styles.avatar, { left: index * avatarStep }]}>
              <Avatar person={character} size={AVATAR} ring="card" />
            </View>
          ))}
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="strong" english>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {`${unit.title_es}\n${detail}`}
        </Text>
      </View>
      {!isOpen ? (
        <Icon name="lock" size={16} color="muted" />
      ) : percent === 100 ? (
        <IconBadge icon="check" tone="right" size={24} />
      ) : (
        <Text variant="label" color="accent">
          {standing}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  avatars: { width: AVATARS_WIDTH, height: AVATAR },
  avatar: { position: "absolute" },
  texts: { flex: 1 },
});
