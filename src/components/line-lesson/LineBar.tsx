import { StepBar, TopBar } from "@/components/ui";
import type { Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { selectUnitProgress } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";

/** Where the line stands in its unit, with a filled segment for each line mastered. */
export function LineBar({ unit, line }: { unit: Unit; line: Line }) {
  const mastered = useAppSelector((state) => selectUnitProgress(state, unit.id)?.mastered);
  return (
    <TopBar exit="close">
      <StepBar step={line.order} total={unit.lines.length} done={mastered} />
    </TopBar>
  );
}
