import { useEffect, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { WithUnit } from "@/components/unit/WithUnit";
import { afterPaint } from "@/services/afterPaint";
import { useAppDispatch } from "@/state/hooks";
import { warmScorer } from "@/state/takes/thunks";

import { LineStudy } from "./LineStudy";
import type { Sitting } from "./useLineStudy";

export function LessonScreen({ route, navigation }: ScreenProps<"Lesson">) {
  const { unitId, lineId } = route.params;
  const dispatch = useAppDispatch();
  const [sitting, setSitting] = useState<Sitting>({ canSpeak: true, canListen: true, seen: [] });
  const changeSitting = (change: Partial<Sitting>) => setSitting((now) => ({ ...now, ...change }));

  useEffect(() => afterPaint(() => dispatch(warmScorer())), [dispatch]);

  function openLine(id: string) {
    changeSitting({ seen: [...sitting.seen, lineId] });
    navigation.setParams({ lineId: id });
  }

  return (
    <WithUnit unitId={unitId}>
      {(unit) => {
        // An editor may have removed the line since it was opened.
        const line = unit.lines.find(({ id }) => id === lineId) ?? unit.lines[0]!;
        return (
          <LineStudy
            key={line.id}
            unit={unit}
            line={line}
            sitting={sitting}
            onSitting={changeSitting}
            onLine={openLine}
            onPerform={() => navigation.replace("Perform", { unitId })}
            onExit={navigation.goBack}
          />
        );
      }}
    </WithUnit>
  );
}
