import { failureKindOf } from "@/data/failure";
import { entitlementSchema, userSchema } from "@/data/learner";
import { FOLLOWED_KINDS, type Cursor, type FollowedKind, type LearnerRecord } from "@/data/records";
import { newUser } from "@/rules/learner";
import { isSameData } from "@/rules/merge";
import type { ChangePage } from "@/services/backend";
import { saveOrWarn } from "@/state/device/thunks";
import { selectUser } from "@/state/learner/selectors";
import { recordsArrived } from "@/state/learner/slice";
import { accountFailed, accountRequested, grantsArrived, type Grants } from "@/state/session/slice";
import { accountThunk } from "@/state/thunk";

import { commit } from "./outbox";
import { collectionRequested } from "./slice";

const keepPages = (kind: FollowedKind, since: Cursor | undefined, pages: ChangePage[]) =>
  accountThunk(async ({ dispatch, local: { archive } }) => {
    const cursor = pages.findLast((page) => page.cursor)?.cursor;
    if (!cursor) return;
    const records = pages.flatMap((page) => page.records);
    dispatch(recordsArrived(records));
    // The cursor moves only once what lies before it is safe.
    const saving = archive.add(records).then(() => archive.moveCursor(kind, since, cursor));
    await dispatch(saveOrWarn(saving));
  });

/** Pulls of one collection take turns, so that a retry does not fetch the same pages again. */
const pullCollection = (kind: FollowedKind) =>
  accountThunk(({ dispatch, remote, local, services }) =>
    services.windows.inTurn(`${local.folder}/${kind}`, async () => {
      dispatch(collectionRequested(kind));
      const since = await local.archive.cursor(kind);
      const pages: ChangePage[] = [];
      try {
        do {
          pages.push(await remote.changes(kind, pages.at(-1)?.cursor ?? since));
        } while (pages.at(-1)?.hasMore);
      } finally {
        // On a poor network, the next try goes on from here.
        await dispatch(keepPages(kind, since, pages));
      }
    }),
  );

/** Reads back what this device has just written, so that the next launch does not have to. */
export const pullEcho = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const kinds = FOLLOWED_KINDS.filter((kind) => getState().sync.written[kind]);
    await Promise.all(kinds.map((kind) => dispatch(pullCollection(kind))));
  });

const keepGrants = (grants: Partial<Grants>) =>
  accountThunk(async ({ dispatch, getState, local }) => {
    dispatch(grantsArrived(grants));
    await dispatch(saveOrWarn(local.tables.set("grants", { current: getState().session.grants })));
  });

export const pullEntitlement = () =>
  accountThunk(async ({ dispatch, remote, uid }) => {
    const entitlement = await remote.read(`entitlements/${uid}`, entitlementSchema);
    await dispatch(keepGrants({ entitlement }));
  });

const keepUser = (record: LearnerRecord) =>
  accountThunk(async ({ dispatch, getState, local }) => {
    if (isSameData(record.data, selectUser(getState()))) return;
    await dispatch(saveOrWarn(local.archive.add([record])));
    dispatch(recordsArrived([record]));
  });

/** Fetches what changed for this account. Its User comes last, as that makes a session ready. */
export const pullAccount = () =>
  accountThunk(async ({ dispatch, getState, remote, uid, email }) => {
    dispatch(accountRequested());
    try {
      const [stored] = await Promise.all([
        remote.read(`users/${uid}`, userSchema.omit({ role: true })),
        remote.isEditor().then((isEditor) => dispatch(keepGrants({ isEditor }))),
        dispatch(pullEntitlement()),
        ...FOLLOWED_KINDS.map((kind) => dispatch(pullCollection(kind))),
      ]);
      if (stored) return await dispatch(keepUser({ kind: "users", id: uid, data: stored }));
      const data = selectUser(getState()) ?? newUser({ uid, email }, new Date().toISOString());
      await dispatch(commit([{ kind: "users", id: uid, data }]));
    } catch (error) {
      dispatch(accountFailed(failureKindOf(error)));
      throw error;
    }
  });
