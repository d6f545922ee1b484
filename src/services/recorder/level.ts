const QUIETEST_DB = -55;
const LOUDEST_DB = -15;

/** A level as a bar's height from 0 to 100, in decibels as the ear hears it. */
export function barHeight(level: number): number {
  const share = (20 * Math.log10(level) - QUIETEST_DB) / (LOUDEST_DB - QUIETEST_DB);
  return Math.round(100 * Math.max(0, Math.min(1, share)));
}
