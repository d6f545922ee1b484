import { useTranslation } from "react-i18next";

import type { PublishProblem } from "@/data/editing";
import type { DraftLine } from "@/data/line";
import type { Draft } from "@/data/unit";
import { VOICES } from "@/rules/editing/derived";
import { standingMismatch } from "@/rules/editing/wordTimes";
import { selectMismatches, selectUploads } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";
import type { ColorName } from "@/theme";

import { useProblems } from "./useProblems";

const NAMED = [
  "no_text",
  "no_speaker",
  "unnamed_speaker",
  "no_translation",
  "no_coach_audio",
  "no_perform_audio",
  "chunk_not_in_line",
] as const;

function lackOf(problems: PublishProblem[]) {
  const named = NAMED.find((name) => problems.some(({ code }) => code === name));
  return named ?? (problems.some(({ exercise_id }) => exercise_id) ? "exercise" : "other");
}

/** Gives, for a line's row, the one thing most worth knowing about it. */
export function useLineStatus(draft: Draft) {
  const { t } = useTranslation();
  const allProblems = useProblems(draft);
  const allUploads = useAppSelector(selectUploads);
  const mismatches = useAppSelector(selectMismatches);

  function statusOf(line: DraftLine) {
    const uploads = allUploads.filter(({ slot }) => slot.holder_id === line.id);
    const problems = allProblems.filter(({ line_id }) => line_id === line.id);
    if (uploads.some(({ failure }) => failure)) return ["unsent", "wrong"] as const;
    if (uploads.length > 0) return ["uploading", "muted"] as const;
    if (problems.length > 0) return [lackOf(problems), "wrong"] as const;
    const isOff = VOICES.some((voice) => standingMismatch(line, voice, mismatches));
    return isOff ? (["mismatch", "polish"] as const) : (["ready", "muted"] as const);
  }

  return (line: DraftLine): { detail: string; detailColor: ColorName } => {
    const [status, detailColor] = statusOf(line);
    return { detail: t(`editor.lineStatus.${status}`), detailColor };
  };
}
