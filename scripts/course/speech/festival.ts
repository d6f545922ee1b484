import { run } from "../programs";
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

/** Festival's model of the speaker slt. It keeps to the given phones and pauses only at commas. */
export const festivalSlt: Engine = (given, stretch, file) => {
  const words = respelled(given);
  const text = words.map(({ spelling, mark }) => spelling + mark).join(" ");
  const program = `(begin
    (voice_cmu_us_slt_arctic_hts)
    (set! hts_engine_params (cons '("-r" ${1 / stretch}) hts_engine_params))
    (set! postlex_vowel_reduce_cart_tree nil)
    (set! postlex_rules_hooks nil)
    (Parameter.set 'Phrase_Method 'cart_tree)
    (set! phrase_cart_tree simple_phrase_cart_tree)
    ${words.map(entryOf).join("\n")}
    (set! said (utt.synth (Utterance Text "${text}.")))
    (utt.save.wave said ${JSON.stringify(file)} 'riff)
    (mapcar
      (lambda (phone) (format t "%s:%f " (item.name phone) (item.feat phone 'end)))
      (utt.relation.items said 'Segment)))`;
  return run("festival", ["--heap", "400000", "--batch", program]);
};
