import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { inLanguage, LANGUAGES, type InOneLanguage } from "./pairs";
import { audio } from "./strings/audio";
import { common } from "./strings/common";
import { drill } from "./strings/drill";
import { exercises } from "./strings/exercises";
import { lesson } from "./strings/lesson";

const strings = { audio, common, drill, exercises, lesson };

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
