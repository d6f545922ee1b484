import { isEntitled } from "@/rules/entitlement";
import type { RootState } from "@/state/reducer";

/** `loading` is an account that this device has yet to fetch for the first time. */
type SessionStatus = "starting" | "signed_out" | "loading" | "ready";

export function selectSessionStatus({ session, learner }: RootState): SessionStatus {
  if (!session.hasStarted) return "starting";
  if (!session.identity) return "signed_out";
  return learner.users[session.identity.uid] ? "ready" : "loading";
}

/** Why a `loading` account is stuck, if it is. `syncNow` tries again. */
export const selectAccountFailure = (state: RootState) => state.session.failure;

export const selectIdentity = (state: RootState) => state.session.identity;

export const selectIsEditor = (state: RootState) => state.session.grants.isEditor;

export const selectIsPreview = (state: RootState) => state.session.isPreview;

export const selectIsEntitled = ({ session, device }: RootState) =>
  isEntitled(session.grants.entitlement, new Date(device.now));
