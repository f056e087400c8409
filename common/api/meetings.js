import * as z from "zod";
import { field } from "../fields.js";
import { LIMITS } from "../limits.js";
import { endpoint } from "./endpoint.js";
import { booking, id, instant, offset, pageOf } from "./shapes.js";

export const meeting = booking
  .extend({
    status: z.enum(["scheduled", "live", "completed", "cancelled", "missed"]),
    partner_id: id.nullable().meta({ description: "For Report and Block; null once deleted" }),
    room_name: z.string(),
    cancelled_by_me: z.boolean(),
    i_joined: z.boolean(),
    partner_joined: z.boolean(),
    partner_in_room: z.boolean(),
    suggestion: z
      .object({ start_at: instant, mine: z.boolean(), partner_offset: offset.nullable() })
      .nullable(),
    stars_given: z.int().nullable(),
    stars_received: z.int().nullable(),
  })
  .meta({ id: "Meeting" });

export const withReason = { input: { id: field.id, reason: field.text(LIMITS.note).default("") } };

const one = { input: { id: field.id }, output: meeting };
const withStart = { input: { id: field.id, start_at: field.instant }, output: meeting };

export const meetings = {
  meetings: endpoint("GET /meetings", "Upcoming meetings, soonest first, or past ones", {
    input: { when: z.enum(["upcoming", "past"]), cursor: field.cursor },
    output: pageOf(meeting),
  }),
  meeting: endpoint("GET /meetings/:id", "One meeting", one),
  cancelMeeting: endpoint("POST /meetings/:id/cancel", "Cancel, until the start", {
    ...withReason,
    output: meeting,
  }),
  suggestTime: endpoint("PUT /meetings/:id/suggestion", "Suggest a new time", withStart),
  acceptTime: endpoint("POST /meetings/:id/suggestion/accept", "Move the meeting", withStart),
  dropSuggestion: endpoint("DELETE /meetings/:id/suggestion", "Keep the old time", one),
  meetingCalendar: endpoint("GET /meetings/:id/calendar", "The meeting as an .ics file", {
    input: { id: field.id },
    file: "text/calendar",
  }),
};
