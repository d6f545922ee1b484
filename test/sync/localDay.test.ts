import assert from "node:assert/strict";
import { test } from "node:test";

import { review } from "@/rules/cardSchedule";
import { localDay } from "@/rules/days";
import { currentStreak, streakFields, weekOf } from "@/rules/streak";

// These run in plain Node because Jest cannot change the time zone.

function at(zone: string, instant: string): Date {
  process.env.TZ = zone;
  return new Date(instant);
}

const dueAfter = (rating, now: Date) =>
  review({ id: "card", user_id: "ana", word_id: "word" }, null, rating, now).due;

test("at 23:50 in Mexico City it is still today, and twenty minutes later tomorrow", () => {
  const late = at("America/Mexico_City", "2027-03-10T23:50:00-06:00");
  assert.equal(dueAfter("again", late), "2027-03-11");
  const days = [late, new Date(late.getTime() + 20 * 60_000)].map(localDay);
  assert.equal(streakFields(days).streak_days, 2);
});

test("Santiago's clock changes, which fall at midnight, skip and repeat no day", () => {
  for (const [eve, days] of [
    ["2026-09-05T23:30:00-04:00", ["2026-09-05", "2026-09-06", "2026-09-07"]],
    ["2026-04-04T00:30:00-03:00", ["2026-04-04", "2026-04-05", "2026-04-06"]],
  ]) {
    const now = at("America/Santiago", eve);
    assert.deepEqual([localDay(now), dueAfter("again", now), dueAfter("hard", now)], days);
    assert.equal(currentStreak(streakFields(days), days[2]), 3);
  }
});

test("on a flight to Madrid and back, the streak follows the local day", () => {
  const days = [
    localDay(at("America/Mexico_City", "2027-03-10T06:00:00-06:00")),
    localDay(at("Europe/Madrid", "2027-03-11T00:30:00+01:00")),
  ];
  assert.deepEqual(days, ["2027-03-10", "2027-03-11"]);
  const sameMomentAtHome = localDay(at("America/Mexico_City", "2027-03-11T00:30:00+01:00"));
  assert.equal(currentStreak(streakFields(days), sameMomentAtHome), 2);
});

test("a streak ends only once a whole day is missed", () => {
  const streak = streakFields(["2027-02-25", "2027-02-28", "2027-03-01"]);
  const seen = ["2027-03-01", "2027-03-02", "2027-03-03"].map((day) => currentStreak(streak, day));
  assert.deepEqual(seen, [2, 2, 0]);
});

test("the week runs from Monday to Sunday", () => {
  const week = weekOf(["2027-02-28", "2027-03-01"], "2027-03-07");
  assert.deepEqual(week[0], { day: "2027-03-01", isActive: true, isToday: false });
  assert.deepEqual(week[6], { day: "2027-03-07", isActive: false, isToday: true });
});
