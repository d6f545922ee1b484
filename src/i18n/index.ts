import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { inLanguage, LANGUAGES, type InOneLanguage } from "./pairs";
import { audio } from "./strings/audio";
import { cards } from "./strings/cards";
import { cast } from "./strings/cast";
import { common } from "./strings/common";
import { course } from "./strings/course";
import { dialogue } from "./strings/dialogue";
import { downloads } from "./strings/downloads";
import { drill } from "./strings/drill";
import { editor } from "./strings/editor";
import { exercises } from "./strings/exercises";
import { lesson } from "./strings/lesson";
import { paywall } from "./strings/paywall";
import { perform } from "./strings/perform";
import { profile } from "./strings/profile";
import { settings } from "./strings/settings";
import { signIn } from "./strings/signIn";
import { unit } from "./strings/unit";

const strings = {
  audio,
  cards,
  cast,
  common,
  course,
  dialogue,
  downloads,
  drill,
  editor,
  exercises,
  lesson,
  paywall,
  perform,
  profile,
  settings,
  signIn,
  unit,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof strings> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "es",
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: inLanguage(strings, language) }]),
  ),
  initAsync: false,
  // React never reads text as markup, so escaping would only show entities.
  interpolation: { escapeValue: false },
});
