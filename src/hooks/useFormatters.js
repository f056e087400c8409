import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { getServerTime } from "../api/connection";
import { getDeviceCalendar } from "../services/deviceCalendar";
import { createFormatters } from "../utils/formatters";

const formattersByLanguage = new Map();

// The 12/24-hour setting can change while the app is in the background.
AppState.addEventListener("change", () => formattersByLanguage.clear());

/** Returns the formatters of createFormatters for the current language. */
export function useFormatters() {
  const { language, getFixedT } = useTranslation().i18n;
  if (!formattersByLanguage.has(language)) {
    const { uses24Hours } = getDeviceCalendar();
    formattersByLanguage.set(
      language,
      createFormatters({ t: getFixedT(language), language, uses24Hours, getNow: getServerTime }),
    );
  }
  return formattersByLanguage.get(language);
}
