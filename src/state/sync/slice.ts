import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { recordKey, type FollowedKind, type LearnerRecord, type RecordKind } from "@/data/records";
import { accountOpened, recordsChanged } from "@/state/events";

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

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    changesConfirmed(state, { payload }: PayloadAction<LearnerRecord[]>) {
      for (const record of payload) {
        delete state.outbox[recordKey(record)];
        state.written[record.kind] = true;
      }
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
      .addCase(accountOpened, (state, { payload }) => {
        state.outbox = payload.rows.outbox;
      })
      .addCase(recordsChanged, (state, { payload }) => {
        for (const record of payload) {
          state.outbox[recordKey(record)] = record;
          delete state.refused[recordKey(record)];
        }
      }),
});

export const { changesConfirmed, changeRefused, refusalsCleared } = syncSlice.actions;
export const { outboxSaveEnded, collectionRequested } = syncSlice.actions;
