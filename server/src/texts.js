import { APP_LANGUAGES } from "@twonoons/common";
import { sharedTexts } from "@twonoons/common/locales";
import i18next from "i18next";
import en from "./mail/locales/en.json" with { type: "json" };
import es from "./mail/locales/es.json" with { type: "json" };

const texts = i18next.createInstance();
await texts.init({
  fallbackLng: "en",
  // Texts are plain. The mail layout escapes them as it puts them into HTML.
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: { ...sharedTexts.en, ...en } },
    es: { translation: { ...sharedTexts.es, ...es } },
  },
});

export const textsIn = (language) => texts.getFixedT(language);

/** The app language that an Accept-Language header leads with. */
export const languageOf = (header = "") =>
  APP_LANGUAGES.find((language) => header.startsWith(language)) ?? "en";
