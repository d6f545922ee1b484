import { once } from "node:events";
import { createServer } from "node:http";

import { localUrl, LOOPBACK } from "../../../dev/stack/addresses";
import { testStack } from "../../emulator/stack";

export const ACCESS_TOKEN = "Bearer play-access";

const TOKEN_PATH =
  /^\/androidpublisher\/v3\/applications\/app\.tuturno\/purchases\/products\/full_access\/tokens\/([^/:?]+)(:acknowledge)?$/;

/** `purchases.products` of the Play Developer API, on loopback. */
export async function startPlayServer() {
  const play = { purchases: new Map(), strayRequests: [], outage: null };

  function answer({ method, url, headers }) {
    const [, token, isAcknowledgement] = TOKEN_PATH.exec(url) ?? [];
    if (!token || method !== (isAcknowledgement ? "POST" : "GET")) {
      play.strayRequests.push(url);
      return [404];
    }
    if (headers.authorization !== ACCESS_TOKEN) return [401];
    if (play.outage?.method === method) return [play.outage.status];
    const purchase = play.purchases.get(decodeURIComponent(token));
    if (!purchase) return [400];
    if (!isAcknowledgement) return [200, purchase];
    if (purchase.acknowledgementState === 1) return [400];
    purchase.acknowledgementState = 1;
    return [204];
  }

  const server = createServer((request, response) => {
    const [status, body] = answer(request);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(testStack.ports.spare, LOOPBACK), "listening");
  return Object.assign(play, {
    origin: localUrl(testStack.ports.spare),
    stop: () => server.close(),
  });
}
