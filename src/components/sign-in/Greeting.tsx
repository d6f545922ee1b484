import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import type { Person } from "@/components/art/person";
import { Text } from "@/components/ui";
import { space, useIsShort } from "@/theme";

type Props = { person: Person; title: string; intro: string };

export function Greeting({ person, title, intro }: Props) {
  const isShort = useIsShort();
  return (
    <View style={styles.greeting}>
      {!isShort && <Avatar person={person} size={88} />}
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="muted">{intro}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ greeting: { gap: space.sm, marginBottom: space.sm } });
