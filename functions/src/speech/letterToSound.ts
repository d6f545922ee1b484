import type { Phones } from "./phones";

/** A spelling, as a regular expression, and its sounds. The first that fits wins. */
type Rules = [RegExp, Phones][];

const compile = (table: Record<string, string>): Rules =>
  Object.entries(table).map(([spelling, sounds]) => [
    new RegExp(spelling, "y"),
    sounds.split(" ").filter(Boolean),
  ]);

// prettier-ignore
const CONSONANTS = {
  "t?ch": "CH", sh: "SH", ph: "F", th: "TH", "b+": "B", "[ckq]+h?": "K", "d+h?": "D", "f+": "F",
  "g+h?": "G", "l+": "L", "m+": "M", "n(?=[gk])": "NG", "n+": "N", "p+": "P", "r+": "R", "s+": "S",
  "t+": "T", v: "V", "wh?": "W", "^x": "S", x: "K S", "y(?=[aeiou])": "Y",
};

// prettier-ignore
const SPANISH = compile({
  ll: "Y", "qu(?=[ei])": "K", "gu(?=[ei])": "G", "g(?=[ei])|j": "HH", "c(?=[ei])|z+": "S", h: "",
  "a[iy](?![aeiou])": "AY", "e[iy](?![aeiou])|e$": "EY", "o[iy](?![aeiou])": "OY", au: "AW",
  "u(?=[aeio])": "W", "a+": "AA", "e+": "EH", "[iy]+": "IY", "o+": "OW", "u+": "UW",
  ...CONSONANTS,
});

const SILENT_E = "(?=[^aeiou]es?$)";

// prettier-ignore
const ENGLISH = compile({
  "^kn": "N", "^wr": "R", tion: "SH AH N", "ng$": "NG", qu: "K W", "c(?=[eiy])": "S",
  "d?g(?=e)|j": "JH", "z+h?": "Z", "(?<=[bdglmnrvwy]e?)s$": "Z", "h(?=[aeiouy])": "HH", h: "",
  "(?<=[^aeiou])le$": "AH L", "(?<=[aeiouy][^aeiou]+)e(?=s?$)": "",
  "ee|ea|ie|e?y$|i$|(?<=l)eigh$": "IY", [`eigh|[ae][iy]|a${SILENT_E}`]: "EY",
  [`igh|[iy]${SILENT_E}`]: "AY", [`oa|ow|oe?$|o${SILENT_E}`]: "OW", [`e${SILENT_E}`]: "IY",
  [`oo|ew|ue?$|u${SILENT_E}`]: "UW", "a[uw]": "AO", "o[iy]": "OY", ou: "AW",
  "[eiu]r(?![aeiouyr])": "ER", "a(?=r)": "AA", "o(?=r)": "AO",
  "ah?$|(?<=[aeiouy][^aeiou]+)[aeo](?=[lmn]$)": "AH", a: "AE", e: "EH", "i(?=[aou])": "IY",
  "i|y(?![aeiou])": "IH", o: "AA", u: "AH",
  ...CONSONANTS,
});

function readBy(rules: Rules, letters: string): Phones {
  const phones: Phones = [];
  for (let at = 0; at < letters.length;) {
    const rule = rules.find(([spelling]) => {
      spelling.lastIndex = at;
      return spelling.test(letters);
    });
    phones.push(...(rule?.[1] ?? []));
    at = rule?.[0].lastIndex ?? at + 1;
  }
  // A word in another script still needs a sound to hold its place in the line.
  return phones.length > 0 ? phones : ["AH"];
}

/** How an English speaker and a Spanish speaker would read a word that no dictionary has. */
export const soundOut = (word: string): Phones[] =>
  [ENGLISH, SPANISH].map((rules) => readBy(rules, word.replace(/'/g, "")));
