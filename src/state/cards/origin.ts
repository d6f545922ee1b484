import { Failure } from "@/data/failure";
import type { CardFace } from "@/rules/cards";
import { loadUnit } from "@/state/course/thunks";
import { selectProgressByLine } from "@/state/learner/selectors";
import { accountThunk } from "@/state/thunk";

/** The line that a card came from, as it stands today. Rejects with a `Failure`. */
export const loadLineOfWord = (word: CardFace["word"]) =>
  accountThunk(async ({ dispatch, getState }) => {
    const origin = Object.values(selectProgressByLine(getState())).find(({ cards }) =>
      cards?.words.some(({ id }) => id === word.id),
    );
    const unit = origin && (await dispatch(loadUnit(origin.unit_id)));
    const line = unit?.lines.find(({ id }) => id === origin?.line_id);
    if (!line) throw new Failure("not_found");
    return line;
  });
