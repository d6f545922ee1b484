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

/** Leaves a second to spare, so that the learner never waits longer than 8 s. */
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

/** For tidying that no score should wait on. If it fails, the next start makes up for it. */
const unawaited = (work: Promise<unknown>) => void work.catch(() => null);

const scoreNow = (take: Take, wav: Uint8Array, canWait: boolean) =>
  accountThunk(async ({ dispatch, getState }): Promise<TakeOutcome> => {
    const path = take.audio_path;
    try {
      if (!selectIsOnline(getState())) throw new Failure("offline");
      const patience = { milliseconds: PATIENCE_MS, message: new Failure("busy") };
      const result = await pTimeout(dispatch(requestScore(take, wav)), patience);
      return result ? { status: "scored", path, result } : { status: "silent" };
    } catch (error) {
      if (canWait && error instanceof Failure && error.isTemporary)
        return { status: "pending", path };
      return { status: "refused", failure: failureKindOf(error) };
    }
  });

const scoreWord = (take: Take, wav: Uint8Array) =>
  accountThunk(async ({ dispatch, local }) => {
    const scoring = dispatch(scoreNow(take, wav, false));
    await local.files.write(take.audio_path, wav);
    return scoring;
  });

/** The take is saved as pending while it travels, so a kill at any later point loses nothing. */
const scoreOrQueue = (take: PendingTake, wav: Uint8Array, recording: Recording) =>
  accountThunk(async ({ dispatch, getState, local, wake }) => {
    dispatch(takeSent(take));
    const scoring = dispatch(scoreNow(take, wav, !selectIsPreview(getState())));
    await local.files.write(take.audio_path, wav);
    await local.tables.set("pendingTakes", { [take.id]: take });
    const outcome = await scoring;
    const settle = () => dispatch(settleTake(take));
    if (outcome.status === "scored") {
      unawaited(dispatch(recordAttempt(take, recording, outcome.result.score)).then(settle));
    } else if (outcome.status === "pending") {
      dispatch(takeLeftPending(take));
      wake("scores");
    } else {
      unawaited(settle());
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
      const wav = encodeWav(samples);
      const outcome = await dispatch(
        chunkIndex === null
          ? scoreWord(take, wav)
          : scoreOrQueue({ ...take, chunk_index: chunkIndex }, wav, recording),
      );
      if ("path" in outcome) await dispatch(commit(practiceChange(getState())));
      unawaited(dispatch(discardUnusedTakes([previous])));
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
