import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type PQueue from "p-queue";

import { Failure, failureKindOf } from "@/data/failure";
import type { Services } from "@/services/services";
import type { sharedByKey } from "@/services/sharedByKey";

import type { RootState } from "./reducer";
import type { Account } from "./session/account";

/** The services, and what one store has running. */
export type ThunkExtra = Services & {
  session: {
    account: Account | null;
    /** Opening, closing and wiping accounts take turns here. */
    turns: PQueue;
    /** By performance id. An upload cannot be stopped, so it may outlast its account's session. */
    uploads: ReturnType<typeof sharedByKey<void>>;
  };
};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

type AccountContext = Account & {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: ThunkExtra;
};

/**
 * A thunk that works for the account signed in when it starts. Once that account is closed, its
 * `dispatch` and `getState` throw, so a slow answer can never land in the next account's state.
 */
export const accountThunk =
  <Result>(work: (context: AccountContext) => Promise<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, getState, services) => {
    const { account } = services.session;
    if (!account) throw new Failure("signed_out");
    const whileOpen = <T>(step: () => T): T => {
      if (services.session.account !== account) throw new Failure("signed_out");
      return step();
    };
    return work({
      ...account,
      services,
      getState: () => whileOpen(getState),
      dispatch: (action: UnknownAction | AppThunk<unknown>) => whileOpen(() => dispatch(action)),
    });
  };

/** An account thunk that screens start and forget: if its account closes, it just ends. */
export const accountTask =
  (work: (context: AccountContext) => Promise<void>): AppThunk =>
  (dispatch) =>
    dispatch(accountThunk(work)).catch((error) => {
      if (failureKindOf(error) !== "signed_out") throw error;
    });
