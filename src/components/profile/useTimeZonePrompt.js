import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { sendMutation } from "../../api/mutations";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useIsForeground } from "../../hooks/useIsForeground";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { useProgress } from "../../store/progress";
import { getTimeZoneCity } from "../../utils/dates";
import { askConfirmation } from "../ui/dialogs";

/** Asks once per device time zone whether the profile should switch to it. */
export function useTimeZonePrompt() {
  const { t } = useTranslation();
  const profileTimeZone = useCurrentUser().time_zone;
  const isForeground = useIsForeground();

  useEffect(() => {
    const { timeZone } = getDeviceCalendar();
    const wasAsked = useProgress.getState().promptedTimeZone === timeZone;
    if (!isForeground || timeZone === profileTimeZone || wasAsked) return;

    useProgress.setState({ promptedTimeZone: timeZone });
    const cities = { city: getTimeZoneCity(timeZone), oldCity: getTimeZoneCity(profileTimeZone) };
    askConfirmation({
      title: t("profile.zonePromptTitle", cities),
      body: t("profile.zonePromptBody", cities),
      confirmLabel: t("profile.useTimeZone", cities),
      cancelLabel: t("profile.keepTimeZone", cities),
      destructive: false,
      onConfirm: () => sendMutation("updateMe", { time_zone: timeZone }),
    });
  }, [isForeground, profileTimeZone, t]);
}
