import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import { FOLLOWED_KINDS } from "@/data/records";
import type { RootState } from "@/state/reducer";
import { selectWaiting } from "@/state/sync/selectors";

import { UNITS } from "./course";
import type { Phone } from "./phone";

/** What one account's learner did, written down apart from the app. */
export function newLedger() {
  const deeds = { takes: [], exercises: [], reviews: [], performances: [], deletions: [] };
  return {
    tried: deeds,
    kept: (kind: keyof typeof deeds) => deeds[kind].filter((deed) => deed.isKept),
    add(kind: keyof typeof deeds, details) {
      deeds[kind].push({ ...details, isKept: false });
      return deeds[kind].at(-1);
    },
  };
}
export type Ledger = ReturnType<typeof newLedger>;

/** Whatever the store holds that is not the signed-in account's. */
export function foreignData({ session, learner, takes, sync }: RootState) {
  const uid = session.identity?.uid;
  const records = [
    ...["users", ...FOLLOWED_KINDS].flatMap((kind) => Object.values(learner[kind])),
    ...Object.values(sync.outbox).map((record) => record.data),
  ];
  const paths = [...Object.values(takes.pending), ...Object.values(takes.best)].map(
    (take) => take.audio_path ?? take.path,
  );
  return [
    ...records.filter((record) => (record.user_id ?? record.id) !== uid),
    ...paths.filter((path) => !path.startsWith(`accounts/${uid}/`)),
  ];
}

function assertBetween(ledger: Ledger, kind: "exercises" | "deletions", found: string[]) {
  for (const { id } of ledger.kept(kind)) assert.ok(found.includes(id), `${kind}: lost ${id}`);
  const tried = ledger.tried[kind].map(({ id }) => id);
  for (const id of found) assert.ok(tried.includes(id), `${kind}: invented ${id}`);
}

function checkTakes(ledger: Ledger, attempts) {
  assert.ok(attempts.length <= ledger.tried.takes.length, "a take was doubled");
  for (const { path, score } of ledger.kept("takes")) {
    const scores = attempts.filter((each) => each.audio_path === path).map((each) => each.score);
    assert.deepEqual(scores, [score], "a take must be exactly one attempt");
  }
}

function checkProgress(ledger: Ledger, progress, attempts) {
  const passed = progress.flatMap((each) => each.passed_exercise_ids);
  assertBetween(ledger, "exercises", passed);
  for (const line of UNITS[0].lines) {
    const {
      pron_best = 0,
      mastered = false,
      cards,
    } = progress.find((p) => p.line_id === line.id) ?? {};
    const bestOf = (takes) =>
      Math.max(0, ...takes.filter((t) => (t.line_id ?? t.lineId) === line.id).map((t) => t.score));
    assert.ok(pron_best >= bestOf(attempts) && pron_best <= bestOf(ledger.tried.takes));
    const isEarned = pron_best >= 70 && line.exercises.every(({ id }) => passed.includes(id));
    assert.deepEqual([mastered, !!cards], [isEarned, isEarned]);
  }
}

function checkCards(ledger: Ledger, cards) {
  for (const card of cards) {
    assert.ok(ledger.tried.reviews.some((review) => isDeepStrictEqual(review.card, card)));
  }
  for (const { card } of ledger.kept("reviews")) {
    const stored = cards.find(({ id }) => id === card.id);
    assert.ok(stored?.reviewed_at >= card.reviewed_at, "the latest review must win");
  }
}

function checkPerformances(ledger: Ledger, performances, mediaKeys: string[]) {
  assert.ok(performances.length <= ledger.tried.performances.length, "a performance was doubled");
  const ids = performances.map(({ id }) => id);
  for (const { id } of ledger.kept("performances")) assert.ok(ids.includes(id), `lost ${id}`);
  const deleted = performances.filter((each) => each.deleted).map(({ id }) => id);
  assertBetween(ledger, "deletions", deleted);
  const live = performances.filter((each) => !each.deleted);
  assert.deepEqual(mediaKeys.sort(), live.map((each) => each.audio_url).sort());
}

export async function assertNothingLostOrDoubled(
  world,
  uid: string,
  ledger: Ledger,
  phones: Phone[],
) {
  const stored = {};
  for (const kind of ["users", "attempts", ...FOLLOWED_KINDS]) {
    stored[kind] = await world.server.recordsOf(uid, kind);
  }
  const mediaKeys = [...world.media.keys()].filter((key) => key.startsWith(`users/${uid}/`));
  checkTakes(ledger, stored.attempts);
  checkProgress(ledger, stored.progress, stored.attempts);
  checkCards(ledger, stored.cards);
  checkPerformances(ledger, stored.performances, mediaKeys);
  if (stored.performances.length > 0) assert.deepEqual(stored.users[0].completed_unit_ids, ["u1"]);

  for (const { state } of phones) {
    assert.deepEqual(selectWaiting(state), { changes: 0, refused: 0, takes: 0, performances: 0 });
    for (const kind of ["users", ...FOLLOWED_KINDS]) {
      assert.deepEqual(new Set(Object.values(state.learner[kind])), new Set(stored[kind]));
    }
  }
}
