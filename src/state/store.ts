import { configureStore } from "@reduxjs/toolkit";
import PQueue from "p-queue";

import type { Services } from "@/services/services";
import { sharedByKey } from "@/services/sharedByKey";

import { reducer } from "./reducer";
import type { ThunkExtra } from "./thunk";

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = {
    ...services,
    session: { account: null, turns: new PQueue({ concurrency: 1 }), uploads: sharedByKey() },
  };
  return configureStore({
    reducer,
    // Both development checks walk the whole state, with its thousands of cards, on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
