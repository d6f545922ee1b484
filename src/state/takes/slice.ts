import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { BestTake, LateScore, PendingTake } from "@/data/local";
import { bringsRows } from "@/state/events";

/** A step's take stays playable while one of its words is practised alone. */
type Slot = "step" | "word";

type TakesState = {
  /** Paths of the takes that the drill is waiting on, by id. */
  sent: Record<string, string>;
  pending: Record<string, PendingTake>;
  /** By line id. */
  best: Record<string, BestTake>;
  late: Record<string, LateScore>;
  /** The paths of the takes that the drill may still be showing. */
  latest: Partial<Record<Slot, string>>;
};

const initialState: TakesState = { sent: {}, pending: {}, best: {}, late: {}, latest: {} };

export const takesSlice = createSlice({
  name: "takes",
  initialState,
  reducers: {
    takeRecorded(state, { payload }: PayloadAction<{ slot: Slot; path: string }>) {
      state.latest[payload.slot] = payload.path;
    },
    takeSent(state, { payload }: PayloadAction<PendingTake>) {
      state.sent[payload.id] = payload.audio_path;
    },
    takeLeftPending(state, { payload }: PayloadAction<PendingTake>) {
      state.pending[payload.id] = payload;
    },
    takeSettled(state, { payload: id }: PayloadAction<string>) {
      delete state.sent[id];
      delete state.pending[id];
    },
    bestTakeMade(state, { payload }: PayloadAction<{ lineId: string; take: BestTake }>) {
      state.best[payload.lineId] = payload.take;
    },
    lateScoreArrived(state, { payload }: PayloadAction<LateScore>) {
      state.late[payload.line_id] = payload;
    },
    lateScoreSeen(state, { payload: lineId }: PayloadAction<string>) {
      delete state.late[lineId];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(bringsRows, (state, { payload: { rows } }) => {
      // A take has its row already while the drill waits for its score.
      const isPending = (id: string) => id in state.pending || !(id in state.sent);
      const pending = Object.entries(rows.pendingTakes).filter(([id]) => isPending(id));
      state.pending = Object.fromEntries(pending);
      state.best = rows.bestTakes;
      state.late = rows.lateScores;
    }),
});

export const { takeRecorded, takeSent, takeLeftPending, takeSettled } = takesSlice.actions;
export const { bestTakeMade, lateScoreArrived, lateScoreSeen } = takesSlice.actions;
