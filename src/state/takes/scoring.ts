import { fromByteArray } from "base64-js";

import { FORMAT_VERSION } from "@/data/basics";
import type { Line } from "@/data/line";
import type { PendingTake } from "@/data/local";
import { takeScoreSchema, type TakeRequest } from "@/data/scoring";
import type { Unit } from "@/data/unit";
import { withScore } from "@/rules/mastery";
import { saveOrWarn } from "@/state/device/thunks";
import { progressChange } from "@/state/learner/changes";
import { selectIsPreview } from "@/state/session/selectors";
import { commit } from "@/state/sync/outbox";
import { accountThunk } from "@/state/thunk";

import { selectBestTakes, selectTakePathsInUse } from "./selectors";
import { bestTakeMade, takeSettled } from "./slice";

export type Take = Omit<PendingTake, "chunk_index">;

/** A take that outlasts the drill's wait is not sent twice: the queue joins its request. */
export const requestScore = ({ id, unit_id, line_id, range, audio_path }: Take, wav?: Uint8Array) =>
  accountThunk(({ getState, remote, local, scoreRequests }) =>
    scoreRequests(id, async () => {
      const draft = selectIsPreview(getState());
      const wav_base64 = fromByteArray(wav ?? (await local.files.readBytes(audio_path)));
      const request: TakeRequest = { unit_id, line_id, range, draft, wav_base64 };
      return remote.call("scoreTake", request, takeScoreSchema.nullable());
    }),
  );

export const discardUnusedTakes = (paths: (string | undefined)[]) =>
  accountThunk(async ({ getState, local }) => {
    for (const path of paths) {
      if (path && !selectTakePathsInUse(getState()).has(path)) await local.files.remove(path);
    }
  });

/** Removes the takes that were still on screen when the app last stopped. */
export const discardOldTakes = () =>
  accountThunk(async ({ dispatch, local, services }) => {
    const found = await local.files.list(local.takesFolder);
    // Another window may be showing one of them.
    if (!(await services.windows.isAlone())) return;
    await local.files.remove(local.previewsFolder);
    await dispatch(discardUnusedTakes(found.map(({ path }) => path)));
  });

const keepIfBest = ({ line_id: lineId, audio_path: path }: PendingTake, score: number) =>
  accountThunk(async ({ dispatch, getState, local }) => {
    const best = selectBestTakes(getState())[lineId];
    if (best && best.score > score) return;
    const take = { path, score };
    dispatch(bestTakeMade({ lineId, take }));
    await dispatch(saveOrWarn(local.tables.set("bestTakes", { [lineId]: take })));
    await dispatch(discardUnusedTakes([best?.path]));
  });

/** Makes a scored take an Attempt. Only the full line counts towards mastery. */
export const recordAttempt = (take: PendingTake, of: { unit: Unit; line: Line }, score: number) =>
  accountThunk(async ({ dispatch, getState, uid }) => {
    const { unit_id, range, ...fields } = take;
    const attempt = { v: FORMAT_VERSION, user_id: uid, score, ...fields } as const;
    const progress = range ? [] : progressChange(getState(), of, (p) => withScore(p, score));
    await Promise.all([
      dispatch(commit([...progress, { kind: "attempts", id: take.id, data: attempt }])),
      range ? null : dispatch(keepIfBest(take, score)),
    ]);
  });

/** Takes it off the queue. This comes last, so that a kill before it only repeats the scoring. */
export const settleTake = (take: Take) =>
  accountThunk(async ({ dispatch, local }) => {
    await local.tables.remove("pendingTakes", take.id);
    dispatch(takeSettled(take.id));
    await dispatch(discardUnusedTakes([take.audio_path]));
  });
