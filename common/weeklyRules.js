import { toMinutes } from "./wallClock.js";

/** The minutes after midnight at which a rule's slots start. */
export function slotStartsOf({ start_time, end_time, slot_minutes }) {
  const starts = [];
  const last = toMinutes(end_time) - slot_minutes;
  for (let start = toMinutes(start_time); start <= last; start += slot_minutes) starts.push(start);
  return starts;
}

/**
 * The rows that one typed rule is saved as: one a weekday, or two where it runs past midnight.
 * A part that holds no slot is left out.
 */
export function expandRule({ weekdays, start_time, end_time, slot_minutes }) {
  const parts =
    end_time < start_time
      ? [
          { start_time, end_time: "24:00" },
          { start_time: "00:00", end_time },
        ]
      : [{ start_time, end_time }];
  return weekdays
    .flatMap((weekday) =>
      parts.map((part, daysLater) => ({
        weekday: (weekday + daysLater) % 7,
        ...part,
        slot_minutes,
      })),
    )
    .filter((rule) => slotStartsOf(rule).length > 0);
}
