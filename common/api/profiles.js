import * as z from "zod";
import { APP_LANGUAGES, BREAK_LENGTHS, CATEGORIES, LEVELS } from "../choices.js";
import { field, isDistinct, problem } from "../fields.js";
import { LIMITS } from "../limits.js";
import { COUNTRY_CODES, LANGUAGE_CODES } from "../locales/index.js";
import { CHANNEL_GROUPS } from "../notifications.js";
import { endpoint } from "./endpoint.js";
import { id, listOf, offset, rating, skill, skills, trackRecord } from "./shapes.js";

export const country = z.string().trim().toUpperCase().pipe(z.enum(COUNTRY_CODES));
export const language = z.string().trim().toLowerCase().pipe(z.enum(LANGUAGE_CODES));

const SWITCHES = Object.entries(CHANNEL_GROUPS).flatMap(([channel, groups]) =>
  groups.map((group) => `${channel}:${group}`),
);

const skillList = (level) =>
  z
    .array(z.object({ id: field.id, level, note: field.line(LIMITS.skillNote).default("") }))
    .max(LIMITS.skills)
    .refine((list) => isDistinct(list.map((entry) => entry.id)), problem("repeated"));

const changes = z.object({
  display_name: field.line(LIMITS.name, LIMITS.nameMin),
  birth_year: z.int(),
  birthday_passed: z.boolean(),
  country,
  languages: field.set(language, 1, LIMITS.languages),
  bio: field.text(LIMITS.bio),
  time_zone: field.timeZone,
  offers: skillList(z.enum(LEVELS)),
  wants: skillList(z.enum(LEVELS).nullable().default(null)),
  break_minutes: z.literal(BREAK_LENGTHS),
  daily_limit: z.int().min(1).max(LIMITS.dailyMeetings).nullable(),
  app_language: z.enum(APP_LANGUAGES),
  muted: field.set(z.enum(SWITCHES), 0, SWITCHES.length),
});

export const profileHead = z.object({
  id,
  display_name: z.string(),
  country: z.string(),
  cover_key: z.string().nullable(),
  is_minor: z.boolean(),
  is_favorite: z.boolean(),
  utc_offset: offset,
  skills,
  ...rating,
});

const profile = profileHead
  .extend({
    bio: z.string(),
    languages: z.array(z.string()),
    photos: z.array(z.object({ id, storage_key: z.string() })),
    ...trackRecord,
    review_summary: z.object({
      people: z.int(),
      stars: z.array(z.int()).meta({ description: "How many reviews gave 1 to 5 stars" }),
      tags: z.array(z.object({ tag: z.string(), count: z.int() })),
      skills: z.record(id, z.object(rating)),
    }),
  })
  .meta({ id: "Profile" });

const me = profile
  .extend({
    display_name: z.string().nullable(),
    country: z.string().nullable(),
    email: z.string(),
    birth_year: z.int().nullable(),
    birthday_passed: z.boolean(),
    time_zone: z.string(),
    onboarded: z.boolean(),
    takes_bookings: z.boolean(),
    first_meeting_id: id.nullable(),
    break_minutes: z.int(),
    daily_limit: z.int().nullable(),
    app_language: z.string(),
    muted: z.array(z.string()),
    has_password: z.boolean(),
    providers: z.array(z.string()),
  })
  .meta({ id: "OwnProfile" });

const own = { access: "account", output: me };
const countedSkill = skill.extend({ offered_by: z.int() });

export const profiles = {
  me: endpoint("GET /me", "One's own profile and settings", own),
  updateMe: endpoint("PATCH /me", "Change any of them", { ...own, input: changes.partial() }),
  locate: endpoint("PUT /me/location", "Store a coarse position and find its country", {
    access: "account",
    input: { latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) },
    output: z.object({ country: z.string().nullable() }),
  }),
  finishOnboarding: endpoint("POST /me/onboarding", "Become visible to others", own),
  profile: endpoint("GET /profiles/:id", "A person's profile", {
    input: { id: field.id },
    output: profile,
  }),
  skills: endpoint("GET /skills", "Browse or search the catalogue", {
    access: "account",
    input: {
      q: field.line(LIMITS.searchText).default(""),
      category: z.enum(CATEGORIES).optional(),
    },
    output: listOf(countedSkill).extend({ has_exact_match: z.boolean() }),
  }),
  addSkill: endpoint("POST /skills", "Add a skill, or get the one that has this name", {
    access: "account",
    input: { name: field.line(LIMITS.skillName, 1), category: z.enum(CATEGORIES) },
    output: countedSkill,
  }),
};
