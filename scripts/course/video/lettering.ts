import sharp from "sharp";

import { emphasisRuns } from "@/rules/emphasis";

/** A picture that an SVG frame can place. */
export type Sprite = { href: string; width: number; height: number };

const HEADING = "Bricolage Grotesque Ultra-Bold";
const FONT_FILES = [
  require.resolve("@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf"),
  require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  require.resolve("@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf"),
  require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
];

/** sharp crops text to its ink. A hairline of full height keeps every tile on one baseline. */
const STRUT = '<span alpha="1" size="125%">|</span>';

let fontsLoaded: Promise<unknown> | undefined;

/** sharp takes one font file with each text, and remembers it. */
const loadFonts = () =>
  Promise.all(FONT_FILES.map((fontfile) => sharp({ text: { text: "a", fontfile } }).toBuffer()));

const escaped = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export async function spriteOf(picture: ReturnType<typeof sharp>): Promise<Sprite> {
  const { data, info } = await picture.png().toBuffer({ resolveWithObject: true });
  return {
    href: `data:image/png;base64,${data.toString("base64")}`,
    width: info.width,
    height: info.height,
  };
}

async function letter(
  markup: string,
  color: string,
  font: string,
  width?: number,
): Promise<Sprite> {
  await (fontsLoaded ??= loadFonts());
  const text = `<span foreground="${color}">${markup}</span>`;
  return spriteOf(sharp({ text: { text, font, width, spacing: 4, rgba: true } }));
}

export const heading = (text: string, color: string, size: number): Promise<Sprite> =>
  letter(STRUT + escaped(text) + STRUT, color, `${HEADING} ${size}`);

/** Text with the notes' **bold** and *italic* marks, wrapped to a width. */
export function paragraph(
  text: string,
  color: string,
  size: number,
  width: number,
): Promise<Sprite> {
  const tags = { none: "span", bold: "b", italic: "i" };
  const runs = emphasisRuns(text).map(
    (run) => `<${tags[run.emphasis]}>${escaped(run.text)}</${tags[run.emphasis]}>`,
  );
  return letter(runs.join(""), color, `Inter ${size}`, width);
}
