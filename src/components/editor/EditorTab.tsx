import { lazy, Suspense } from "react";

import { Loading, Screen, TopBar } from "@/components/ui";
import { Theme } from "@/theme";

/** The editor has the third story's colours. */
export const EDITOR_STORY_ORDER = 3;

// Learners never open it, so its code is loaded on the first visit.
const EditorStack = lazy(() => import("./EditorStack"));

export function EditorTab() {
  const waiting = (
    <Screen inTabs header={<TopBar />}>
      <Loading />
    </Screen>
  );
  return (
    <Theme storyOrder={EDITOR_STORY_ORDER}>
      <Suspense fallback={waiting}>
        <EditorStack />
      </Suspense>
    </Theme>
  );
}
