import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useReducer } from "react";

import { tidyTake } from "@/audio/conversation";
import { evenLoudness, peaksOf } from "@/audio/loudness";
import { durationMs, type Samples } from "@/audio/samples";
import { isAudible } from "@/audio/silence";
import { coachClip, withMargin, wordSound } from "@/components/audio/lineClips";
import type { Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { usePlayer } from "@/hooks/usePlayer";
import { useRecorder } from "@/hooks/useRecorder";
import {
  advance,
  currentStep,
  isOnDetour,
  startDrill,
  type Drill,
  type DrillStep,
} from "@/rules/drill";
import { afterPaint } from "@/services/afterPaint";
import { haptics } from "@/services/haptics";
import { useAppDispatch } from "@/state/hooks";
import { submitTake } from "@/state/takes/thunks";

import { useSavedPlace } from "../line-lesson/useSavedPlace";
import { attemptOutcome, isLeaving, sessionReducer, startSession } from "./session";

/** How long a result stays before the drill moves on by itself. */
const LINGER_MS = { passed: 1100, pending: 1800, missed: 2500 };

/** A short word can be shorter than a take may be, once it is trimmed. It then keeps its silence. */
function prepared(raw: Samples): Samples {
  const tidied = tidyTake(raw);
  return isAudible(tidied) ? tidied : evenLoudness(raw);
}

export type DrillRun = {
  unit: Unit;
  line: Line;
  from: Parameters<typeof startDrill>[1];
  onCannotSpeak: () => void;
  onDone: () => void;
};

export type DrillControls = ReturnType<typeof useDrill>;

export function useDrill({ unit, line, from, onDone }: DrillRun) {
  const dispatch = useAppDispatch();
  const { play, isSounding } = usePlayer();
  const [session, send] = useReducer(sessionReducer, null, () =>
    startSession(startDrill(line, from)),
  );
  const { drill, take } = session;
  const step = currentStep(drill);
  const coach = coachClip(line, step.range);
  const recorder = useRecorder({ onTake: judge });

  async function judge(raw: Samples) {
    const samples = prepared(raw);
    const chunkIndex = isOnDetour(drill) ? null : drill.index;
    const scoring = dispatch(submitTake({ unit, line, range: step.range, chunkIndex, samples }));
    send({ type: "takeSent" });
    const shape = { raw, peaks: peaksOf(samples), durationMs: durationMs(samples) };
    const judged = { ...shape, ...(await scoring) };
    send({ type: "takeJudged", turn: session.turn + 1, take: judged });
    if (judged.status === "scored")
      haptics[attemptOutcome(judged) === "passed" ? "pass" : "miss"]();
  }

  function moveTo(next: Drill) {
    // A take that began on this step must not be scored against the next.
    recorder.cancel();
    send({ type: "moved", drill: next });
  }

  function goOn() {
    const next = advance(drill);
    if (next) moveTo(next);
    else onDone();
  }

  /** The coach says the word, and then the learner hears their own. */
  async function compareWord(index: number) {
    send({ type: "wordTapped", index });
    const outcome = await play(wordSound(line, (step.range?.from ?? 0) + index));
    if (outcome !== "finished" || take?.status !== "scored" || session.isScoring) return;
    const span = take.result.words[index]?.span;
    if (span) await play({ path: take.path, span: withMargin(span) });
  }

  useSavedPlace(line, "drill", drill.index);

  const onStep = useEffectEvent(() => void play(coach.sound));
  useEffect(() => afterPaint(onStep), [session.stepTurn]);

  // Listening or speaking again holds the step for as long as it lasts.
  const isAtRest = useIsFocused() && !isSounding && recorder.phase === "idle";
  const leavesAfter = isAtRest && isLeaving(session) ? attemptOutcome(take) : null;
  const onLingered = useEffectEvent(goOn);
  useEffect(() => {
    if (!leavesAfter) return;
    const timer = setTimeout(onLingered, LINGER_MS[leavesAfter]);
    return () => clearTimeout(timer);
  }, [leavesAfter]);

  return {
    session,
    step,
    coach,
    recorder,
    goOn,
    compareWord,
    /** Says these words one by one, then returns to the step. With none it returns at once. */
    takeDetour: (detour: DrillStep[]) => moveTo({ ...drill, detour }),
  };
}
