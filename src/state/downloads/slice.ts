import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { FailureKind } from "@/data/failure";
import type { Download } from "@/data/local";
import { isSameData } from "@/rules/merge";
import { accountClosed, deviceLoaded } from "@/state/events";

/** Each is by unit id. */
type DownloadsState = {
  wanted: Record<string, Download>;
  /** Only the unit that is being fetched has an entry. */
  bytesDone: Record<string, number>;
  failures: Record<string, FailureKind>;
};

const initialState: DownloadsState = { wanted: {}, bytesDone: {}, failures: {} };

export const downloadsSlice = createSlice({
  name: "downloads",
  initialState,
  reducers: {
    downloadsChanged(state, { payload }: PayloadAction<Record<string, Download>>) {
      Object.assign(state.wanted, payload);
      for (const id of Object.keys(payload)) delete state.failures[id];
    },
    downloadAdvanced(state, { payload }: PayloadAction<{ id: string; bytes: number }>) {
      state.bytesDone[payload.id] = payload.bytes;
      delete state.failures[payload.id];
    },
    downloadFailed(state, { payload }: PayloadAction<{ id: string; failure: FailureKind }>) {
      state.failures[payload.id] = payload.failure;
    },
    downloadStopped(state, { payload: id }: PayloadAction<string>) {
      delete state.bytesDone[id];
    },
    downloadsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete state.wanted[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(deviceLoaded, (state, { payload }) => {
        // A running download takes a new object for a new request, and would start again.
        for (const id of Object.keys({ ...state.wanted, ...payload.downloads })) {
          const saved = payload.downloads[id];
          if (!saved) delete state.wanted[id];
          else if (!isSameData(saved, state.wanted[id])) state.wanted[id] = saved;
        }
      })
      .addCase(accountClosed, (state) => {
        state.bytesDone = {};
        state.failures = {};
      }),
});

export const { downloadsChanged, downloadsRemoved } = downloadsSlice.actions;
export const { downloadAdvanced, downloadFailed, downloadStopped } = downloadsSlice.actions;
