import * as z from "zod";
import { REVIEW_ORDERS, REVIEW_TAGS } from "../choices.js";
import { field, problem } from "../fields.js";
import { LIMITS } from "../limits.js";
import { endpoint } from "./endpoint.js";
import { id, instant, pageOf, person, skill } from "./shapes.js";

const review = z
  .object({
    id,
    person: person.meta({ description: "The author; in one's own written reviews, the subject" }),
    skill: skill.nullable(),
    stars: z.int(),
    tags: z.array(z.string()),
    text: z.string().nullable(),
    reply: z.string().nullable(),
    created_at: instant,
  })
  .meta({ id: "Review" });

export const reviews = {
  writeReview: endpoint("POST /meetings/:id/review", "Review the partner of a completed meeting", {
    input: {
      id: field.id,
      stars: z.number().min(1).max(5).refine(Number.isInteger, problem("whole")),
      tags: field.set(z.enum(REVIEW_TAGS), 0, LIMITS.reviewTags).default([]),
      text: field.text(LIMITS.reviewText).nullish(),
    },
    output: z.object({ id }),
  }),
  reviews: endpoint("GET /profiles/:id/reviews", "The reviews that a person received", {
    input: {
      id: field.id,
      stars: z.coerce.number().int().min(1).max(5).optional(),
      skill_id: field.id.optional(),
      order: z.enum(REVIEW_ORDERS).default("newest"),
      cursor: field.cursor,
    },
    output: pageOf(review),
  }),
  writtenReviews: endpoint("GET /me/reviews", "The reviews that one wrote", {
    input: { cursor: field.cursor },
    output: pageOf(review),
  }),
  replyToReview: endpoint("POST /reviews/:id/reply", "Give one's single public reply", {
    input: { id: field.id, text: field.text(LIMITS.reviewText, 1) },
  }),
};
