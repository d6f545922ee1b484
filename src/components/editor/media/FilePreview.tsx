import formatDuration from "format-duration";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { PlayButton } from "@/components/audio/PlayButton";
import { SoundWave } from "@/components/audio/SoundWave";
import { LessonVideo } from "@/components/line-lesson/LessonVideo";
import { Text } from "@/components/ui";
import type { MediaKey } from "@/data/basics";
import type { Timing } from "@/data/line";
import { mimeTypeOf } from "@/services/files/mimeType";
import type { Sound } from "@/services/player/sound";
import { space } from "@/theme";

type Shape = Pick<Timing, "peaks" | "duration_ms">;

/** A stored picture, video or recording, to look at or hear. */
export function FilePreview({ mediaKey, timing }: { mediaKey: MediaKey; timing?: Shape | null }) {
  const { t } = useTranslation();
  const type = mimeTypeOf(mediaKey);
  if (type.startsWith("image")) {
    return <Avatar person={{ photo_url: mediaKey, mood_photo_urls: {} }} size={72} />;
  }
  if (type.startsWith("video")) {
    return <LessonVideo key={mediaKey} mediaKey={mediaKey} label={t("editor.media.video")} />;
  }
  return <SoundBar sound={{ key: mediaKey }} label={t("editor.media.listen")} timing={timing} />;
}

type SoundBarProps = { sound: Sound; label: string; timing?: Shape | null };

export function SoundBar({ sound, label, timing }: SoundBarProps) {
  return (
    <View style={styles.bar}>
      <PlayButton sound={sound} label={label} />
      {timing && (
        <>
          <SoundWave sound={sound} peaks={timing.peaks} durationMs={timing.duration_ms} />
          <Text variant="small" color="muted">
            {formatDuration(Math.ceil(timing.duration_ms / 1000) * 1000)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.md },
});
