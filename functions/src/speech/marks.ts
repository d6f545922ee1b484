import type { HeardWord } from "@/data/scoring";

import { recogniserLead, type Evidence, type WordEvidence } from "./evidence";
import { doubtsOf } from "./judge/doubt";
import type { Rival } from "./rivals";
import { sum } from "./sums";

/** `need` ranks words by how much they need work: any missed one first, then any slipped one. */
type Marking = Pick<HeardWord, "mark" | "slip"> & { need: number };
export type MarkedWord = WordEvidence & Marking;

const DOUBTFUL = 0.5;
const MILDLY_DOUBTFUL = 0.15;
/** In a take this short one missed word is a fail, so a doubtful word is only marked for polish. */
const SHORT_TAKE = { words: 3, missedDoubt: 0.7 };

/**
 * The lead, in nats, with which a rival is believed. Consonants are short and leave less trace, and
 * a last stop is often held without being released.
 */
const CONVINCING_LEAD: Record<Rival["change"], number> = {
  vowel: 44,
  consonant: 26,
  start: 25,
  ending: 35,
  meaning: 10,
};
/** A slip is named, and a meaning turned, only if the network hears it by itself as well. */
const AGREEING_LEAD = 10;
/** The network has heard few native voices, so it counts half unless it is this sure. */
const OVERWHELMING_LEAD = 55;

/** From 1 up, the audio shows the rival. */
function strengthOf(word: WordEvidence, rival: Rival): number {
  const { networkLead, change } = rival;
  if (change === "meaning" && networkLead < AGREEING_LEAD) return 0;
  const lead = recogniserLead(word, rival);
  const jointLead = lead > 0 ? lead + networkLead / 2 : 0;
  const leadAlone = networkLead > OVERWHELMING_LEAD ? networkLead : 0;
  return Math.max(jointLead, leadAlone) / CONVINCING_LEAD[change];
}

function markingOf(word: WordEvidence, doubt: number, isMissed: boolean): Marking {
  const strength = Math.max(1, ...word.rivals.map((rival) => strengthOf(word, rival)));
  const shown = word.rivals.find((rival) => strengthOf(word, rival) === strength);
  if (shown?.change === "meaning") return { mark: "missed", slip: null, need: 4 };
  if (isMissed) return { mark: "missed", slip: null, need: 2 + doubt };
  if (shown) {
    const slip = shown.networkLead >= AGREEING_LEAD ? shown.slip : null;
    return { mark: "polish", slip, need: (slip ? 2 : 1) - 1 / (1 + strength) };
  }
  if (doubt > DOUBTFUL) return { mark: "polish", slip: null, need: doubt };
  return { mark: "clear", slip: null, need: 0 };
}

/** Several mild doubts add up to a word that was not understood, and the worst of them is it. */
function missedAmong(doubts: number[], writtenCount: number): boolean[] {
  if (writtenCount <= SHORT_TAKE.words) {
    return doubts.map((doubt) => doubt > SHORT_TAKE.missedDoubt);
  }
  const missedCount = Math.floor(0.3 + sum(doubts.map((doubt) => doubt ** 0.75)));
  const rankOf = (doubt: number) => doubts.filter((other) => other > doubt).length;
  return doubts.map(
    (doubt) => doubt > DOUBTFUL || (doubt > MILDLY_DOUBTFUL && rankOf(doubt) < missedCount),
  );
}

export function markWords(evidence: Evidence, writtenCount: number): MarkedWord[] {
  const doubts = doubtsOf(evidence);
  const missed = missedAmong(doubts, writtenCount);
  return evidence.words.map((word, i) => ({ ...word, ...markingOf(word, doubts[i]!, missed[i]!) }));
}
