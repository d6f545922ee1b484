import type { Character } from "@/data/catalog";

import { portraitKeys } from "../../../content/built/bundled";

export type Person = Pick<Character, "photo_url" | "mood_photo_urls">;

/** Someone whose portraits ship inside the app, for the coaches and for screens with no course. */
export const castMember = (id: keyof typeof portraitKeys): Person => ({
  photo_url: portraitKeys[id].smile,
  mood_photo_urls: portraitKeys[id],
});

/** Drawings are cut out and may be mirrored; an editor's photo is neither. */
export const isDrawn = (person: Person): boolean => Object.keys(person.mood_photo_urls).length > 0;
