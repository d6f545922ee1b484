import { coachClip } from "@/components/audio/lineClips";
import { Failure } from "@/data/failure";
import type { Line } from "@/data/line";
import { useLoaded } from "@/hooks/useLoaded";
import type { CardFace } from "@/rules/cards";
import { chunkRange } from "@/rules/writtenWords";
import { loadLineOfWord } from "@/state/cards/origin";
import { useAppDispatch, useServices } from "@/state/hooks";

type Word = CardFace["word"];

/** The line may have been reworded since it made the card, so the word is looked for anew. */
function cutFrom(line: Line, word: Word) {
  const same = line.words.find(({ id, text }) => id === word.id && text === word.text);
  const range = same
    ? { from: same.position, to: same.position + 1 }
    : chunkRange(line.text_en, word.text);
  if (!range) throw new Failure("not_found");
  return coachClip(line, range).sound;
}

/** A word's own clip, or else its cut from its line, once that is on the device. */
export function useWordSound(word: Word) {
  const dispatch = useAppDispatch();
  const { media } = useServices();
  return useLoaded(async () => {
    const sound = word.audio_url
      ? { key: word.audio_url }
      : cutFrom(await dispatch(loadLineOfWord(word)), word);
    if ("key" in sound) await media.keep(sound.key);
    return sound;
  }, word.id);
}
