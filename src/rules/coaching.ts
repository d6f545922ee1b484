import { speechLevel } from "@/audio/loudness";
import { FULL_SCALE, type Samples } from "@/audio/samples";
import type { HeardWord, Slip } from "@/data/scoring";

// Coaching is course material, so it is Spanish whatever the interface's language.

/** Which sound slipped, then what to do with the mouth. % stands for the word. */
const SLIP_TIPS: Record<Slip, string> = {
  sheep: "La «i» de % es larga y tensa. Sonríe, estira los labios y sostenla: *iii*.",
  ship: "La «i» de % es corta, casi una «e». Relaja los labios y baja un poco la mandíbula.",
  fool: "La «u» de % es larga. Saca los labios, como para silbar, y sostenla: *uuu*.",
  full: "La «u» de % es corta, casi una «o». Afloja los labios, sin sacarlos.",
  cat: "La vocal de % está entre «a» y «e». Abre bien la boca y estira los labios.",
  cut: "La vocal de % es una «a» corta y apagada. Abre poco la boca y relaja la lengua.",
  bed: "La vocal de % es la «e» de «perro». Abre la boca solo a medias, sin llegar a «a».",
  boat: "La «o» de % se desliza: *ou*. Empieza en «o» y ve cerrando los labios.",
  bought: "La vocal de % está entre «o» y «a». Baja la mandíbula y no cierres los labios.",
  v: "La *v* de % no es una «b». Apoya los dientes de arriba en el labio de abajo y hazlo vibrar.",
  b: "La *b* de % es firme, como en «cambio». Cierra bien los labios y suéltalos de golpe.",
  z: "La «s» de % zumba como una abeja: *zzz*. Di «s» y haz vibrar la garganta.",
  s: "La «s» de % es solo aire. Acerca la lengua a los dientes, sin que vibre la garganta.",
  sh: "En % va *shhh*, como al pedir silencio. Saca los labios y no toques el paladar con la lengua.",
  ch: "En % va la «ch» de «chico». Pega la lengua al paladar y suéltala de golpe.",
  j: "En % va una «ch» con voz. Pega la lengua al paladar y suéltala haciendo vibrar la garganta.",
  y: "En % va una «i» rápida, como en «bien». No toques el paladar con la lengua.",
  th_voiced: "La *th* de % se parece a la «d» de «cada». Asoma la lengua entre los dientes.",
  th_voiceless: "La *th* de % es solo aire. Asoma la lengua entre los dientes y sopla suave.",
  h: "La *h* de % sí suena, pero no raspa. Abre la boca y echa aire, como al empañar un vidrio.",
  e_before_s: "No pongas una «e» antes de %. Junta los dientes y empieza con un silbido: *sss*.",
  dropped_ending:
    "Se perdió el final de %. Lleva la lengua o los labios hasta la última consonante.",
};

/** Names a sound only when the audio showed it, and otherwise the word alone. */
function tipTemplate({ slip, mark, span }: HeardWord): string {
  if (slip) return SLIP_TIPS[slip];
  if (mark === "clear") return "% se oye clara.";
  if (mark === "polish") return "Se te entiende %, y puede sonar aún mejor. Escúchala y repítela.";
  return span ? "No entendí %. Escúchala y dila despacio." : "No oí %. Dila sin prisa.";
}

export const tipFor = (word: string, heard: HeardWord): string =>
  tipTemplate(heard).replace("%", () => `**${word}**`);

/** -40 dBFS: a voice across the room, or a covered microphone. */
const FAINT_SPEECH = 0.01;
const MOST_CLIPPED_SHARE = 0.01;

export type MicrophoneLevel = "low" | "good" | "high";

/** Judges a take as it was recorded, before its loudness is evened. */
export function microphoneLevel(samples: Samples): MicrophoneLevel {
  const clipped = samples.filter((sample) => Math.abs(sample) > 0.98 * FULL_SCALE).length;
  if (clipped > samples.length * MOST_CLIPPED_SHARE) return "high";
  return speechLevel(samples) < FAINT_SPEECH ? "low" : "good";
}
