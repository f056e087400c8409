import { wallClockAt } from "@twonoons/common";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useServerTime } from "./useServerTime";

/** Returns the current `{ date, time }` in the profile's time zone, which the calendar uses. */
export function useProfileClock() {
  return wallClockAt(useServerTime(), useCurrentUser().utc_offset);
}
