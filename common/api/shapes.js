// The pieces that answers from several areas are made of.
import * as z from "zod";
import { LEVELS } from "../choices.js";

export const id = z.string().meta({ format: "uuid" });
export const instant = z.iso.datetime({ offset: true });
export const offset = z.int().meta({ description: "Minutes ahead of UTC at that time" });

export const listOf = (item) => z.object({ items: z.array(item) });
export const pageOf = (item) => listOf(item).extend({ next_cursor: z.string().nullable() });

export const skill = z
  .object({ id, name: z.string(), names: z.record(z.string(), z.string()), category: z.string() })
  .meta({ id: "Skill" });

const listedSkills = z.array(skill.extend({ level: z.enum(LEVELS).nullable(), note: z.string() }));
export const skills = z
  .object({ offers: listedSkills, wants: listedSkills })
  .meta({ id: "Skills" });

export const person = z
  .object({
    status: z.enum(["member", "former", "unavailable"]),
    id: id.optional(),
    display_name: z.string().optional(),
    cover_key: z.string().nullish(),
    time_zone: z.string().optional(),
    is_minor: z.boolean().optional(),
  })
  .meta({ id: "Person", description: "Only the status is sent of someone the viewer may not see" });

export const rating = { rating_avg: z.number().nullable(), rating_count: z.int() };

export const trackRecord = {
  meetings_held: z.int(),
  attendance: z.int().nullable().meta({ description: "Per cent; null under three meetings" }),
};

export const span = z.object({ start_at: instant, end_at: instant });

/** What a request and a meeting share, as one of its two people sees it. */
export const booking = span.extend({
  id,
  role: z.enum(["host", "guest"]),
  partner: person,
  partner_offset: offset.nullable(),
  skill: skill.nullable(),
  swap_skill: skill.nullable(),
  host_teaches: z.boolean(),
  note: z.string(),
  reason: z.string(),
});
