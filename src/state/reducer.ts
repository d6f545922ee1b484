import { combineSlices, type Reducer } from "@reduxjs/toolkit";

import { courseSlice } from "./course/slice";
import { deviceSlice } from "./device/slice";
import { accountClosed } from "./events";
import { learnerSlice } from "./learner/slice";
import { performancesSlice } from "./performances/slice";
import { sessionSlice } from "./session/slice";
import { syncSlice } from "./sync/slice";
import { takesSlice } from "./takes/slice";

const slices = combineSlices(
  courseSlice,
  deviceSlice,
  learnerSlice,
  performancesSlice,
  sessionSlice,
  syncSlice,
  takesSlice,
);

export type RootState = ReturnType<typeof slices>;

/** Only what belongs to the device outlives an account's session. */
export const reducer: Reducer<RootState> = (state, action) =>
  slices(accountClosed.match(action) ? { device: state?.device } : state, action);
