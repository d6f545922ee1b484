import { colorsFor } from "../colors";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const EVERYWHERE = {
  ink: ["page", "card", "tint"],
  muted: ["page", "card", "tint"],
  accent: ["page", "card", "tint"],
  onMain: ["main"],
  onCue: ["cue"],
};
const OFF_STAGE = {
  ...EVERYWHERE,
  ink: [...EVERYWHERE.ink, "backdrop", "rightTint", "wrongTint", "cueTint"],
  right: ["page", "card", "rightTint"],
  wrong: ["page", "card", "wrongTint"],
  polish: ["page", "card", "cueTint"],
  onVerdict: ["right", "wrong"],
  cue: ["deep"],
};

const looks = [1, 2, 3, 4].flatMap((storyOrder) =>
  [false, true].flatMap((isDark) =>
    [false, true].map((isStage) => ({ storyOrder, isDark, isStage })),
  ),
);

test.each(looks)("text has a contrast of 4.5 in %j", (look) => {
  const colors = colorsFor(look);
  const faint = Object.entries(look.isStage ? EVERYWHERE : OFF_STAGE).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrast(colors[ink], colors[ground]) < 4.5)
      .map((ground) => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
