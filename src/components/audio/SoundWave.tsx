import { Waveform } from "@/components/ui";
import { usePosition } from "@/hooks/usePlayer";
import type { Sound } from "@/services/player/sound";
import type { ColorName } from "@/theme";

type Props = { sound: Sound; peaks: number[]; durationMs: number; color?: ColorName };

/** A waveform that fills, bar by bar, while its sound plays. */
export function SoundWave({ sound, peaks, durationMs, color }: Props) {
  const barsHeard = usePosition(sound, (ms) =>
    Math.ceil(((ms - (sound.span?.start_ms ?? 0)) / durationMs) * peaks.length),
  );
  return (
    <Waveform peaks={peaks} color={color} played={(barsHeard ?? peaks.length) / peaks.length} />
  );
}
