/** Runs in the page. Names the text that is cut off at a side, or broken inside a word. */
export function layoutFaults(): string[] {
  // Anything longer is an address or an id, which has to break somewhere.
  const WORD = /(?<!\S)[¿¡«]?[\p{L}\d']{2,18}[.,:?!»]*(?!\S)/gu;
  const faults = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const holder = node.parentElement;
    if (!holder.checkVisibility() || holder.closest("main")?.closest("[aria-hidden]")) continue;
    const isAbridged = getComputedStyle(holder).textOverflow === "ellipsis";
    for (const { 0: word, index } of node.textContent.matchAll(WORD)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (boxes.some(({ top }) => top !== boxes[0].top)) faults.add(`breaks «${word}»`);
      const isOutside = boxes.some(({ left, right }) => left < -1 || right > innerWidth + 1);
      if (isOutside && !isAbridged) faults.add(`cuts off «${word}»`);
    }
  }
  return [...faults];
}
