import type { Draft } from "@/data/unit";
import { editDraft } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";

import { useLiveForm } from "../form/useLiveForm";

/** The unit's own fields. Its long lists stay out, as a form copies its values on each keystroke. */
export function useDraftForm({ lines, media, ...head }: Draft) {
  const dispatch = useAppDispatch();
  return useLiveForm(head, (typed) =>
    dispatch(editDraft(head.id, (now) => ({ ...now, ...typed }))),
  );
}
