import { review, type Rating } from "@/rules/cardSchedule";
import { practiceChange } from "@/state/learner/changes";
import { commit } from "@/state/sync/outbox";
import { accountTask } from "@/state/thunk";

import { selectDueCards, selectDueCount } from "./selectors";

/** A second tap finds the card no longer due, and does nothing. */
export const rateCard = (id: string, rating: Rating) =>
  accountTask(async ({ dispatch, getState, uid, wake }) => {
    const card = selectDueCards(getState()).find((due) => due.id === id);
    if (!card) return;
    const names = { id, user_id: uid, word_id: card.word.id };
    const data = review(names, card.schedule, rating, new Date());
    await dispatch(commit([{ kind: "cards", id, data }, ...practiceChange(getState())]));
    // The round is over, so there are no more reviews to wait for.
    if (selectDueCount(getState()) === 0) wake("outbox");
  });
