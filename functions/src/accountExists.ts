import { onCall } from "firebase-functions/https";
import { z } from "zod";

import { idSchema } from "@/data/basics";

import { hasSignIn, hasTombstone } from "./accounts/erasure";
import { dataOf } from "./callers";

const requestSchema = z.object({ uid: idSchema });

/**
 * Auth signs a device out alike for a changed password and a deleted account, and only the second
 * should wipe it. The device asks with no sign-in, so it gives the uid, which cannot be guessed.
 */
export const accountExists = onCall(async (call): Promise<{ exists: boolean }> => {
  const { uid } = dataOf(call, requestSchema);
  const [canSignIn, isClosed] = await Promise.all([hasSignIn(uid), hasTombstone(uid)]);
  return { exists: canSignIn && !isClosed };
});
