import * as z from "zod";
import { field } from "../fields.js";
import { endpoint } from "./endpoint.js";
import { id, instant, listOf, pageOf, person, span } from "./shapes.js";

export const message = z
  .object({
    id,
    client_id: id,
    number: z.int().meta({ description: "Counts from 1 in each conversation, without gaps" }),
    sender_id: id,
    body: z.string().nullable(),
    image_key: z.string().nullable(),
    corrected_text: z.string().nullable(),
    created_at: instant,
    read_at: instant.nullable(),
  })
  .meta({ id: "Message" });

const position = z.coerce.number().pipe(z.int32().min(0)).optional();

export const messages = {
  conversations: endpoint("GET /conversations", "One's conversations, latest first", {
    input: { cursor: field.cursor },
    output: pageOf(
      z.object({
        partner_id: id,
        partner: person,
        last_message_at: instant,
        preview: z.string().nullable(),
        last_is_mine: z.boolean(),
        unread_count: z.int(),
      }),
    ),
  }),
  conversation: endpoint("GET /conversations/:partner_id", "The heading of a thread", {
    input: { partner_id: field.id },
    output: z.object({
      partner: person,
      images_allowed: z.boolean(),
      next_meeting: span.extend({ id }).nullable(),
    }),
  }),
  messages: endpoint("GET /conversations/:partner_id/messages", "Messages, oldest first", {
    input: { partner_id: field.id, before: position },
    output: listOf(message),
  }),
};
