import { DAY, MINUTE, toMinutes, wallClockAt } from "@twonoons/common";
import { formatInTimeZone } from "date-fns-tz";

const DAYS_KEPT = 1000;
const daysByZone = new Map();

// The one call of date-fns-tz whose answer near a clock change does not depend on the process's zone.
function lookUpOffset(zone, instant) {
  const offset = formatInTimeZone(instant, zone, "xxx");
  return (offset[0] === "-" ? -1 : 1) * toMinutes(offset.slice(1)) * MINUTE;
}

function findChange(zone, day) {
  let [early, late] = [(day - 1) * DAY, (day + 2) * DAY];
  const [before, after] = [lookUpOffset(zone, early), lookUpOffset(zone, late)];
  if (before === after) return { before, after, at: Infinity };
  while (late - early > MINUTE) {
    const middle = early + Math.floor((late - early) / MINUTE / 2) * MINUTE;
    if (lookUpOffset(zone, middle) === before) early = middle;
    else late = middle;
  }
  return { before, after, at: late };
}

/**
 * A zone's clock change within a day of `day` (days since 1970): the offsets `before` and `after`
 * it and its instant `at`, in milliseconds. Where there is none, `at` is Infinity.
 */
export function clockChangeNear(zone, day) {
  let days = daysByZone.get(zone);
  if (!days || days.size > DAYS_KEPT) daysByZone.set(zone, (days = new Map()));
  let change = days.get(day);
  if (!change) days.set(day, (change = findChange(zone, day)));
  return change;
}

/** How many minutes a zone is ahead of UTC at an instant. */
export function offsetAt(zone, instant) {
  const { before, after, at } = clockChangeNear(zone, Math.floor(instant / DAY));
  return (instant < at ? before : after) / MINUTE;
}

/** The zone's calendar day at an instant, in days since 1970. */
export const dayIn = (zone, instant) =>
  Math.floor((Number(instant) + offsetAt(zone, instant) * MINUTE) / DAY);

export const wallClockIn = (zone, instant) => wallClockAt(instant, offsetAt(zone, instant));

/**
 * The instant at which a span starts, given its wall-clock start (as if that were UTC), or null if
 * it touches the skipped hour. A start in the repeated hour is its first occurrence.
 */
export function startOf(wallStart, length, { before, after, at }) {
  const early = wallStart - before;
  if (early < at) return after > before && early + length > at ? null : early;
  const late = wallStart - after;
  return late < at ? null : late;
}
