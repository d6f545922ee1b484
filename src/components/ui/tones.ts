import { useColors, type ColorName } from "@/theme";

type Pairing = { fill: ColorName | null; ink: ColorName };

/** The fills that a control or badge may have, each with the ink that is legible on it. */
const TONES = {
  primary: { fill: "main", ink: "onMain" },
  soft: { fill: "tint", ink: "accent" },
  link: { fill: null, ink: "accent" },
  plain: { fill: null, ink: "ink" },
  quiet: { fill: null, ink: "muted" },
  card: { fill: "card", ink: "ink" },
  cue: { fill: "cue", ink: "onCue" },
  right: { fill: "right", ink: "onVerdict" },
  wrong: { fill: "wrong", ink: "onVerdict" },
  disabled: { fill: "track", ink: "muted" },
} as const satisfies Record<string, Pairing>;

export type Tone = keyof typeof TONES;

export function useTone(tone: Tone, disabled = false) {
  const colors = useColors();
  const unavailable = TONES[tone].fill ? TONES.disabled : ({ fill: null, ink: "outline" } as const);
  const { fill, ink } = disabled ? unavailable : TONES[tone];
  return { fill: fill && { backgroundColor: colors[fill] }, ink };
}
