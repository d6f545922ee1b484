/** Invisible marks, but for the joiner that makes one emoji of two. */
const UNSEEN = /(?!\u200d\p{So})\p{Cf}/gu;

/** On a Spanish keyboard, an accent key is nearer to hand than the apostrophe. */
const ACCENT_IN_WORD = /(\p{L})[´`](?=\p{L})/gu;

/** Takes out what a keyboard or a word processor adds unseen. Quotes and dashes stay. */
export const plainText = (text: string): string =>
  text
    .replace(UNSEEN, "")
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize("NFKC"))
    .replace(ACCENT_IN_WORD, "$1'")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
