import type { WordRange } from "@/data/scoring";
import { shortForm } from "@/rules/contractions";
import type { Reading } from "@/rules/spokenNumbers";
import { readingsOf } from "@/rules/spokenWords";

import { soundOut } from "./letterToSound";
import { WEAK_FORMS } from "./nativeHabits";
import { oppositesOf } from "./opposites";
import type { Phones } from "./phones";
import type { Recogniser } from "./recogniser";

export type ExpectedWord = { text: string; variants: Phones[]; opposites: Phones[] };

/** One right way to say some written words: «$2» as "two dollars", or «I am» as "I'm". */
export type Wording = WordRange & { words: ExpectedWord[] };

type LookUp = Recogniser["lookUp"];

function withEndingS(phones: Phones): Phones {
  const last = phones.at(-1)!;
  if (/^(S|Z|SH|ZH|CH|JH)$/.test(last)) return [...phones, "IH", "Z"];
  return [...phones, /^(P|T|K|F|TH)$/.test(last) ? "S" : "Z"];
}

function variantsOf(word: string, lookUp: LookUp): Phones[] {
  // The dictionary tells the letter A from the article by a full stop.
  const listed = lookUp(word === "A" ? "a." : word.toLowerCase());
  if (listed.length > 0) return [...listed, ...(WEAK_FORMS.get(word) ?? [])];
  if (word.endsWith("'s")) return variantsOf(word.slice(0, -2), lookUp).map(withEndingS);
  return soundOut(word);
}

function expectedWord(text: string, lookUp: LookUp): ExpectedWord {
  const opposites = oppositesOf(text).flatMap(([first, ...rest]) => {
    const ending = rest.flatMap((word) => variantsOf(word, lookUp)[0]!);
    return variantsOf(first!, lookUp).map((phones) => [...phones, ...ending]);
  });
  return { text, variants: variantsOf(text, lookUp), opposites };
}

/** Every right way to say each part of a line. */
export function wordingsOf(line: string, lookUp: LookUp): Wording[] {
  const wording = (from: number, to: number, reading: Reading): Wording => ({
    from,
    to,
    words: reading.map((word) => expectedWord(word, lookUp)),
  });
  const written = readingsOf(line);
  const usual = written.map((readings) => readings[0]!.join(" "));
  return written.flatMap((readings, i) => {
    const contraction = shortForm(usual[i]!, usual[i + 1] ?? "");
    return [
      ...readings.map((reading) => wording(i, i + 1, reading)),
      ...(contraction ? [wording(i, i + 2, [contraction])] : []),
    ];
  });
}
