import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useColors, type ColorName } from "@/theme";

export const RING_SIZE = 72;
const STROKE = 7;
const CENTRE = RING_SIZE / 2;
const CIRCLE = {
  cx: CENTRE,
  cy: CENTRE,
  r: CENTRE - STROKE / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const AROUND = 2 * Math.PI * CIRCLE.r;
const COUNT_MS = 350;

function useCountUp(target: number): number {
  const isStill = useReducedMotion();
  const [share, setShare] = useState(0);
  useEffect(() => {
    if (isStill) return;
    const start = Date.now();
    let frame = requestAnimationFrame(function step() {
      const time = Math.min(1, (Date.now() - start) / COUNT_MS);
      setShare(1 - (1 - time) ** 3);
      if (time < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isStill]);
  return isStill ? target : Math.round(target * share);
}

export function ScoreRing({ score, color }: { score: number; color: ColorName }) {
  const { t } = useTranslation();
  const colors = useColors();
  const shown = useCountUp(score);
  return (
    <View accessible role="img" aria-label={t("drill.score", { score })} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.track} />
        <Circle
          {...CIRCLE}
          stroke={colors[color]}
          strokeDasharray={[(AROUND * shown) / 100, AROUND]}
        />
      </Svg>
      <Text variant="heading">{shown}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
