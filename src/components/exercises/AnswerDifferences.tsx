import { useTranslation } from "react-i18next";
import { Text as NativeText, StyleSheet, View, type TextProps } from "react-native";

import { Text } from "@/components/ui";
import type { Differences, Piece } from "@/rules/differences";
import { fonts, space, useColors } from "@/theme";

/** The right answer with what was missing lit, over the learner's with what was extra struck out. */
export function AnswerDifferences({ expected, typed }: Differences) {
  const { t } = useTranslation();
  const { cue, onCue, wrong } = useColors();
  return (
    <View style={styles.lines}>
      <Text variant="lead" english>
        <Marked
          pieces={expected}
          style={[styles.missing, { backgroundColor: cue, color: onCue }]}
        />
      </Text>
      {typed.some((piece) => piece.differs) && (
        <Text color="muted">
          {t("exercises.youWrote")}{" "}
          <Text english>
            <Marked pieces={typed} style={[styles.extra, { color: wrong }]} />
          </Text>
        </Text>
      )}
    </View>
  );
}

function Marked({ pieces, style }: { pieces: Piece[] } & Pick<TextProps, "style">) {
  return pieces.map(({ text, differs }, index) => (
    <NativeText key={index} style={differs && style}>
      {text}
    </NativeText>
  ));
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  missing: { fontFamily: fonts.strong, paddingHorizontal: 3, borderRadius: space.xs },
  extra: { fontFamily: fonts.strong, textDecorationLine: "line-through" },
});
