import {
  DAY,
  LIMITS,
  MINUTES_PER_DAY,
  minutesOf,
  shiftDate,
  toMinutes,
  toTime,
} from "@twonoons/common";
import { freeSlots } from "./freeSlots.js";
import { findSchedule, listBookings, listExceptions, listRules } from "./queries.js";
import { readSchedule } from "./schedule.js";
import { wallClockIn } from "./zones.js";

/** A booking as the calendar draws it: in two parts if it runs past midnight. */
function entriesOf(timeZone, booking) {
  const { start_at, end_at, ...entry } = booking;
  const { date, time } = wallClockIn(timeZone, start_at);
  const end = toMinutes(time) + minutesOf(booking);
  const first = {
    ...entry,
    date,
    start_time: time,
    end_time: toTime(Math.min(end, MINUTES_PER_DAY)),
  };
  if (end <= MINUTES_PER_DAY) return [first];
  const rest = { start_time: "00:00", end_time: toTime(end - MINUTES_PER_DAY) };
  return [first, { ...entry, date: shiftDate(date, 1), ...rest }];
}

async function entriesBetween(ctx, timeZone, from, to) {
  const bookings = await listBookings(ctx, new Date(from), new Date(to));
  return bookings.flatMap((booking) => entriesOf(timeZone, booking));
}

export const futureEntries = (ctx, timeZone) =>
  entriesBetween(ctx, timeZone, ctx.now, ctx.now.getTime() + LIMITS.proposalDays * DAY);

export async function calendarWeek(ctx, { from }) {
  const to = shiftDate(from, 6);
  const isInWeek = ({ date }) => date >= from && date <= to;
  const schedule = readSchedule((await findSchedule(ctx, ctx.me)).schedule, ctx.now);
  const { timeZone } = schedule;
  const [rules, exceptions, entries] = await Promise.all([
    listRules(ctx),
    listExceptions(ctx, { from, to }),
    entriesBetween(ctx, timeZone, shiftDate(from, -1), shiftDate(to, 2)),
  ]);
  const free = freeSlots(schedule).filter((slot) => isInWeek(wallClockIn(timeZone, slot.start_at)));
  return { rules, exceptions, entries: entries.filter(isInWeek), free_count: free.length };
}
