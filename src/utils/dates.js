// A `date` is a "YYYY-MM-DD" string and a `time` is an "HH:mm" string.
import { DAY, shiftDate, toMinutes, weekdayOf } from "@twonoons/common";
import { format } from "date-fns/format";

/** Returns the date of `instant` in the device's time zone. */
export const toLocalDate = (instant) => format(new Date(instant), "yyyy-MM-dd");

/** Returns the time of `instant` in the device's time zone. */
export const toLocalTime = (instant) => format(new Date(instant), "HH:mm");

/** Returns the Date for `date` and `time` in the device's time zone. */
export function parseLocalDateTime(date, time = "12:00") {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, 0, toMinutes(time));
}

export const listDates = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));

export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY;

export const getWeekStart = (date, firstWeekday) =>
  shiftDate(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

/** Returns "Mexico City" for the `timeZone` "America/Mexico_City". */
export const getTimeZoneCity = (timeZone) => timeZone.split("/").pop().replaceAll("_", " ");
