import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, IconBadge, Row, Touchable, type IconName } from "@/components/ui";
import { space } from "@/theme";

type Props = {
  icon: IconName;
  title: string;
  /** What it holds, so that it need not be opened to be checked. */
  summary: string;
  /** Such a section starts open. */
  hasProblem?: boolean;
  children: ReactNode;
};

/** A row of a `ListCard` that unfolds into its fields. */
export function Section({ icon, title, summary, hasProblem = false, children }: Props) {
  const [isOpen, setOpen] = useState(hasProblem);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row
          title={title}
          titleVariant="strong"
          detail={summary}
          detailColor={hasProblem ? "wrong" : "muted"}
          leading={<IconBadge icon={icon} size={40} />}
          trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} color="muted" />}
        />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
