import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { preferencesSchema, type Preferences } from "@/data/local";
import { localDay } from "@/rules/days";
import type { Connection } from "@/services/surroundings";
import { deviceLoaded } from "@/state/events";

type Clock = { now: string; today: string };
type DeviceState = Clock & { preferences: Preferences; connection: Connection; isFull: boolean };

export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({
    now: new Date().toISOString(),
    today: localDay(new Date()),
    preferences: preferencesSchema.parse({}),
    // Until the system says otherwise: online, but not on a network fit for downloads.
    connection: "cellular",
    isFull: false,
  }),
  reducers: {
    clockTicked: (state, { payload }: PayloadAction<Clock>) => ({ ...state, ...payload }),
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, payload);
    },
    saveEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.isFull = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(deviceLoaded, (state, { payload }) => {
      state.preferences = payload.preferences.current ?? state.preferences;
    }),
  selectors: {
    selectPreferences: (state) => state.preferences,
    selectIsOnline: (state) => state.connection !== "none",
    selectToday: (state) => state.today,
    /** Whether the last attempt to save on the device failed. */
    selectIsStorageFull: (state) => state.isFull,
  },
});

export const { clockTicked, connectionChanged, preferencesChanged, saveEnded } =
  deviceSlice.actions;
export const { selectPreferences, selectIsOnline, selectToday, selectIsStorageFull } =
  deviceSlice.selectors;
