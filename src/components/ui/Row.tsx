import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, useIsCramped, type ColorName, type TextVariant } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  english?: boolean;
  detail?: string;
  detailColor?: ColorName;
  leading?: ReactNode;
  /** Holds buttons only in a row without `onPress`, as buttons cannot nest. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** One row of a `ListCard`. */
export function Row({ title, detail, leading, trailing, onPress, ...look }: Props) {
  const hasRoomForPicture = !useIsCramped() || !trailing;
  const content = (
    <>
      {hasRoomForPicture && leading}
      <View style={styles.texts}>
        <Text variant={look.titleVariant} color={look.titleColor} english={look.english}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color={look.detailColor ?? "muted"}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target + space.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
