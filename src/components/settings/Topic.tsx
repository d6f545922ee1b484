import { StyleSheet, View } from "react-native";

import { Card, IconBadge, Text, type IconName } from "@/components/ui";
import { space } from "@/theme";

type Props = { icon: IconName; title: string; text: string };

/** One subject of a page that is only read. A keyboard stops on it, so that the page can scroll. */
export function Topic({ icon, title, text }: Props) {
  return (
    <Card tabIndex={0}>
      <View style={styles.head}>
        <IconBadge icon={icon} size={36} />
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="muted">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1 },
});
