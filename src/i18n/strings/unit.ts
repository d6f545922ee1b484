import type { Strings } from "../pairs";
import { common } from "./common";

export const unit = {
  previously: ["Anteriormente", "Previously"],
  opening: ["Así empieza", "How it begins"],
  speakers: ["Quiénes hablan", "Who's talking"],
  newFace: ["Cara nueva", "New face"],
  hearVoice: ["Oír a {{name}}", "Hear {{name}}"],
  skipIntro: ["Saltar la presentación", "Skip the introduction"],
  listen: ["Escuchar el diálogo", "Listen to the dialogue"],
  learn: ["Aprender líneas", "Learn lines"],
  perform: ["Actuar", "Perform"],
  performHint: ["Domina todas las líneas", "Master every line"],
  mark: {
    next: ["Sigue aquí", "Continue here"],
    mastered: ["Dominada", "Mastered"],
    pending: ["Puntuación pendiente", "Score pending"],
    open: ["Por dominar", "Not mastered yet"],
  },
  lastPerformance: ["Tu última actuación", "Your latest performance"],
  otherPart: ["Ahora actúa como {{name}}", "Now play {{name}}"],
  otherPartDetail: [
    "Ya sabes sus líneas. Actúa la escena desde el otro lado.",
    "You already know the lines. Perform the scene from the other side.",
  ],
  seePlan: ["Ver el curso completo", "See the full course"],
  status: {
    offline: {
      title: ["Este episodio no está descargado", "This episode isn't downloaded"],
      message: [
        "Conéctate para abrirlo. Si lo descargas, podrás practicar sin internet.",
        "Go online to open it. Download it and you can practice with no internet.",
      ],
    },
    failed: {
      title: ["No pudimos abrir el episodio", "We couldn't open the episode"],
      message: common.failure.refused,
    },
    paywall: {
      title: ["Este episodio es de pago", "This is a paid episode"],
      message: [
        "Viene con el curso completo. Tu progreso sigue guardado.",
        "It comes with the full course. Your progress is kept.",
      ],
    },
    locked: {
      title: ["Todavía no", "Not yet"],
      message: [
        "Este episodio se abre cuando actúes el anterior.",
        "This episode opens when you perform the one before it.",
      ],
    },
    gone: {
      title: ["Este episodio no está disponible", "This episode isn't available"],
      message: ["Tu progreso sigue guardado.", "Your progress is kept."],
    },
  },
} as const satisfies Strings;
