import "intl-pluralrules";
import { APP_LANGUAGES } from "@twonoons/common";
import { sharedTexts } from "@twonoons/common/locales";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en.json";
import es from "./es.json";

/** Returns the first device language that is in APP_LANGUAGES, or "en". */
export const getDeviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => APP_LANGUAGES.includes(code)) ?? "en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: { ...sharedTexts.en, ...en } },
    es: { translation: { ...sharedTexts.es, ...es } },
  },
});
