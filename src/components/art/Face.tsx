import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui";
import type { Mood } from "@/data/line";
import { useMediaSource } from "@/hooks/useMediaSource";
import { useColors } from "@/theme";

import { isDrawn, type Person } from "./person";

export type Props = {
  person: Person;
  size: number;
  mood?: Mood | null;
  facingLeft?: boolean;
  /** Only the outline, for someone the learner has not met. */
  silhouette?: boolean;
};

/** A person's bare picture. Their name always stands nearby, so it is decoration. */
export const Face = memo(function Face({ person, size, mood, facingLeft, silhouette }: Props) {
  const colors = useColors();
  const source = useMediaSource((mood && person.mood_photo_urls[mood]) ?? person.photo_url);
  if (!source) return <Icon name="user" size={size / 2.5} color="lineArt" />;
  return (
    <Image
      alt=""
      source={source}
      tintColor={silhouette ? colors.outline : undefined}
      style={[{ width: size, height: size }, facingLeft && isDrawn(person) && styles.mirrored]}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
