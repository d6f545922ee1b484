import { useTranslation } from "react-i18next";

import { PlayButton } from "@/components/audio/PlayButton";
import type { Character } from "@/data/catalog";

export function VoiceButton({ character, large }: { character: Character; large?: boolean }) {
  const { t } = useTranslation();
  if (!character.voice_sample_url) return null;
  return (
    <PlayButton
      brief
      sound={{ key: character.voice_sample_url }}
      label={t("unit.hearVoice", { name: character.name })}
      {...(large && { tone: "primary", size: 56 })}
    />
  );
}
