import type { Catalog } from "@/data/catalog";
import type { Identity } from "@/data/local";
import type { Unit } from "@/data/unit";
import { newUser } from "@/rules/learner";
import { summaryOf } from "@/rules/publishingUnit";
import type { Services } from "@/services/services";
import { openAccountStorage, PREVIEWS } from "@/storage/accountStorage";
import type { KeyValueStore } from "@/storage/tables";

import { catalogLoaded, unitLoaded } from "./course/slice";
import { recordsArrived } from "./learner/slice";
import { createAccount } from "./session/account";
import { previewOpened } from "./session/slice";
import { createStore } from "./store";

const forgetful: KeyValueStore = {
  getAllKeys: async () => [],
  multiGet: async () => [],
  multiSet: async () => {},
  multiRemove: async () => {},
};

/** The course up to the draft, which stands last and needs no purchase. */
function catalogEndingIn(unit: Unit, catalog: Catalog): Catalog {
  const place = catalog.units.findIndex(({ id }) => id === unit.id);
  const summary = { ...summaryOf(unit), is_free: true };
  return { ...catalog, units: [...catalog.units.slice(0, place), summary] };
}

/**
 * A store in which an editor tries a draft as a new learner would. It runs no background jobs,
 * so nothing is synced, uploaded or queued; `close` removes the takes recorded in it.
 */
export function createPreviewStore(
  services: Services,
  { editor, unit, catalog }: { editor: Identity; unit: Unit; catalog: Catalog },
) {
  const sandbox = { ...services, storage: forgetful, mediaStore: undefined };
  const store = createStore(sandbox);
  const local = openAccountStorage(sandbox, `${editor.uid}/${PREVIEWS}/${services.newId()}`);
  const user = { ...newUser(editor, new Date().toISOString()), opened_unit_ids: [unit.id] };
  store.dispatch((dispatch, _getState, { session }) => {
    session.account = { ...createAccount(services, editor), local };
    dispatch(previewOpened(editor));
    dispatch(catalogLoaded(catalogEndingIn(unit, catalog)));
    dispatch(unitLoaded(unit));
    dispatch(recordsArrived([{ kind: "users", id: user.id, data: user }]));
  });
  return { store, close: local.wipe };
}
