import * as z from "zod";
import { LEVELS, MINIMUM_RATINGS, SKILL_KINDS } from "../choices.js";
import { field } from "../fields.js";
import { LIMITS } from "../limits.js";
import { endpoint } from "./endpoint.js";
import { country, language, profileHead } from "./profiles.js";
import { instant, pageOf } from "./shapes.js";

const cards = pageOf(profileHead.extend({ next_free_at: instant.nullable() }).meta({ id: "Card" }));

const filters = {
  skill_id: field.id.optional(),
  kind: z.enum(SKILL_KINDS).optional(),
  level: z.enum(LEVELS).optional().meta({ description: "This level or above" }),
  country: country.optional(),
  language: language.optional(),
  min_rating: z.enum(MINIMUM_RATINGS).optional(),
  can_swap: z.stringbool().optional(),
  takes_bookings: z.stringbool().optional(),
  include_adults: z.stringbool().optional(),
  cursor: field.cursor,
};

const someone = { input: { id: field.id } };

export const discovery = {
  feed: endpoint("GET /feed", "People with a photo, best match first", {
    input: filters,
    output: cards,
  }),
  search: endpoint("GET /search", "People by name or skill", {
    input: { q: field.line(LIMITS.searchText).default(""), ...filters },
    output: cards,
  }),
  favorites: endpoint("GET /favorites", "One's favorites, newest first", {
    input: { cursor: field.cursor },
    output: cards,
  }),
  addFavorite: endpoint("PUT /favorites/:id", "Add a favorite", someone),
  removeFavorite: endpoint("DELETE /favorites/:id", "Remove a favorite", someone),
};
