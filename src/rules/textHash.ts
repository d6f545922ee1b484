/** A quick 32-bit hash (FNV-1a over UTF-16 units). Stored ids depend on it, so it cannot change. */
export function textHash(text: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash >>> 0;
}
