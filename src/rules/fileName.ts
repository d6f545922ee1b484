const LONGEST_PART = 40;

/** A readable name that every file system and share sheet takes, whatever an editor typed. */
export function fileNameOf(parts: string[], extension: string): string {
  const safe = parts.map((part) =>
    Array.from(
      part
        .normalize("NFC")
        .replace(/[^\p{L}\p{N}'’]+/gu, " ")
        .trim(),
    )
      .slice(0, LONGEST_PART)
      .join("")
      .trim(),
  );
  return `${safe.filter(Boolean).join(" - ")}.${extension}`;
}
