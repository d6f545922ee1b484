import { createSlice, freeze, original, type PayloadAction } from "@reduxjs/toolkit";

import type { Place } from "@/data/local";
import type { DataOf, FollowedKind, LearnerRecord } from "@/data/records";
import { isSameData, mergeRecord } from "@/rules/merge";
import { accountOpened, bringsRows, recordsChanged } from "@/state/events";

type LearnerState = { [Kind in FollowedKind | "users"]: Record<string, DataOf[Kind]> } & {
  places: Record<string, Place>;
  /** Whether cards and performances have been read from the device, which follows the launch. */
  hasLibrary: boolean;
};

const initialState: LearnerState = {
  users: {},
  progress: {},
  cards: {},
  performances: {},
  places: {},
  hasLibrary: false,
};

function absorb(state: LearnerState, records: LearnerRecord[]) {
  // Reading thousands of records through Immer's proxies would be slow.
  const before = original(state)!;
  const news: Partial<Record<LearnerRecord["kind"], Record<string, LearnerRecord["data"]>>> = {};
  for (const record of records) {
    if (record.kind === "attempts") continue;
    const held = (news[record.kind] ?? before[record.kind])[record.id];
    const { data } = mergeRecord(held, record);
    if (held && isSameData(data, held)) continue;
    (news[record.kind] ??= { ...before[record.kind] })[record.id] = data;
  }
  // Nor does Immer walk through a table that is frozen already.
  for (const table of Object.values(news)) freeze(table);
  Object.assign(state, news);
}

export const learnerSlice = createSlice({
  name: "learner",
  initialState,
  reducers: {
    recordsArrived(state, { payload }: PayloadAction<LearnerRecord[]>) {
      absorb(state, payload);
    },
    libraryLoaded(state, { payload }: PayloadAction<LearnerRecord[]>) {
      absorb(state, payload);
      state.hasLibrary = true;
    },
    placeReached(state, { payload }: PayloadAction<{ unitId: string; place: Place }>) {
      state.places[payload.unitId] = payload.place;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => absorb(state, payload.records))
      .addCase(recordsChanged, (state, { payload }) => absorb(state, payload))
      .addMatcher(bringsRows, (state, { payload: { rows } }) => {
        absorb(state, Object.values(rows.outbox));
        state.places = rows.places;
      }),
});

export const { recordsArrived, libraryLoaded, placeReached } = learnerSlice.actions;
