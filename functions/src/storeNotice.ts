import { onRequest } from "firebase-functions/https";

import { recordNotice } from "./stores/ledger";
import type { NoticeRequest, StoreVerifiers } from "./stores/storeVerifier";

async function statusFor(verifiers: StoreVerifiers, store: string, request: NoticeRequest) {
  const verifier = verifiers.get(store);
  if (!verifier) return 404;
  const statement = await verifier.checkNotice(request);
  if (statement === "invalid") return 401;
  if (statement !== "irrelevant") await recordNotice(store, statement);
  return 200;
}

/** Each store posts its refunds to storeNotice/{store}, and repeats them until it gets a 200. */
export const createStoreNotice = (verifiers: StoreVerifiers) =>
  onRequest({ invoker: "public" }, async ({ method, path, body, headers }, response) => {
    const notice = { body, authorization: headers.authorization };
    response.sendStatus(
      method === "POST" ? await statusFor(verifiers, path.slice(1), notice) : 405,
    );
  });
