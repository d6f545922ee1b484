import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Mood } from "@/data/line";
import type { SceneName } from "@/data/unit";
import { size, space, useColors } from "@/theme";

import type { Person } from "./person";
import { Portrait } from "./Portrait";
import { SCENE_DRAWINGS, SCENE_HEIGHT, SCENE_WIDTH } from "./sceneDrawings";

type Props = Pick<ViewProps, "style"> & { scene: SceneName; people: Person[]; mood?: Mood };

/** A unit's place, with its speakers facing each other. It is as wide as a screen's content. */
export function Scene({ scene, people, mood, style }: Props) {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const portraitSize = width / Math.max(2.4, people.length);
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: colors.backdrop }, style]}>
      <Svg viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Path
          d={SCENE_DRAWINGS[scene].join("")}
          fill="none"
          stroke={colors.lineArt}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {people.map((person, index) => (
        <Portrait
          key={index}
          person={person}
          mood={mood}
          size={portraitSize}
          facingLeft={index >= people.length / 2}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    width: "100%",
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    overflow: "hidden",
  },
});
