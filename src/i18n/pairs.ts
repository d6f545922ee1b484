export const LANGUAGES = ["es", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each text stands beside its translation, so neither language can fall behind. */
type Pair = readonly [spanish: string, english: string];
export type Strings = { readonly [key: string]: Pair | Strings };

export type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Pair ? Tree[Key][0] : InOneLanguage<Tree[Key]>;
};

type Texts = { [key: string]: string | Texts };

const isPair = (entry: Pair | Strings): entry is Pair => Array.isArray(entry);

export function inLanguage(strings: Strings, language: Language): Texts {
  return Object.fromEntries(
    Object.entries(strings).map(([key, entry]) => [
      key,
      isPair(entry) ? entry[language === "es" ? 0 : 1] : inLanguage(entry, language),
    ]),
  );
}
