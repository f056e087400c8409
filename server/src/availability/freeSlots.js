import { DAY, HOUR, LIMITS, MINUTE, slotStartsOf, toMinutes } from "@twonoons/common";
import { clockChangeNear, dayIn, startOf } from "./zones.js";

const THURSDAY = 4; // The weekday of day 0, 1 January 1970.

const inOrder = (one, other) => one.start - other.start || one.end - other.end;

/** Gives `day => slots`, as minutes after that day's midnight, in order and each once. */
function offeredOn(rules, exceptions) {
  const week = [];
  const weekly = (weekday) =>
    (week[weekday] ??= rules
      .filter((rule) => rule.weekday === weekday)
      .flatMap((rule) =>
        slotStartsOf(rule).map((at) => ({ start: at, end: at + rule.slot_minutes })),
      )
      .sort(inOrder));

  const blocked = new Set();
  const extras = new Map();
  for (const { date, kind, start_time, end_time } of exceptions) {
    const day = Date.parse(date) / DAY;
    if (kind === "blocked") {
      blocked.add(day);
    } else {
      const slot = { start: toMinutes(start_time), end: toMinutes(end_time) };
      extras.set(day, [...(extras.get(day) ?? []), slot]);
    }
  }

  return (day) => {
    if (blocked.has(day)) return [];
    const regular = weekly((day + THURSDAY) % 7);
    const all = extras.has(day) ? [...regular, ...extras.get(day)].sort(inOrder) : regular;
    return all.filter((slot, index) => index === 0 || inOrder(slot, all[index - 1]) !== 0);
  };
}

/** Gives `(start, end) => boolean`, for spans that are asked about in order of their start. */
export function busyCheck(busy, breakMinutes = 0) {
  const spans = busy
    .map(({ start_at, end_at, is_pending }) => {
      const margin = is_pending ? 0 : breakMinutes * MINUTE;
      return { start: start_at.getTime() - margin, end: end_at.getTime() + margin };
    })
    .sort(inOrder);
  let next = 0;
  return (start, end) => {
    while (next < spans.length && spans[next].end <= start) next += 1;
    return next < spans.length && spans[next].start < end;
  };
}

function meetingsByDay(timeZone, busy) {
  const counts = new Map();
  for (const { start_at, is_pending } of busy) {
    const day = dayIn(timeZone, start_at.getTime());
    if (!is_pending) counts.set(day, (counts.get(day) ?? 0) + 1);
  }
  return counts;
}

/**
 * A host's free slots, earliest first, for today and the 14 days after it on their own calendar.
 *
 * `rules` and `exceptions` are wall-clock times in `timeZone`. `busy` and the result are lists of
 * `{ start_at, end_at }` Dates. A busy span marked `is_pending` hides its own time, but needs no
 * break and does not count toward the daily limit. `most` stops the search early.
 */
export function freeSlots({
  timeZone,
  rules,
  exceptions,
  busy,
  now,
  breakMinutes = 0,
  dailyLimit = null,
  most = Infinity,
}) {
  const earliest = now.getTime() + LIMITS.noticeHours * HOUR;
  const today = dayIn(timeZone, now.getTime());
  const slotsOn = offeredOn(rules, exceptions);
  const isBusy = busyCheck(busy, breakMinutes);
  const booked = dailyLimit === null ? null : meetingsByDay(timeZone, busy);

  const free = [];
  for (let day = today; day <= today + LIMITS.windowDays; day += 1) {
    if (booked?.get(day) >= dailyLimit) continue;
    const change = clockChangeNear(timeZone, day);
    for (const slot of slotsOn(day)) {
      const length = (slot.end - slot.start) * MINUTE;
      const start = startOf(day * DAY + slot.start * MINUTE, length, change);
      if (start === null || start < earliest || isBusy(start, start + length)) continue;
      free.push({ start_at: new Date(start), end_at: new Date(start + length) });
      if (free.length === most) return free;
    }
  }
  return free;
}
