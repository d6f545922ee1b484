import type { UnitSummary } from "@/data/catalog";

/** What the learner may know of a character: only what the performed units have told. */
export function knowledgeOf(characterId: string, units: UnitSummary[], completedIds: string[]) {
  const facts: { text_es: string; episode: number }[] = [];
  const relations = new Map<string, string>();
  let nextFactEpisode: number | undefined;
  units.forEach((unit, index) => {
    const own = unit.facts.filter((fact) => fact.character_id === characterId);
    if (!completedIds.includes(unit.id)) {
      if (own.length > 0) nextFactEpisode ??= index + 1;
      return;
    }
    facts.push(...own.map(({ text_es }) => ({ text_es, episode: index + 1 })));
    for (const { character_id, other_id, relation_es } of unit.relations) {
      if (character_id === characterId) relations.set(other_id, relation_es);
    }
  });
  return { facts, relations, nextFactEpisode };
}

export type Knowledge = ReturnType<typeof knowledgeOf>;
