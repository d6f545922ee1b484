import { z } from "zod";

import { pushedJson, type PushSettings } from "./pubSubPush";
import type { StoreVerifier } from "./storeVerifier";

type GooglePlaySettings = {
  packageName: string;
  productId: string;
  apiOrigin: string;
  authorize: () => Promise<Headers>;
  push: PushSettings;
};

const API_TIMEOUT_MS = 15_000;
/** How Play answers a token that is made up, expired, or another app's or product's. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const PURCHASE_STATE = { bought: 0, cancelled: 1, pending: 2 } as const;

const millisSchema = z.coerce.number().transform((millis) => new Date(millis));

const purchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATE),
  purchaseTimeMillis: millisSchema.prefault(0),
  acknowledgementState: z.int().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const refundSchema = z.object({
  packageName: z.string(),
  eventTimeMillis: millisSchema,
  voidedPurchaseNotification: z.object({ purchaseToken: z.string() }),
});

function requireSuccess(response: Response): void {
  if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
}

/** Asks the Play Developer API about purchase tokens, and reads its real-time notifications. */
export function createGooglePlayVerifier(settings: GooglePlaySettings): StoreVerifier {
  const { apiOrigin, packageName, productId } = settings;
  const product = `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases/products/${productId}`;

  const request = async (method: "GET" | "POST", token: string, action = "") =>
    fetch(`${product}/tokens/${encodeURIComponent(token)}${action}`, {
      method,
      headers: await settings.authorize(),
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });

  return {
    async checkReceipt(token) {
      // Encoding leaves dots alone, and a URL would read them as a step up its path.
      if (/^\.+$/.test(token) || !token.isWellFormed()) return "invalid";
      const response = await request("GET", token);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return "invalid";
      requireSuccess(response);

      const purchase = purchaseSchema.parse(await response.json());
      if ((purchase.productId ?? productId) !== productId) return "invalid";
      if (purchase.purchaseState === PURCHASE_STATE.pending) return "pending";
      // Play refunds a purchase that is not acknowledged within three days.
      const acknowledge = async () => requireSuccess(await request("POST", token, ":acknowledge"));
      return {
        transactionId: token,
        status: purchase.purchaseState === PURCHASE_STATE.bought ? "active" : "refunded",
        // Dated at the payment, so that a refund notice outranks an answer that lags behind it.
        statedAt: purchase.purchaseTimeMillis,
        accountToken: purchase.obfuscatedExternalAccountId ?? null,
        confirmDelivery: purchase.acknowledgementState ? undefined : acknowledge,
      };
    },

    async checkNotice(notice) {
      const message = await pushedJson(notice, settings.push);
      if (message === undefined) return "invalid";
      const refund = refundSchema.safeParse(message).data;
      if (refund?.packageName !== packageName) return "irrelevant";
      return {
        transactionId: refund.voidedPurchaseNotification.purchaseToken,
        status: "refunded",
        statedAt: refund.eventTimeMillis,
      };
    },
  };
}
