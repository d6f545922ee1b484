import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge, Message, Screen, TopBar } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { selectDraft, selectFetchFailure, selectHasMaterial } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { syncNow } from "@/state/sync/thunks";

import { NotLoaded } from "./NotLoaded";
import { useSelectorInFront } from "./useSelectorInFront";

/** Holds a screen back until this device has the course's drafts. */
export function WithMaterial({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const hasMaterial = useAppSelector(selectHasMaterial);
  const failure = useAppSelector(selectFetchFailure);
  if (hasMaterial) return children;
  return <NotLoaded failure={failure} onRetry={() => dispatch(syncNow())} />;
}

type WithDraftProps = { unitId: string; children: (draft: Draft) => ReactNode };

/** `children` gives nothing if the part of the draft that it shows is gone. */
export function WithDraft({ unitId, children }: WithDraftProps) {
  const { t } = useTranslation();
  const draft = useSelectorInFront((state) => selectDraft(state, unitId));
  return (
    (draft && children(draft)) ?? (
      <Screen inTabs header={<TopBar exit="back" />}>
        <Message
          picture={<IconBadge icon="trash" size={96} />}
          title={t("editor.gone.title")}
          message={t("editor.gone.message")}
        />
      </Screen>
    )
  );
}
