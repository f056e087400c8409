import { useLinkTo } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useTimeZonePrompt } from "../components/profile/useTimeZonePrompt";
import { useLanguageSync } from "../hooks/useLanguageSync";
import { useMeetingReminders } from "../hooks/useMeetingReminders";
import { usePushNotifications } from "../hooks/usePushNotifications";
import { useRealtimeSync } from "../hooks/useRealtimeSync";
import { getActiveCall } from "../store/progress";
import { takeDeferredPath } from "./linking";

/** Runs the background work of a signed-in member. Mount it once navigation is ready. */
export default function MemberEffects() {
  const linkTo = useLinkTo();

  /** Ignores links during a call, because another screen would hide the running camera. */
  const openLink = useCallback(
    (path) => {
      if (!getActiveCall()) linkTo(path);
    },
    [linkTo],
  );

  useRealtimeSync();
  usePushNotifications(openLink);
  useMeetingReminders();
  useLanguageSync();
  useTimeZonePrompt();

  useEffect(() => {
    const call = getActiveCall();
    const path = call ? `/call/${call.meetingId}` : takeDeferredPath();
    if (path) linkTo(path);
  }, [linkTo]);

  return null;
}
