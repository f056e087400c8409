import { DAY, LIMITS, MINUTE } from "./limits.js";

/** Milliseconds since 1970 of a Date, an ISO text or such a number. */
export const msOf = (instant) => new Date(instant).getTime();

export const joinOpensAt = (meeting) => msOf(meeting.start_at) - LIMITS.joinEarlyMinutes * MINUTE;
export const halfTimeAt = (meeting) => (msOf(meeting.start_at) + msOf(meeting.end_at)) / 2;
export const callClosesAt = (meeting) => msOf(meeting.end_at) + LIMITS.overrunMinutes * MINUTE;
export const reviewClosesAt = (meeting) => msOf(meeting.end_at) + LIMITS.reviewDays * DAY;
export const minutesOf = (span) => (msOf(span.end_at) - msOf(span.start_at)) / MINUTE;

export const isOpen = (meeting) => meeting.status === "scheduled" || meeting.status === "live";

/** For spans of Dates. Back-to-back spans do not overlap. */
export const overlaps = (one, other) => one.start_at < other.end_at && other.start_at < one.end_at;

/** A meeting's reminders, earliest first. */
export const remindersOf = (meeting) => [
  { kind: "reminder_day", at: msOf(meeting.start_at) - DAY },
  { kind: "reminder_soon", at: joinOpensAt(meeting) },
];

/** The error code that says why a meeting cannot be reviewed now, or null if it can. */
export function reviewObstacle(meeting, now) {
  if (meeting.stars_given) return "already_reviewed";
  if (meeting.status === "cancelled") return "review_of_cancelled";
  if (meeting.status === "missed") return "review_of_missed";
  if (meeting.status !== "completed") return "review_too_early";
  return now > reviewClosesAt(meeting) ? "review_too_late" : null;
}
