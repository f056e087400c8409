import { getDeviceLanguage, i18n } from "../locales/i18n";
import { setDocumentLanguage } from "../services/system";
import { createPersistentStore } from "./persistence";

function applyLanguage({ language }) {
  i18n.changeLanguage(language === "system" ? getDeviceLanguage() : language);
  setDocumentLanguage(i18n.language);
}

/** Device-level preferences, which are kept at sign-out. */
export const usePreferences = createPersistentStore(
  "preferences",
  { theme: "system", language: "system" },
  applyLanguage,
);

usePreferences.subscribe((state, previousState) => {
  if (state.language !== previousState.language) applyLanguage(state);
});
