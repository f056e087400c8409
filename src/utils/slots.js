import { LIMITS, MINUTE, msOf } from "@twonoons/common";
import { countDaysBetween, listDates, parseLocalDateTime, toLocalDate } from "./dates";

export const getSlotKey = (slot) => `${slot.start_at}/${slot.end_at}`;

export const includesSlot = (slots, slot) =>
  slots.some((other) => getSlotKey(other) === getSlotKey(slot));

/** Adds `slot` to `slots` or removes it, keeping the result in chronological order. */
export function toggleSlot(slots, slot) {
  if (includesSlot(slots, slot))
    return slots.filter((other) => getSlotKey(other) !== getSlotKey(slot));
  return [...slots, slot].sort((a, b) => msOf(a.start_at) - msOf(b.start_at));
}

/** Returns `{ date, slots, freeCount }` for each device-local date of the booking window. */
export function groupSlotsByDate(slots, now) {
  const today = toLocalDate(now);
  const slotDates = slots.map((slot) => toLocalDate(slot.start_at));
  // The window follows the host's calendar, so it can end on a later local date.
  const lastDayIndex = Math.max(
    LIMITS.windowDays,
    countDaysBetween(today, slotDates.at(-1) ?? today),
  );
  return listDates(today, lastDayIndex + 1).map((date) => {
    const daySlots = slots.filter((_, index) => slotDates[index] === date);
    return {
      date,
      slots: daySlots,
      freeCount: daySlots.filter((slot) => !slot.viewer_busy).length,
    };
  });
}

/** Returns the slot that starts at the device-local `date` and `time` and lasts `minutes`. */
export function createSlot({ date, time, minutes }) {
  const start = parseLocalDateTime(date, time);
  return {
    start_at: start.toISOString(),
    end_at: new Date(start.getTime() + minutes * MINUTE).toISOString(),
  };
}
