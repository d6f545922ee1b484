import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Recital } from "@/data/local";
import { bringsRows } from "@/state/events";

type PerformancesState = {
  /** By unit id. */
  recitals: Record<string, Recital>;
  /** This device's uploads, by performance id. Other devices see only `saved` or `uploaded`. */
  uploading: Record<string, true>;
  /** Performances that the device which made them has yet to upload. */
  elsewhere: Record<string, true>;
  /** Deleted performances whose media this device has removed. */
  erased: Record<string, true>;
};

const initialState: PerformancesState = { recitals: {}, uploading: {}, elsewhere: {}, erased: {} };

export const performancesSlice = createSlice({
  name: "performances",
  initialState,
  reducers: {
    recitalChanged(state, { payload }: PayloadAction<{ unitId: string; recital: Recital }>) {
      state.recitals[payload.unitId] = payload.recital;
    },
    recitalEnded(state, { payload: unitId }: PayloadAction<string>) {
      delete state.recitals[unitId];
    },
    uploadStarted(state, { payload: id }: PayloadAction<string>) {
      state.uploading[id] = true;
    },
    uploadEnded(state, { payload: id }: PayloadAction<string>) {
      delete state.uploading[id];
    },
    fileIsElsewhere(state, { payload: id }: PayloadAction<string>) {
      state.elsewhere[id] = true;
    },
    mediaErased(state, { payload: id }: PayloadAction<string>) {
      state.erased[id] = true;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(bringsRows, (state, { payload: { rows } }) => {
      state.recitals = rows.recitals;
      state.erased = rows.erased;
    }),
});

export const { recitalChanged, recitalEnded } = performancesSlice.actions;
export const { uploadStarted, uploadEnded, fileIsElsewhere, mediaErased } =
  performancesSlice.actions;
