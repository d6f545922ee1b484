import { join } from "node:path";

import { decodeClip } from "../../scripts/course/media/decode";

/** For each slip: a line, its word that slips, and what is said in that word's place. */
export const SLIPPED = {
  sheep: ["Hi. Is this seat free?", "seat", "sit"],
  ship: ["It's a big ship.", "ship", "sheep"],
  fool: ["I like your suit.", "suit", "soot"],
  full: ["Take a look.", "look", "Luke"],
  cat: ["This is my bag.", "bag", "bug"],
  cut: ["I need a cup.", "cup", "cap"],
  bed: ["This is my pet.", "pet", "pat"],
  boat: ["It's a new boat.", "boat", "bought"],
  bought: ["She studies law.", "law", "low"],
  v: ["It's my vote.", "vote", "boat"],
  b: ["It's the best.", "best", "vest"],
  z: ["I like your eyes.", "eyes", "ice"],
  s: ["Take a sip.", "sip", "zip"],
  sh: ["I like your shoes.", "shoes", "choose"],
  ch: ["It's my chair.", "chair", "share"],
  j: ["It's a jet.", "jet", "yet"],
  y: ["Please say yes.", "yes", "Jess"],
  th_voiced: ["I know those.", "those", "doze"],
  th_voiceless: ["It's number three.", "three", "tree"],
  h: ["Hold the door.", "Hold", "Old"],
  e_before_s: ["State your name.", "State", "Ess tate"],
  dropped_ending: ["I need time.", "time", "tie"],
} as const;

export const ENGLISH = [
  "I can come today.",
  "I can't come today.",
  "It's thirteen dollars.",
  "It's thirty dollars.",
  "I am a student.",
  "I am not a student.",
  "I'm a student.",
  "Room two oh five, at eight thirty.",
  "It's four dollars and fifty cents.",
  "It's R, E, Y, E, S.",
  "Meet Brindleworth and Keetseeah.",
  "Eh.",
  ...Object.values(SLIPPED).map(([line, word, said]) => line.replace(word, said)),
];

/** Lines, and their Spanish as a learner might say it in their place. */
export const TRANSLATED = {
  "Hi. Is this seat free?": "Hola. ¿Está libre este asiento?",
  "I'm a student.": "Soy estudiante.",
  "A coffee, please.": "Un café, por favor.",
  "Thank you.": "Gracias.",
  "Yes, it is.": "Sí, así es.",
};

export const RECORDINGS = join(__dirname, "recordings");

export const recordingFile = (said: string): string =>
  join(
    RECORDINGS,
    `${said
      .normalize("NFD")
      .toLowerCase()
      .replace(/[^a-z ]/g, "")
      .replace(/ /g, "-")}.mp3`,
  );

export const recording = (said: string) => decodeClip(recordingFile(said));
