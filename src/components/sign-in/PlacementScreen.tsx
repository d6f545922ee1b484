import { useTranslation } from "react-i18next";

import { castMember } from "@/components/art/person";
import { Group } from "@/components/art/Group";
import { Hero, IconBadge, OptionCard, Screen, Text } from "@/components/ui";
import { PLACEMENTS } from "@/data/learner";
import { COACHES } from "@/data/unit";
import { useAppDispatch } from "@/state/hooks";
import { choosePlacement } from "@/state/learner/thunks";
import { useIsShort } from "@/theme";

const ICONS = { from_zero: "seedling", knows_some: "comment-dots" };

export function PlacementScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  return (
    <Screen
      hero={
        <Hero height={isShort ? 120 : 280}>
          <Group people={COACHES.map(castMember)} size={isShort ? 112 : 200} />
        </Hero>
      }
    >
      <Text variant={isShort ? "title" : "display"} role="heading">
        {t("signIn.placement.title")}
      </Text>
      <Text variant={isShort ? "body" : "lead"} color="muted">
        {t("signIn.placement.intro")}
      </Text>
      {PLACEMENTS.map((placement) => (
        <OptionCard
          key={placement}
          picture={<IconBadge icon={ICONS[placement]} size={56} />}
          title={t(`signIn.placement.${placement}`)}
          detail={t(`signIn.placement.${placement}Detail`)}
          onPress={() => dispatch(choosePlacement(placement))}
        />
      ))}
      <Text variant="small" color="muted" centered>
        {t("signIn.placement.later")}
      </Text>
    </Screen>
  );
}
