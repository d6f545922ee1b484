import pTimeout from "p-timeout";
import { z } from "zod";

import type { Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { Failure, failureKindOf, type FailureKind } from "@/data/failure";
import type { Line } from "@/data/line";
import type { PendingTake } from "@/data/local";
import type { TakeScore, WordRange } from "@/data/scoring";
import type { Unit } from "@/data/unit";
import { selectIsOnline } from "@/state/device/slice";
import { practiceChange } from "@/state/learner/changes";
import { selectIsPreview } from "@/state/session/selectors";
import { commit } from "@/state/sync/outbox";
import { accountTask, accountThunk } from "@/state/thunk";

import { discardUnusedTakes, recordAttempt, requestScore, settleTake, type Take } from "./scoring";
import { lateScoreSeen, takeLeftPending, takeRecorded, takeSent } from "./slice";

/** With the saving before it, the learner never waits longer than 8 s. */
const PATIENCE_MS = 7_000;

export type TakeOutcome =
  | { status: "scored"; path: string; result: TakeScore }
  | { status: "pending"; path: string }
  | { status: "silent" }
  | { status: "refused"; failure: FailureKind };

type Recording = {
  unit: Unit;
  line: Line;
  /** Null for the full line. */
  range: WordRange | null;
  /** Null for a word practised alone, which is scored but is no Attempt and is never queued. */
  chunkIndex: number | null;
  samples: Samples;
};

const scoreNow = (take: Take) =>
  accountThunk(async ({ dispatch, getState }): Promise<TakeOutcome> => {
    if (!selectIsOnline(getState())) throw new Failure("offline");
    const patience = { milliseconds: PATIENCE_MS, message: new Failure("busy") };
    const result = await pTimeout(dispatch(requestScore(take)), patience);
    return result ? { status: "scored", path: take.audio_path, result } : { status: "silent" };
  });

const scoreOrQueue = (take: PendingTake, recording: Recording) =>
  accountThunk(async ({ dispatch, getState, local, wake }): Promise<TakeOutcome> => {
    dispatch(takeSent(take));
    await local.tables.set("pendingTakes", { [take.id]: take });
    const outcome = await dispatch(scoreNow(take)).catch((error): TakeOutcome => {
      const canWait = error instanceof Failure && error.isTemporary && !selectIsPreview(getState());
      if (canWait) return { status: "pending", path: take.audio_path };
      return { status: "refused", failure: failureKindOf(error) };
    });
    if (outcome.status === "scored") {
      await dispatch(recordAttempt(take, recording, outcome.result.score));
    }
    if (outcome.status === "pending") {
      dispatch(takeLeftPending(take));
      wake("scores");
    } else {
      await dispatch(settleTake(take));
    }
    // A refusal may mean a refund or an edit that this device has not heard of.
    if (outcome.status === "refused") wake("refresh");
    return outcome;
  });

/**
 * Saves a drill take and has it scored. Its file stays at least until the next take of its kind:
 * practising a word does not remove the step's take.
 */
export const submitTake = (recording: Recording) =>
  accountThunk(async ({ dispatch, getState, local, services }): Promise<TakeOutcome> => {
    const { unit, line, range, chunkIndex, samples } = recording;
    const id = services.newId();
    const audio_path = `${local.takesFolder}/${id}.wav`;
    const created_at = new Date().toISOString();
    const take = { id, unit_id: unit.id, line_id: line.id, range, audio_path, created_at };
    const slot = chunkIndex === null ? "word" : "step";
    const previous = getState().takes.latest[slot];
    try {
      dispatch(takeRecorded({ slot, path: audio_path }));
      await dispatch(discardUnusedTakes([previous]));
      await local.files.write(audio_path, encodeWav(samples));
      const outcome = await dispatch(
        chunkIndex === null
          ? scoreNow(take)
          : scoreOrQueue({ ...take, chunk_index: chunkIndex }, recording),
      );
      if ("path" in outcome) await dispatch(commit(practiceChange(getState())));
      return outcome;
    } catch (error) {
      return { status: "refused", failure: failureKindOf(error) };
    }
  });

/** Has the scorer load its model while the learner is still reading the lesson. */
export const warmScorer = () =>
  accountTask(async ({ getState, remote }) => {
    if (!selectIsOnline(getState())) return;
    // If this fails, the first take is merely slower.
    await remote.call("scoreTake", { warm: true }, z.unknown()).catch(() => null);
  });

export const dismissLateScore = (lineId: string) =>
  accountTask(async ({ dispatch, local }) => {
    dispatch(lateScoreSeen(lineId));
    await local.tables.remove("lateScores", lineId);
  });
