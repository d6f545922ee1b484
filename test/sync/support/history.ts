import assert from "node:assert/strict";

import fc from "fast-check";

import { RATINGS } from "@/rules/cardSchedule";
import { selectDueCards } from "@/state/cards/selectors";
import { rateCard } from "@/state/cards/thunks";
import { passExercise } from "@/state/learner/thunks";
import { selectPerformances } from "@/state/performances/selectors";
import { deletePerformance } from "@/state/performances/thunks";
import { selectIdentity, selectSessionStatus } from "@/state/session/selectors";
import { syncNow } from "@/state/sync/thunks";

import { UNITS } from "./course";
import { perform, sayLine, signedInPhone } from "./learner";
import { assertNothingLostOrDoubled, foreignData, newLedger, type Ledger } from "./ledger";
import type { Phone } from "./phone";

const [unit] = UNITS;

/**
 * What a learner does. A deed goes in the ledger before it starts, and is marked as kept if the
 * app lived to its end: one that a kill cut short may count or not, but never twice.
 */
const DEEDS = {
  async say(phone: Phone, ledger: Ledger, n: number) {
    const line = unit.lines[n % 2];
    const take = ledger.add("takes", { lineId: line.id, score: 50 + Math.floor(n / 2) });
    const outcome = await phone.do(sayLine(unit, line, take.score));
    if (outcome) assert.ok("path" in outcome, outcome.status);
    Object.assign(take, { isKept: !!outcome, path: outcome?.path });
  },
  async pass(phone: Phone, ledger: Ledger, n: number) {
    const line = unit.lines[n % 2];
    const exercise = ledger.add("exercises", { id: line.exercises[(n >> 1) % 2].id });
    await phone.do(passExercise({ unit, line, exerciseId: exercise.id }));
    exercise.isKept = phone.isAlive;
  },
  async master(phone: Phone, ledger: Ledger, n: number) {
    await DEEDS.say(phone, ledger, 60 + (n % 2));
    for (const each of [n, n + 2]) if (phone.isAlive) await DEEDS.pass(phone, ledger, each);
  },
  async review(phone: Phone, ledger: Ledger, n: number) {
    const [card] = selectDueCards(phone.state);
    if (!card) return;
    const rating = phone.do(rateCard(card.id, RATINGS[n % 4]));
    const review = ledger.add("reviews", { card: phone.state.learner.cards[card.id] });
    await rating;
    review.isKept = phone.isAlive;
  },
  async perform(phone: Phone, ledger: Ledger) {
    const performance = ledger.add("performances", {});
    const saved = await phone.do(perform(unit));
    Object.assign(performance, { isKept: !!saved, id: saved?.id });
  },
  async discard(phone: Phone, ledger: Ledger) {
    const [performance] = selectPerformances(phone.state);
    if (!performance) return;
    const deletion = ledger.add("deletions", { id: performance.id });
    await phone.do(deletePerformance(performance.id));
    deletion.isKept = phone.isAlive;
  },
};

/** What happens to the phone meanwhile. */
const EVENTS = {
  goOffline: (phone: Phone) => phone.connect("none"),
  goOnline: (phone: Phone) => phone.connect("wifi"),
  loseReplies: (phone: Phone, n: number) => (phone.repliesToLose = 1 + (n % 3)),
  killNow: (phone: Phone) => phone.kill(),
  killSoon: (phone: Phone, n: number) => (phone.fuse = n % 25),
  sync: (phone: Phone) => phone.store.dispatch(syncNow()),
  switchAccount: (phone: Phone, n: number, logins) => phone.signIn(logins[n % 2]),
};

export const HISTORY_SEED = 6;

export const histories = fc.array(
  fc.record({
    on: fc.nat(1),
    what: fc.constantFrom(...Object.keys(DEEDS), ...Object.keys(EVENTS)),
    n: fc.nat(100),
    thenWaitMs: fc.constantFrom(0, 0, 20, 40, 100, 300, 340),
  }),
  { minLength: 5, maxLength: 30, size: "max" },
);

/** Plays a history on two phones, or two tabs, lets them sync, and checks what came of it. */
export async function playHistory(world, history, { inTabs = false } = {}) {
  const logins = [await world.server.newLogin("ana"), await world.server.newLogin("ben")];
  const ledgers = Object.fromEntries(logins.map(({ uid }) => [uid, newLedger()]));
  const first = await signedInPhone(world, logins[0]);
  const phones = [first, await (inTabs ? first.newTab() : signedInPhone(world, logins[0]))];
  const leaks = [];
  const watch = ({ store }: Phone) =>
    store.subscribe(() => leaks.push(...foreignData(store.getState())));
  phones.forEach(watch);

  try {
    for (const { on, what, n, thenWaitMs } of history) {
      const phone = phones[on];
      if (!phone.isAlive) await phone.launch().then(() => watch(phone));
      if (what in EVENTS) await EVENTS[what](phone, n, logins);
      else if (selectSessionStatus(phone.state) === "ready") {
        await DEEDS[what](phone, ledgers[selectIdentity(phone.state).uid], n);
      }
      await world.wait(thenWaitMs);
    }

    for (const phone of phones) {
      Object.assign(phone, { fuse: Infinity, repliesToLose: 0 }).connect("wifi");
    }
    for (const login of logins) {
      for (const phone of phones) await phone.signIn(login).then(() => phone.settle());
      for (const phone of [...phones, phones[0]]) await phone.sync();
      await assertNothingLostOrDoubled(world, login.uid, ledgers[login.uid], phones);
    }
    assert.deepEqual(leaks, []);
  } finally {
    phones.forEach((phone) => phone.kill());
  }
}
