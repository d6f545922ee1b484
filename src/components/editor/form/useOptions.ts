import { useTranslation } from "react-i18next";

import { LEVELS } from "@/data/basics";
import { MOODS } from "@/data/line";
import { COACH_NAMES, COACHES, SCENES, SETTINGS } from "@/data/unit";
import { selectStories } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

const labelled = <Value>(values: readonly Value[], labelOf: (value: Value) => string) =>
  values.map((value) => ({ value, label: labelOf(value) }));

/** What can be chosen in each field that offers a choice. */
export function useOptions() {
  const { t } = useTranslation();
  const stories = useAppSelector(selectStories);
  return {
    story_id: stories.map(({ id, title }) => ({ value: id, label: title || t("editor.untitled") })),
    level: labelled(LEVELS, (level) => level),
    setting: labelled(SETTINGS, (setting) => t(`editor.setting.${setting}`)),
    scene: labelled(SCENES, (scene) => t(`course.scene.${scene}`)),
    coach: labelled(COACHES, (coach) => COACH_NAMES[coach]),
    mood: labelled([null, ...MOODS], (mood) => t(`editor.mood.${mood ?? "none"}`)),
  };
}
