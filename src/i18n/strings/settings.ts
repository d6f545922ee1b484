import type { Strings } from "../pairs";
import { privacy } from "./privacy";

export const settings = {
  language: ["Idioma de la app", "App language"],
  languageDetail: [
    "Las explicaciones siempre están en español.",
    "Explanations are always in Spanish.",
  ],
  plan: {
    title: ["Curso completo", "Full course"],
    owned: ["Ya es tuyo", "You own it"],
    offered: ["Comprar o restaurar", "Buy or restore"],
  },
  about: {
    title: ["Acerca de Tu Turno", "About Tu Turno"],
    version: ["Versión {{version}}", "Version {{version}}"],
    method: {
      title: ["Escucha, practica, actúa", "Listen, practice, perform"],
      text: [
        "Cada episodio es una conversación en inglés de Estados Unidos. La estudias línea por línea, la dices en voz alta y al final la actúas.",
        "Each episode is a conversation in American English. You study it line by line, say it aloud and then perform it.",
      ],
    },
    voices: {
      title: ["Las voces son sintéticas", "The voices are synthetic"],
      text: [
        "Elena, Marco y los personajes son de ficción, y sus voces están hechas por computadora. Escucha también a personas reales siempre que puedas.",
        "Elena, Marco and the characters are fictional, and their voices are made by a computer. Listen to real people too whenever you can.",
      ],
    },
    score: {
      title: ["Qué mide tu puntuación", "What your score measures"],
      text: [
        "Cuenta las palabras que entendió un programa de reconocimiento de voz. Tu acento no resta si la palabra se entiende. El programa a veces se equivoca: tómalo como una guía.",
        "It counts the words that a speech recognition program understood. Your accent costs nothing if the word is understood. The program is sometimes wrong: take it as a guide.",
      ],
    },
  },
  privacy,
  licences: {
    title: ["Licencias", "Licenses"],
    works: ["Dibujos, letras y voces", "Pictures, type and voices"],
    libraries: ["Bibliotecas de la app", "The app's libraries"],
    count_one: ["{{count}} biblioteca", "{{count}} library"],
    count_other: ["{{count}} bibliotecas", "{{count}} libraries"],
    use: {
      portraits: ["Retratos, compuestos con DiceBear", "Portraits, composed with DiceBear"],
      icons: ["Íconos", "Icons"],
      typeface: ["Tipo de letra", "Typeface"],
      voices: ["Voces sintéticas, modificadas con Praat", "Synthetic voices, altered with Praat"],
      recogniser: ["Reconocimiento de voz, en el servidor", "Speech recognition, on the server"],
      model: ["Modelo acústico, en el servidor", "Acoustic model, on the server"],
      corpus: [
        "Grabaciones con las que ajustamos la puntuación",
        "Recordings on which scoring was fitted",
      ],
      phonetics: ["Pronunciación de las palabras", "How words are pronounced"],
    },
  },
} as const satisfies Strings;
