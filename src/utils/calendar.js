import { toMinutes, weekdayOf } from "@twonoons/common";

const DEFAULT_HOURS = { firstHour: 9, lastHour: 18 };
const MIN_HOUR_COUNT = 6;

/**
 * Returns `{ date, isBlocked, items }` for one `date` of a calendarWeek response. Each item has a
 * `kind` ("rule", "extra", "request" or "meeting"), a `start_time` and an `end_time`.
 */
export function buildCalendarDay({ rules, exceptions, entries }, date) {
  const dayExceptions = exceptions.filter((exception) => exception.date === date);
  const isBlocked = dayExceptions.some(({ kind }) => kind === "blocked");
  const dayRules = rules
    .filter(({ weekday }) => weekday === weekdayOf(date))
    .map((rule) => ({ ...rule, kind: "rule" }));
  const availability = isBlocked ? [] : [...dayRules, ...dayExceptions];
  return {
    date,
    isBlocked,
    items: [...availability, ...entries.filter((entry) => entry.date === date)],
  };
}

/** Returns the whole hours that cover all items of `days`, at least MIN_HOUR_COUNT of them. */
export function getVisibleHours(days) {
  const items = days.flatMap((day) => day.items);
  if (items.length === 0) return DEFAULT_HOURS;
  const earliestHour = Math.floor(
    Math.min(...items.map((item) => toMinutes(item.start_time))) / 60,
  );
  const latestHour = Math.ceil(Math.max(...items.map((item) => toMinutes(item.end_time))) / 60);
  const lastHour = Math.min(
    24,
    Math.max(latestHour, earliestHour + MIN_HOUR_COUNT - 1, MIN_HOUR_COUNT),
  );
  return { firstHour: Math.min(earliestHour, lastHour - MIN_HOUR_COUNT), lastHour };
}

/** Returns the `rules` that differ from `rule` only by weekday, including `rule` itself. */
export const findSiblingRules = (rules, rule) =>
  rules.filter(
    ({ start_time, end_time, slot_minutes }) =>
      start_time === rule.start_time &&
      end_time === rule.end_time &&
      slot_minutes === rule.slot_minutes,
  );
