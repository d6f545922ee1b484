// Only the licences screen loads this module, when it opens.

/** Written by `npm run licences`, from what the production bundles hold. */
export { default as libraries } from "./libraries.json";

/** What the course and its look are made with, beyond the app's code. */
export const works = [
  {
    use: "portraits",
    name: "Open Peeps",
    credit: "Pablo Stanley · CC0 1.0",
    url: "https://www.openpeeps.com/",
  },
  {
    use: "icons",
    name: "Font Awesome Free 6",
    credit: "Fonticons, Inc. · CC BY 4.0, OFL 1.1",
    url: "https://fontawesome.com/license/free",
  },
  {
    use: "typeface",
    name: "Bricolage Grotesque",
    credit: "The Bricolage Grotesque Project Authors · OFL 1.1",
    url: "https://github.com/ateliertriay/bricolage",
  },
  {
    use: "typeface",
    name: "Inter",
    credit: "The Inter Project Authors · OFL 1.1",
    url: "https://github.com/rsms/inter",
  },
  {
    use: "voices",
    name: "CMU Flite",
    credit: "Carnegie Mellon University · Flite License",
    url: "https://github.com/festvox/flite",
  },
  {
    use: "voices",
    name: "Festival",
    credit: "University of Edinburgh, Carnegie Mellon University · Festival License",
    url: "http://www.festvox.org/packed/festival/",
  },
  {
    use: "recogniser",
    name: "SoundSwallower",
    credit: "David Huggins-Daines · MIT",
    url: "https://github.com/ReadAlongs/SoundSwallower",
  },
  {
    use: "model",
    name: "CMU Sphinx US English",
    credit: "Alpha Cephei Inc. · BSD-2-Clause",
    url: "https://sourceforge.net/projects/cmusphinx/",
  },
  {
    use: "corpus",
    name: "speechocean762",
    credit: "Junbo Zhang et al. · CC BY 4.0",
    url: "https://github.com/jimbozhang/speechocean762",
  },
  {
    use: "phonetics",
    name: "CMU Pronouncing Dictionary",
    credit: "Carnegie Mellon University · BSD-2-Clause",
    url: "https://github.com/cmusphinx/cmudict",
  },
] as const;
