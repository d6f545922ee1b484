import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { characterClip } from "@/components/audio/lineClips";
import { PlayButton } from "@/components/audio/PlayButton";
import { Card, Chip, Loading, Notice, Text } from "@/components/ui";
import { useLoaded } from "@/hooks/useLoaded";
import { wordKey } from "@/rules/writtenWords";
import { lookUpWord, type Sense } from "@/state/course/dictionary";
import { useAppDispatch } from "@/state/hooks";
import { space } from "@/theme";

/** A word's other meanings in the course, each with a line that uses it so. */
export function DictionaryEntry({ word, gloss }: { word: string; gloss: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { value, failure, retry } = useLoaded(() => dispatch(lookUpWord(word)), word);

  if (failure) {
    return (
      <Notice kind="error" message={t(`common.failure.${failure}`)}>
        <Chip label={t("common.retry")} tone="card" onPress={retry} />
      </Notice>
    );
  }
  if (!value) return <Loading heights={[80]} />;

  const others = value.filter((sense) => wordKey(sense.gloss_es) !== wordKey(gloss));
  return (
    <Card color="tint" role="status">
      <Text variant="eyebrow" color="accent">
        {t("lesson.words.dictionary", { word })}
      </Text>
      {others.map((sense) => (
        <Meaning key={sense.gloss_es} {...sense} />
      ))}
      {others.length === 0 && <Text>{t("lesson.words.onlyMeaning")}</Text>}
    </Card>
  );
}

function Meaning({ gloss_es, example }: Sense) {
  const { t } = useTranslation();
  return (
    <View style={styles.meaning}>
      <View style={styles.texts}>
        <Text>
          {t("lesson.words.also")}{" "}
          <Text variant="strong" lang="es">
            {gloss_es}
          </Text>
        </Text>
        {example && (
          <>
            <Text english>{example.text_en}</Text>
            <Text variant="small" color="muted" lang="es">
              {example.text_es}
            </Text>
          </>
        )}
      </View>
      {example && (
        <PlayButton
          sound={characterClip(example).sound}
          label={t("lesson.words.hear", { word: example.text_en })}
          tone="card"
          size={40}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { flexDirection: "row", alignItems: "center", gap: space.sm },
  texts: { flex: 1 },
});
