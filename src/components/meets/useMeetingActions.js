import { useNavigation } from "@react-navigation/native";
import { isOpen, msOf } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { downloadFile } from "../../api/client";
import { getServerTime } from "../../api/connection";
import { sendMutation } from "../../api/mutations";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { joinWithDots } from "../../utils/text";
import RequestSheet from "../requests/RequestSheet";
import { createSafetyMenuItems } from "../safety/safetyMenu";
import { askConfirmation, showMenu } from "../ui/dialogs";
import {
  CalendarClockIcon,
  CalendarPlusIcon,
  CalendarXIcon,
  MessageCircleIcon,
  RepeatIcon,
} from "../ui/icons";
import SuggestTimeSheet from "./SuggestTimeSheet";

/** Returns the user actions on `meeting`, including `openMenu`, which lists those that apply now. */
export function useMeetingActions(meeting) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMeetingTitle, formatName } = useFormatters();
  const { id, partner, partner_id } = meeting;
  const name = formatName(partner);

  const bookAgain = () => showSheet(RequestSheet, { hostId: partner.id, previousMeeting: meeting });

  const cancelMeeting = () =>
    askConfirmation({
      title: t("meets.cancelTitle"),
      body: joinWithDots(formatMeetingTitle(meeting), formatDateTime(meeting.start_at)),
      reasonLabel: t("meets.reason", { name }),
      confirmLabel: t("meets.cancelMeeting"),
      cancelLabel: t("meets.keepMeeting"),
      onConfirm: (reason) => sendMutation("cancelMeeting", { id, reason }),
    });

  function openMenu() {
    const canChange = isOpen(meeting) && getServerTime() < msOf(meeting.start_at);
    const isCancelled = meeting.status === "cancelled";
    const canReport = !isOpen(meeting) && partner_id !== null;
    showMenu(formatMeetingTitle(meeting), [
      partner.id && {
        icon: MessageCircleIcon,
        title: t("messages.open"),
        onPress: () => navigation.navigate("Thread", { id: partner.id }),
      },
      canChange && {
        icon: CalendarClockIcon,
        title: t("meets.suggest"),
        onPress: () => showSheet(SuggestTimeSheet, { meeting }),
      },
      (isOpen(meeting) || isCancelled) && {
        icon: CalendarPlusIcon,
        title: isCancelled ? t("meets.updateCalendar") : t("meets.addToCalendar"),
        onPress: () => downloadFile("meetingCalendar", { id }, "twonoons-meeting.ics"),
      },
      partner.id && { icon: RepeatIcon, title: t("meets.bookAgain"), onPress: bookAgain },
      canChange && {
        icon: CalendarXIcon,
        tone: "alert",
        title: t("meets.cancelMeeting"),
        onPress: cancelMeeting,
      },
      ...(canReport
        ? createSafetyMenuItems({
            personId: partner_id,
            name,
            reportTarget: { about: "meeting", id },
          })
        : []),
    ]);
  }

  return { bookAgain, cancelMeeting, openMenu };
}
