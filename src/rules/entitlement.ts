import type { Entitlement } from "@/data/learner";

/** Whether paid units are open. firestore.rules states the same condition. */
export function isEntitled(
  entitlement: Pick<Entitlement, "status" | "expires_at"> | null,
  now: Date,
): boolean {
  if (entitlement?.status !== "active") return false;
  return entitlement.expires_at === null || new Date(entitlement.expires_at) > now;
}
