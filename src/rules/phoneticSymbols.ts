/** American English sounds as a Spanish speaker can find them. Dictionaries spell some two ways. */
const SOUNDS: [spellings: string, explanation: string][] = [
  ["ˈ", "La sílaba que sigue es la fuerte."],
  ["ˌ", "La sílaba que sigue lleva un acento más suave."],
  ["iː", "Una «i» larga, sonriendo."],
  ["i", "La «i» de «sí»."],
  ["ɪ", "Una «i» corta y relajada, casi «e»."],
  ["ɛ e", "La «e» de «perro»."],
  ["æ", "Entre «a» y «e», con la boca bien abierta."],
  ["ɑː ɑ ɒ", "Una «a» honda, como ante el médico."],
  ["ɔː ɔ", "Entre «o» y «a», con la mandíbula baja."],
  ["ʊ", "Una «u» corta y relajada, casi «o»."],
  ["uː u", "Una «u» larga, con los labios hacia afuera."],
  ["ʌ", "Una «a» corta y apagada."],
  ["ə", "Una vocal débil y muy breve, con la boca relajada."],
  ["ɝ ɝː ɜːr ɜr ɜː", "Una «e» apagada, con la lengua curvada hacia atrás."],
  ["ɚ ər", "Una vocal débil, con la lengua curvada hacia atrás."],
  ["eɪ", "El «ei» de «seis»."],
  ["aɪ", "El «ai» de «aire»."],
  ["ɔɪ", "El «oi» de «oigo»."],
  ["oʊ əʊ", "Una «o» que termina en «u»."],
  ["aʊ", "El «au» de «auto»."],
  ["p", "Una «p» con un soplo de aire."],
  ["b", "La «b» de «cambio», con los labios bien cerrados."],
  ["t", "Una «t» con la lengua en la encía, no en los dientes."],
  ["d", "Una «d» firme, con la lengua en la encía."],
  ["k", "La «c» de «casa», con un soplo de aire."],
  ["ɡ g", "La «g» de «tengo»."],
  ["f", "La «f» de «foco»."],
  ["v", "Como una «f», pero con voz: los dientes tocan el labio."],
  ["θ", "Solo aire, con la lengua entre los dientes."],
  ["ð", "La «d» de «cada», con la lengua entre los dientes."],
  ["s", "La «s» de «sol»."],
  ["z", "Una «s» que zumba como una abeja."],
  ["ʃ", "El sonido de pedir silencio."],
  ["ʒ", "El sonido de pedir silencio, pero con voz."],
  ["tʃ", "La «ch» de «chico»."],
  ["dʒ", "Una «ch» con voz, como la «y» de «cónyuge»."],
  ["h", "Aire suave, como al empañar un vidrio."],
  ["m", "La «m» de «mano»."],
  ["n", "La «n» de «no»."],
  ["ŋ", "La «n» de «tango», sin decir la «g»."],
  ["l", "La «l» de «luna»; al final de sílaba suena más honda."],
  ["r ɹ", "Una «r» sin vibrar: la lengua se curva y no toca nada."],
  ["ɾ", "La «r» suave de «cara»."],
  ["w", "Una «u» rápida, como en «cuatro», sin «g» delante."],
  ["j", "La «i» de «bien»."],
];

const EXPLANATIONS = new Map(
  SOUNDS.flatMap(([spellings, text]) => spellings.split(" ").map((one) => [one, text] as const)),
);

/** Longest first, so that «tʃ» is one sound and not two. */
const SYMBOL = new RegExp(
  [...EXPLANATIONS.keys()].sort((a, b) => b.length - a.length).join("|"),
  "g",
);

/** Each symbol of an IPA spelling, once, in the order it appears. */
export const explainPhonetic = (phonetic: string): { symbol: string; explanation_es: string }[] =>
  [...new Set(phonetic.match(SYMBOL))].map((symbol) => ({
    symbol,
    explanation_es: EXPLANATIONS.get(symbol)!,
  }));
