import { peaksOf } from "@/audio/loudness";
import { durationMs, type Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { FORMAT_VERSION } from "@/data/basics";
import type { Performance } from "@/data/learner";
import type { Unit } from "@/data/unit";
import { localDay } from "@/rules/days";
import { withPracticeOn, withStanding, withUnitCompleted } from "@/rules/learner";
import { performanceKeyOf } from "@/rules/performanceKey";
import { selectUnitSummaries } from "@/state/course/selectors";
import { userChange } from "@/state/learner/changes";
import type { RootState } from "@/state/reducer";
import { commit } from "@/state/sync/outbox";
import { accountTask, accountThunk } from "@/state/thunk";

import { discardRecital } from "./recital";
import { selectRecital } from "./selectors";

/** The saved performance is shown before the background work that it causes. */
const AFTER_SAVING_MS = 300;

type Conversation = {
  unit: Unit;
  characterId: string;
  samples: Samples;
  lineTimes: Performance["line_times"];
};

const completionChange = (state: RootState, unitId: string) =>
  userChange(state, (user) => {
    const completed = withUnitCompleted(withPracticeOn(user, localDay(new Date())), unitId);
    return withStanding(completed, selectUnitSummaries(state));
  });

/**
 * Keeps the joined conversation, completes its unit and ends the Perform in progress. Rejects
 * with a `Failure` if the file cannot be written; the recorded turns then stay for another try.
 */
export const savePerformance = ({ unit, characterId, samples, lineTimes }: Conversation) =>
  accountThunk(async ({ dispatch, getState, local, services, uid, wake }) => {
    const id = selectRecital(getState(), unit.id)?.id ?? services.newId();
    await local.files.write(local.performancePath(id), encodeWav(samples));
    const data: Performance = {
      v: FORMAT_VERSION,
      id,
      user_id: uid,
      unit_id: unit.id,
      character_id: characterId,
      audio_url: performanceKeyOf(uid, id),
      duration_s: Math.round(durationMs(samples) / 1000),
      peaks: peaksOf(samples),
      line_times: lineTimes,
      status: "saved",
      deleted: false,
      created_at: new Date().toISOString(),
    };
    const completion = completionChange(getState(), unit.id);
    await dispatch(commit([...completion, { kind: "performances", id, data }]));
    // If the device had no room for the record, the turns are all that would survive a kill.
    if (!getState().sync.hasUnsaved) await dispatch(discardRecital(unit.id));
    wake("uploads", AFTER_SAVING_MS);
    wake("ahead", AFTER_SAVING_MS);
    return data;
  });

/** The performance's file, fetched first if another device made it. Rejects with a `Failure`. */
export const loadPerformanceFile = ({ id, audio_url }: Performance) =>
  accountThunk(async ({ local, services }) => {
    const own = local.performancePath(id);
    return (await local.files.exists(own)) ? own : services.media.localPath(audio_url);
  });

export const deletePerformance = (id: string) =>
  accountTask(async ({ dispatch, getState, wake }) => {
    const performance = getState().learner.performances[id];
    if (!performance) return;
    await dispatch(commit([{ kind: "performances", id, data: { ...performance, deleted: true } }]));
    wake("uploads");
  });
