import { useState } from "react";

import type { Rating } from "@/rules/cardSchedule";
import { selectDueCards } from "@/state/cards/selectors";
import { rateCard } from "@/state/cards/thunks";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

/** One sitting with today's cards. */
export function useReview() {
  const dispatch = useAppDispatch();
  const due = useAppSelector(selectDueCards);
  const [flippedId, setFlippedId] = useState<string>();
  const [ratingById, setRatingById] = useState<Record<string, Rating>>({});
  const [card] = due;
  const isFlipped = !!card && card.id === flippedId;
  const ratings = Object.values(ratingById);

  function rate(rating: Rating) {
    if (!card) return;
    setRatingById((given) => ({ [card.id]: rating, ...given }));
    void dispatch(rateCard(card.id, rating));
  }

  return {
    card,
    isFlipped,
    ratings,
    total: ratings.length + due.length,
    flip: () => setFlippedId(isFlipped ? undefined : card?.id),
    rate,
  };
}
