import { EventEmitter } from "node:events";

import { createStoreNotice } from "../../../functions/src/storeNotice";
import { createVerifyPurchase } from "../../../functions/src/verifyPurchase";

/** The two purchase functions, run in this process with a real verifier and the real ledger. */
export const storeFunctions = (verifiers, store) => ({
  async verify(uid, token) {
    const call = { auth: { uid }, data: { store, token } };
    return (await createVerifyPurchase(verifiers).run(call)).verdict;
  },

  /** Gives the HTTP status. */
  notify: (body, authorization?) =>
    new Promise((sendStatus, reject) => {
      const request = { method: "POST", path: `/${store}`, body, headers: { authorization } };
      const response = Object.assign(new EventEmitter(), { sendStatus });
      Promise.resolve(createStoreNotice(verifiers)(request, response)).catch(reject);
    }),
});
