import { useTranslation } from "react-i18next";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { LinkRow } from "@/components/settings/LinkRow";
import { IconBadge, ListCard, Loading, Notice, Row, SectionTitle } from "@/components/ui";
import { useAppSelector, useServices } from "@/state/hooks";
import { selectHasLibrary } from "@/state/learner/selectors";
import { selectPerformances } from "@/state/performances/selectors";

import { PerformanceRow } from "./PerformanceRow";

/** The rest have a screen of their own, so that the account's actions stay within reach. */
const SHOWN = 4;

export function LatestPerformances() {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const hasLibrary = useAppSelector(selectHasLibrary);
  const performances = useAppSelector(selectPerformances);
  const count = performances.length;
  if (!hasLibrary) return <Loading heights={[120]} />;
  return (
    <>
      <SectionTitle>{t("profile.performances.title")}</SectionTitle>
      <ListCard>
        {performances.slice(0, SHOWN).map((performance) => (
          <PerformanceRow key={performance.id} performance={performance} />
        ))}
        {count > SHOWN && (
          <LinkRow to="Performances" title={t("profile.performances.all", { total: count })} />
        )}
        {count === 0 && (
          <Row
            title={t("profile.performances.none")}
            titleVariant="strong"
            detail={t("profile.performances.noneDetail")}
            leading={<IconBadge icon="masks-theater" />}
          />
        )}
      </ListCard>
      <PlaybackNotice />
      {!mediaStore && count > 0 && <Notice message={t("profile.performances.noUploads")} />}
    </>
  );
}
