import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { isOnline, useConnection } from "../api/connection";
import { sendMutation } from "../api/mutations";
import { useCurrentUser } from "../context/CurrentUserContext";

/** Saves the app's language to the profile, which determines the language of e-mails. */
export function useLanguageSync() {
  const currentUser = useCurrentUser();
  const { language } = useTranslation().i18n;
  const isConnected = useConnection(isOnline);

  // Not reactive to the profile: two devices with different languages would overwrite each other.
  const saveLanguage = useEffectEvent((app_language) => {
    if (app_language === currentUser.app_language) return;
    // A failed update is repeated at the next reconnect or app start.
    sendMutation("updateMe", { app_language }).catch(() => {});
  });

  useEffect(() => {
    if (isConnected) saveLanguage(language);
  }, [language, isConnected]);
}
