import { accountTokenOf } from "../accountToken";
import { isEntitled } from "../entitlement";

const now = new Date("2027-03-01T12:00:00Z");

test.each([
  [null, false],
  [{ status: "active", expires_at: null }, true],
  [{ status: "active", expires_at: "2027-03-01T12:00:01.000Z" }, true],
  [{ status: "active", expires_at: "2027-03-01T12:00:00.000Z" }, false],
  [{ status: "none", expires_at: null }, false],
  [{ status: "expired", expires_at: null }, false],
  [{ status: "refunded", expires_at: "2099-01-01T00:00:00.000Z" }, false],
])("the entitlement %j opens paid units: %s", (entitlement, isOpen) => {
  expect(isEntitled(entitlement, now)).toBe(isOpen);
});

test("an account's token is a UUID of its own that never changes", () => {
  expect(accountTokenOf("ana")).toBe("06e87eee-e61e-53c1-9ef2-000ed73b6f4b");
  expect(accountTokenOf("Ana")).not.toBe(accountTokenOf("ana"));
});
