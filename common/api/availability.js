import * as z from "zod";
import { SLOT_LENGTHS } from "../choices.js";
import { field, problem } from "../fields.js";
import { endpoint } from "./endpoint.js";
import { id, offset, person, skill, span } from "./shapes.js";

const hours = { start_time: z.string(), end_time: z.string() };
const slot_minutes = z.literal(SLOT_LENGTHS);
const ruleIds = (min) => field.set(field.id, min, 7);

/** A pending request or a meeting, on the calendar of the profile's zone. */
const entry = z
  .object({
    id,
    kind: z.enum(["request", "meeting"]),
    date: z.string(),
    ...hours,
    partner: person,
    skill: skill.nullable(),
  })
  .meta({ id: "CalendarEntry" });

const output = z.object({
  remaining: z.array(entry).meta({ description: "Bookings that stay in time just taken away" }),
});

const dates = z
  .object({ from: field.date, to: field.date })
  .refine(({ from, to }) => from <= to, { ...problem("backwards"), path: ["to"] });

export const availability = {
  calendarWeek: endpoint("GET /availability", "Seven days of one's own calendar", {
    input: { from: field.date },
    output: z.object({
      rules: z.array(z.object({ id, weekday: z.int(), ...hours, slot_minutes })),
      exceptions: z.array(
        z.object({
          id,
          date: z.string(),
          kind: z.enum(["blocked", "extra"]),
          start_time: z.string().nullable(),
          end_time: z.string().nullable(),
        }),
      ),
      entries: z.array(entry),
      free_count: z.int(),
    }),
  }),
  saveRule: endpoint("POST /availability/rules", "Add a weekly rule, or replace some with it", {
    input: {
      weekdays: field.set(z.int().min(0).max(6), 1, 7),
      start_time: field.startTime,
      end_time: field.endTime,
      slot_minutes,
      replaces: ruleIds(0).default([]),
    },
    output,
  }),
  deleteRules: endpoint("DELETE /availability/rules/:ids", "Delete rules (ids joined by commas)", {
    input: {
      ids: z
        .string()
        .transform((ids) => ids.split(","))
        .pipe(ruleIds(1)),
    },
    output,
  }),
  addSingleSlot: endpoint("POST /availability/slots", "Add a single slot", {
    input: { date: field.date, start_time: field.startTime, slot_minutes },
    output,
  }),
  deleteSingleSlot: endpoint("DELETE /availability/slots/:id", "Delete a single slot", {
    input: { id: field.id },
    output,
  }),
  blockDates: endpoint("PUT /availability/blocked", "Block dates", { input: dates, output }),
  unblockDates: endpoint("DELETE /availability/blocked", "Unblock dates", { input: dates, output }),
  freeSlots: endpoint("GET /profiles/:id/slots", "A host's free slots for the next 14 days", {
    input: { id: field.id },
    output: z.object({
      items: z.array(span.extend({ host_offset: offset, viewer_busy: z.boolean() })),
    }),
  }),
  clockOf: endpoint("GET /profiles/:id/clock", "A person's UTC offset at an instant", {
    input: { id: field.id, at: field.instant },
    output: z.object({ utc_offset: offset }),
  }),
};
