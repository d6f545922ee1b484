import type { HeardWord } from "@/data/scoring";

import { recogniserLead, type Evidence, type WordEvidence } from "./evidence";
import { doubtsOf } from "./judge/doubt";
import type { Rival } from "./rivals";

/** `need` ranks words by how much they need work: any missed one first, then any slipped one. */
export type MarkedWord = WordEvidence & Pick<HeardWord, "mark" | "slip"> & { need: number };

const MISSED_DOUBT = 0.45;
const UNCLEAR_DOUBT = 0.3;

/** The lead, in nats, with which a rival is believed. Consonants are short and leave less trace. */
const CONVINCING_LEAD: Record<Rival["change"], number> = {
  vowel: 36,
  consonant: 22,
  length: 32,
  meaning: 22,
};

/** From 1 up, the audio shows the rival. The network has heard fewer native voices and counts less. */
function strengthOf(word: WordEvidence, rival: Rival): number {
  const lead = recogniserLead(word, rival);
  return lead > 0 ? (lead + rival.networkLead / 2) / CONVINCING_LEAD[rival.change] : 0;
}

function marked(word: WordEvidence, doubt: number): MarkedWord {
  const shown = word.rivals.find((rival) => strengthOf(word, rival) >= 1);
  if (shown?.change === "meaning") return { ...word, mark: "missed", slip: null, need: 4 };
  if (doubt > MISSED_DOUBT) return { ...word, mark: "missed", slip: null, need: 2 + doubt };
  if (shown)
    return { ...word, mark: "polish", slip: shown.slip, need: 2 - 1 / strengthOf(word, shown) };
  if (doubt > UNCLEAR_DOUBT) return { ...word, mark: "polish", slip: null, need: doubt };
  return { ...word, mark: "clear", slip: null, need: 0 };
}

export const markWords = (evidence: Evidence): MarkedWord[] =>
  doubtsOf(evidence).map((doubt, i) => marked(evidence.words[i]!, doubt));
