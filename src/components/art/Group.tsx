import { StyleSheet, View } from "react-native";

import type { Mood } from "@/data/line";

import type { Person } from "./person";
import { Portrait } from "./Portrait";

type Props = { people: Person[]; size: number; mood?: Mood };

/** People shoulder to shoulder. Of three, the middle one stands in front. */
export function Group({ people, size, mood }: Props) {
  const middle = (people.length - 1) / 2;
  const overlap = size * (people.length > 2 ? 0.17 : 0.11);
  return (
    <View style={styles.group}>
      {people.map((person, index) => (
        <View
          key={index}
          style={[{ marginHorizontal: -overlap }, index === middle && styles.front]}
        >
          <Portrait
            person={person}
            mood={mood}
            size={Math.abs(index - middle) < 1 ? size : size * 0.84}
            facingLeft={index > middle}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  front: { zIndex: 1 },
});
