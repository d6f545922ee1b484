import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { Scene } from "@/components/art/Scene";
import { ChoiceGroup, OptionCard, Screen, Text, TopBar } from "@/components/ui";
import { preferencesSchema } from "@/data/local";
import type { Unit } from "@/data/unit";
import { useCharacters } from "@/hooks/useCourse";
import { selectPreferences } from "@/state/device/slice";
import { setPreferences } from "@/state/device/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectRecital } from "@/state/performances/selectors";
import { radius, space, useIsShort } from "@/theme";

const PROMPTS = preferencesSchema.shape.performPrompt.unwrap().options;

type Props = { unit: Unit; onChoose: (characterId: string) => void };

export function PartChoice({ unit, onChoose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const characters = useCharacters(unit.character_ids);
  const isShort = useIsShort();
  const prompt = useAppSelector((state) => selectPreferences(state).performPrompt);
  const begun = useAppSelector((state) => selectRecital(state, unit.id));

  function describePart(id: string) {
    const lines = unit.lines.filter((line) => line.character_id === id);
    if (begun?.character_id !== id) return t("perform.lines", { count: lines.length });
    const done = lines.filter((line) => begun.turns[line.id]).length;
    return t("perform.begun", { done, total: lines.length });
  }

  return (
    <Screen header={<TopBar exit="close" />}>
      {!isShort && <Scene scene={unit.scene} people={characters} style={styles.scene} />}
      <Text variant="display" role="heading">
        {t("perform.choose")}
      </Text>
      <Text color="muted">{t("perform.howItWorks")}</Text>
      <ChoiceGroup
        label={t("perform.prompt.label")}
        options={PROMPTS.map((value) => ({ value, label: t(`perform.prompt.${value}`) }))}
        value={prompt}
        onChange={(performPrompt) => dispatch(setPreferences({ performPrompt }))}
      />
      <View style={styles.parts}>
        {characters.map((character) => (
          <OptionCard
            key={character.id}
            picture={<Avatar person={character} size={60} />}
            title={character.name}
            detail={describePart(character.id)}
            onPress={() => onChoose(character.id)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: radius.card },
  parts: { flexGrow: 1, justifyContent: "flex-end", gap: space.md },
});
