const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

export const BE = setOf("am is are was were");

export const PRONOUNS = setOf("i you he she it we they me him her us them");

/** Words that carry no accent in the middle of a phrase. */
export const LIGHT_WORDS = setOf(`
  ${[...BE, ...PRONOUNS].join(" ")}
  a an the some any my your his its our their and but or so if as than because
  at by for from in of on to with about be do does did has can could will would should
  i'm you're he's she's it's we're they're there's let's i'll you'll we'll i'd i've
`);

export const QUESTION_WORD = /^((and|but|so|then) )?(what|where|when|who|whose|why|which|how)\b/;

/** Written after a comma at the end of a sentence, and said with no pause. */
export const JOINED_AFTER_COMMA = setOf("too either");

/** The same, and with no accent either. The characters' names count too. */
export const TRAILING_AFTER_COMMA = setOf("please everyone mom dad sir neighbor");
