import { useState } from "react";

import type { DrillRun } from "@/components/drill/useDrill";
import type { Exercise, Line } from "@/data/line";
import type { Unit } from "@/data/unit";
import { exercisesToDo } from "@/rules/exerciseQueue";
import { closesScene, nextLine } from "@/rules/lessonOrder";
import { PASS_MARK } from "@/rules/score";
import { selectResumePlace } from "@/state/course/resume";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectPlacement, selectProgressByLine } from "@/state/learner/selectors";
import { savePlace } from "@/state/learner/thunks";
import { selectBestTakes, selectLinesAwaitingScore } from "@/state/takes/selectors";

/** What lasts from line to line until the learner leaves. `seen` holds the lines behind them. */
export type Sitting = { canSpeak: boolean; canListen: boolean; seen: string[] };

export type Study = {
  unit: Unit;
  line: Line;
  sitting: Sitting;
  onSitting: (change: Partial<Sitting>) => void;
  onLine: (lineId: string) => void;
  onPerform: () => void;
  onExit: () => void;
};

export type Onward = { to: "scene" | "line" | "perform" | "exit"; go: () => void };

type Stage =
  | { name: "lesson" | "mark" | "scene" }
  | { name: "drill"; from: DrillRun["from"] }
  | { name: "exercises"; exercises: Exercise[] };

/** Leads through one line: lesson, drill, exercises, its mark, and at times the scene so far. */
export function useLineStudy({ unit, line, sitting, onSitting, onLine, onPerform, onExit }: Study) {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectProgressByLine);
  const awaiting = useAppSelector(selectLinesAwaitingScore);
  const place = useAppSelector((state) => selectResumePlace(state, unit.id));
  const knowsSome = useAppSelector(selectPlacement) === "knows_some";
  const wasTried = useAppSelector((state) => line.id in selectBestTakes(state));

  const isSpoken = ({ id }: Line) =>
    awaiting.includes(id) || (progress[id]?.pron_best ?? 0) >= PASS_MARK;
  const toDo = (of: Line, canListen: boolean, from = 0) =>
    exercisesToDo(of.exercises, progress[of.id], { from, canListen });
  const needsWork = (of: Line) =>
    !progress[of.id]?.mastered && (!isSpoken(of) || toDo(of, true).length > 0);
  const next = nextLine(unit.lines, line, (of) => needsWork(of) && !sitting.seen.includes(of.id));

  const [stage, setStage] = useState((): Stage => {
    if (place?.line_id !== line.id || place.stage === "lesson") return { name: "lesson" };
    if (place.stage === "drill" && !isSpoken(line)) return { name: "drill", from: place.step };
    const exercises = toDo(line, true, place.stage === "exercises" ? place.step : 0);
    return exercises.length > 0 ? { name: "exercises", exercises } : { name: "lesson" };
  });

  const isSecondTry = wasTried && !isSpoken(line);
  const freshStart: DrillRun["from"] = knowsSome || isSecondTry ? "full_line" : 0;

  function toDrill() {
    onSitting({ canSpeak: true });
    setStage({ name: "drill", from: freshStart });
  }

  function toExercises(canListen = sitting.canListen) {
    const exercises = toDo(line, canListen);
    if (exercises.length > 0) setStage({ name: "exercises", exercises });
    else toMark();
  }

  function toMark() {
    setStage({ name: "mark" });
    const isMidwayElsewhere = place && place.line_id !== line.id && place.stage !== "lesson";
    if (isMidwayElsewhere) return;
    void dispatch(savePlace(unit.id, { line_id: (next ?? line).id, stage: "lesson", step: 0 }));
  }

  function finishNow() {
    onSitting({ canListen: true });
    if (isSpoken(line)) toExercises(true);
    else toDrill();
  }

  function onward(): Onward {
    if (stage.name === "mark" && closesScene(line) && sitting.canListen) {
      return { to: "scene", go: () => setStage({ name: "scene" }) };
    }
    if (next) return { to: "line", go: () => onLine(next.id) };
    return place ? { to: "exit", go: onExit } : { to: "perform", go: onPerform };
  }

  return {
    stage,
    drillStart: stage.name === "drill" ? stage.from : freshStart,
    onward: onward(),
    isUnfinished: needsWork(line),
    /** Speaking is put off, or is already behind, so the lesson leads to the exercises. */
    skipsDrill: !sitting.canSpeak || (isSpoken(line) && needsWork(line)),
    toDrill,
    toExercises: () => toExercises(),
    toMark,
    finishNow,
  };
}
