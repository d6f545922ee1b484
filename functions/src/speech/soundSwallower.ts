import type { Decoder, DictEntry } from "soundswallower";

import type { Samples } from "@/audio/samples";

import { createDecoder, search } from "./decoder";
import { grammarOf, namesIn, PAUSE, phonesOf } from "./grammar";
import { FRAME_MS } from "./network/melBands";
import type { Phones } from "./phones";
import type { Candidates, Fit, Recogniser } from "./recogniser";

/** So wide that the right words stay in the search however far their rivals get ahead. */
const BEAM = 1e-250;
/** A fifth fewer frames than usual. Learners speak more slowly than the people the model knows. */
const FRAME_RATE = 80;
const SETTINGS = { beam: BEAM, wbeam: BEAM, pbeam: BEAM, frate: FRAME_RATE, fsgusefiller: false };

/** Every word that a decoder has met keeps a little memory. This many come to a few megabytes. */
const WORDS_IN_A_LIFE = 50_000;

/** A segment's `p` is its likelihood to the power of 1/1024, printed with three decimals. */
const natsOf = (p: number) => -1024 * Math.log(Math.max(p, 0.0005));

class SoundSwallower implements Recogniser {
  wordsMet = 0;
  private readonly names = new Set<string>();

  constructor(private readonly decoder: Decoder) {}

  lookUp(word: string): Phones[] {
    this.wordsMet++;
    return ["", "(2)", "(3)", "(4)"]
      .map((variant) => this.decoder.lookup_word(word + variant))
      .filter(Boolean)
      .map((phones) => phones.split(" "));
  }

  recognise(samples: Samples, words: Candidates[]) {
    if (words.length === 0) return { right: [], free: [] };
    this.wordsMet += words.length;
    const grammar = grammarOf(words);
    this.learn(namesIn(grammar));
    this.decoder.set_grammar(grammar);
    search(this.decoder, samples);
    const free = this.bestPath(words.length);
    this.decoder.stop();
    return { right: this.bestPath(words.length), free };
  }

  private learn(names: string[]) {
    const unknown = names.filter((name) => !this.names.has(name));
    // The decoder sizes a buffer by this string, and without the last space it can fall short.
    this.decoder.add_words(...unknown.map((it): DictEntry => [it, `${phonesOf(it).join(" ")} `]));
    for (const name of unknown) this.names.add(name);
  }

  private bestPath(wordCount: number): Fit[] {
    const segments = this.decoder.get_alignment({}).w ?? [];
    const fits = segments
      .filter(({ t }) => t.startsWith("_") && t !== PAUSE)
      .map(({ t, d, p }) => ({
        phones: phonesOf(t),
        frames: Math.round((d * 1000) / FRAME_MS),
        misfit: natsOf(p),
      }));
    return fits.length === wordCount ? fits : [];
  }
}

let current: Promise<SoundSwallower> | undefined;

/**
 * Lends the one loaded recogniser. `work` cannot wait, so takes never mix. A recogniser that has
 * faulted or grown old is dropped, and the next take loads another.
 */
export async function withRecogniser<Result>(
  work: (recogniser: Recogniser) => Result,
): Promise<Result> {
  const loading = (current ??= createDecoder(SETTINGS).then((it) => new SoundSwallower(it)));
  try {
    const recogniser = await loading;
    if (current !== loading) return withRecogniser(work);
    if (recogniser.wordsMet > WORDS_IN_A_LIFE) current = undefined;
    return work(recogniser);
  } catch (fault) {
    if (current === loading) current = undefined;
    throw fault;
  }
}
