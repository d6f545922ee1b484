import type { Strings } from "../pairs";

export const perform = {
  choose: ["¿Quién quieres ser?", "Who do you want to be?"],
  howItWorks: [
    "Tú dices sus líneas y la escena te espera. Aquí no hay puntuación.",
    "You say their lines and the scene waits for you. There is no score here.",
  ],
  lines_one: ["{{count}} línea", "{{count}} line"],
  lines_other: ["{{count}} líneas", "{{count}} lines"],
  begun: [
    "Sigue donde ibas: {{done}} de {{total}}",
    "Pick up where you left off: {{done}} of {{total}}",
  ],
  notReady: [
    "Podrás actuar cuando domines todas las líneas del episodio.",
    "Performing opens when you have mastered every line of the episode.",
  ],
  prompt: {
    label: ["En tu turno verás", "On your turn you will see"],
    english: ["El inglés", "The English"],
    spanish: ["Solo el español", "Only the Spanish"],
    none: ["Nada", "Nothing"],
  },
  yourTurn: ["Tu turno", "Your turn"],
  fromMemory: ["Dilo de memoria", "Say it from memory"],
  peek: ["Ver la línea", "Show the line"],
  holdToSpeak: ["Mantén presionado y di tu línea", "Hold and say your line"],
  speaking: ["Habla {{name}}…", "{{name}} is speaking…"],
  resume: ["Seguir la escena", "Resume the scene"],
  hearTurn: ["Oír tu línea {{number}}", "Hear your line {{number}}"],
  retake: ["Repetir tu línea {{number}}", "Retake your line {{number}}"],
  keepTake: ["Dejarla como estaba", "Keep it as it was"],
  save: ["Guardar actuación", "Save performance"],
  backToEpisode: ["Volver al episodio", "Back to the episode"],
  saved: {
    first: ["¡Tu primera conversación en inglés!", "Your first conversation in English!"],
    title: ["¡Actuaste el episodio\u00a0{{number}}!", "You performed episode\u00a0{{number}}!"],
    play: ["Escuchar tu actuación", "Listen to your performance"],
    share: ["Compartir", "Share"],
    learned: ["Ahora sabes de {{name}}", "Now you know about {{name}}"],
    nextEpisode: ["Próximo episodio", "Next episode"],
    epilogue: ["Para terminar", "In closing"],
    goTo: ["Ir al episodio {{number}}", "Go to episode {{number}}"],
    backToCourse: ["Volver al curso", "Back to the course"],
    missing: ["Esta actuación ya no está disponible", "This performance is no longer available"],
  },
  status: {
    recording: ["Grabando", "Recording"],
    saved: ["Guardada", "Saved"],
    uploading: ["Subiendo…", "Uploading…"],
    uploaded: ["Subida", "Uploaded"],
    failed: ["No se guardó", "Not saved"],
  },
  levelUp: {
    title: ["¡Llegaste al nivel {{level}}!", "You reached level {{level}}!"],
    message_one: [
      "Ya actuaste una conversación en inglés.",
      "You have performed a conversation in English.",
    ],
    message_other: [
      "Ya actuaste {{count}} conversaciones en inglés. Mira todo lo que sabes hacer.",
      "You have performed {{count}} conversations in English. Look at all you can do.",
    ],
    start: ["Empezar el nivel {{level}}", "Start level {{level}}"],
  },
} as const satisfies Strings;
