import type { Strings } from "../pairs";

export const editorUnit = {
  unit: {
    title: ["Unidad {{number}}", "Unit {{number}}"],
    lines: ["Conversación", "Conversation"],
    noLines: [
      "Escribe la conversación línea por línea. Hacen falta al menos dos personajes.",
      "Write the conversation line by line. It takes at least two characters.",
    ],
    full: ["Una unidad tiene hasta {{max}} líneas.", "A unit holds up to {{max}} lines."],
    delete: ["Eliminar unidad", "Delete unit"],
    deleteQuestion: ["¿Eliminar esta unidad?", "Delete this unit?"],
    deleteWarning: [
      "Sale del curso y se borran sus líneas, audios y videos. No se puede deshacer.",
      "It leaves the course, and its lines, audio and videos are deleted. This can't be undone.",
    ],
  },
  details: {
    title: ["Detalles", "Details"],
    summary: ["Historia, orden, escena y textos", "Story, order, scene and texts"],
    place: ["En el curso", "In the course"],
    scene: ["Escena", "Scene"],
    texts: ["Lo que se cuenta", "What is told"],
  },
  standing: {
    draft: ["Borrador", "Draft"],
    published: ["Publicada", "Published"],
    changed: ["Cambios sin publicar", "Unpublished changes"],
    conflict: ["Elige entre dos versiones", "Choose between two versions"],
  },
  lineStatus: {
    ready: ["Lista", "Ready"],
    no_text: ["Falta el texto", "Needs its text"],
    no_speaker: ["Falta quién habla", "Needs a speaker"],
    unnamed_speaker: ["Falta el nombre del personaje", "Its speaker needs a name"],
    no_translation: ["Falta la traducción", "Needs a translation"],
    no_coach_audio: ["Falta el audio", "Needs audio"],
    no_perform_audio: ["Falta la voz del personaje", "Needs the character's voice"],
    chunk_not_in_line: ["Falta ajustar las partes", "Its chunks no longer fit"],
    exercise: ["Falta terminar un ejercicio", "An exercise is unfinished"],
    other: ["Hay algo que corregir", "Something needs fixing"],
    uploading: ["Subiendo…", "Uploading…"],
    unsent: ["Hay un archivo sin subir", "A file isn't uploaded yet"],
    mismatch: ["El audio no coincide", "The audio doesn't match"],
  },
  publish: {
    draft: ["Los estudiantes aún no la ven", "Learners can't see it yet"],
    published: ["Los estudiantes ven esta versión", "Learners see this version"],
    changed: ["Los estudiantes ven la versión anterior", "Learners see the earlier version"],
    changes: ["Publicar cambios", "Publish changes"],
    refused: ["Aún no se puede publicar", "It can't be published yet"],
    withdraw: ["Retirar", "Unpublish"],
    withdrawQuestion: ["¿Retirar la unidad del curso?", "Take this unit out of the course?"],
    withdrawWarning: [
      "Los estudiantes dejan de verla y conservan su progreso. Puedes publicarla de nuevo.",
      "Learners stop seeing it and keep their progress. You can publish it again.",
    ],
  },
  preview: {
    title: ["Vista previa", "Preview"],
    leave: ["Salir", "Leave"],
    refused: ["Aún no se puede probar", "It can't be tried yet"],
  },
  busy: {
    publish: ["Revisando y publicando…", "Checking and publishing…"],
    unpublish: ["Retirando…", "Unpublishing…"],
    preview: ["Preparando la vista previa…", "Preparing the preview…"],
  },
  problem: {
    no_title: ["Falta el título en inglés o en español.", "A title is missing."],
    unknown_story: ["Su historia ya no existe. Elige otra.", "Its story is gone. Choose another."],
    untitled_story: ["A su historia le falta el título.", "Its story has no title."],
    no_lines: ["La unidad no tiene líneas.", "The unit has no lines."],
    one_speaker: ["Deben hablar al menos dos personajes.", "At least two characters must speak."],
    no_dialogue_audio: [
      "Falta subir el audio del diálogo, que se arma con sus líneas.",
      "The dialogue's audio, which is joined from its lines, has yet to be uploaded.",
    ],
    foreign_media: [
      "Usa un archivo que no es del curso. Súbelo de nuevo.",
      "It uses a file from outside the course. Upload it again.",
    ],
    course_full: [
      "El curso está lleno. Retira otra unidad primero.",
      "The course is full. Unpublish another unit first.",
    ],
    unknown_mention: [
      "La unidad menciona a un personaje que ya no existe.",
      "The unit mentions a character who no longer exists.",
    ],
    unknown_character: [
      "El personaje de la línea {{number}} ya no existe.",
      "The speaker of line {{number}} no longer exists.",
    ],
    unnamed_speaker: [
      "Al personaje de la línea {{number}} le falta el nombre.",
      "The speaker of line {{number}} has no name.",
    ],
    line_id_taken: [
      "La línea {{number}} ya está en el curso. Elimínala y escríbela de nuevo.",
      "Line {{number}} is already in the course. Delete it and write it again.",
    ],
    no_speaker: ["A la línea {{number}} le falta quién habla.", "Line {{number}} has no speaker."],
    no_text: ["A la línea {{number}} le falta el texto.", "Line {{number}} has no text."],
    no_translation: [
      "A la línea {{number}} le falta la traducción.",
      "Line {{number}} has no translation.",
    ],
    no_coach_audio: [
      "A la línea {{number}} le falta el audio del coach.",
      "Line {{number}} has no coach audio.",
    ],
    no_perform_audio: [
      "A la línea {{number}} le falta la voz del personaje.",
      "Line {{number}} lacks its character's voice.",
    ],
    audio_outdated: [
      "La línea {{number}} acaba de cambiar. Intenta de nuevo.",
      "Line {{number}} has just changed. Try again.",
    ],
    too_long: [
      "La línea {{number}} dura más de 15 segundos.",
      "Line {{number}} lasts over 15 seconds.",
    ],
    chunk_not_in_line: [
      "Una parte de la línea {{number}} no está en su texto.",
      "A chunk of line {{number}} isn't in its text.",
    ],
    no_prompt: [
      "A un ejercicio de la línea {{number}} le falta la pregunta.",
      "An exercise of line {{number}} has no question.",
    ],
    no_answer: [
      "A un ejercicio de la línea {{number}} le falta la respuesta.",
      "An exercise of line {{number}} has no answer.",
    ],
    answer_not_in_choices: [
      "En un ejercicio de la línea {{number}}, la respuesta no está entre las opciones.",
      "In an exercise of line {{number}}, the answer isn't among the choices.",
    ],
    one_choice: [
      "Un ejercicio de la línea {{number}} tiene una sola opción.",
      "An exercise of line {{number}} has only one choice.",
    ],
    unheard_dictation: [
      "El dictado de la línea {{number}} pide algo que no se oye.",
      "The dictation of line {{number}} asks for something that isn't heard.",
    ],
    repeated_choice: [
      "Un ejercicio de la línea {{number}} repite una opción.",
      "An exercise of line {{number}} repeats a choice.",
    ],
  },
  cast: {
    title: ["Personajes", "Characters"],
    none: ["Aún no hay nadie", "Nobody yet"],
    noneHint: [
      "Trae a alguien de otro episodio o crea un personaje nuevo.",
      "Bring someone back from another episode, or create a new character.",
    ],
    add: ["Agregar personaje", "Add a character"],
    create: ["Personaje nuevo", "New character"],
    recurring: ["Ya salen en el curso:", "Already in the course:"],
    unnamed: ["Sin nombre", "Unnamed"],
    everywhere: ["En todo el curso", "Throughout the course"],
    here: ["En esta unidad", "In this unit"],
    relation: ["Qué es {{other}} para {{name}}", "What {{other}} is to {{name}}"],
    portraits: ["Retratos por expresión", "Portraits by mood"],
    portraitsSummary: [
      "{{done}} de {{total}} · Dibujos sin fondo que miran a la derecha",
      "{{done}} of {{total}} · Cut-out drawings that face right",
    ],
    remove: ["Quitar de la unidad", "Remove from the unit"],
    removeQuestion: ["¿Quitar a {{name}} de la unidad?", "Remove {{name}} from the unit?"],
    delete: ["Eliminar personaje", "Delete character"],
    deleteQuestion: ["¿Eliminar a {{name}}?", "Delete {{name}}?"],
    removeWarning: [
      "Sus líneas se quedan sin personaje y se borra lo que esta unidad cuenta de su vida.",
      "Their lines are left without a speaker, and what this unit tells of them is deleted.",
    ],
  },
} as const satisfies Strings;
