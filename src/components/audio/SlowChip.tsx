import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { usePlayer } from "@/hooks/usePlayer";
import { SLOW_RATE, type Sound } from "@/services/player/sound";

export function SlowChip({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const { play } = usePlayer();
  return <Chip label={t("audio.slow")} onPress={() => play(sound, { rate: SLOW_RATE })} />;
}
