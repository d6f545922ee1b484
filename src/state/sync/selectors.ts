import { createSelector } from "@reduxjs/toolkit";

import type { LearnerRecord } from "@/data/records";
import { selectPerformances } from "@/state/performances/selectors";
import type { RootState } from "@/state/reducer";

const SOON_MS = 300;
/** A line's steps and a round's cards come seconds apart, so waiting lets them share writes. */
export const UNHURRIED_MS = 45_000;

const canWait = ({ kind, data }: LearnerRecord) =>
  kind === "cards" || (kind === "progress" && !data.mastered);

const selectRefusedCount = ({ sync }: RootState) => Object.keys(sync.refused).length;

const selectUploadCount = (state: RootState) =>
  selectPerformances(state).filter(
    ({ id, status }) => status !== "uploaded" && !state.performances.elsewhere[id],
  ).length;

/** Whether the last save on the device failed, or a change is still held only in memory. */
export const selectCannotSave = ({ device, sync }: RootState) => device.isFull || sync.hasUnsaved;

/** How long the outbox is held back before it is sent. */
export function selectSendDelayMs({ sync }: RootState) {
  const records = Object.values(sync.outbox);
  return records.length > 0 && records.every(canWait) ? UNHURRIED_MS : SOON_MS;
}

/** How much has yet to reach the server. `syncNow` tries it all again, the refused included. */
export const selectWaiting = createSelector(
  [
    (state: RootState) => Object.keys(state.sync.outbox).length - selectRefusedCount(state),
    selectRefusedCount,
    (state: RootState) => Object.keys(state.takes.pending).length,
    selectUploadCount,
  ],
  (changes, refused, takes, performances) => ({ changes, refused, takes, performances }),
);
