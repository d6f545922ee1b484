import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { preferencesSchema, type Preferences } from "@/data/local";
import { localDay } from "@/rules/days";
import type { Connection } from "@/services/surroundings";
import { deviceLoaded } from "@/state/events";

type Clock = { now: string; today: string };
type DeviceState = Clock & {
  preferences: Preferences;
  connection: Connection;
  isFull: boolean;
  isUnreadable: boolean;
};

export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({
    now: new Date().toISOString(),
    today: localDay(new Date()),
    preferences: preferencesSchema.parse({}),
    // Until the system says otherwise: online, but not on a network fit for downloads.
    connection: "cellular",
    isFull: false,
    isUnreadable: false,
  }),
  reducers: {
    clockTicked: (state, { payload }: PayloadAction<Clock>) => ({ ...state, ...payload }),
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.connection = payload;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, payload);
    },
    readFailed(state) {
      state.isUnreadable = true;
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
    /** As in a browser that blocks a site's data. The app cannot run without it. */
    selectIsStorageUnreadable: (state) => state.isUnreadable,
  },
});

export const { clockTicked, connectionChanged, preferencesChanged, readFailed, saveEnded } =
  deviceSlice.actions;
export const {
  selectPreferences,
  selectIsOnline,
  selectToday,
  selectIsStorageFull,
  selectIsStorageUnreadable,
} = deviceSlice.selectors;
