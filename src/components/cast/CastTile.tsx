import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Portrait } from "@/components/art/Portrait";
import { Card, Text, Touchable } from "@/components/ui";
import type { Character } from "@/data/catalog";
import { useStoryOrder } from "@/hooks/useCourse";
import { radius, space, Theme, useColors } from "@/theme";

export function CastTile({ character }: { character: Character }) {
  const navigation = useNavigation();
  return (
    <Theme storyOrder={useStoryOrder(character.story_id)}>
      <Touchable
        onPress={() => navigation.navigate("Character", { characterId: character.id })}
        style={styles.target}
      >
        <Tile character={character} title={character.name} detail={character.role_es} />
      </Touchable>
    </Theme>
  );
}

export function StrangerTile({ character, debut }: { character: Character; debut: number }) {
  const { t } = useTranslation();
  const detail = t("cast.appearsIn", { number: debut });
  return <Tile character={character} title={t("cast.stranger")} detail={detail} silhouette />;
}

type TileProps = { character: Character; title: string; detail: string; silhouette?: boolean };

function Tile({ character, title, detail, silhouette }: TileProps) {
  const { track, backdrop } = useColors();
  return (
    <Card style={styles.tile}>
      <View style={[styles.picture, { backgroundColor: silhouette ? track : backdrop }]}>
        <Portrait person={character} size={124} silhouette={silhouette} />
      </View>
      <View style={styles.texts}>
        <Text variant={silhouette ? "strong" : "heading"} color={silhouette ? "muted" : "ink"}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: radius.card },
  tile: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
  picture: { alignItems: "center", paddingTop: space.md },
  texts: { padding: space.md },
});
