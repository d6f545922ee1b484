import type { Character } from "@/data/catalog";
import { selectCatalog } from "@/state/course/selectors";
import { useAppSelector } from "@/state/hooks";

type Speaker = Pick<Character, "name" | "photo_url" | "mood_photo_urls">;

/** A unit can reach the device a moment before the catalog that names its new character. */
const NOT_YET_KNOWN: Speaker = { name: "…", photo_url: null, mood_photo_urls: {} };

export const useCharacter = (id: string): Speaker =>
  useAppSelector((state) => selectCatalog(state)?.characters.find((one) => one.id === id)) ??
  NOT_YET_KNOWN;
