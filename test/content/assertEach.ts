import assert from "node:assert/strict";

/** Fails with the ids of all the records that break a rule, or if there is none to check. */
export function assertEach(records, holds) {
  assert.notEqual(records.length, 0);
  assert.deepEqual(
    records.filter((record) => !holds(record)).map(({ id }) => id),
    [],
  );
}
