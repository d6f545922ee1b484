import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { castMember } from "@/components/art/person";
import {
  Announced,
  Button,
  Chip,
  Loading,
  Message,
  Screen,
  StatTiles,
  TopBar,
} from "@/components/ui";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import type { Rating } from "@/rules/cardSchedule";
import { selectDeck, selectDueTomorrowCount } from "@/state/cards/selectors";
import { useAppSelector } from "@/state/hooks";
import { selectHasLibrary } from "@/state/learner/selectors";

const PORTRAIT = 160;

/** What is left when no card is due: a summary of those just rated, or else the empty state. */
export function NoCardsDue({ ratings }: { ratings: Rating[] }) {
  const { t } = useTranslation();
  const { moveOnTo } = useCourseNavigation();
  const hasLibrary = useAppSelector(selectHasLibrary);
  const ending = ratings.length > 0 ? <Summary ratings={ratings} /> : <Empty />;
  return (
    <Screen
      header={<TopBar exit="back" title={t("cards.title")} />}
      footer={<Button label={t("cards.toCourse")} onPress={() => moveOnTo(undefined)} />}
    >
      {hasLibrary ? ending : <Loading heights={[8, 420]} />}
    </Screen>
  );
}

function Summary({ ratings }: { ratings: Rating[] }) {
  const { t } = useTranslation();
  const held = useAppSelector((state) => selectDeck(state).length);
  const tomorrow = useAppSelector(selectDueTomorrowCount);
  const recalled = ratings.filter((rating) => rating !== "again").length;
  const message = t("cards.summary.message", { count: ratings.length });
  return (
    <>
      <Message
        picture={<Avatar person={castMember("elena")} mood="cute" size={PORTRAIT} />}
        title={t("cards.summary.title")}
        message={message}
      />
      <Announced message={message}>
        <StatTiles
          stats={[
            { value: recalled, label: t("cards.summary.recalled", { count: recalled }) },
            { value: tomorrow, label: t("cards.summary.tomorrow") },
            { value: held, label: t("cards.summary.held") },
          ]}
        />
      </Announced>
    </>
  );
}

function Empty() {
  const { t } = useTranslation();
  const hasCards = useAppSelector((state) => selectDeck(state).length > 0);
  const tomorrow = useAppSelector(selectDueTomorrowCount);
  return (
    <Message
      picture={<Avatar person={castMember("marco")} size={PORTRAIT} />}
      title={t(hasCards ? "cards.empty.upToDate" : "cards.empty.first")}
      message={t("cards.empty.message")}
    >
      {tomorrow > 0 && (
        <Chip icon="calendar-day" label={t("cards.empty.tomorrow", { count: tomorrow })} />
      )}
    </Message>
  );
}
