import type { Strings } from "../pairs";

export const lesson = {
  says: ["{{name}} dice", "{{name}} says"],
  hear: ["Oír a {{name}}", "Hear {{name}}"],
  slowly: ["Despacio", "Slowly"],
  coach: ["{{name}}, tu coach", "{{name}}, your coach"],
  howItSounds: ["Cómo suena", "How it sounds"],
  practice: ["Practicar", "Practice"],
  breakDown: ["Desglosar", "Break down"],
  backToLesson: ["Volver a la lección", "Back to the lesson"],
  words: {
    title: ["Palabra por palabra", "Word by word"],
    hear: ["Oír «{{word}}»", "Hear “{{word}}”"],
    explain: ["/{{phonetic}}/: explicar los símbolos", "/{{phonetic}}/: explain the symbols"],
    symbols: ["Cómo se lee", "How to read it"],
    lookUp: ["Buscar «{{word}}» en el diccionario", "Look up “{{word}}”"],
    dictionary: ["Diccionario · {{word}}", "Dictionary · {{word}}"],
    also: ["También:", "Also:"],
    onlyMeaning: [
      "No tiene otros significados en el curso.",
      "It has no other meanings in the course.",
    ],
  },
  video: {
    tile: ["Video", "Video"],
    timedTile: ["Video · {{time}}", "Video · {{time}}"],
    grammar: ["Video de gramática", "Grammar video"],
    coach: ["Video de {{name}}", "{{name}}'s video"],
    failed: ["No se pudo cargar el video.", "The video couldn't be loaded."],
  },
  mark: {
    mastered: ["¡Línea dominada!", "Line mastered!"],
    waiting: ["Solo falta tu puntuación", "Only your score is left"],
    unfinished: ["Esta línea queda para después", "This line can wait"],
    spoken: ["Pronunciación: {{score}} de 100", "Pronunciation: {{score}} out of 100"],
    pending: [
      "Puntuaremos tu grabación cuando te conectes",
      "We'll score your recording once you're online",
    ],
    unspoken: ["Falta aprobar la frase entera en voz alta", "Still to pass: the whole line, aloud"],
    exercises: ["Ejercicios: {{passed}} de {{total}}", "Exercises: {{passed}} of {{total}}"],
    cards: ["Sus palabras ya están en tus tarjetas", "Its words are now in your flashcards"],
    finishNow: ["Terminarla ahora", "Finish it now"],
  },
  scene: {
    title: ["Tu escena hasta aquí", "Your scene so far"],
    subtitle: [
      "Así suena con tus mejores grabaciones.",
      "This is how it sounds with your best takes.",
    ],
    play: ["Oír la escena", "Play the scene"],
    stop: ["Detener la escena", "Stop the scene"],
    youAs: ["Tú como {{name}}", "You as {{name}}"],
    stopHere: ["Parar por hoy", "Stop for today"],
  },
  onward: {
    scene: ["Oír tu escena", "Hear your scene"],
    line: ["Siguiente línea", "Next line"],
    perform: ["Actuar la conversación", "Perform the conversation"],
    exit: ["Terminar por ahora", "Finish for now"],
  },
} as const satisfies Strings;
