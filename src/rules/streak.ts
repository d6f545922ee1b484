import { startOfISOWeek } from "date-fns/startOfISOWeek";

import { dayAfter, localDay, noonOf } from "./days";

/** A User's streak fields for the days on which they practised. */
export function streakFields(days: string[]) {
  const active = new Set(days);
  const active_days = [...active].sort();
  const last_active = active_days.at(-1) ?? null;
  let streak_days = 0;
  while (last_active && active.has(dayAfter(last_active, -streak_days))) streak_days++;
  return { active_days, last_active, streak_days };
}

type Streak = ReturnType<typeof streakFields>;

/** A streak lives until a whole day has passed without practice. */
export const currentStreak = ({ last_active, streak_days }: Streak, today: string): number =>
  last_active !== null && last_active >= dayAfter(today, -1) ? streak_days : 0;

/** This week, from Monday to Sunday. */
export function weekOf(activeDays: string[], today: string) {
  const monday = localDay(startOfISOWeek(noonOf(today)));
  return Array.from({ length: 7 }, (_, offset) => {
    const day = dayAfter(monday, offset);
    return { day, isActive: activeDays.includes(day), isToday: day === today };
  });
}
