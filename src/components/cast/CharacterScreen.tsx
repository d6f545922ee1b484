import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { Portrait } from "@/components/art/Portrait";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { BelowTheFold, Hero, IconBadge, Message, Screen, Text, TopBar } from "@/components/ui";
import { useCharacters, useStoryOrder } from "@/hooks/useCourse";
import { selectKnowledge, selectMetCharacterIds } from "@/state/course/cast";
import { useAppSelector } from "@/state/hooks";
import { space, Theme } from "@/theme";

import { Episodes } from "./Episodes";
import { Facts } from "./Facts";
import { People } from "./People";
import { VoiceButton } from "./VoiceButton";

export function CharacterScreen({ route }: ScreenProps<"Character">) {
  const { characterId } = route.params;
  const [character] = useCharacters([characterId]);
  const storyOrder = useStoryOrder(character?.story_id);
  const isMet = useAppSelector((state) => selectMetCharacterIds(state).has(characterId));
  const knowledge = useAppSelector((state) => selectKnowledge(state, characterId));
  if (!character || !isMet) return <Stranger />;
  return (
    <Theme storyOrder={storyOrder}>
      <Screen
        hero={
          <Hero height={280} exit="back">
            <Portrait person={character} size={240} />
          </Hero>
        }
      >
        <View style={styles.heading}>
          <View style={styles.names}>
            <Text variant="display" role="heading">
              {character.name}
            </Text>
            <Text color="muted" lang="es">
              {character.role_es}
            </Text>
            <Text variant="small" color="muted" lang="es">
              {character.voice_label}
            </Text>
          </View>
          <VoiceButton character={character} large />
        </View>
        <PlaybackNotice />
        <Facts name={character.name} knowledge={knowledge} />
        <BelowTheFold>
          <People relations={knowledge.relations} />
          <Episodes characterId={characterId} />
        </BelowTheFold>
      </Screen>
    </Theme>
  );
}

function Stranger() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar exit="back" />}>
      <Message
        picture={<IconBadge icon="user" size={96} />}
        title={t("cast.stranger")}
        message={t("cast.keepGoing")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  names: { flex: 1 },
});
