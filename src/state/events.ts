import { createAction, isAnyOf } from "@reduxjs/toolkit";

import type { Catalog } from "@/data/catalog";
import type { Identity } from "@/data/local";
import type { LearnerRecord } from "@/data/records";
import type { AccountRows } from "@/storage/accountStorage";
import type { DeviceRows } from "@/storage/deviceStorage";

// Events that concern more than one slice.

export const deviceLoaded = createAction<DeviceRows>("deviceLoaded");

export const accountOpened = createAction<{
  identity: Identity;
  rows: AccountRows;
  records: LearnerRecord[];
  catalog: Catalog | null;
}>("accountOpened");

/** Another window has changed the open account's rows. */
export const rowsReloaded = createAction<{ rows: AccountRows }>("rowsReloaded");

export const bringsRows = isAnyOf(accountOpened, rowsReloaded);

export const accountClosed = createAction("accountClosed");

/** The learner changed these on this device. */
export const recordsChanged = createAction<LearnerRecord[]>("recordsChanged");
