import { getCalendars } from "expo-localization";

/** Returns the device's calendar settings. `firstWeekday` is 0 for Sunday. */
export function getDeviceCalendar() {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return { timeZone, uses24Hours: uses24hourClock, firstWeekday: firstWeekday - 1 };
}
