import { Failure } from "@/data/failure";
import { stopsPreview } from "@/rules/editing/standing";
import { publishProblems } from "@/rules/publishing";
import { catalogOf } from "@/rules/publishingCatalog";
import { summaryOf, unitOf } from "@/rules/publishingUnit";
import { selectCatalog } from "@/state/course/selectors";
import { createPreviewStore } from "@/state/previewStore";

import { editorThunk } from "./desk";
import { finishDraft } from "./publishing";
import { selectDraft, selectSurroundings } from "./selectors";

export type Preview = ReturnType<typeof createPreviewStore>;

/** Gives a store to try the draft in, or what it lacks to be played. */
export const openPreview = (unitId: string) =>
  editorThunk(async ({ dispatch, getState, services, uid, email }) => {
    await dispatch(finishDraft(unitId));
    const draft = selectDraft(getState(), unitId);
    if (!draft) throw new Failure("not_found");
    const { stories, characters, units } = selectSurroundings(getState());
    const problems = publishProblems(draft, { stories, characters, units }).filter(stopsPreview);
    if (problems.length > 0) return { draft, problems, preview: null };

    const unit = unitOf(draft);
    const published = selectCatalog(getState());
    const catalog = catalogOf({
      stories: [...(published?.stories ?? []), ...stories],
      characters: [...(published?.characters ?? []), ...characters],
      units: [...units, summaryOf(unit)],
    });
    const preview = createPreviewStore(services, { editor: { uid, email }, unit, catalog });
    return { draft, problems, preview };
  });
