import { useRef } from "react";

import type { DraftLine } from "@/data/line";
import type { Slot } from "@/data/material";
import { editLine, reword } from "@/state/editor/edits";
import type { Target } from "@/state/editor/uploads";
import { useAppDispatch } from "@/state/hooks";

import { useLiveForm } from "../form/useLiveForm";

export type LineForm = ReturnType<typeof useLineForm>;

/** What every part of a line's screen works with. */
export function useLineForm(line: DraftLine) {
  const dispatch = useAppDispatch();
  // A word that is half retyped is another word for a moment, and must lose nothing by that.
  const wordsBefore = useRef(line.words);

  const control = useLiveForm(line, (typed) =>
    dispatch(
      typed.text_en === undefined
        ? editLine(line, (now) => ({ ...now, ...typed }))
        : reword(line, typed.text_en, wordsBefore.current),
    ),
  );

  return {
    line,
    control,
    rememberWords: () => void (wordsBefore.current = line.words),
    targetOf: (use: Slot["use"], part?: string): Target => ({
      unitId: line.unit_id,
      slot: { use, holder_id: line.id, part },
    }),
  };
}
