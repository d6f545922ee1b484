import type { Strings } from "../pairs";

export const course = {
  level: ["Nivel {{level}}", "Level {{level}}"],
  story: ["Historia {{number}}", "Story {{number}}"],
  episode: ["Episodio {{number}}", "Episode {{number}}"],
  streak_one: ["Racha: {{count}} día", "Streak: {{count}} day"],
  streak_other: ["Racha: {{count}} días", "Streak: {{count}} days"],
  cards_zero: ["Tarjetas", "Flashcards"],
  cards_one: ["Tarjetas: {{count}} por repasar", "Flashcards: {{count}} due"],
  cards_other: ["Tarjetas: {{count}} por repasar", "Flashcards: {{count}} due"],
  profile: ["Perfil", "Profile"],
  free: ["Gratis", "Free"],
  paid: ["De pago", "Paid"],
  locked: ["Bloqueado", "Locked"],
  progress: ["Progreso del episodio", "Episode progress"],
  radioPlay: ["Escuchar la historia completa", "Listen to the whole story"],
  radioPlayDetail: ["Una radionovela con tu voz", "A radio play with your voice in it"],
  next: {
    start: ["Empezar · Episodio {{number}}", "Start · Episode {{number}}"],
    line: ["Continuar · Línea {{line}} de {{total}}", "Continue · Line {{line}} of {{total}}"],
    perform: ["Continuar · Te toca actuar", "Continue · Time to perform"],
    paywall: ["La historia sigue · Episodio {{number}}", "The story goes on · Episode {{number}}"],
  },
  finished: {
    title: ["¡Actuaste todo el curso!", "You performed the whole course!"],
    message: [
      "Vuelve a un episodio para hacer el otro papel, o escucha una historia con tu voz.",
      "Go back to an episode to play the other part, or listen to a story with your voice in it.",
    ],
  },
  notYet: {
    title: ["Todavía no", "Not yet"],
    message: [
      "Este episodio se abre cuando actúes el episodio {{number}}, «{{title}}».",
      "This episode opens when you perform episode {{number}}, “{{title}}”.",
    ],
  },
  unavailable: ["No pudimos traer el curso", "We couldn't fetch the course"],
  empty: {
    title: ["Aún no hay episodios", "No episodes yet"],
    message: [
      "La historia está por empezar. Vuelve pronto.",
      "The story is about to begin. Come back soon.",
    ],
  },
  lateScore: {
    title: ["Llegó tu puntuación", "Your score is in"],
    mastered_one: ["¡Dominaste «{{line}}»!", "You mastered “{{line}}”!"],
    mastered_other: ["¡Dominaste {{count}} líneas más!", "You mastered {{count}} more lines!"],
    passed: [
      "Aprobaste «{{line}}» y solo faltan sus ejercicios.",
      "You passed “{{line}}” and only its exercises are left.",
    ],
    failed: [
      "«{{line}}» aún no está aprobada. Dila una vez más.",
      "You haven't passed “{{line}}” yet. Say it once more.",
    ],
    open: ["Ir a la línea", "Go to the line"],
  },
  scene: {
    classroom: ["Universidad", "University"],
    campus: ["Campus", "Campus"],
    doorstep: ["Edificio", "Building"],
    phone: ["Teléfono", "Phone"],
    cafe: ["Café", "Café"],
    concert: ["Concierto", "Concert"],
    street: ["Calle", "Street"],
    office: ["Oficina", "Office"],
    airport: ["Aeropuerto", "Airport"],
    puebla: ["Puebla", "Puebla"],
  },
} as const satisfies Strings;
