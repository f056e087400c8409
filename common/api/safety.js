import * as z from "zod";
import { REPORT_REASONS } from "../choices.js";
import { field } from "../fields.js";
import { LIMITS } from "../limits.js";
import { endpoint } from "./endpoint.js";
import { id, listOf } from "./shapes.js";

const someone = { input: { id: field.id } };

export const safety = {
  blocks: endpoint("GET /blocks", "The people one has blocked", {
    output: listOf(z.object({ id, display_name: z.string() })),
  }),
  block: endpoint("PUT /blocks/:id", "Block a person", someone),
  unblock: endpoint("DELETE /blocks/:id", "Unblock a person", someone),
  report: endpoint("POST /reports", "Report a profile, message, review or meeting", {
    input: {
      about: z.enum(["profile", "message", "review", "meeting"]),
      id: field.id,
      reason: z.enum(REPORT_REASONS),
      details: field.text(LIMITS.reportDetails).default(""),
    },
  }),
};
