import type { MediaKey } from "@/data/basics";

/** The only key that firestore.rules lets a performance name, and so the one that is erased. */
export const performanceKeyOf = (uid: string, performanceId: string): MediaKey =>
  `users/${uid}/performances/${performanceId}.wav`;
