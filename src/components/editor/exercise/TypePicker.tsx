import { useTranslation } from "react-i18next";

import { Button, IconBadge, Row, Sheet, type IconName } from "@/components/ui";
import { EXERCISE_TYPES, type Exercise } from "@/data/line";

import { EdgeToEdge } from "../form/layout";

const ICONS: Record<Exercise["type"], IconName> = {
  dictation: "keyboard",
  voice_identify: "ear-listen",
  grammar: "puzzle-piece",
  vocabulary: "book",
  translation: "language",
  comprehension: "circle-question",
};

type Props = { onPick: (type: Exercise["type"]) => void; onClose: () => void };

export function TypePicker({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("editor.exercise.add")}
      onClose={onClose}
      footer={<Button tone="soft" label={t("common.cancel")} onPress={onClose} />}
    >
      <EdgeToEdge>
        {EXERCISE_TYPES.map((type) => (
          <Row
            key={type}
            title={t(`editor.exercise.type.${type}`)}
            detail={t(`editor.exercise.about.${type}`)}
            leading={<IconBadge icon={ICONS[type]} size={40} />}
            onPress={() => onPick(type)}
          />
        ))}
      </EdgeToEdge>
    </Sheet>
  );
}
