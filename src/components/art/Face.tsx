import { Image } from "expo-image";
import { memo, useReducer } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui";
import type { MediaKey } from "@/data/basics";
import type { Mood } from "@/data/line";
import { useMediaSource } from "@/hooks/useMediaSource";
import { useColors } from "@/theme";

import { bundledMedia } from "../../../content/built/bundled";
import { isDrawn, type Person } from "./person";

export type Props = {
  person: Person;
  size: number;
  mood?: Mood | null;
  facingLeft?: boolean;
  /** Only the outline, for someone the learner has not met. */
  silhouette?: boolean;
};

type Look = Pick<Props, "size" | "silhouette"> & { mirrored?: boolean };

/** A person's bare picture. Their name always stands nearby, so it is decoration. */
export function Face({ person, size, mood, facingLeft, silhouette }: Props) {
  const key = (mood && person.mood_photo_urls[mood]) ?? person.photo_url;
  const look = { size, silhouette, mirrored: facingLeft && isDrawn(person) };
  // A browser has to fetch even the app's own pictures, which fails offline.
  const [hasFailed, noteFailure] = useReducer(() => true, false);
  const bundled = key && !hasFailed ? bundledMedia[key] : undefined;
  if (key && !bundled) return <FetchedPicture mediaKey={key} {...look} />;
  return <Picture source={bundled} onError={noteFailure} {...look} />;
}

function FetchedPicture({ mediaKey, ...look }: Look & { mediaKey: MediaKey }) {
  return <Picture source={useMediaSource(mediaKey).value} {...look} />;
}

type PictureProps = Look & { source: number | string | undefined; onError?: () => void };

// In a browser, each further render of an `Image` forces a layout of the page.
const Picture = memo(function Picture({
  source,
  size,
  silhouette,
  mirrored,
  onError,
}: PictureProps) {
  const { outline } = useColors();
  if (!source) return <Icon name="user" size={size / 2.5} color="lineArt" />;
  return (
    <Image
      alt=""
      source={source}
      onError={onError}
      tintColor={silhouette ? outline : undefined}
      style={[{ width: size, height: size }, mirrored && styles.mirrored]}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
