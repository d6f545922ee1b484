import type { Person } from "@/components/art/person";
import type { OwnedCharacter } from "@/data/catalog";
import type { DraftLine } from "@/data/line";
import type { Draft } from "@/data/unit";
import { castIdsOf } from "@/rules/editing/cast";
import { selectCharacters } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

const NOBODY: Person = { photo_url: null, mood_photo_urls: {} };

/** A unit's characters as they are being edited, which learners may not have yet. */
export function useCast(draft: Draft): OwnedCharacter[] {
  const all = useAppSelector(selectCharacters);
  return castIdsOf(draft).flatMap((id) => all.find((each) => each.id === id) ?? []);
}

export const personIn = (cast: OwnedCharacter[], line: DraftLine): Person =>
  cast.find(({ id }) => id === line.character_id) ?? NOBODY;
