import { useLoaded } from "@/hooks/useLoaded";
import { Theme } from "@/theme";

import { NotLoaded } from "./frame/NotLoaded";

/** The editor has the third story's colours. */
export const EDITOR_STORY_ORDER = 3;

/** Learners never open it, so a browser fetches its code on the first visit. */
const loadEditor = () => import("./EditorStack");

export function EditorTab() {
  const { value: editor, failure, retry } = useLoaded(loadEditor);
  return (
    <Theme storyOrder={EDITOR_STORY_ORDER}>
      {editor ? (
        <editor.default />
      ) : (
        <NotLoaded failure={failure ? "offline" : null} onRetry={retry} />
      )}
    </Theme>
  );
}
