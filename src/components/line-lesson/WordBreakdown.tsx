import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { wordSound } from "@/components/audio/lineClips";
import { PlayButton } from "@/components/audio/PlayButton";
import { Card, Divider, IconButton, Text, Touchable } from "@/components/ui";
import type { Line } from "@/data/line";
import { writtenWords } from "@/rules/writtenWords";
import { radius, size, space, useIsCramped } from "@/theme";

import { DictionaryEntry } from "./DictionaryEntry";
import { PhoneticKey } from "./PhoneticKey";

export function WordBreakdown({ line }: { line: Line }) {
  return (
    <View role="list">
      {writtenWords(line.text_en).map(({ text }, position) => (
        <Fragment key={position}>
          {position > 0 && <Divider />}
          <WordRow line={line} text={text} position={position} />
        </Fragment>
      ))}
    </View>
  );
}

type Detail = "symbols" | "dictionary";

function WordRow({ line, text, position }: { line: Line; text: string; position: number }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [detail, setDetail] = useState<Detail | null>(null);
  const toggle = (wanted: Detail) => setDetail(detail === wanted ? null : wanted);
  const word = line.words.find((one) => one.position === position);
  const [gloss, phonetic] = [word?.gloss_es ?? "", word?.phonetic ?? ""];

  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.row}>
        <PlayButton
          sound={wordSound(line, position)}
          label={t("lesson.words.hear", { word: text })}
          brief
        />
        <View style={styles.texts}>
          <View style={[styles.meaning, isCramped && styles.wide]}>
            <Text variant="heading" english>
              {text}
            </Text>
            {gloss !== "" && <Text lang="es">{gloss}</Text>}
          </View>
          {phonetic !== "" && (
            <Touchable
              aria-label={t("lesson.words.explain", { phonetic })}
              aria-expanded={detail === "symbols"}
              onPress={() => toggle("symbols")}
              style={styles.phonetic}
            >
              <Card color="page" style={styles.pill}>
                <Text color="muted">/{phonetic}/</Text>
              </Card>
            </Touchable>
          )}
        </View>
        <IconButton
          icon="book"
          tone={detail === "dictionary" ? "soft" : "quiet"}
          label={t("lesson.words.lookUp", { word: text })}
          onPress={() => toggle("dictionary")}
        />
      </View>
      {detail === "symbols" && <PhoneticKey phonetic={phonetic} />}
      {detail === "dictionary" && <DictionaryEntry word={text} gloss={gloss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 10, gap: space.sm },
  row: { flexDirection: "row", alignItems: "center" },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    marginLeft: space.md,
    marginRight: space.xs,
  },
  meaning: { flexGrow: 1, flexBasis: 96 },
  wide: { flexBasis: "100%" },
  phonetic: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.tile },
});
