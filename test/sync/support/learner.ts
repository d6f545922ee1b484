import { passExercise } from "@/state/learner/thunks";
import { savePerformance } from "@/state/performances/thunks";
import { submitTake } from "@/state/takes/thunks";

import { Phone } from "./phone";
import { simulatedWorld, takeWorth } from "./world";

export const sayLine = (unit, line, score: number) =>
  submitTake({
    unit,
    line,
    range: null,
    chunkIndex: line.chunks.length,
    samples: takeWorth(score),
  });

export const perform = (unit) =>
  savePerformance({ unit, characterId: "ana", samples: Int16Array.of(1, 2, 3), lineTimes: [] });

export async function passExercises(phone: Phone, unit, line) {
  for (const { id } of line.exercises) await phone.do(passExercise({ unit, line, exerciseId: id }));
}

export async function master(phone: Phone, unit, line) {
  await phone.do(sayLine(unit, line, 90));
  await passExercises(phone, unit, line);
}

export async function signedInPhone(world, login, setup: Partial<Phone> = {}) {
  const phone = Object.assign(new Phone(world), setup);
  await phone.signIn(login);
  await phone.settle();
  return phone;
}

/** Ana, newly signed in on one phone in a simulated world. */
export async function newLearner(setup: Partial<Phone> = {}) {
  const world = simulatedWorld();
  const login = await world.server.newLogin("ana");
  return { world, server: world.server, login, phone: await signedInPhone(world, login, setup) };
}

export const entitlementOf = (user_id: string, status = "active") =>
  ({ v: 1, user_id, status, payment_ref: "test", expires_at: null }) as const;
