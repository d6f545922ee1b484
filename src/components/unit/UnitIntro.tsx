import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { VoiceButton } from "@/components/cast/VoiceButton";
import { NotDownloadedNotice } from "@/components/downloads/NotDownloadedNotice";
import { Button, Card, Screen, SectionTitle, Text } from "@/components/ui";
import type { Character } from "@/data/catalog";
import type { Unit } from "@/data/unit";
import { useCharacters } from "@/hooks/useCourse";
import { selectMetCharacterIds } from "@/state/course/cast";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { markUnitIntroduced } from "@/state/learner/thunks";
import { space, useIsCramped } from "@/theme";

import { Recap } from "./Recap";
import { UnitBar } from "./UnitBar";
import { UnitTitle } from "./UnitTitle";

/** A unit's first visit: the story so far and who speaks, leading into the dialogue. */
export function UnitIntro({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const characters = useCharacters(unit.character_ids);
  const finish = () => void dispatch(markUnitIntroduced(unit.id));

  function listen() {
    navigation.navigate("Dialogue", { unitId: unit.id });
    finish();
  }

  return (
    <Screen
      header={<UnitBar unit={unit} />}
      footer={
        <>
          <PlaybackNotice />
          <Button icon="play" label={t("unit.listen")} onPress={listen} />
          <Button tone="link" label={t("unit.skipIntro")} onPress={finish} />
        </>
      }
    >
      <NotDownloadedNotice unitId={unit.id} />
      <UnitTitle unit={unit} />
      <Recap unit={unit} />
      <SectionTitle>{t("unit.speakers")}</SectionTitle>
      {characters.map((character) => (
        <SpeakerCard key={character.id} character={character} />
      ))}
    </Screen>
  );
}

function SpeakerCard({ character }: { character: Character }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const isMet = useAppSelector((state) => selectMetCharacterIds(state).has(character.id));
  return (
    <Card style={[styles.speaker, !isCramped && styles.row]}>
      <Avatar person={character} size={84} />
      <View style={isCramped ? styles.wide : styles.texts}>
        {!isMet && (
          <Text variant="eyebrow" color="accent">
            {t("unit.newFace")}
          </Text>
        )}
        <Text variant="title">{character.name}</Text>
        <Text variant="small" color="muted" lang="es">
          {character.role_es}
        </Text>
      </View>
      <VoiceButton character={character} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  speaker: { alignItems: "flex-start", gap: space.md, padding: space.md },
  wide: { alignSelf: "stretch" },
  texts: { flex: 1 },
});
