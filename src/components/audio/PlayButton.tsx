import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, type IconName } from "@/components/ui";
import { usePlayer } from "@/hooks/usePlayer";
import type { Sound } from "@/services/player/sound";

type Props = Pick<ComponentProps<typeof IconButton>, "label" | "tone" | "size" | "disabled"> & {
  sound: Sound;
  /** For a word, which is over too soon to be stopped: a second tap says it again. */
  brief?: boolean;
};

export function PlayButton({ sound, label, brief, tone = "soft", ...rest }: Props) {
  const { t } = useTranslation();
  const { play, stop, isPlaying } = usePlayer();
  const action: { icon: IconName; label: string; onPress: () => void } =
    isPlaying(sound) && !brief
      ? { icon: "stop", label: t("audio.stop", { label }), onPress: stop }
      : { icon: brief ? "volume-high" : "play", label, onPress: () => play(sound) };
  return <IconButton {...action} tone={isPlaying(sound) ? "primary" : tone} {...rest} />;
}
