import { useMemo } from "react";

import type { Character } from "@/data/catalog";
import { selectCatalog, selectUnitSummaries } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";

/** The characters with these ids, in the same order. */
export function useCharacters(ids: readonly string[]): Character[] {
  const all = useAppSelector((state) => selectCatalog(state)?.characters);
  return useMemo(() => ids.flatMap((id) => all?.find((each) => each.id === id) ?? []), [all, ids]);
}

/** What a `Theme` needs to take on a story's colours. */
export const useStoryOrder = (storyId: string | undefined) =>
  useAppSelector((state) => selectCatalog(state)?.stories.find(({ id }) => id === storyId)?.order);

/** A unit's place among the published ones. Its `order` may have gaps. */
export const useEpisodeNumber = (unitId: string) =>
  useAppSelector((state) => selectUnitSummaries(state).findIndex(({ id }) => id === unitId) + 1);
