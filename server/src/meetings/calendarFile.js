import { meetingTitle } from "@twonoons/common";
import ical from "ical-generator";
import { textsIn } from "../texts.js";

/**
 * A meeting as an iCalendar event. Its UID stays and its SEQUENCE rises, so a later file moves or
 * cancels the same event. With the `reader`'s address it is an invitation, for mail.
 */
export function calendarFile({ settings, now }, meeting, { language, reader }) {
  const isCancelled = meeting.status === "cancelled";
  const method = isCancelled ? "CANCEL" : reader ? "REQUEST" : "PUBLISH";
  const url = `${settings.WEB_URL}/meeting/${meeting.id}`;
  const calendar = ical({ method, prodId: { company: "Twonoons", product: "Twonoons" } });
  calendar.createEvent({
    id: `${meeting.id}@twonoons`,
    sequence: meeting.sequence,
    stamp: now,
    start: meeting.start_at,
    end: meeting.end_at,
    status: isCancelled ? "CANCELLED" : "CONFIRMED",
    summary: meetingTitle(textsIn(language), language, meeting),
    description: [meeting.note.replace(/\r\n?/g, "\n"), url].filter(Boolean).join("\n\n"),
    url,
    organizer: { name: "Twonoons", email: settings.MAIL_FROM },
    attendees: reader ? [{ email: reader, status: "ACCEPTED", rsvp: false }] : [],
  });
  return { method, content: calendar.toString() };
}
