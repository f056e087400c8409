// Accepting a request and moving a meeting both take a time. They hold both profiles' locks.
import { MINUTE, overlaps, Refusal } from "@twonoons/common";
import { dayIn } from "../availability/zones.js";
import { announceChange, notify } from "../notifications/notify.js";
import { newsOfClosed, peopleIn } from "../requests/close.js";
import { closeOverlapping } from "../requests/queries.js";
import { peopleOf } from "./news.js";
import { listMeetingsAround } from "./queries.js";

/** Refuses a span that either person is not free for, or that breaks the host's own settings. */
export async function requireRoom(tx, host, guestId, span, ownMeetingId) {
  const around = await listMeetingsAround(tx, [host.id, guestId], span.start_at);
  const others = around.filter(({ meeting_id }) => meeting_id !== ownMeetingId);
  if (others.some((other) => overlaps(other, span))) throw new Refusal("slot_taken");

  const hosts = others.filter(({ profile_id }) => profile_id === host.id);
  const margin = host.break_minutes * MINUTE;
  const withBreak = { start_at: span.start_at - margin, end_at: span.end_at.getTime() + margin };
  if (hosts.some((other) => overlaps(other, withBreak))) throw new Refusal("break_too_short");

  const dayOf = ({ start_at }) => dayIn(host.time_zone, start_at);
  const sameDay = hosts.filter((other) => dayOf(other) === dayOf(span));
  if (sameDay.length >= (host.daily_limit ?? Infinity)) throw new Refusal("daily_limit_reached");
}

/** Closes the requests that a meeting's time rules out, and tells everyone concerned. */
export async function makeRoom(tx, meeting, news) {
  const closed = await closeOverlapping(tx, peopleOf(meeting), meeting);
  await notify(tx, [...news, ...newsOfClosed(closed)]);
  announceChange(tx, [...peopleOf(meeting), ...peopleIn(closed)], meeting.id);
}
