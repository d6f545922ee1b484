import { StyleSheet, View } from "react-native";

import { Avatar } from "./Avatar";
import { Face, type Props } from "./Face";
import { isDrawn } from "./person";

/** A bust that stands on the edge below it. A photo has a background, so it goes in a circle. */
export function Portrait({ size, ...face }: Props) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {isDrawn(face.person) ? (
        <Face size={size} {...face} />
      ) : (
        <Avatar size={size * 0.7} ring="card" {...face} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
