import { useTranslation } from "react-i18next";

import { Button, ChoiceGroup, Sheet } from "@/components/ui";
import { preferencesSchema } from "@/data/local";
import { selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

const CHOICES = preferencesSchema.shape.subtitles.unwrap().options;

export function SubtitlesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectPreferences(state).subtitles);
  return (
    <Sheet
      title={t("dialogue.subtitles.title")}
      onClose={onClose}
      footer={<Button label={t("dialogue.subtitles.done")} onPress={onClose} />}
    >
      <ChoiceGroup
        label={t("dialogue.subtitles.question")}
        options={CHOICES.map((value) => ({ value, label: t(`dialogue.subtitles.${value}`) }))}
        value={chosen}
        onChange={(subtitles) => dispatch(setPreferences({ subtitles }))}
      />
    </Sheet>
  );
}
