import type { Strings } from "../pairs";

export const dialogue = {
  play: ["Reproducir", "Play"],
  pause: ["Pausar", "Pause"],
  previousLine: ["Línea anterior", "Previous line"],
  speed: ["Velocidad: {{speed}}×", "Speed: {{speed}}×"],
  youAs: ["Tú como {{name}}", "You as {{name}}"],
  nextEpisode: ["Siguiente episodio", "Next episode"],
  theEnd: ["Fin de la historia", "The end"],
  subtitles: {
    title: ["Subtítulos", "Subtitles"],
    question: ["¿Qué quieres leer mientras escuchas?", "What do you want to read as you listen?"],
    both: ["Inglés y español", "English and Spanish"],
    english: ["Solo inglés", "English only"],
    spanish: ["Solo español", "Spanish only"],
    none: ["Sin texto", "No text"],
    done: ["Listo", "Done"],
  },
} as const satisfies Strings;
