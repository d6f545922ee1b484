import { Failure } from "@/data/failure";
import type { LateScore, PendingTake } from "@/data/local";
import { loadUnit } from "@/state/course/thunks";
import { saveOrWarn } from "@/state/device/thunks";
import { accountThunk } from "@/state/thunk";

import { recordAttempt, requestScore, settleTake } from "./scoring";
import { lateScoreArrived, takeSettled } from "./slice";

/** Null for a final refusal, such as a line that was since removed. */
function unlessTemporary(error: unknown): null {
  if (error instanceof Failure && !error.isTemporary) return null;
  throw error;
}

const announce = (result: LateScore) =>
  accountThunk(async ({ dispatch, getState, local }) => {
    const earlier = getState().takes.late[result.line_id]?.score ?? -1;
    if (earlier > (result.score ?? -1)) return;
    dispatch(lateScoreArrived(result));
    await dispatch(saveOrWarn(local.tables.set("lateScores", { [result.line_id]: result })));
  });

const scoreLate = (take: PendingTake) =>
  accountThunk(async ({ dispatch }) => {
    const { unit_id, line_id } = take;
    const result = await dispatch(requestScore(take)).catch(unlessTemporary);
    const unit = await dispatch(loadUnit(unit_id)).catch(unlessTemporary);
    const line = unit?.lines.find(({ id }) => id === line_id);
    if (unit && line) {
      const score = result?.score ?? null;
      if (score !== null) await dispatch(recordAttempt(take, { unit, line }, score));
      if (!take.range) await dispatch(announce({ unit_id, line_id, text_en: line.text_en, score }));
    }
    await dispatch(settleTake(take));
  });

/** A browser's tabs come online together, and each has the same queue. */
const scoreOnce = (take: PendingTake) =>
  accountThunk(({ dispatch, local, services }) =>
    services.windows.inTurn(take.audio_path, async () => {
      if (await local.tables.has("pendingTakes", take.id)) await dispatch(scoreLate(take));
      else dispatch(takeSettled(take.id));
    }),
  );

/** One take that the scorer keeps failing on must not block the rest; several mean an outage. */
const FAILURES_A_ROUND = 3;

/** Full lines go first, since mastery waits on them. */
export const scorePendingTakes = () =>
  accountThunk(async ({ dispatch, getState }) => {
    const takes = Object.values(getState().takes.pending);
    const errors: unknown[] = [];
    for (const take of takes.sort((a, b) => Number(!!a.range) - Number(!!b.range))) {
      await dispatch(scoreOnce(take)).catch((error) => errors.push(error));
      if (errors.length === FAILURES_A_ROUND) break;
    }
    if (errors.length > 0) throw errors[0];
  });
