import { z } from "zod";

import { failureKindOf } from "@/data/failure";
import type { AuthProblem } from "@/services/backend";
import { selectIsOnline } from "@/state/device/slice";
import type { AppThunk } from "@/state/thunk";
import { openAccountStorage } from "@/storage/accountStorage";
import { deviceTables } from "@/storage/deviceStorage";

import { signOut } from "./thunks";

const wipe =
  (uid: string): AppThunk =>
  async (_dispatch, _getState, services) => {
    const { storage, media } = services;
    await openAccountStorage(services, uid).wipe();
    await media.evict(await media.cachedKeys(`users/${uid}`));
    await deviceTables(storage).remove("accounts", uid);
  };

/** Removes the data of signed-out accounts that have since been deleted, here or elsewhere. */
export const forgetDeletedAccounts =
  (): AppThunk =>
  async (dispatch, _getState, { storage, backend, session }) => {
    const { accounts } = await deviceTables(storage).load();
    for (const uid of Object.keys(accounts)) {
      if (uid === session.account?.uid) continue;
      // Without an answer the data stays, and the next start asks again.
      const exists = await backend.accountExists(uid).catch(() => true);
      if (!exists) await session.turns.add(() => dispatch(wipe(uid)));
    }
  };

export type DeletionOutcome = "deleted" | "needs_password" | AuthProblem;

/** Call it without a password first, and again with one if it answers `needs_password`. */
export const deleteAccount =
  (password?: string): AppThunk<Promise<DeletionOutcome>> =>
  async (dispatch, getState, { backend, session }) => {
    const { account } = session;
    if (!account) return "unknown";
    if (!selectIsOnline(getState())) return "offline";
    const problem = password !== undefined && (await backend.accounts.confirmPassword(password));
    if (problem) return problem;
    try {
      await account.remote.call("deleteAccount", {}, z.unknown());
    } catch (error) {
      const kind = failureKindOf(error);
      if (kind === "refused" && password === undefined) return "needs_password";
      // It may be only the reply that was lost.
      const exists = await backend.accountExists(account.uid).catch(() => true);
      if (exists) return kind === "offline" ? "offline" : "unknown";
    }
    await dispatch(signOut());
    await session.turns.add(() => dispatch(wipe(account.uid)));
    return "deleted";
  };
