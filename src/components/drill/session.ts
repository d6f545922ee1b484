import type { Samples } from "@/audio/samples";
import type { Clip } from "@/components/audio/lineClips";
import { tipFor } from "@/rules/coaching";
import {
  advancesByItself,
  afterAttempt,
  currentStep,
  type AttemptOutcome,
  type Drill,
} from "@/rules/drill";
import { PASS_MARK } from "@/rules/score";
import { writtenWords } from "@/rules/writtenWords";
import type { TakeOutcome } from "@/state/takes/thunks";

/** What the screen keeps of a take's audio. `raw` is the take before it was tidied. */
type TakeShape = Pick<Clip, "peaks" | "durationMs"> & { raw: Samples };

export type Session = {
  drill: Drill;
  /** Counts moves and takes, so that a score is shown only for the take that is waiting for it. */
  turn: number;
  /** The turn on which the current step began. */
  stepTurn: number;
  isScoring: boolean;
  take: (TakeShape & TakeOutcome) | null;
  /** Index of the word that the coach speaks of: the weakest, until another is tapped. */
  focus: number | null;
  /** The last step's tip, which stays in view because that step left by itself. */
  carriedTip: string | null;
};

type SessionEvent =
  | { type: "moved"; drill: Drill }
  | { type: "takeSent" }
  | { type: "takeJudged"; turn: number; take: TakeShape & TakeOutcome }
  | { type: "wordTapped"; index: number };

const BLANK = { isScoring: false, take: null, focus: null, carriedTip: null };

export const startSession = (drill: Drill): Session => ({ ...BLANK, drill, turn: 0, stepTurn: 0 });

/** Null for a take that is no attempt: a silent one, or one that could not be scored. */
export function attemptOutcome(take: TakeOutcome | null): AttemptOutcome | null {
  if (take?.status === "scored") return take.result.score >= PASS_MARK ? "passed" : "missed";
  return take?.status === "pending" ? "pending" : null;
}

export const scoreOf = ({ take }: Session) => (take?.status === "scored" ? take.result : undefined);

export function isLeaving({ drill, take, isScoring }: Session): boolean {
  const outcome = attemptOutcome(take);
  return !isScoring && outcome !== null && advancesByItself(drill, outcome);
}

export function focusTip(session: Session): string | null {
  if (session.focus === null) return null;
  const word = writtenWords(currentStep(session.drill).text)[session.focus];
  const heard = scoreOf(session)?.words[session.focus];
  return word && heard ? tipFor(word.text, heard) : null;
}

export function sessionReducer(session: Session, event: SessionEvent): Session {
  const turn = session.turn + 1;
  switch (event.type) {
    case "moved":
      return { ...BLANK, drill: event.drill, turn, stepTurn: turn, carriedTip: focusTip(session) };
    case "takeSent":
      return { ...session, turn, isScoring: true };
    case "wordTapped":
      return scoreOf(session) ? { ...session, focus: event.index } : session;
    case "takeJudged": {
      if (event.turn < session.stepTurn) return session;
      const { take } = event;
      const outcome = attemptOutcome(take);
      const drill = outcome ? afterAttempt(session.drill, outcome) : session.drill;
      if (event.turn < session.turn) return { ...session, drill };
      const focus = take.status === "scored" ? take.result.weakest : null;
      return { ...session, ...BLANK, drill, take, focus };
    }
  }
}
