import type { Strings } from "../pairs";

export const audio = {
  record: ["Grabar", "Record"],
  recordEnd: ["Grabar: terminar", "Record: finish"],
  hold: ["Mantén presionado para hablar", "Hold to speak"],
  release: ["Suelta al terminar · {{time}}", "Let go when you finish · {{time}}"],
  tapToEnd: ["Toca otra vez al terminar · {{time}}", "Tap again when you finish · {{time}}"],
  notice: {
    unheard: ["No te escuchamos, intenta otra vez", "We couldn't hear you, try again"],
    allowed: ["Listo. Ahora mantén presionado y habla", "All set. Now hold and speak"],
    denied: ["Falta el permiso del micrófono", "Microphone access is off"],
    unavailable: [
      "No pudimos abrir el micrófono. Revisa que esté conectado y que otra app no lo use.",
      "We couldn't open the microphone. Check that it's connected and that no other app is using it.",
    ],
  },
  stop: ["Detener: {{label}}", "Stop: {{label}}"],
  slow: ["Lento", "Slow"],
  failed: ["No se pudo reproducir el audio.", "The audio couldn't be played."],
  needed: {
    title: ["Necesito oírte", "I need to hear you"],
    message: [
      "Permite el uso del micrófono para practicar y actuar. Mientras tanto, puedes hacer los ejercicios.",
      "Allow the microphone to practice and perform. Meanwhile, you can do the exercises.",
    ],
    openSettings: ["Abrir ajustes", "Open settings"],
  },
  browser: {
    title: ["Permite el micrófono en tu navegador", "Allow the microphone in your browser"],
    open: [
      "Toca el ícono que está junto a la dirección de esta página.",
      "Tap the icon beside this page's address.",
    ],
    allow: ["Busca «Micrófono» y elige «Permitir».", "Find “Microphone” and choose “Allow”."],
    back: ["Vuelve aquí y sigue donde estabas.", "Come back and carry on where you were."],
  },
} as const satisfies Strings;
