import { DAY, LIMITS, Refusal } from "@twonoons/common";
import { wallClockIn } from "../availability/zones.js";

/** A freely picked time lies in the next 60 days, and on no date that the host has blocked. */
export function requireProposable(span, { now, timeZone, exceptions }) {
  const ahead = span.start_at - now;
  if (ahead <= 0 || ahead > LIMITS.proposalDays * DAY) throw new Refusal("time_out_of_range", span);
  const dates = [span.start_at, span.end_at - 1].map((at) => wallClockIn(timeZone, at).date);
  if (exceptions.some(({ kind, date }) => kind === "blocked" && dates.includes(date))) {
    throw new Refusal("date_blocked", span);
  }
}
