import * as z from "zod";
import { SLOT_LENGTHS } from "../choices.js";
import { field, isDistinct, problem } from "../fields.js";
import { LIMITS } from "../limits.js";
import { minutesOf } from "../meetings.js";
import { endpoint } from "./endpoint.js";
import { meeting, withReason } from "./meetings.js";
import { booking, id, listOf, pageOf, rating, span, trackRecord } from "./shapes.js";

const status = z.enum(["pending", "accepted", "declined", "cancelled", "expired"]);

const slots = z
  .array(
    z
      .object({ start_at: field.instant, end_at: field.instant })
      .refine((slot) => SLOT_LENGTHS.includes(minutesOf(slot)), problem("slot_length")),
  )
  .min(1)
  .max(LIMITS.pendingInTotal)
  .refine((list) => isDistinct(list.map((slot) => JSON.stringify(slot))), problem("repeated"));

export const requests = {
  sendRequests: endpoint("POST /requests", "Request one or more slots, all or nothing", {
    input: {
      client_id: field.id.meta({ description: "Sending the same id again creates nothing new" }),
      host_id: field.id,
      skill_id: field.id,
      swap_skill_id: field.id.nullable().default(null),
      slots,
      note: field.text(LIMITS.note).default(""),
      any_one: z.boolean().default(false),
      is_proposal: z.boolean().default(false),
    },
    output: listOf(span.extend({ id, status })),
  }),
  requests: endpoint("GET /requests", "Incoming, then outgoing, then recently refused requests", {
    input: { cursor: field.cursor },
    output: pageOf(
      booking.extend({
        section: z.enum(["incoming", "outgoing", "closed"]),
        status,
        is_proposal: z.boolean(),
        any_one: z.boolean(),
        reputation: z.object({ ...rating, ...trackRecord }).nullable(),
      }),
    ),
  }),
  acceptRequest: endpoint("POST /requests/:id/accept", "Accept a request", {
    input: { id: field.id },
    output: meeting,
  }),
  declineRequest: endpoint("POST /requests/:id/decline", "Decline a request", withReason),
  cancelRequest: endpoint("POST /requests/:id/cancel", "Take back a request", withReason),
};
