import type { MediaStore } from "@/services/mediaStore";

import { accountExists } from "./accountExists";
import { createDeleteAccount } from "./deleteAccount";
import { createOnSignInDeleted } from "./onSignInDeleted";
import { publishUnit } from "./publishUnit";
import { scoreTake } from "./scoreTake";
import { setRole } from "./setRole";
import { createStoreNotice } from "./storeNotice";
import type { StoreVerifiers } from "./stores/storeVerifier";
import { createSweepDeletions } from "./sweepDeletions";
import { unpublishUnit } from "./unpublishUnit";
import { createVerifyPurchase } from "./verifyPurchase";

type Services = {
  /** Without one the app uploads nothing, so a deletion has no media to remove. */
  mediaStore?: MediaStore;
  verifiers: StoreVerifiers;
};

/** Every Cloud Function, by its deployed name. An entry initialises the admin app and exports these. */
export const createFunctions = ({ mediaStore, verifiers }: Services) => ({
  scoreTake,
  publishUnit,
  unpublishUnit,
  setRole,
  verifyPurchase: createVerifyPurchase(verifiers),
  storeNotice: createStoreNotice(verifiers),
  deleteAccount: createDeleteAccount(mediaStore),
  onSignInDeleted: createOnSignInDeleted(mediaStore),
  sweepDeletions: createSweepDeletions(mediaStore),
  accountExists,
});
