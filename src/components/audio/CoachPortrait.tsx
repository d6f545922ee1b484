import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import { castMember } from "@/components/art/person";
import { IconBadge } from "@/components/ui";
import type { Coach } from "@/data/unit";
import { space } from "@/theme";

type Props = Pick<ComponentProps<typeof IconBadge>, "icon" | "tone"> & { coach: Coach };

/** The coach with a badge, to head a message that fills the screen. */
export function CoachPortrait({ coach, ...badge }: Props) {
  return (
    <View>
      <Avatar person={castMember(coach)} size={144} />
      <View style={styles.badge}>
        <IconBadge {...badge} size={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: "absolute", right: -space.md, bottom: 0 } });
