import type { Level } from "@/data/basics";
import type { Catalog, Story, UnitSummary } from "@/data/catalog";

/** Units that follow each other in one story and one level. */
export type Chapter = {
  key: string;
  story: Story;
  level: Level;
  opensLevel: boolean;
  firstEpisode: number;
  units: UnitSummary[];
};

export function chaptersOf({ stories, units }: Catalog): Chapter[] {
  const chapters: Chapter[] = [];
  units.forEach((unit, index) => {
    const last = chapters.at(-1);
    const story = stories.find(({ id }) => id === unit.story_id);
    const opensLevel = last?.level !== unit.level;
    if (last && last.story === story && !opensLevel) last.units.push(unit);
    else if (story) {
      const { id: key, level } = unit;
      chapters.push({ key, story, level, opensLevel, firstEpisode: index + 1, units: [unit] });
    }
  });
  return chapters;
}
