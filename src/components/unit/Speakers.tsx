import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Scene } from "@/components/art/Scene";
import { Text, Touchable } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useCharacters } from "@/hooks/useCourse";
import { radius, size, space, useIsCramped } from "@/theme";

/** The scene, with each speaker's name and role under them. */
export function Speakers({ unit }: { unit: Unit }) {
  const navigation = useNavigation();
  const characters = useCharacters(unit.character_ids);
  const isCramped = useIsCramped();
  const sideOf = (index: number) =>
    index === 0 ? styles.left : index === characters.length - 1 ? styles.right : styles.centre;
  return (
    <View>
      <Scene scene={unit.scene} people={characters} style={styles.scene} />
      <View style={styles.names}>
        {characters.map(({ id, name, role_es }, index) => (
          <Touchable
            key={id}
            onPress={() => navigation.navigate("Character", { characterId: id })}
            style={[styles.name, isCramped && styles.fitted]}
          >
            <Text variant="strong" style={sideOf(index)}>
              {name}
            </Text>
            {!isCramped && (
              <Text variant="small" color="muted" lang="es" style={sideOf(index)}>
                {role_es}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: radius.card },
  names: { flexDirection: "row", gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: size.target, paddingTop: space.sm },
  fitted: { flexBasis: "auto" },
  left: { textAlign: "left" },
  centre: { textAlign: "center" },
  right: { textAlign: "right" },
});
