import { useTranslation } from "react-i18next";

import { Button, FailureNotice, useIsPainted } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { useLoaded } from "@/hooks/useLoaded";
import { useTask } from "@/hooks/useTask";
import { haptics } from "@/services/haptics";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { joinRecital } from "@/state/performances/joining";
import { selectRecital } from "@/state/performances/selectors";
import { savePerformance } from "@/state/performances/thunks";

type Props = { unit: Unit; onSaved: (performanceId: string) => void };

/** The turns are joined while the learner reaches for it, so that the tap has only to write them. */
export function SaveButton({ unit, onSaved }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recital = useAppSelector((state) => selectRecital(state, unit.id));
  const join = async () => recital && dispatch(joinRecital(unit, recital));
  const isDrawn = useIsPainted();
  const joined = useLoaded(async () => (isDrawn ? join() : undefined), recital, isDrawn).value;

  const { run, isBusy, failure } = useTask(async () => {
    const conversation = joined ?? (await join());
    if (!conversation) return;
    const performance = await dispatch(savePerformance(conversation));
    haptics.pass();
    onSaved(performance.id);
  });

  return (
    <>
      <FailureNotice failure={failure} />
      <Button tone="cue" label={t("perform.save")} busy={isBusy} onPress={run} />
    </>
  );
}
