import { useWindowDimensions } from "react-native";

import { Group } from "@/components/art/Group";
import { castMember } from "@/components/art/person";
import { Hero } from "@/components/ui";
import { size } from "@/theme";

const STILL_TO_MEET = (["daniel", "grace", "kate"] as const).map(castMember);
const PORTRAIT = 190;

export function PaywallHero() {
  const { width, height } = useWindowDimensions();
  const portrait = Math.min(PORTRAIT, width / 2.1, height / 4.5);
  return (
    <Hero exit="close" height={portrait + size.target}>
      <Group people={STILL_TO_MEET} size={portrait} />
    </Hero>
  );
}
