import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { recordKey, type FollowedKind, type LearnerRecord, type RecordKind } from "@/data/records";
import { isSameData, mergeRecord } from "@/rules/merge";
import { bringsRows, recordsChanged } from "@/state/events";

type SyncState = {
  /** By record key, so that a record changed many times is sent once. */
  outbox: Record<string, LearnerRecord>;
  /** Keys that the server refused. They stay in the outbox, and each start tries them again. */
  refused: Record<string, true>;
  /** Collections that this device has written to since it last read them. */
  written: Partial<Record<RecordKind, true>>;
  /** Whether the outbox holds changes that the device had no room for. */
  hasUnsaved: boolean;
};

const initialState: SyncState = { outbox: {}, refused: {}, written: {}, hasUnsaved: false };

function enqueue({ outbox, refused }: SyncState, records: LearnerRecord[]) {
  for (const record of records) {
    const key = recordKey(record);
    const merged = mergeRecord(outbox[key]?.data, record);
    if (isSameData(merged, outbox[key])) continue;
    outbox[key] = merged;
    delete refused[key];
  }
}

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    changesConfirmed(state, { payload }: PayloadAction<LearnerRecord[]>) {
      for (const record of payload) {
        delete state.outbox[recordKey(record)];
        state.written[record.kind] = true;
      }
      state.hasUnsaved &&= Object.keys(state.outbox).length > 0;
    },
    outboxSaveEnded(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.hasUnsaved = !payload.isSaved;
    },
    changeRefused(state, { payload: key }: PayloadAction<string>) {
      state.refused[key] = true;
    },
    refusalsCleared(state) {
      state.refused = {};
    },
    collectionRequested(state, { payload: kind }: PayloadAction<FollowedKind>) {
      delete state.written[kind];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsChanged, (state, { payload }) => enqueue(state, payload))
      .addMatcher(bringsRows, (state, { payload: { rows } }) =>
        enqueue(state, Object.values(rows.outbox)),
      ),
});

export const { changesConfirmed, changeRefused, refusalsCleared } = syncSlice.actions;
export const { outboxSaveEnded, collectionRequested } = syncSlice.actions;
