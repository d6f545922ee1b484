import { newUser } from "@/rules/learner";

const NOW = "2027-01-09T15:04:05.000Z";
const TODAY = "2027-01-09";

/** One of each record that a learner writes, with every field, by its path. */
export function recordsOf(uid: string, email: string) {
  const owned = { v: 1, user_id: uid };
  return {
    [`users/${uid}`]: { ...newUser({ uid, email }, NOW), placement: "from_zero", placed_at: NOW },
    [`users/${uid}/progress/line`]: {
      ...owned,
      line_id: "line",
      unit_id: "unit",
      pron_best: 75,
      passed_exercise_ids: ["quiz"],
      exercises_passed: 1,
      mastered: true,
      cards: { level: "A1", character_id: "ana", text_en: "Hi.", words: [] },
      updated_at: NOW,
    },
    [`users/${uid}/cards/card`]: {
      ...owned,
      id: "card",
      word_id: "word",
      ease: 2.5,
      interval_days: 1,
      due: TODAY,
      reps: 1,
      first_shown: TODAY,
      reviewed_at: NOW,
    },
    [`users/${uid}/attempts/attempt`]: {
      ...owned,
      id: "attempt",
      line_id: "line",
      chunk_index: 0,
      audio_path: "takes/attempt.wav",
      score: 75,
      created_at: NOW,
    },
    [`users/${uid}/performances/performance`]: {
      ...owned,
      id: "performance",
      unit_id: "unit",
      character_id: "ana",
      audio_url: `users/${uid}/performances/performance.wav`,
      duration_s: 30,
      peaks: [10, 80],
      line_times: [{ line_id: "line", start_ms: 0, end_ms: 900 }],
      status: "saved",
      deleted: false,
      created_at: NOW,
    },
  };
}
