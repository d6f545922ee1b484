import type { Strings } from "../pairs";

export const editorMedia = {
  media: {
    record: ["Micrófono", "Microphone"],
    pick: ["Subir archivo", "Upload a file"],
    remove: ["Quitar", "Remove"],
    removeQuestion: ["¿Quitar este archivo?", "Remove this file?"],
    listen: ["Escuchar", "Listen"],
    video: ["Video", "Video"],
    none: ["No tiene", "None"],
    limits: ["{{formats}} · hasta {{megabytes}} MB", "{{formats}} · up to {{megabytes}} MB"],
    audioLimits: [
      "{{formats}} · hasta {{seconds}} s y {{megabytes}} MB",
      "{{formats}} · up to {{seconds}} s and {{megabytes}} MB",
    ],
    unavailable: ["Esta versión no puede subir archivos", "This version can't upload files"],
    textOnly: [
      "Puedes corregir y publicar textos, pero no agregar audio, video o fotos, ni publicar un diálogo con otras líneas o pausas.",
      "You can correct and publish text, but not add audio, video or photos, nor publish a dialogue with other lines or pauses.",
    ],
  },
  refusal: {
    empty: ["Ese archivo está vacío. Elige otro.", "That file is empty. Choose another."],
    too_big: [
      "Ese archivo pesa más de {{megabytes}} MB. Elige uno más ligero.",
      "That file is over {{megabytes}} MB. Choose a smaller one.",
    ],
    wrong_kind: [
      "No podemos usar ese archivo. Formatos válidos: {{formats}}.",
      "We can't use that file. Valid formats: {{formats}}.",
    ],
    needs_wav: [
      "En el teléfono solo se puede subir audio WAV. Grábalo con el micrófono, conviértelo a WAV o súbelo desde la versión web.",
      "A phone can upload only WAV audio. Record it with the microphone, convert it to WAV, or upload it from the web version.",
    ],
    silent: [
      "En ese audio no se oye nada, o dura menos de medio segundo.",
      "Nothing can be heard in that audio, or it lasts under half a second.",
    ],
    too_long: [
      "Ese audio dura más de {{seconds}} segundos. Recórtalo o divide la línea.",
      "That audio lasts over {{seconds}} seconds. Trim it, or split the line.",
    ],
  },
  upload: {
    waiting: ["En espera…", "Waiting…"],
    listing: ["Preparando…", "Preparing…"],
    sending: ["Subiendo {{size}}…", "Uploading {{size}}…"],
    offline: [
      "El archivo está en tu dispositivo y se subirá al conectarte.",
      "The file is on your device and will upload when you're online.",
    ],
    failed: [
      "No se pudo subir el archivo. Sigue en tu dispositivo y lo intentaremos de nuevo.",
      "The file couldn't be uploaded. It's still on your device, and we'll try again.",
    ],
  },
  take: {
    listen: ["Escuchar tu grabación", "Listen to your recording"],
    again: ["Mantén presionado para repetir", "Hold to record again"],
    keep: ["Usar esta grabación", "Use this recording"],
    keepAnyway: ["Usar de todos modos", "Use it anyway"],
    checking: ["Comparando con el texto…", "Comparing with the text…"],
    matches: ["Coincide con el texto.", "It matches the text."],
    unchecked: [
      "No pudimos compararla con el texto. Lo haremos al subirla.",
      "We couldn't compare it with the text. We will once it's uploaded.",
    ],
    mismatch: ["El audio no coincide con el texto", "The audio doesn't match the text"],
    missed: ["No oímos: {{words}}.", "We didn't hear: {{words}}."],
    saysMore: ["Se oyen palabras de más.", "It has extra words."],
  },
  booth: {
    title: ["Cabina", "Booth"],
    summary: ["Graba una línea tras otra", "Record one line after another"],
    intro: [
      "¿A quién le das voz? Cada grabación reemplaza a la anterior. La del coach también suena en las partes y en las palabras.",
      "Whose voice are you? Each recording replaces the earlier one. The coach's is also heard in chunks and words.",
    ],
    empty: ["Primero escribe el texto de las líneas.", "Write the lines' text first."],
    coach: ["Coach {{name}}", "Coach {{name}}"],
    recorded: ["Grabadas: {{done}} de {{total}}", "Recorded: {{done}} of {{total}}"],
    finished: ["Terminaste las líneas de {{name}}.", "You've finished {{name}}'s lines."],
    direction: {
      coach: ["Despacio y con claridad", "Slowly and clearly"],
      character: ["Como en una conversación", "As in a conversation"],
    },
    current: ["Escuchar el audio actual", "Listen to the current audio"],
    skip: ["Saltar esta línea", "Skip this line"],
  },
} as const satisfies Strings;
