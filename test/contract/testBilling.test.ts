import { describe } from "node:test";

import { createTestBilling } from "../../dev/billing/testBilling";
import { itIsABilling } from "./billing";

describe("the development billing", () => {
  itIsABilling({
    newCustomer(status) {
      const items = new Map<string, string>();
      return () =>
        createTestBilling(async () => status, {
          getItem: async (key) => items.get(key) ?? null,
          setItem: async (key, value) => void items.set(key, value),
        });
    },
    accountTokenOf: async (receipt) => JSON.parse(receipt.token).account_token,
  });
});
