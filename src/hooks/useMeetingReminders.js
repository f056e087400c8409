import { describeNotification, isOpen, isWanted, linkOf, remindersOf } from "@twonoons/common";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { getServerTime } from "../api/connection";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useServices } from "../context/ServicesContext";
import { usePagedQuery } from "./useApiQuery";
import { useFormatters } from "./useFormatters";
import { usePushPermission } from "./usePushPermission";

/** Keeps the device's scheduled reminders in sync with the upcoming meetings. */
export function useMeetingReminders() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { muted } = useCurrentUser();
  const { push } = useServices();
  const { permission } = usePushPermission();
  const { data: meetings } = usePagedQuery("meetings", { when: "upcoming" });

  useEffect(() => {
    if (!meetings || permission !== "granted") return;
    const now = getServerTime();
    const deviceClockOffset = Date.now() - now;

    const reminders = meetings.filter(isOpen).flatMap((meeting) =>
      remindersOf(meeting)
        .filter(({ kind, at }) => at > now && isWanted(kind, "app", muted))
        .map(({ kind, at }) => {
          const notification = {
            kind,
            actor: meeting.partner,
            meeting_id: meeting.id,
            data: { start_at: meeting.start_at },
          };
          return {
            id: `${kind}:${meeting.id}`,
            kind,
            at: at + deviceClockOffset,
            link: linkOf(notification),
            ...describeNotification(t, notification, formatDateTime),
          };
        }),
    );
    push.scheduleReminders(reminders);
  }, [meetings, muted, permission, push, t, formatDateTime]);
}
