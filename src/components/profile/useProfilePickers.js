import { APP_LANGUAGES } from "@twonoons/common";
import { COUNTRY_CODES, LANGUAGE_CODES, OWN_NAMES } from "@twonoons/common/locales";
import { useTranslation } from "react-i18next";
import { showSheet } from "../../store/sheets";
import OptionPickerSheet from "../ui/OptionPickerSheet";

/** Returns functions that open the country and language pickers and resolve with the code. */
export function useProfilePickers() {
  const { t, i18n } = useTranslation();

  /** Each option is also searchable by its code and by its name in every app language. */
  function createOptions(namespace, codes, nativeNames = {}) {
    const collator = new Intl.Collator(i18n.language);
    return codes
      .map((code) => {
        const label = t(`${namespace}.${code}`);
        const nativeName = nativeNames[code] ?? label;
        const translations = APP_LANGUAGES.map((lng) => t(`${namespace}.${code}`, { lng }));
        return {
          value: code,
          label,
          subtitle: nativeName === label ? null : nativeName,
          aliases: [code, nativeName, ...translations],
        };
      })
      .sort((a, b) => collator.compare(a.label, b.label));
  }

  return {
    pickCountry: (value) =>
      showSheet(OptionPickerSheet, {
        title: t("profile.chooseCountry"),
        searchLabel: t("profile.searchCountries"),
        options: createOptions("countries", COUNTRY_CODES),
        value,
      }),
    pickLanguage: (value) =>
      showSheet(OptionPickerSheet, {
        title: t("profile.chooseLanguage"),
        searchLabel: t("profile.searchLanguages"),
        options: createOptions("languages", LANGUAGE_CODES, OWN_NAMES),
        value,
      }),
  };
}
