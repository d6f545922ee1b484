import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Card, Text, Touchable } from "@/components/ui";
import { useCharacters } from "@/hooks/useCourse";
import type { Knowledge } from "@/rules/cast";
import { selectMetCharacterIds } from "@/state/course/cast";
import { useAppSelector } from "@/state/hooks";
import { size, space } from "@/theme";

export function People({ relations }: Pick<Knowledge, "relations">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const met = useAppSelector(selectMetCharacterIds);
  const people = useCharacters([...relations.keys()].filter((id) => met.has(id)));
  if (people.length === 0) return null;
  return (
    <Card>
      <Text variant="eyebrow" color="accent" role="heading">
        {t("cast.people")}
      </Text>
      <View style={styles.people}>
        {people.map((person) => (
          <Touchable
            key={person.id}
            onPress={() =>
              navigation.dispatch(StackActions.push("Character", { characterId: person.id }))
            }
            style={styles.person}
          >
            <Avatar person={person} size={size.target} />
            <View style={styles.texts}>
              <Text variant="strong">{person.name}</Text>
              <Text variant="small" color="muted" lang="es">
                {relations.get(person.id)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
  person: {
    minWidth: "50%",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingRight: space.sm,
  },
  texts: { flexShrink: 1 },
});
