import prettyBytes from "pretty-bytes";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { IconButton, ListCard, Row, SectionTitle, Text } from "@/components/ui";
import type { UnitSummary } from "@/data/catalog";
import { useEpisodeNumber } from "@/hooks/useCourse";
import { selectUnitSummaries } from "@/state/course/selectors";
import { selectDownloadStatus } from "@/state/downloads/selectors";
import { useAppSelector, useServices } from "@/state/hooks";
import type { RootState } from "@/state/reducer";

type Props = { onRemove: (unitId: string) => void };

const selectHeldUnits = (state: RootState) =>
  selectUnitSummaries(state).filter(({ id }) => selectDownloadStatus(state, id) !== "none");

/** The units that are on this device or on their way to it. */
export function HeldUnits({ onRemove }: Props) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const units = useAppSelector(selectHeldUnits, shallowEqual);
  return (
    <>
      {units.length > 0 && (
        <>
          <SectionTitle>{t("downloads.space.episodes")}</SectionTitle>
          <ListCard>
            {units.map((unit) => (
              <HeldUnit key={unit.id} unit={unit} onRemove={onRemove} />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="small" color="muted" centered>
        {t(mediaStore ? "downloads.space.hint" : "downloads.space.unavailable")}
      </Text>
    </>
  );
}

function HeldUnit({ unit, onRemove }: Props & { unit: UnitSummary }) {
  const { t } = useTranslation();
  const title = `${useEpisodeNumber(unit.id)}. ${unit.title_en}`;
  const status = useAppSelector((state) => selectDownloadStatus(state, unit.id));
  const standing = t(`downloads.status.${status}`, { count: 1 });
  if (status === "included") return <Row english title={title} detail={standing} />;
  return (
    <Row
      english
      title={title}
      detail={`${prettyBytes(unit.media_bytes)} · ${standing}`}
      trailing={
        <IconButton
          icon={status === "done" ? "trash" : "xmark"}
          tone="quiet"
          label={t("downloads.removeNamed", { title: unit.title_en })}
          onPress={() => onRemove(unit.id)}
        />
      }
    />
  );
}
