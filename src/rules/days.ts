import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";

/** The day on the learner's own calendar, as YYYY-MM-DD. */
export const localDay = (moment: Date): string => formatISO(moment, { representation: "date" });

/** Noon, because a clock change can skip a day's midnight. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

export const dayAfter = (day: string, count: number): string =>
  localDay(addDays(noonOf(day), count));

/** Now, or just after `previous` if the clock has been set back since. */
export function instantAfter(previous: string | undefined, now: Date): string {
  const earliest = previous ? Date.parse(previous) + 1 : 0;
  return new Date(Math.max(earliest, now.getTime())).toISOString();
}
