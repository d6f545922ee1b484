import { runWith } from "firebase-functions/v1";

import type { MediaStore } from "@/services/mediaStore";

import { closeAccount, eraseData, hasTombstone } from "./accounts/erasure";

/** Covers an account deleted in the Firebase console, or through Auth's own `deleteUser`. */
export const createOnSignInDeleted = (mediaStore?: MediaStore) =>
  runWith({ failurePolicy: true })
    .auth.user()
    .onDelete(async ({ uid }) => {
      if (await hasTombstone(uid)) return;
      await closeAccount(uid);
      await eraseData(uid, mediaStore);
    });
