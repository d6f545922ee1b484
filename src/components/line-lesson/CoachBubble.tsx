import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { castMember } from "@/components/art/person";
import { Card } from "@/components/ui";
import type { Coach } from "@/data/unit";
import { space, useIsCramped } from "@/theme";

export function CoachBubble({ coach, children }: { coach: Coach; children: ReactNode }) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.row}>
      {!isCramped && <Avatar person={castMember(coach)} size={52} />}
      <Card color="tint" style={styles.bubble}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  bubble: { flex: 1, gap: space.xs, paddingVertical: space.md, borderTopLeftRadius: space.xs },
});
