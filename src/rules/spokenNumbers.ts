import { toCardinal, toOrdinal } from "n2words/en-US";

/** One way to say something, as a list of words. */
export type Reading = string[];

/** Longer numbers are codes, which nobody reads as an amount. */
const LONGEST_AMOUNT = 12;
const SHORTEST_PHONE_NUMBER = 7;

const CURRENCIES: Record<string, { main: string; small: [one: string, many: string] }> = {
  $: { main: "dollar", small: ["cent", "cents"] },
  "€": { main: "euro", small: ["cent", "cents"] },
  "£": { main: "pound", small: ["penny", "pence"] },
};

const split = (words: string): Reading => words.split(/[ -]/);
const cardinal = (digits: string): Reading => split(toCardinal(Number(digits)));

export const digitReadings = (digits: string): Reading[] =>
  ["zero", "oh"].map((zero) => [...digits].map((d) => (d === "0" ? zero : toCardinal(d))));

/** The last two digits of a time, a year or a room: "oh five", "thirty". */
const pair = (digits: string): Reading =>
  digits.startsWith("0") ? ["oh", ...cardinal(digits)] : cardinal(digits);

function amountReadings(digits: string): Reading[] {
  if (digits.length > LONGEST_AMOUNT) return digitReadings(digits);
  const plain = [cardinal(digits), split(toCardinal(Number(digits), { and: true }))];
  const withArticle = plain
    .filter((words) => words.length > 1 && words[0] === "one")
    .map((words) => ["a", ...words.slice(1)]);
  return [...plain, ...withArticle];
}

function wholeReadings(digits: string): Reading[] {
  if (/^0\d/.test(digits)) return digitReadings(digits);
  const amounts = amountReadings(digits);
  if (digits.length < 3) return amounts;
  if (digits.length >= SHORTEST_PHONE_NUMBER) return [...digitReadings(digits), ...amounts];
  if (digits.length > 4 || digits.endsWith("000")) return [...amounts, ...digitReadings(digits)];
  const tail = digits.slice(-2);
  const inPairs = [...cardinal(digits.slice(0, -2)), ...(tail === "00" ? ["hundred"] : pair(tail))];
  const isYear = /^(19\d|20[1-9])\d$/.test(digits);
  return [...(isYear ? [inPairs, ...amounts] : [...amounts, inPairs]), ...digitReadings(digits)];
}

function priceReadings(sign: string, whole: string, cents = "00"): Reading[] {
  const { main, small } = CURRENCIES[sign]!;
  const amounts = amountReadings(whole);
  const wholes = amounts.map((words) => [...words, Number(whole) === 1 ? main : `${main}s`]);
  if (cents === "00") return wholes;
  const change = [...cardinal(cents), small[cents === "01" ? 0 : 1]];
  if (Number(whole) === 0) return [change];
  return [
    ...wholes.flatMap((words) => [
      [...words, "and", ...change],
      [...words, ...change],
      [...words, ...cardinal(cents)],
    ]),
    [...amounts[0]!, ...pair(cents)],
  ];
}

function timeReadings(hour: string, minutes: string): Reading[] {
  if (minutes === "00") return [[...cardinal(hour), "o'clock"], cardinal(hour)];
  return [[...cardinal(hour), ...pair(minutes)]];
}

function decimalReadings(whole: string, fraction: string): Reading[] {
  const start = amountReadings(whole)[0]!;
  const withPoint = digitReadings(fraction).map((digits) => [...start, "point", ...digits]);
  return fraction.length === 2 ? [...withPoint, [...start, ...pair(fraction)]] : withPoint;
}

const inPlural = (words: Reading): Reading => [
  ...words.slice(0, -1),
  `${words.at(-1)!.replace(/y$/, "ie")}s`,
];

const SHAPES: [RegExp, (...parts: string[]) => Reading[]][] = [
  [/^(\d+)$/, wholeReadings],
  [/^([$€£])(\d+)(?:\.(\d\d))?$/, priceReadings],
  [/^([$€£])(\d+)\.(\d)$/, (sign, whole, tenths) => priceReadings(sign, whole, `${tenths}0`)],
  [/^(\d\d?):(\d\d)$/, timeReadings],
  [/^(\d+)\.(\d+)$/, decimalReadings],
  [/^([1-9]\d{0,8})(?:st|nd|rd|th)$/i, (digits) => [split(toOrdinal(Number(digits)))]],
  [/^(\d{1,3}0)'?s$/, (digits) => [inPlural(wholeReadings(digits)[0]!)]],
];

/** The ways to say a number, price, time or ordinal, the usual one first. Null for other text. */
export function numberReadings(text: string): Reading[] | null {
  const bare = text.replace(/,(?=\d{3})/g, "");
  if (bare !== text && /^\d+$/.test(bare)) return amountReadings(bare);
  for (const [shape, read] of SHAPES) {
    const match = shape.exec(bare);
    if (match) return read(...match.slice(1));
  }
  return null;
}
