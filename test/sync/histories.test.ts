import { test } from "node:test";

import fc from "fast-check";

import { HISTORY_SEED, histories, playHistory } from "./support/history";
import { simulatedWorld } from "./support/world";

test("in 1,000 histories of two phones, nothing is lost, doubled or shown to another account", () =>
  fc.assert(
    fc.asyncProperty(histories, (history) => playHistory(simulatedWorld(), history)),
    { seed: HISTORY_SEED, numRuns: 1_000 },
  ));

test("nor in 100 histories of two tabs that share one storage", () =>
  fc.assert(
    fc.asyncProperty(histories, (history) =>
      playHistory(simulatedWorld(), history, { inTabs: true }),
    ),
    { seed: HISTORY_SEED, numRuns: 100 },
  ));
