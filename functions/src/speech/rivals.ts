import { SHORTEST_PAUSE, type FoundWord } from "./findWords";
import { bestOf, type Frames, type Misfits } from "./frames";
import { hold, start, type Stretch } from "./paths";
import type { Phones } from "./phones";
import { nearMisses, type NearMiss } from "./slips";

export type Rival = Omit<NearMiss, "change"> & {
  change: NearMiss["change"] | "meaning";
  /** How much better than the word itself the network finds it to fit, in nats. */
  networkLead: number;
};

/** Frames of a pause that a rival may reach into: room for an «e» before, and a «not» after. */
const REACH_BEFORE = 12;
const REACH_AFTER = 40;
const MOST_RIVALS = 4;
const HOPELESS_LEAD = -20;
const PROMISING_LEAD = 2;

type Surroundings = Stretch & { before?: string; after?: string };

/** A word's frames together with the phones that touch it, or with some of the pause. */
function surroundingsOf(found: FoundWord[], index: number, frameCount: number): Surroundings {
  const { from, to } = found[index]!;
  const [last, next] = [found[index - 1]?.phones.at(-1), found[index + 1]?.phones[0]];
  const before = last && from - last.to < SHORTEST_PAUSE ? last : null;
  const after = next && next.from - to < SHORTEST_PAUSE ? next : null;
  return {
    from: before?.from ?? Math.max(last?.to ?? 0, from - REACH_BEFORE),
    to: after?.to ?? Math.min(next?.from ?? frameCount, to + REACH_AFTER),
    before: before?.phone,
    after: after?.phone,
  };
}

/** The neighbouring sounds may grow or shrink, as a rival need not be as long as the word. */
function misfitWithin(frames: Frames, { from, to, before, after }: Surroundings) {
  const orHolding = (cost: Float32Array, neighbour: string | undefined, pause: Misfits) => {
    const sounds = neighbour ? [frames.silence, ...frames.accented[neighbour]!] : [pause];
    return bestOf([cost, hold(cost, bestOf(sounds.map((sound) => sound.subarray(from, to))))]);
  };
  const entry = orHolding(start(to - from).cost, before, frames.silence);
  return (said: Phones) => {
    const sounds = said.flatMap((phone) => frames.native[phone]!);
    const exit = sounds.reduce((cost, sound) => hold(cost, sound.subarray(from, to)), entry);
    return orHolding(exit, after, frames.between).at(-1)!;
  };
}

/** What else the `index`th word may have been said as, the likeliest first. */
export function rivalsOf(frames: Frames, found: FoundWord[], index: number): Rival[] {
  const { word, phones } = found[index]!;
  const surroundings = surroundingsOf(found, index, frames.count);
  const misfitOf = misfitWithin(frames, surroundings);
  const ownMisfit = Math.min(...word.variants.map(misfitOf));
  // Just trying another last sound changes how the recogniser expects the next word to start.
  const disturbsNext = (said: Phones) => surroundings.after && said.at(-1) !== phones.at(-1)!.phone;
  const ranked = (rivals: Omit<Rival, "networkLead">[]) =>
    rivals
      .filter((rival) => !word.variants.some((variant) => variant.join() === rival.phones.join()))
      .map((rival) => ({ ...rival, networkLead: ownMisfit - misfitOf(rival.phones) }))
      .filter(
        (rival) =>
          rival.networkLead > (disturbsNext(rival.phones) ? PROMISING_LEAD : HOPELESS_LEAD),
      )
      .sort((a, b) => b.networkLead - a.networkLead)
      .slice(0, MOST_RIVALS);

  const opposites = ranked(
    word.opposites.map((said) => ({ phones: said, slip: null, change: "meaning" })),
  );
  // Only one rival can win, and a slip of the accent must not hide a turn of the meaning.
  if (opposites.some(({ networkLead }) => networkLead > 0)) return opposites;
  const setting = { ...surroundings, text: word.text, phones: phones.map(({ phone }) => phone) };
  return ranked([...opposites, ...nearMisses(setting)]);
}
