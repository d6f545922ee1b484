import { jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

import type { NoticeRequest } from "./storeVerifier";

/** As set on the push subscription, with the keys that Google signs its tokens with. */
export type PushSettings = { audience: string; serviceAccount: string; keys: JWTVerifyGetKey };

const ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

const pushSchema = z.object({ message: z.object({ data: z.base64() }) });

/**
 * The message of a push from our own subscription, or undefined if it cannot be shown to be one.
 * Pub/Sub repeats a refused push, so nothing is lost while Google's keys are out of reach.
 */
export async function pushedJson(request: NoticeRequest, settings: PushSettings): Promise<unknown> {
  try {
    const token = request.authorization?.replace(/^Bearer /, "") ?? "";
    const { payload } = await jwtVerify(token, settings.keys, {
      algorithms: ["RS256"],
      issuer: ISSUERS,
      audience: settings.audience,
      requiredClaims: ["exp"],
    });
    // Google signs a token with any audience for anyone, so the sender is what counts.
    if (payload.email !== settings.serviceAccount || payload.email_verified !== true) return;
    const { data } = pushSchema.parse(request.body).message;
    return JSON.parse(Buffer.from(data, "base64").toString());
  } catch {
    return undefined;
  }
}
