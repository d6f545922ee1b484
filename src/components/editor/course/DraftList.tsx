import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge, ListCard, Message } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { matchesSearch } from "@/rules/editing/search";
import { selectNeighbour } from "@/state/editor/ordering";
import { selectDrafts, selectStories } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

import { ReorderToggle } from "../form/Reordering";
import { ListHeading } from "../form/layout";
import { useSelectorInFront } from "../frame/useSelectorInFront";

import { DraftRow } from "./DraftRow";

/** Runs of units that share a story, so that the list keeps the course's order. */
function byStory(drafts: Draft[]) {
  const runs: { storyId: string; ids: string[] }[] = [];
  for (const { id, story_id } of drafts) {
    const run = runs.at(-1);
    if (run?.storyId === story_id) run.ids.push(id);
    else runs.push({ storyId: story_id, ids: [id] });
  }
  return runs;
}

export function DraftList({ search }: { search: string }) {
  const { t } = useTranslation();
  const stories = useAppSelector(selectStories);
  const all = useSelectorInFront(selectDrafts);
  const canReorder =
    useAppSelector((state) => all.some(({ id }) => selectNeighbour(state, id, 1))) && search === "";
  const [isReordering, setReordering] = useState(false);
  const runs = byStory(all.filter((draft) => matchesSearch(draft, search)));

  if (runs.length === 0) {
    const reason = all.length === 0 ? "empty" : "noMatch";
    return (
      <Message
        picture={<IconBadge icon={reason === "empty" ? "pen" : "magnifying-glass"} size={96} />}
        title={t(`editor.units.${reason}.title`)}
        message={t(`editor.units.${reason}.message`)}
      />
    );
  }
  return runs.map(({ storyId, ids }, index) => (
    <Fragment key={index}>
      <ListHeading title={stories.find(({ id }) => id === storyId)?.title || t("editor.untitled")}>
        {index === 0 && canReorder && (
          <ReorderToggle isOn={isReordering} onChange={setReordering} />
        )}
      </ListHeading>
      <ListCard>
        {ids.map((id) => (
          <DraftRow key={id} id={id} isReordering={canReorder && isReordering} />
        ))}
      </ListCard>
    </Fragment>
  ));
}
