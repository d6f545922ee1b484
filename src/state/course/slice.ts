import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";

import type { Catalog } from "@/data/catalog";
import type { FailureKind } from "@/data/failure";
import type { Unit } from "@/data/unit";
import { accountOpened } from "@/state/events";

type CourseState = {
  catalog: Catalog | null;
  catalogFailure: FailureKind | null;
  units: Record<string, Unit>;
  unitFailures: Record<string, FailureKind>;
};

const initialState: CourseState = {
  catalog: null,
  catalogFailure: null,
  units: {},
  unitFailures: {},
};

// What comes frozen is spared Immer's walk through all its parts.
export const courseSlice = createSlice({
  name: "course",
  initialState,
  reducers: {
    catalogRequested(state) {
      state.catalogFailure = null;
    },
    catalogLoaded(state, { payload }: PayloadAction<Catalog>) {
      state.catalog = freeze(payload);
    },
    catalogFailed(state, { payload }: PayloadAction<FailureKind>) {
      state.catalogFailure = payload;
    },
    unitRequested(state, { payload: id }: PayloadAction<string>) {
      delete state.unitFailures[id];
    },
    unitLoaded(state, { payload }: PayloadAction<Unit>) {
      state.units[payload.id] = freeze(payload);
    },
    unitFailed(state, { payload }: PayloadAction<{ id: string; failure: FailureKind }>) {
      state.unitFailures[payload.id] = payload.failure;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountOpened, (state, { payload }) => {
      state.catalog = freeze(payload.catalog);
    }),
});

export const { catalogRequested, catalogLoaded, catalogFailed } = courseSlice.actions;
export const { unitRequested, unitLoaded, unitFailed } = courseSlice.actions;
