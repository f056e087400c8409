import {
  DAY,
  expandRule,
  LIMITS,
  MINUTE,
  MINUTES_PER_DAY,
  Refusal,
  HOUR,
  shiftDate,
  toMinutes,
  toTime,
  weekdayOf,
} from "@twonoons/common";
import { changeOwnProfile } from "../profiles/edit.js";
import { futureEntries } from "./calendar.js";
import * as queries from "./queries.js";
import { clockChangeNear, startOf, wallClockIn } from "./zones.js";

const hoursOverlap = (one, other) =>
  one.start_time < other.end_time && other.start_time < one.end_time;

const fallsUnder = (rules, entry) =>
  rules.some((rule) => rule.weekday === weekdayOf(entry.date) && hoursOverlap(rule, entry));

/**
 * Editing never cancels anything. A change that takes time away returns a test for the bookings
 * in that time, and the answer lists them.
 */
const editCalendar = (ctx, change) =>
  changeOwnProfile(ctx, async (tx, { time_zone }) => {
    const isAffected = await change(tx, time_zone);
    const remaining = isAffected ? (await futureEntries(tx, time_zone)).filter(isAffected) : [];
    return { remaining };
  });

function requireInRange({ now }, timeZone, ...dates) {
  const today = wallClockIn(timeZone, now).date;
  const last = shiftDate(today, LIMITS.calendarDays);
  if (dates.some((date) => date < today || date > last)) throw new Refusal("date_out_of_range");
}

export const saveRule = (ctx, typed) =>
  editCalendar(ctx, async (tx) => {
    const added = expandRule(typed);
    if (added.length === 0) throw new Refusal("rule_holds_no_slot");
    const removed = await queries.deleteRules(tx, typed.replaces);
    const clash = (await queries.listRules(tx)).find((kept) =>
      added.some((rule) => rule.weekday === kept.weekday && hoursOverlap(rule, kept)),
    );
    if (clash) throw new Refusal("rule_overlaps", { rule: clash });
    await queries.insertRules(tx, added);
    return (entry) => fallsUnder(removed, entry) && !fallsUnder(added, entry);
  });

export const deleteRules = (ctx, { ids }) =>
  editCalendar(ctx, async (tx) => {
    const removed = await queries.deleteRules(tx, ids);
    if (removed.length === 0) throw new Refusal("not_found");
    return (entry) => fallsUnder(removed, entry);
  });

export const addSingleSlot = (ctx, { date, start_time, slot_minutes }) =>
  editCalendar(ctx, async (tx, timeZone) => {
    requireInRange(tx, timeZone, date);
    const end = toMinutes(start_time) + slot_minutes;
    if (end > MINUTES_PER_DAY) throw new Refusal("slot_past_midnight");

    const change = clockChangeNear(timeZone, Date.parse(date) / DAY);
    const start = startOf(Date.parse(`${date}T${start_time}Z`), slot_minutes * MINUTE, change);
    if (start === null) throw new Refusal("slot_in_clock_change");
    if (start - tx.now < LIMITS.noticeHours * HOUR) throw new Refusal("too_soon");
    await queries.insertExtra(tx, { date, start_time, end_time: toTime(end) });
  });

export const deleteSingleSlot = (ctx, { id }) =>
  editCalendar(ctx, async (tx) => {
    const removed = await queries.deleteExtra(tx, id);
    if (!removed) throw new Refusal("not_found");
    return (entry) => entry.date === removed.date && hoursOverlap(entry, removed);
  });

export const blockDates = (ctx, { from, to }) =>
  editCalendar(ctx, async (tx, timeZone) => {
    requireInRange(tx, timeZone, from, to);
    await queries.insertBlockedDates(tx, { from, to });
    return ({ date }) => date >= from && date <= to;
  });

export const unblockDates = (ctx, dates) =>
  editCalendar(ctx, async (tx) => {
    await queries.deleteBlockedDates(tx, dates);
  });
