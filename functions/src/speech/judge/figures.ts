import { recogniserLead, type Evidence, type WordEvidence } from "../evidence";
import type { FoundPhone } from "../findWords";
import { framesOfSound, type Gap } from "../gaps";
import type { Stretch } from "../paths";
import { STATES_PER_PHONE } from "../phones";
import type { Fit } from "../recogniser";
import { mean, sum } from "../sums";

/** What stands in for the recogniser's figures when it could not place the words at all. */
const NO_FIT = { perFrame: 6, disagreement: 0.5 };
const EDGE_FRAMES = 12;

const lengthOf = ({ from, to }: Stretch) => to - from;
const perFrame = (phones: FoundPhone[]) =>
  sum(phones.map(({ misfit }) => misfit)) / sum(phones.map(lengthOf));
const byPhone = (phones: FoundPhone[]) => phones.map((phone) => perFrame([phone]));
const pace = (phones: FoundPhone[]) => Math.log(mean(phones.map(lengthOf)));
const fitPerFrame = (fit?: Fit) => Math.log1p(fit ? fit.misfit / fit.frames : NO_FIT.perFrame);
const sounding = (edge: Gap) => (edge.length - framesOfSound(edge, "quiet")) / EDGE_FRAMES;
const squashed = (lead: number) => Math.asinh(lead / 10);

/** Two models that hear a word agree on its length. Two that only make room for it do not. */
const disagreement = (word: WordEvidence) =>
  word.rightFit ? Math.abs(Math.log(word.rightFit.frames / lengthOf(word))) : NO_FIT.disagreement;

function takeFigures({ words, gaps, foundShare }: Evidence) {
  const phones = words.flatMap((word) => word.phones);
  const shareOfTake = (frames: number) => frames / (frames + sum(words.map(lengthOf)));
  const overPhones = (figure: (word: WordEvidence) => number) =>
    mean(words.flatMap((word) => word.phones.map(() => figure(word))));
  return {
    takeMisfit: perFrame(phones),
    takePhoneMisfit: mean(byPhone(phones)),
    takeRecogniserMisfit: overPhones(({ rightFit }) => fitPerFrame(rightFit)),
    takeDisagreement: overPhones(disagreement),
    takePhoneCount: Math.log(phones.length),
    takePace: pace(phones),
    otherSpeech: shareOfTake(framesOfSound(gaps.flat(), "speech")),
    foundShare,
  };
}

function wordFigures({ frames, words, gaps }: Evidence, index: number) {
  const word = words[index]!;
  const { phones, rivals, from, to } = word;
  const neighbours = [words[index - 1] ?? word, words[index + 1] ?? word];
  const winner = rivals.find((rival) => recogniserLead(word, rival) > 0);
  return {
    misfit: perFrame(phones),
    phoneMisfit: mean(byPhone(phones)),
    worstPhoneMisfit: Math.max(...byPhone(phones)),
    totalMisfit: Math.log1p(sum(phones.map(({ misfit }) => misfit))),
    neighbourMisfit: mean(byPhone(neighbours.flatMap((neighbour) => neighbour.phones))),
    recogniserMisfit: fitPerFrame(word.rightFit),
    recogniserFreeMisfit: fitPerFrame(word.freeFit ?? word.rightFit),
    disagreement: disagreement(word),
    phoneCount: Math.log(phones.length),
    pace: pace(phones),
    squeezed: mean(phones.map((phone) => Number(lengthOf(phone) === STATES_PER_PHONE))),
    loudness: Math.log(mean(frames.energies.slice(from, to)) / Math.max(...frames.energies) + 1e-4),
    unlikeSilence: mean(frames.silence.subarray(from, to)),
    soundBefore: sounding(gaps[index]!.slice(-EDGE_FRAMES)),
    soundAfter: sounding(gaps[index + 1]!.slice(0, EDGE_FRAMES)),
    networkLead: squashed(rivals[0]?.networkLead ?? -20),
    recogniserLead: squashed(winner ? recogniserLead(word, winner) : 0),
  };
}

/** What the judge knows of each found word. Changing a figure means fitting the judge again. */
export function figuresOf(evidence: Evidence): Record<string, number>[] {
  const ofTake = takeFigures(evidence);
  return evidence.words.map((_, i) => ({ ...wordFigures(evidence, i), ...ofTake }));
}
