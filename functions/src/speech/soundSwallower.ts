import { dirname, join } from "node:path";

import { FULL_SCALE, SAMPLE_RATE } from "@/audio/samples";

import type { Choice, Recogniser, Recognition } from "./recogniser";

const SKIP_COST = 40;
const weight = (cost: number) => `/${Math.exp(-cost).toFixed(40)}/`;

export async function loadSoundSwallower(): Promise<Recogniser> {
  const { default: createModule } = await import("soundswallower");
  const settings = { modelBase: join(dirname(require.resolve("soundswallower")), "model") };
  const { Decoder } = await createModule(settings as object);
  const decoder = new Decoder({
    samprate: SAMPLE_RATE,
    compallsen: true,
    topn: 2,
    beam: 1e-100,
    wbeam: 1e-100,
    pbeam: 1e-100,
    loglevel: "FATAL",
  });
  await decoder.initialize();

  return {
    lookUp: (word) =>
      ["", "(2)", "(3)", "(4)"]
        .map((variant) => decoder.lookup_word(word + variant))
        .filter(Boolean)
        .map((phones) => phones.split(" ")),

    async recognise<C extends Choice>(samples: Int16Array, slots: C[][]) {
      const owners = new Map<string, { slot: number; choice: C }>();
      const rules = slots.map((choices, slot) => {
        const options = choices.map((choice, index) => {
          const names = choice.words.map((phones) => {
            const name = ["w", slot, index, ...phones].join("_");
            if (!decoder.lookup_word(name)) decoder.add_words([name, `${phones.join(" ")} `]);
            owners.set(name, { slot, choice });
            return name;
          });
          return `${weight(choice.cost)} ${names.join(" ")}`;
        });
        return `(${options.join(" | ")} | ${weight(SKIP_COST)} <NULL>)`;
      });
      decoder.set_grammar(`#JSGF V1.0; grammar take; public <line> = ${rules.join(" ")};`);
      decoder.start();
      decoder.process_audio(
        Float32Array.from(samples, (sample) => sample / FULL_SCALE),
        false,
        true,
      );
      decoder.stop();
      const found: Recognition<C> = { slots: slots.map(() => null), gaps: [] };
      for (const { t, b, d, p } of decoder.get_alignment().w ?? []) {
        const stretch = {
          start_ms: Math.round(b * 1000),
          end_ms: Math.round((b + d) * 1000),
          misfit: -1024 * Math.log(Math.max(p, 0.0005)),
        };
        const owner = owners.get(t);
        if (!owner) {
          if (t !== "(NULL)") found.gaps.push(stretch);
          continue;
        }
        const before = found.slots[owner.slot];
        found.slots[owner.slot] = before
          ? { ...before, end_ms: stretch.end_ms, misfit: before.misfit + stretch.misfit }
          : { ...stretch, choice: owner.choice };
      }
      return found;
    },
  };
}
