import type { Draft } from "@/data/unit";

import { charactersNamedBy } from "../publishingUnit";

/** Everyone who was added to the unit, speaks in it or is spoken of. */
export const castIdsOf = (draft: Draft): string[] => [
  ...new Set([
    ...charactersNamedBy(draft),
    ...draft.lines.flatMap((line) => line.character_id ?? []),
  ]),
];

export const withCastMember = (draft: Draft, id: string): Draft => ({
  ...draft,
  character_ids: [...new Set([...draft.character_ids, id])],
});

/** Their lines stay, and wait for another speaker. */
export const withoutCastMember = (draft: Draft, id: string): Draft => ({
  ...draft,
  character_ids: draft.character_ids.filter((each) => each !== id),
  facts: draft.facts.filter((fact) => fact.character_id !== id),
  relations: draft.relations.filter((each) => each.character_id !== id && each.other_id !== id),
  lines: draft.lines.map((line) =>
    line.character_id === id ? { ...line, character_id: null } : line,
  ),
});

export const factsAbout = ({ facts }: Draft, id: string): string[] =>
  facts.flatMap((fact) => (fact.character_id === id ? fact.text_es : []));

export const withFacts = (draft: Draft, character_id: string, texts: string[]): Draft => ({
  ...draft,
  facts: [
    ...draft.facts.filter((fact) => fact.character_id !== character_id),
    ...texts.map((text_es) => ({ character_id, text_es })),
  ],
});

/** What each other character is to this one, by their id. */
export const relationsOf = ({ relations }: Draft, id: string): Record<string, string> =>
  Object.fromEntries(
    relations.flatMap((each) =>
      each.character_id === id ? [[each.other_id, each.relation_es]] : [],
    ),
  );

export const withRelations = (
  draft: Draft,
  character_id: string,
  byOther: Record<string, string>,
): Draft => ({
  ...draft,
  relations: [
    ...draft.relations.filter((relation) => relation.character_id !== character_id),
    ...Object.entries(byOther)
      .filter(([, relation_es]) => relation_es)
      .map(([other_id, relation_es]) => ({ character_id, other_id, relation_es })),
  ],
});
