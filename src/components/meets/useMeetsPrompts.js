import { useIsFocused } from "@react-navigation/native";
import { HOUR, msOf } from "@twonoons/common";
import { useEffect } from "react";
import { getServerTime } from "../../api/connection";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { usePushPermission } from "../../hooks/usePushPermission";
import { useProgress } from "../../store/progress";
import { showSheet, useSheets } from "../../store/sheets";
import PushPrimerSheet from "../notifications/PushPrimerSheet";
import FirstMeetingSheet from "./FirstMeetingSheet";

/** While Meets is focused, shows each one-time sheet: the first-meeting milestone and the push primer. */
export function useMeetsPrompts() {
  const { first_meeting_id } = useCurrentUser();
  const isFocused = useIsFocused();
  const hasOpenSheet = useSheets(({ stack }) => stack.length > 0);
  const { permission } = usePushPermission();
  const { data: meetings } = usePagedQuery("meetings", { when: "upcoming" });
  const firstMeeting = meetings?.find(
    ({ id, status }) => id === first_meeting_id && status === "scheduled",
  );

  useEffect(() => {
    if (!isFocused || hasOpenSheet) return;
    const { hasSeenMilestone, hasSeenPushPrimer } = useProgress.getState();
    if (firstMeeting && !hasSeenMilestone) {
      useProgress.setState({ hasSeenMilestone: true });
      // Close to the start, the sheet would only cover the Join button.
      if (msOf(firstMeeting.start_at) - getServerTime() > HOUR)
        showSheet(FirstMeetingSheet, { meeting: firstMeeting });
    } else if (permission === "undetermined" && !hasSeenPushPrimer) {
      useProgress.setState({ hasSeenPushPrimer: true });
      showSheet(PushPrimerSheet);
    }
  }, [isFocused, hasOpenSheet, firstMeeting, permission]);
}
