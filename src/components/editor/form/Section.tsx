import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Icon, IconBadge, Row, Text, Touchable, type IconName } from "@/components/ui";
import { space } from "@/theme";

/** `children` is an action that stands beside it. */
export function ListHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[styles.chips, styles.apart]}>
      <Text variant="eyebrow" color="accent" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A card of fields. */
export function FormCard({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {!!title && <ListHeading title={title} />}
      {children}
    </Card>
  );
}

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

/** Lets rows reach the edges of the card or sheet whose padding they are in. */
export const EdgeToEdge = ({ children }: { children: ReactNode }) => (
  <View style={styles.edgeToEdge}>{children}</View>
);

export const Chevron = () => <Icon name="chevron-right" size={16} color="muted" />;

export const ChipRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.chips}>{children}</View>
);

const styles = StyleSheet.create({
  card: { gap: space.md },
  body: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  apart: { justifyContent: "space-between" },
  edgeToEdge: { marginHorizontal: -space.lg },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
});
