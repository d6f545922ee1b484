import { HttpsError, onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import type { MediaStore } from "@/services/mediaStore";

import { closeAccount, eraseData, hasTombstone } from "./accounts/erasure";
import { signInOf } from "./callers";

/** As with Firebase's own `deleteUser`, an unlocked phone is not enough to destroy an account. */
const RECENT_SIGN_IN_MS = 5 * 60_000;

export const createDeleteAccount = (mediaStore?: MediaStore) =>
  onCall(async (call) => {
    const { uid, token } = signInOf(call);
    const isRecent = Date.now() - token.auth_time * 1000 <= RECENT_SIGN_IN_MS;
    // A repeat after a lost reply succeeds, as there is no password left to confirm.
    if (!isRecent && !(await hasTombstone(uid))) {
      const reason = "requires-recent-login";
      throw new HttpsError("failed-precondition", reason, { reason });
    }
    await closeAccount(uid);
    // The account is gone by now, so the app must hear of success and wipe itself.
    await eraseData(uid, mediaStore).catch((error) =>
      logger.warn("An erasure is left for the sweep to finish.", error),
    );
  });
