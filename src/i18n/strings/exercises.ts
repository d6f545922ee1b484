import type { Strings } from "../pairs";

export const exercises = {
  type: {
    dictation: ["Dictado", "Dictation"],
    voice_identify: ["Voces", "Voices"],
    grammar: ["Gramática", "Grammar"],
    vocabulary: ["Vocabulario", "Vocabulary"],
    translation: ["Traduce al inglés", "Translate into English"],
    comprehension: ["Comprensión", "Comprehension"],
  },
  writeIt: ["Escribe lo que oyes", "Type what you hear"],
  whoSpeaks: ["¿Quién habla?", "Who is speaking?"],
  listen: ["Escuchar el audio", "Play the audio"],
  answer: ["Tu respuesta", "Your answer"],
  placeholder: ["Escribe en inglés", "Type in English"],
  check: ["Comprobar", "Check"],
  cannotListen: ["Ahora no puedo escuchar", "I can't listen now"],
  right: ["¡Correcto!", "Correct!"],
  close: ["Casi", "Almost"],
  wrong: ["Todavía no", "Not yet"],
  rightAnswer: ["Respuesta correcta", "Right answer"],
  youWrote: ["Escribiste:", "You wrote:"],
  comesBack: ["Lo intentarás de nuevo en un momento.", "You'll try it again in a moment."],
  tryAgain: ["Intentar de nuevo", "Try again"],
} as const satisfies Strings;
