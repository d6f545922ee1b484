import { newDraft, newLine } from "@/rules/editing/blanks";
import { withText } from "@/rules/editing/lineText";
import { lineWith } from "@/rules/editing/slots";
import { wordSpans } from "@/rules/editing/wordTimes";

/** A timed recording of a line. */
export const recordingOf = (line, name) => ({
  key: `course/uploads/unit/${name}.wav`,
  timing: { duration_ms: 900, peaks: [name.length], words: wordSpans(line.text_en, 900, []) },
});

/** Eva's draft, with these lines recorded and joined. */
export function draftSaying(...texts) {
  const draft = newDraft({ id: "unit", owner_id: "eva" }, "story", []);
  const lines = texts.map((text, index) => {
    const line = { ...withText(newLine(`l${index}`, draft), text, []), order: index + 1 };
    return lineWith(line, { use: "coach", holder_id: line.id }, recordingOf(line, line.id));
  });
  return { ...draft, lines, dialogue_audio_url: "course/uploads/unit/dialogue.wav" };
}
