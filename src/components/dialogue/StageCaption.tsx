import { memo } from "react";
import { StyleSheet } from "react-native";

import { RichText } from "@/components/ui";
import type { Line } from "@/data/line";
import { useIsShort } from "@/theme";

/** What happens on stage just before a line. */
export const StageCaption = memo(function StageCaption({ line }: { line: Line }) {
  const variant = useIsShort() ? "small" : "body";
  if (!line.caption_es) return null;
  return (
    <RichText variant={variant} centered style={styles.caption}>
      {line.caption_es}
    </RichText>
  );
});

const styles = StyleSheet.create({ caption: { fontStyle: "italic" } });
