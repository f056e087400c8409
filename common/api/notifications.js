import * as z from "zod";
import { field } from "../fields.js";
import { NOTIFICATION_KINDS } from "../notifications.js";
import { endpoint } from "./endpoint.js";
import { id, instant, pageOf, person } from "./shapes.js";

export const notification = z
  .object({
    id,
    kind: z.enum(NOTIFICATION_KINDS),
    actor: person,
    meeting_id: id.nullable(),
    data: z.object({
      start_at: instant.optional(),
      count: z.int().optional(),
      reason: z.string().optional(),
      preview: z.string().nullish(),
    }),
    created_at: instant,
    read_at: instant.nullable(),
  })
  .meta({ id: "Notification" });

export const notifications = {
  badges: endpoint("GET /badges", "The counts on the tabs and the bell", {
    output: z.object({ requests: z.int(), messages: z.int(), notifications: z.int() }),
  }),
  notifications: endpoint("GET /notifications", "The bell's list, newest first", {
    input: { cursor: field.cursor },
    output: pageOf(notification),
  }),
  readNotifications: endpoint("POST /notifications/read", "Mark those up to an instant as read", {
    input: { until: field.instant },
  }),
  savePushToken: endpoint("PUT /push-token", "Store this device's push token", {
    input: { token: field.text(500, 1), platform: z.enum(["ios", "android", "web"]) },
  }),
  deletePushToken: endpoint("DELETE /push-token", "Forget this device's push token"),
};
