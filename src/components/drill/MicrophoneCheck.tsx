import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { speechLevel } from "@/audio/loudness";
import type { Samples } from "@/audio/samples";
import { Button, Card, ProgressBar, Text } from "@/components/ui";
import { microphoneLevel } from "@/rules/coaching";
import { barHeight } from "@/services/recorder/level";

/** After three misses: rule the microphone out, then offer the line one word at a time. */
export function MicrophoneCheck({ take, onRebuild }: { take: Samples; onRebuild: () => void }) {
  const { t } = useTranslation();
  const [percent, level] = useMemo(
    () => [barHeight(speechLevel(take)), microphoneLevel(take)] as const,
    [take],
  );
  return (
    <Card>
      <Text variant="eyebrow" color="accent" role="heading">
        {t("drill.microphone.title")}
      </Text>
      <ProgressBar label={t("drill.microphone.level")} percent={percent} />
      <Text variant="small">{t(`drill.microphone.${level}`)}</Text>
      <Button label={t("drill.rebuild")} tone="soft" onPress={onRebuild} />
    </Card>
  );
}
