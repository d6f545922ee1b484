import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { FailureKind } from "@/data/failure";
import type { Entitlement } from "@/data/learner";
import type { Identity } from "@/data/local";
import { accountClosed, accountOpened, bringsRows } from "@/state/events";

export type Grants = { entitlement: Entitlement | null; isEditor: boolean };

type SessionState = {
  hasStarted: boolean;
  identity: Identity | null;
  grants: Grants;
  isPreview: boolean;
  /** Why the account could not be fetched, the last time that it was tried. */
  failure: FailureKind | null;
};

const initialState: SessionState = {
  hasStarted: false,
  identity: null,
  grants: { entitlement: null, isEditor: false },
  isPreview: false,
  failure: null,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    grantsArrived(state, { payload }: PayloadAction<Partial<Grants>>) {
      Object.assign(state.grants, payload);
    },
    accountRequested(state) {
      state.failure = null;
    },
    accountFailed(state, { payload }: PayloadAction<FailureKind>) {
      state.failure = payload;
    },
    previewOpened: (state, { payload }: PayloadAction<Identity>) => ({
      ...state,
      hasStarted: true,
      identity: payload,
      isPreview: true,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => {
        state.hasStarted = true;
        state.identity = payload.identity;
      })
      .addCase(accountClosed, (state) => {
        state.hasStarted = true;
      })
      .addMatcher(bringsRows, (state, { payload: { rows } }) => {
        state.grants = rows.grants.current ?? state.grants;
      }),
});

export const { grantsArrived, accountRequested, accountFailed, previewOpened } =
  sessionSlice.actions;
