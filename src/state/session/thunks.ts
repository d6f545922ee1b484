import type { AuthProblem } from "@/services/backend";
import { selectPreferences } from "@/state/device/slice";
import type { AppThunk } from "@/state/thunk";

import { switchAccount } from "./switchAccount";

type Credentials = { email: string; password: string };

/** Gives null when it worked. The session then follows by itself. */
type AuthThunk = AppThunk<Promise<AuthProblem | null>>;

export const signUp =
  ({ email, password }: Credentials): AuthThunk =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.signUp(email.trim(), password);

export const signIn =
  ({ email, password }: Credentials): AuthThunk =>
  (_dispatch, _getState, { backend }) =>
    backend.accounts.signIn(email.trim(), password);

export const resetPassword =
  (email: string): AuthThunk =>
  (_dispatch, getState, { backend }) =>
    backend.accounts.resetPassword(email.trim(), selectPreferences(getState()).language);

/** Unsent work stays on the device for this account's next sign-in. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, { backend, session }) => {
    if (!session.account) return;
    await Promise.all([
      backend.accounts.signOut(session.account.uid),
      dispatch(switchAccount(null)),
    ]);
  };
