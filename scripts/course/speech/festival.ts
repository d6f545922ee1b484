import { readFile, writeFile } from "node:fs/promises";

import { run } from "../../programs";
import type { Engine, EngineWord } from "./engine";

/** A lexicon holds one reading for each spelling, so a second reading gets another spelling. */
const respelled = (words: EngineWord[]): EngineWord[] =>
  words.map((word, i) => {
    const first = words.find(({ spelling }) => spelling === word.spelling)!;
    return first.phones === word.phones
      ? word
      : { ...word, spelling: word.spelling + "e".repeat(i) };
  });

const entryOf = ({ spelling, phones }: EngineWord) =>
  `(lex.add.entry (list "${spelling}" nil (lex.syllabify.phstress '(${phones}))))`;

const withSlt = (program: string) =>
  run("festival", [
    "--heap",
    "400000",
    "--batch",
    `(begin (voice_cmu_us_slt_arctic_hts) ${program})`,
  ]);

/**
 * As installed, the model stretches any utterance to the "global variance" of a long sentence, so
 * that in a short one a single vowel blares. Festival has no setting for that; the model has.
 */
async function readSteadyModel(): Promise<string> {
  const installed = await withSlt(`(format t "%s" (cadr (assoc_string "-m" hts_engine_params)))`);
  return (await readFile(installed, "latin1")).replace("USE_GV[MCP]:1", "USE_GV[MCP]:0");
}

let steadyModel: Promise<string> | undefined;

/** Sharpens the formants, which is what the global variance was for. */
const POSTFILTER = 0.35;

/** Festival's model of the speaker slt. It keeps to the given phones and pauses only at commas. */
export const festivalSlt: Engine = async (given, stretch, file) => {
  const words = respelled(given);
  const text = words.map(({ spelling, mark }) => spelling + mark).join(" ");
  const model = `${file}.htsvoice`;
  await writeFile(model, await (steadyModel ??= readSteadyModel()), "latin1");
  const settings = `("-m" ${JSON.stringify(model)}) ("-b" ${POSTFILTER}) ("-r" ${1 / stretch})`;
  return withSlt(`
    (set! hts_engine_params (append '(${settings}) hts_engine_params))
    (set! postlex_vowel_reduce_cart_tree nil)
    (set! postlex_rules_hooks nil)
    (Parameter.set 'Phrase_Method 'cart_tree)
    (set! phrase_cart_tree simple_phrase_cart_tree)
    ${words.map(entryOf).join("\n")}
    (set! said (utt.synth (Utterance Text "${text}.")))
    (utt.save.wave said ${JSON.stringify(file)} 'riff)
    (mapcar
      (lambda (phone) (format t "%s:%f " (item.name phone) (item.feat phone 'end)))
      (utt.relation.items said 'Segment))`);
};
