import type { Strings } from "../pairs";

export const cast = {
  intro: [
    "Conoces a {{met}} de {{total}}. Cada actuación te cuenta algo nuevo de ellos.",
    "You have met {{met}} of {{total}}. Each performance tells you something new about them.",
  ],
  nobodyYet: [
    "Aún no conoces a nadie. Abre el primer episodio para empezar.",
    "You haven't met anyone yet. Open the first episode to begin.",
  ],
  stranger: ["Por conocer", "Not met yet"],
  appearsIn: ["Llega en el episodio {{number}}", "Arrives in episode {{number}}"],
  keepGoing: [
    "Sigue la historia para conocer a este personaje.",
    "Follow the story to meet this character.",
  ],
  facts: ["Lo que sabes de {{name}}", "What you know about {{name}}"],
  nextFact: [
    "Descubre más al actuar el episodio {{number}}",
    "Perform episode {{number}} to find out more",
  ],
  people: ["Su gente", "Their people"],
  episodes: ["Sus episodios", "Their episodes"],
} as const satisfies Strings;
