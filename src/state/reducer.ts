import { combineSlices, type Reducer } from "@reduxjs/toolkit";

import { courseSlice } from "./course/slice";
import { deviceSlice } from "./device/slice";
import { downloadsSlice } from "./downloads/slice";
import { editorSlice } from "./editor/slice";
import { accountClosed } from "./events";
import { learnerSlice } from "./learner/slice";
import { performancesSlice } from "./performances/slice";
import { receiptsSlice } from "./purchases/slice";
import { sessionSlice } from "./session/slice";
import { syncSlice } from "./sync/slice";
import { takesSlice } from "./takes/slice";

const slices = combineSlices(
  courseSlice,
  deviceSlice,
  downloadsSlice,
  editorSlice,
  learnerSlice,
  performancesSlice,
  receiptsSlice,
  sessionSlice,
  syncSlice,
  takesSlice,
);

export type RootState = ReturnType<typeof slices>;

/** Only what belongs to the device outlives an account's session. */
export const reducer: Reducer<RootState> = (state, action) =>
  state && accountClosed.match(action)
    ? slices({ device: state.device, downloads: state.downloads }, action)
    : slices(state, action);
