import { isVowel, type Phones } from "./phones";

/** A word as it stands in a take, with the sounds that touch it. None at a pause. */
export type Setting = { text: string; phones: Phones; before?: string; after?: string };

/** Forms that small words take in running speech, which the dictionary lacks. */
export const WEAK_FORMS = new Map<string, Phones[]>(
  Object.entries({
    am: ["AH M"],
    and: ["AH N", "AE N"],
    at: ["AH T"],
    do: ["D AH"],
    her: ["ER"],
    him: ["IH M"],
    you: ["Y AH"],
    your: ["Y ER"],
    "you're": ["Y ER"],
  }).map(([word, forms]) => [word, forms.map((form) => form.split(" "))]),
);

const UNSTRESSED_WORD =
  /^(an?|the|to|into|of|for|from|at|as|in|on|with|and|or|but|than|that|some|am|is|are|was|were|be|been|do|does|can|will|would|have|has|had|i|you|he|she|it|we|me|him|them|us|my|your|his|her|our)('\w+)?$/;

/**
 * Changes that Americans make themselves, each matched against «left WANTED>SAID right». A bar in
 * place of a space is the edge of the word.
 */
const HABITS = [
  /[ |][AEIOU]\w>\w* R$/, // Vowels merge before r: merry, marry.
  /AE>E. (M|N|NG|G)$/, // The a of man and bank is raised.
  /(IH|EH)>\w+ NG$|EH>IH [MN]$/, // So are the vowels of thing and pen.
  /(UW|UH)>\w+ L$/, // School and pull are drawn back by their l.
  /S[ |][PTK]>[BDG]/, // A stop has no puff of air after s.
  / T>D[ |][AEIOU]| D>DH/, // The flap of water, get up and ready.
  /(Z>S|V>F|D>T|B>P|G>K)\|(P|T|K|F|S|SH|CH|TH)$/, // Has to, have to.
  /S>SH\|(Y|SH)$|D\|Y>JH|[NT][ |]SH>CH/, // This year, did you, mention.
  /(N|D|T|Z|S)\|DH>/, // In the, is that.
  /[TDPBKG]>\|[^AEIOU]/, // A stop is not released before a consonant.
  /[SZ]>\|(S|Z|SH)$|[MN]G?>\|[MN]$|[FV]>\|[FV]$|[TD]H>\|[TD]H$/, // Like sounds run together.
  /[LR]>\|/, // A last l or r melts into its vowel.
];

/** The dictionary has no stress marks, but unstressed vowels are few and sit in known places. */
function isUnstressed({ text, phones }: Setting, at: number): boolean {
  const vowels = [...phones.keys()].filter((i) => isVowel(phones[i]));
  const full = vowels.filter((i) => !/^(AH|IH|ER)|^(IY|OW)(,[ZD])?$/.test(phones.slice(i).join()));
  return UNSTRESSED_WORD.test(text) || !(full.length > 0 ? full : [vowels[0]]).includes(at);
}

/** Whether a native speaker might say `said`, or nothing if that is empty, for a word's phone. */
export function isNativeHabit(setting: Setting, at: number, said: string): boolean {
  const { text, phones, before = "", after = "" } = setting;
  const change = `${phones[at]}>${said}`;
  if (change === "HH>") return before !== "" && UNSTRESSED_WORD.test(text);
  const left = at === 0 ? `${before}|` : `${phones[at - 1]} `;
  const right = at === phones.length - 1 ? `|${after}` : ` ${phones[at + 1]}`;
  if (HABITS.some((habit) => habit.test(left + change + right))) return true;
  // An unstressed vowel may be nearly anything, but «it» and «is» never become «eat» and «ease».
  const isTensed = change === "IH>IY" && phones.filter(isVowel).length === 1;
  return isVowel(phones[at]) && isUnstressed(setting, at) && !isTensed;
}
