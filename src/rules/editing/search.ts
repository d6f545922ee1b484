import type { Draft } from "@/data/unit";

import { wordingOf } from "./derived";
import { plainText } from "./plainText";

const folded = (text: string) => wordingOf(plainText(text)).normalize("NFD").replace(/\p{M}/gu, "");

/** Every word must begin one in the unit's number, level, titles or lines. Accents do not count. */
export function matchesSearch(draft: Draft, search: string): boolean {
  const wanted = folded(search);
  if (wanted === "") return true;
  const { order, level, title_en, title_es, lines } = draft;
  const said = lines.flatMap((line) => [line.text_en, line.text_es]);
  const words = ` ${folded([order, level, title_en, title_es, ...said].join(" "))}`;
  return wanted.split(" ").every((word) => words.includes(` ${word}`));
}
