import type { Strings } from "../pairs";

/** By the name under which each field is stored. */
export const field = {
  title: ["Título", "Title"],
  title_en: ["Título en inglés", "English title"],
  title_es: ["Título en español", "Spanish title"],
  story_id: ["Historia", "Story"],
  level: ["Nivel", "Level"],
  order: ["Orden", "Order"],
  setting: ["Ambiente", "Setting"],
  scene: ["Dibujo", "Drawing"],
  coach: ["Coach", "Coach"],
  is_free: ["Gratis", "Free"],
  premise_es: ["Situación", "Situation"],
  recap_es: ["Lo que pasó antes", "Recap"],
  teaser_es: ["Adelanto", "Teaser"],
  can_do_es: ["Ya puedes…", "“Ya puedes…”"],
  facts: ["Lo que se descubre", "What is revealed"],
  relation_es: ["Relación", "Relation"],
  name: ["Nombre", "Name"],
  role_es: ["Quién es", "Role"],
  voice_label: ["Cómo suena", "Voice"],
  photo_url: ["Foto", "Photo"],
  voice_sample_url: ["Muestra de voz", "Voice sample"],
  character_id: ["Quién habla", "Speaker"],
  text_en: ["Texto en inglés", "English text"],
  text_es: ["Traducción", "Translation"],
  mood: ["Expresión", "Mood"],
  caption_es: ["Acotación", "Stage caption"],
  grammar_note_es: ["Gramática", "Grammar"],
  pattern: ["Fichas", "Tiles"],
  pronunciation_note_es: ["Pronunciación", "Pronunciation"],
  coach_audio_url: ["Audio del coach", "Coach audio"],
  character_audio_url: ["Voz del personaje", "Character's voice"],
  coach_video_url: ["Video del coach", "Coach video"],
  grammar_video_url: ["Video de gramática", "Grammar video"],
  chunks: ["Partes", "Chunks"],
  gloss_es: ["Significado", "Meaning"],
  phonetic: ["Fonética (AFI)", "Phonetics (IPA)"],
  is_name: ["Es un nombre propio", "It's a name"],
  audio_url: ["Audio", "Audio"],
  prompt: ["Pregunta", "Question"],
  answer: ["Respuesta correcta", "Right answer"],
  alternatives: ["Otras respuestas correctas", "Other right answers"],
  explanation_es: ["Explicación", "Explanation"],
} as const satisfies Strings;

export const hint = {
  order: [
    "Dentro de cada nivel, las unidades van de menor a mayor.",
    "Within each level, units go from lowest to highest.",
  ],
  is_free: ["Se abre sin comprar el curso", "Opens without buying the course"],
  premise_es: ["Una frase que presenta la escena.", "One Spanish sentence that sets the scene."],
  recap_es: ["Se lee antes del diálogo.", "In Spanish. It's read before the dialogue."],
  teaser_es: [
    "Se lee al terminar y anuncia el próximo episodio.",
    "In Spanish. It's read at the end and announces the next episode.",
  ],
  can_do_es: [
    "La frase completa: «Ya puedes pedir un café».",
    "The whole sentence: “Ya puedes pedir un café”.",
  ],
  role_es: ["Por ejemplo: Dueña del café.", "In Spanish, such as “Dueña del café”."],
  voice_label: ["Por ejemplo: Voz grave y pausada.", "In Spanish, such as “Voz grave y pausada”."],
  facts: [
    "Un dato por renglón. Aparecen en su página al actuar esta unidad.",
    "In Spanish, one fact per line. They reach their page once this unit is performed.",
  ],
  caption_es: [
    "Lo que pasa antes de la línea: «Ben toma una mochila».",
    "What happens before the line: “Ben toma una mochila”.",
  ],
  emphasis: [
    "Escribe el inglés **así** para que salga en negrita.",
    "In Spanish. Write its English **like this** to make it bold.",
  ],
  pattern: [
    "Una fila por renglón: **Is** | this seat | free?",
    "One row of tiles per line: **Is** | this seat | free?",
  ],
  chunks: [
    "Una por renglón, en el orden en que se practican.",
    "One per line, in the order they are drilled.",
  ],
  is_name: ["Los nombres no tienen tarjeta", "Names get no card"],
  dictation: [
    "Mejor sin comas ni puntos en medio: también cuentan.",
    "Best without commas or periods inside: they count too.",
  ],
  alternatives: [
    "Una por renglón. Las contracciones ya se aceptan.",
    "One per line. Contractions are already accepted.",
  ],
  explanation_es: ["Se muestra después de responder.", "In Spanish. It's shown after answering."],
} as const satisfies Strings;

export const setting = {
  university: ["Universidad", "University"],
  office: ["Oficina", "Office"],
  cafe: ["Café", "Café"],
  other: ["Otro", "Other"],
} as const satisfies Strings;

export const mood = {
  none: ["Normal", "Usual"],
  smile: ["Sonrisa", "Smiling"],
  calm: ["Calma", "Calm"],
  cute: ["Ternura", "Sweet"],
  concerned: ["Preocupación", "Worried"],
  suspicious: ["Sospecha", "Suspicious"],
  tired: ["Cansancio", "Tired"],
} as const satisfies Strings;
