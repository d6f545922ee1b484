import type { UnitSummary } from "@/data/catalog";
import type { User } from "@/data/learner";

export type UnitAccess =
  | { kind: "open" }
  | { kind: "paywall" }
  /** `by` is the unit whose performance opens this one. */
  | { kind: "locked"; by: UnitSummary };

type Journey = Pick<User, "opened_unit_ids" | "completed_unit_ids">;

const OPEN: UnitAccess = { kind: "open" };
const PAYWALL: UnitAccess = { kind: "paywall" };

/** The unit that must be performed before the one at `index`, if that one is not yet reached. */
function blockerOf(units: UnitSummary[], index: number, journey: Journey) {
  const [previous, unit] = [units[index - 1], units[index]];
  if (!previous || !unit) return undefined;
  const { opened_unit_ids: opened, completed_unit_ids: completed } = journey;
  const isReached =
    opened.includes(unit.id) || completed.includes(unit.id) || completed.includes(previous.id);
  return isReached ? undefined : previous;
}

/** The units that the learner has come to, paid for or not. */
export const reachedUnitIds = (units: UnitSummary[], journey: Journey): string[] =>
  units.filter((_, index) => !blockerOf(units, index, journey)).map((unit) => unit.id);

export function accessByUnit(
  units: UnitSummary[],
  journey: Journey,
  entitled: boolean,
): Record<string, UnitAccess> {
  const accessOf = (unit: UnitSummary, index: number): UnitAccess => {
    if (!unit.is_free && !entitled) return PAYWALL;
    const by = blockerOf(units, index, journey);
    return by ? { kind: "locked", by } : OPEN;
  };
  return Object.fromEntries(units.map((unit, index) => [unit.id, accessOf(unit, index)]));
}
