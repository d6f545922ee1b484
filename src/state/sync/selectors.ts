import { createSelector } from "@reduxjs/toolkit";

import { selectPerformances } from "@/state/performances/selectors";
import type { RootState } from "@/state/reducer";

const selectRefusedCount = ({ sync }: RootState) => Object.keys(sync.refused).length;

/** How much has yet to reach the server. `syncNow` tries it all again, the refused included. */
export const selectWaiting = createSelector(
  [
    (state: RootState) => Object.keys(state.sync.outbox).length - selectRefusedCount(state),
    selectRefusedCount,
    (state: RootState) => Object.keys(state.takes.pending).length,
    (state: RootState) => selectPerformances(state).filter((p) => p.status !== "uploaded").length,
  ],
  (changes, refused, takes, performances) => ({ changes, refused, takes, performances }),
);
