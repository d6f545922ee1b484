import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Chip, Notice } from "@/components/ui";
import type { MediaKey } from "@/data/basics";
import { useMediaSource } from "@/hooks/useMediaSource";
import { usePlayer } from "@/hooks/usePlayer";
import { usePresence } from "@/hooks/usePresence";
import { PATIENCE_MS } from "@/services/player/playback";
import { radius, useColors } from "@/theme";

type Props = { mediaKey: MediaKey; label: string; playsAtOnce?: boolean };

export function LessonVideo({ mediaKey, label, playsAtOnce = false }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const source = useMediaSource(mediaKey);
  const [status, setStatus] = useState<"loading" | "ready" | "failed">("loading");

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function retry() {
    setStatus("loading");
    source.retry();
  }

  if (status === "failed" || source.failure) {
    return (
      <Notice kind="error" message={t("lesson.video.failed")}>
        <Chip label={t("common.retry")} icon="rotate-right" tone="card" onPress={retry} />
      </Notice>
    );
  }
  return (
    <View role="group" aria-label={label} style={[styles.frame, { backgroundColor: colors.tint }]}>
      {source.value !== undefined && (
        <Picture uri={source.value} playsAtOnce={playsAtOnce} onStatus={setStatus} />
      )}
      {status === "loading" && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

type PictureProps = {
  uri: string;
  playsAtOnce: boolean;
  onStatus: (status: "ready" | "failed") => void;
};

/** Takes turns with the audio player, so that two voices never sound at once. */
function Picture({ uri, playsAtOnce, onStatus }: PictureProps) {
  const audio = usePlayer();
  const video = useVideoPlayer(uri);

  usePresence(useCallback(() => video.pause(), [video]));
  useEventListener(video, "playingChange", ({ isPlaying }) => isPlaying && audio.stop());
  const { status } = useEvent(video, "statusChange", { status: video.status });

  useEffect(() => {
    if (status === "readyToPlay") onStatus("ready");
    if (status === "error") onStatus("failed");
  }, [onStatus, status]);

  useEffect(() => {
    if (audio.isSounding) video.pause();
  }, [audio.isSounding, video]);

  useEffect(() => {
    if (playsAtOnce) video.play();
  }, [playsAtOnce, video]);

  return <VideoView player={video} nativeControls playsInline style={styles.picture} />;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.card, overflow: "hidden" },
  picture: { width: "100%", height: "100%" },
});
