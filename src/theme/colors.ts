/** One family for each story, in story order. `night` and `glow` stand in for tint and deep in the dark. */
const STORY_FAMILIES = [
  { main: "#4a5bc4", deep: "#2f3b8f", tint: "#dde1f7", night: "#2b3059", glow: "#c0c8fa" },
  { main: "#b4501e", deep: "#7d3410", tint: "#f7e0d0", night: "#4a2c1d", glow: "#f7c4a3" },
  { main: "#17756b", deep: "#0d4f48", tint: "#d0ebe6", night: "#193f3c", glow: "#9fe0d6" },
  { main: "#8e3b7a", deep: "#612452", tint: "#f1d9eb", night: "#452840", glow: "#efbbe1" },
] as const;

type Family = Record<keyof (typeof STORY_FAMILIES)[number], string>;

const WHITE = "#ffffff";
const INK = "#1c1d26";

const ALWAYS = { cue: "#ffd25e", onCue: INK, onMain: WHITE, scrim: "#0c0d14a6" };

const LIGHT = {
  ink: INK,
  muted: "#5b5d6b",
  page: "#f2f2f5",
  card: WHITE,
  /** Dividers, empty tracks and disabled buttons. */
  track: "#dfdfe6",
  /** The edge of a field or an empty mark. */
  outline: "#858796",
  right: "#1b7a43",
  rightTint: "#e2f4e8",
  wrong: "#b3261e",
  wrongTint: "#fbe4e2",
  /** A word that was understood but is worth polishing. */
  polish: "#8a5a00",
  cueTint: "#fff3d1",
  /** Text on `right` and `wrong`. */
  onVerdict: WHITE,
};

const DARK: typeof LIGHT = {
  ink: "#f2f2f5",
  muted: "#b4b6c4",
  page: "#14151c",
  card: "#22232e",
  track: "#393b4a",
  outline: "#858796",
  right: "#6fd79b",
  rightTint: "#173524",
  wrong: "#ffa59e",
  wrongTint: "#461e1c",
  polish: "#ffd25e",
  cueTint: "#3d3317",
  onVerdict: INK,
};

function pageColors(family: Family, isDark: boolean) {
  return {
    ...ALWAYS,
    ...(isDark ? DARK : LIGHT),
    main: family.main,
    deep: family.deep,
    tint: isDark ? family.night : family.tint,
    /** The story's colour as text or an icon, on the page, a card or the tint. */
    accent: isDark ? family.glow : family.deep,
    /** Progress bars and waveforms. */
    meter: isDark ? family.glow : family.main,
    /** Behind portraits. Their outlines are black, so it never gets very dark. */
    backdrop: isDark ? family.main : family.tint,
    lineArt: `${isDark ? family.tint : family.main}99`,
  };
}

export type Colors = ReturnType<typeof pageColors>;
export type ColorName = keyof Colors;

/** The full-colour look of the players: the same names, so that every part works on it. */
function stageColors(family: Family, isDark: boolean): Colors {
  return {
    ...pageColors(family, isDark),
    page: isDark ? family.deep : family.main,
    card: isDark ? family.night : family.deep,
    tint: isDark ? family.night : family.deep,
    ink: WHITE,
    muted: WHITE,
    accent: WHITE,
    outline: WHITE,
    main: WHITE,
    meter: WHITE,
    onMain: family.deep,
    track: "#ffffff4d",
    backdrop: family.tint,
  };
}

export type Look = { storyOrder: number; isDark: boolean; isStage: boolean };

export function colorsFor({ storyOrder, isDark, isStage }: Look): Colors {
  const family = STORY_FAMILIES.at((storyOrder - 1) % STORY_FAMILIES.length) ?? STORY_FAMILIES[0];
  return isStage ? stageColors(family, isDark) : pageColors(family, isDark);
}
