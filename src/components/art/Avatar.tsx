import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useColors, type ColorName } from "@/theme";

import { Face, type Props as FaceProps } from "./Face";

type Props = FaceProps & { ring?: ColorName };

export const Avatar = memo(function Avatar({ ring, size, ...face }: Props) {
  const colors = useColors();
  const borderWidth = ring ? Math.max(2, Math.round(size / 32)) : 0;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.backdrop },
        ring && { borderWidth, borderColor: colors[ring] },
      ]}
    >
      <Face size={size - 2 * borderWidth} {...face} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
