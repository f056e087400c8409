import { isOpen, msOf } from "@twonoons/common";
import { useEffect } from "react";
import { invalidateQueries } from "../api/queryClient";
import { useServerTime } from "./useServerTime";

/** Refetches meetings when the optional `meeting` ends, without waiting for the server's job. */
export function useRefetchAtMeetingEnd(meeting) {
  const now = useServerTime();
  const isOutdated = Boolean(meeting) && isOpen(meeting) && now >= msOf(meeting.end_at);

  useEffect(() => {
    if (isOutdated) invalidateQueries(["meetings", "meeting"]);
  }, [isOutdated, now]);
}
