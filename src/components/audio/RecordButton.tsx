import formatDuration from "format-duration";
import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { Announced, IconBadge, Text, Waveform } from "@/components/ui";
import type { Recorder } from "@/hooks/useRecorder";
import { haptics } from "@/services/haptics";
import { radius, space, useColors } from "@/theme";

import { useHoldOrTap } from "./useHoldOrTap";

const DIAMETERS = { large: 104, small: 76 };

type Props = {
  recorder: Recorder;
  size?: keyof typeof DIAMETERS;
  /** What to do, shown until the hold begins. */
  hint?: string;
};

/** Keeps its place and size throughout a take, so it never moves from under the thumb. */
export function RecordButton({ recorder, size = "large", hint }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { gesture, onTap, wasTapped } = useHoldOrTap(recorder);
  const { bars, elapsedMs } = useSyncExternalStore(recorder.meter.subscribe, recorder.meter.get);
  const isRecording = recorder.phase === "recording";
  const isHeld = isRecording || recorder.phase === "opening";
  const notice = recorder.notice && t(`audio.notice.${recorder.notice}`);
  const halo = { backgroundColor: colors.cue, transform: [{ scale: 1.1 + bars.at(-1)! / 700 }] };

  useEffect(() => {
    if (isRecording) haptics.record();
  }, [isRecording]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <View style={styles.row}>
        <Waveform peaks={isRecording ? bars : []} />
        <Pressable
          role="button"
          aria-label={t(isRecording ? "audio.recordEnd" : "audio.record")}
          onPress={onTap}
          onAccessibilityTap={onTap}
          style={styles.round}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <View style={[styles.halo, styles.round, isHeld && halo]} />
              <IconBadge icon="microphone" tone="cue" size={DIAMETERS[size]} />
            </View>
          </GestureDetector>
        </Pressable>
        <Waveform peaks={isRecording ? [...bars].reverse() : []} />
      </View>
      {isRecording ? (
        <Text variant="label" centered>
          {t(wasTapped ? "audio.tapToEnd" : "audio.release", { time: formatDuration(elapsedMs) })}
        </Text>
      ) : notice ? (
        <Announced message={notice} urgent>
          <Text variant="label" centered>
            {notice}
          </Text>
        </Announced>
      ) : (
        <Text variant="small" color="muted" centered>
          {hint ?? t("audio.hold")}
        </Text>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: "stretch", gap: space.md, paddingTop: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.xl },
  round: { borderRadius: radius.round },
  halo: { position: "absolute", inset: 0, opacity: 0.35 },
});
