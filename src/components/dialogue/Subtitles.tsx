import { View } from "react-native";

import { SpokenText } from "@/components/audio/SpokenText";
import { Text } from "@/components/ui";
import type { Sound } from "@/services/player/sound";
import { selectPreferences } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { space, useIsShort } from "@/theme";

import { StageCaption } from "./StageCaption";
import type { Cue } from "./track";

/** The hugest type fits only this much text. */
const SHORT_LINE = 40;
const ROOMY = { short: "stage", long: "display", meaning: "lead", gap: space.lg } as const;
const TIGHT = { short: "title", long: "heading", meaning: "body", gap: space.sm } as const;

export function Subtitles({ cue: { line, words }, sound }: { cue: Cue; sound: Sound }) {
  const { short, long, meaning, gap } = useIsShort() ? TIGHT : ROOMY;
  const shown = useAppSelector((state) => selectPreferences(state).subtitles);
  const variant = line.text_en.length <= SHORT_LINE ? short : long;
  return (
    <View style={{ gap }}>
      <StageCaption line={line} />
      {(shown === "both" || shown === "english") && (
        <SpokenText text={line.text_en} sound={sound} spans={words} variant={variant} centered />
      )}
      {(shown === "both" || shown === "spanish") && (
        <Text variant={shown === "both" ? meaning : "title"} lang="es" centered>
          {line.text_es}
        </Text>
      )}
    </View>
  );
}
