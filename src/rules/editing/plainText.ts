/** Invisible marks, but for the joiner that makes one emoji of two. */
const UNSEEN = /(?!\u200d\p{So})\p{Cf}/gu;

/** Takes out what a keyboard or a word processor adds unseen. Quotes and dashes stay. */
export const plainText = (text: string): string =>
  text
    .replace(UNSEEN, "")
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
