export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 48,
  button: 56,
  /** On a tablet the app is a centred column this wide. */
  column: 560,
} as const;

export const cardShadow = "0 1px 2px #0c0d141f";
export const floatingShadow = "0 8px 24px #0c0d1459";
