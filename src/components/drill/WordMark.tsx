import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/theme";

export const MARK_COLORS = { clear: "ink", polish: "polish", missed: "wrong" } as const;

/** Each is drawn longer than any word, and clipped. */
const STROKES = {
  polish: { d: "M2 4h560", strokeWidth: 3.5, strokeDasharray: "0.1 7" },
  missed: { d: `M0 4q2.5 -5 5 0${"t5 0".repeat(112)}`, strokeWidth: 2 },
};

type Props = Pick<ViewProps, "style"> & { mark: keyof typeof STROKES };

/** Dots for a word to polish and a wave for a missed one, so that colour is never the only sign. */
export function WordMark({ mark, style }: Props) {
  const stroke = useColors()[MARK_COLORS[mark]];
  return (
    <View aria-hidden style={[styles.strip, style]}>
      <Svg width="100%" height="100%">
        <Path {...STROKES[mark]} stroke={stroke} strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { height: 8, overflow: "hidden" } });
