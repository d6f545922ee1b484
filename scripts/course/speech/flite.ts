import { run } from "../../programs";
import type { Voice } from "../source/courseSchemas";
import type { Engine, EngineWord } from "./engine";

/** flite skips a word whose phones equal the last word's, unless a silent word parts them. */
const SILENT_WORD: EngineWord = { spelling: "and", phones: "", mark: "" };

const ssmlOf = (words: EngineWord[]): string =>
  words
    .flatMap((word, i) => (word.phones === words[i - 1]?.phones ? [SILENT_WORD, word] : word))
    .map(({ spelling, phones, mark }) => `<phoneme ph="${phones}">${spelling}${mark}</phoneme>`)
    .join(" ");

export const flite =
  (voice: Voice["base"]): Engine =>
  (words, stretch, file) => {
    const options = ["-voice", voice, "--setf", `duration_stretch=${stretch}`, "-psdur", "-ssml"];
    return run("flite", [...options, "-t", ssmlOf(words), "-o", file]);
  };
