import type { Word } from "@/data/line";
import { writtenWords } from "@/rules/writtenWords";

import { ipaOf } from "../phonetics/ipa";
import type { ScriptWord } from "../speech/script";
import { withWeakForms } from "../speech/weakForms";
import type { StagedLine } from "./stage";

/** The sounds that a word has in its line, free of the line's tune, so that lines share the clip. */
const alone = ({ said }: ScriptWord): ScriptWord[] => [
  { said, accent: "plain", pause: "sentence", tune: "fall", isFixed: true },
];

export function assembleWords({ id, line, script, coach, studio }: StagedLine): Promise<Word[]> {
  const written = writtenWords(line.en);
  return Promise.all(
    withWeakForms(script, studio.world.pronunciations).map(async (word, position) => ({
      id: `${id}_${position}`,
      line_id: id,
      position,
      text: written[position]!.text,
      gloss_es: line.words[position]!.gloss,
      phonetic: word.said.map(({ phones }) => ipaOf(phones)).join(" "),
      audio_url: await studio.speech({
        script: alone(word),
        voice: coach.voice,
        pace: "single_word",
      }),
      is_name: line.words[position]!.name,
    })),
  );
}
