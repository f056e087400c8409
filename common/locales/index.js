import enNames from "./en/names.json" with { type: "json" };
import enShared from "./en/shared.json" with { type: "json" };
import esNames from "./es/names.json" with { type: "json" };
import esShared from "./es/shared.json" with { type: "json" };
import ownNames from "./ownNames.json" with { type: "json" };

/** Texts that both the app and the server show. */
export const sharedTexts = {
  en: { ...enShared, ...enNames },
  es: { ...esShared, ...esNames },
};

/** Each language's name in that language. */
export const OWN_NAMES = ownNames;
export const COUNTRY_CODES = Object.keys(enNames.countries);
export const LANGUAGE_CODES = Object.keys(enNames.languages);
