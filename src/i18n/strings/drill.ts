import type { Strings } from "../pairs";

export const drill = {
  title: ["Escucha y repite", "Listen and repeat"],
  oneWord: ["Solo esta palabra", "Just this word"],
  fullLine: ["Frase entera", "Whole line"],
  holdToRepeat: ["Mantén presionado para repetir", "Hold to repeat"],
  cannotSpeak: ["Ahora no puedo hablar", "I can't speak now"],
  toExercises: ["Ir a los ejercicios", "Go to the exercises"],
  backToLine: ["Volver a la frase", "Back to the line"],
  skip: ["Omitir", "Skip"],
  nextWord: ["Siguiente", "Next"],
  scoring: ["Calificando…", "Scoring…"],
  score: ["{{score}} de 100", "{{score}} out of 100"],
  passed: ["¡Aprobado!", "Passed!"],
  missed: ["Todavía no", "Not yet"],
  passMark: ["Se aprueba con {{mark}}.", "You need {{mark}} to pass."],
  allClear: ["Todas las palabras se oyen claras.", "Every word was clear."],
  count: {
    missed_one: ["No entendimos una palabra.", "We didn't catch one word."],
    missed_other: ["No entendimos {{count}} palabras.", "We didn't catch {{count}} words."],
    polish_one: ["Puedes pulir una palabra.", "One word could be polished."],
    polish_other: ["Puedes pulir {{count}} palabras.", "{{count}} words could be polished."],
  },
  word: {
    unsaid: ["Oír «{{word}}»", "Hear “{{word}}”"],
    clear: ["{{word}}: clara", "{{word}}: clear"],
    polish: ["{{word}}: se puede pulir", "{{word}}: worth polishing"],
    missed: ["{{word}}: no se entendió", "{{word}}: missed"],
  },
  tapWord: ["Toca una palabra para comparar cómo suena.", "Tap a word to compare how it sounds."],
  pending: ["Calificación pendiente", "Score pending"],
  pendingWhy: [
    "Guardamos tu grabación y la calificaremos en cuanto haya conexión. Puedes seguir.",
    "Your recording is saved and will be scored as soon as we're connected. You can go on.",
  ],
  you: ["Tú", "You"],
  hearYourself: ["Oír tu grabación", "Hear your recording"],
  practiceWord: ["Practicar «{{word}}»", "Practice “{{word}}”"],
  hearSlowly: ["Escuchar despacio", "Listen slowly"],
  inParts: ["Vamos por partes.", "Let's take it in parts."],
  rebuild: ["Armarla palabra por palabra", "Build it word by word"],
  microphone: {
    title: ["Revisemos tu micrófono", "Let's check your microphone"],
    level: ["Volumen de tu voz", "Your voice's level"],
    low: [
      "Te oímos muy bajo. Acércate y no tapes el micrófono con la mano.",
      "You sound very faint. Come closer and keep your hand off the microphone.",
    ],
    good: [
      "Te oímos bien. Si hay ruido alrededor, busca un lugar más tranquilo.",
      "Your level is good. If it's noisy around you, find a quieter spot.",
    ],
    high: [
      "Te oímos demasiado fuerte. Aleja un poco el teléfono.",
      "You sound too loud. Hold the phone a little farther away.",
    ],
  },
} as const satisfies Strings;
