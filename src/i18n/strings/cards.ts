import type { Strings } from "../pairs";

export const cards = {
  title: ["Tarjetas", "Flashcards"],
  progress: ["Progreso del repaso", "Review progress"],
  new: ["Palabra nueva", "New word"],
  review: ["Repaso", "Review"],
  question: ["Dila en voz alta. ¿Qué significa?", "Say it aloud. What does it mean?"],
  flip: ["Ver respuesta", "Show answer"],
  listen: ["Escuchar «{{word}}»", "Listen to “{{word}}”"],
  soundOffline: ["Este audio necesita conexión", "This audio needs a connection"],
  soundMissing: ["Audio no disponible", "Audio unavailable"],
  rating: {
    again: ["Otra vez", "Again"],
    hard: ["Difícil", "Hard"],
    good: ["Bien", "Good"],
    easy: ["Fácil", "Easy"],
  },
  interval_one: ["mañana", "tomorrow"],
  interval_other: ["{{count}} días", "{{count}} days"],
  toCourse: ["Seguir aprendiendo", "Keep learning"],
  empty: {
    first: ["Aquí van tus palabras", "Your words go here"],
    upToDate: ["Todo al día", "All caught up"],
    message: [
      "No hay tarjetas pendientes — aprende una línea para agregar tarjetas.",
      "No cards due — learn a line to add cards.",
    ],
    tomorrow_one: ["Mañana te espera {{count}} tarjeta", "{{count}} card is due tomorrow"],
    tomorrow_other: ["Mañana te esperan {{count}} tarjetas", "{{count}} cards are due tomorrow"],
  },
  summary: {
    title: ["¡Repaso terminado!", "Review finished!"],
    message_one: ["Repasaste {{count}} palabra.", "You reviewed {{count}} word."],
    message_other: ["Repasaste {{count}} palabras.", "You reviewed {{count}} words."],
    recalled_one: ["Recordada", "Recalled"],
    recalled_other: ["Recordadas", "Recalled"],
    tomorrow: ["Mañana", "Tomorrow"],
    held: ["En total", "In all"],
  },
} as const satisfies Strings;
