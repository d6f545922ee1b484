import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Group } from "@/components/art/Group";
import { castMember } from "@/components/art/person";
import { Hero, IconButton, Screen } from "@/components/ui";
import { size, space } from "@/theme";

const STILL_TO_MEET = (["daniel", "grace", "kate"] as const).map(castMember);
const PORTRAIT = 190;

type Props = Pick<ComponentProps<typeof Screen>, "footer" | "scrollRef" | "children">;

/** The way out floats above the content, so that an offer never scrolls it out of sight. */
export function PaywallFrame(props: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const portrait = Math.min(PORTRAIT, width / 2.1, height / 4.5);
  return (
    <Screen
      header={
        <View style={[styles.exit, { top: top + space.sm }]}>
          <IconButton
            icon="xmark"
            tone="card"
            size={40}
            label={t("common.close")}
            onPress={navigation.goBack}
          />
        </View>
      }
      hero={
        <Hero height={portrait + size.target}>
          <Group people={STILL_TO_MEET} size={portrait} />
        </Hero>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ exit: { position: "absolute", left: space.sm, zIndex: 1 } });
