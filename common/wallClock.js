// Dates ("2027-06-07") and times ("18:30") as a calendar on the wall shows them, in no zone.
import { DAY, MINUTE } from "./limits.js";

export const MINUTES_PER_DAY = DAY / MINUTE;

const twoDigits = (number) => String(number).padStart(2, "0");

export const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
export const toTime = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const weekdayOf = (date) => new Date(date).getUTCDay();
export const shiftDate = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** What the clock shows at an instant, in a place that is `offset` minutes ahead of UTC. */
export function wallClockAt(instant, offset) {
  const shown = new Date(new Date(instant).getTime() + offset * MINUTE).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}
