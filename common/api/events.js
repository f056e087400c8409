import * as z from "zod";
import { field, problem } from "../fields.js";
import { LIMITS } from "../limits.js";
import { message } from "./messages.js";
import { notification } from "./notifications.js";
import { id, instant } from "./shapes.js";

const counter = z.int32().min(0);

/** `attempt` counts the host's connections, so that a late signal from an old one is ignored. */
const signal = z.discriminatedUnion("type", [
  z.object({
    type: z.enum(["offer", "answer"]),
    attempt: counter,
    sdp: z.string().max(32_000),
  }),
  z.object({
    type: z.literal("candidate"),
    attempt: counter,
    candidate: z.object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(32).nullish(),
      sdpMLineIndex: counter.nullish(),
    }),
  }),
  z.object({ type: z.literal("repair"), attempt: counter }),
  z.object({
    type: z.literal("status"),
    microphone: z.boolean(),
    camera: z.boolean(),
    paused: z.boolean(),
  }),
]);

/** What the app may emit. Each is acknowledged with `{ data }` or `{ error }`. */
export const clientEvents = {
  "message:send": z
    .object({
      client_id: field.id,
      partner_id: field.id,
      body: field.text(LIMITS.message, 1).nullish(),
      image_key: field.line(100, 1).nullish(),
      corrects_id: field.id.nullish(),
    })
    .refine(({ body, image_key, corrects_id }) => body || (image_key && !corrects_id), {
      ...problem("required"),
      path: ["body"],
    }),
  "message:read": z.object({ partner_id: field.id, number: counter }),
  "message:typing": z.object({ partner_id: field.id }),
  "call:join": z.object({ meeting_id: field.id, seat: field.id, resume: z.boolean() }),
  "call:stay": z.object({}),
  "call:signal": z.object({ to: field.id, signal }),
  "call:leave": z.object({}),
};

/** What the server emits. */
export const serverEvents = {
  "message:new": z.object({ recipient_id: id, message }),
  "message:read": z.object({ sender_id: id, reader_id: id, number: z.int(), read_at: instant }),
  "message:typing": z.object({ partner_id: id }),
  "meeting:update": z.object({ meeting_id: id.optional() }),
  "notification:new": z.object({ notification, quiet: z.boolean() }),
  "call:joined": z.object({ seat: id }),
  "call:left": z.object({ seat: id, for_good: z.boolean() }),
  "call:signal": z.object({ from: id, to: id, signal }),
  "call:closed": z.object({ room_name: z.string() }),
  "call:replaced": z.object({ seat: id }),
};
