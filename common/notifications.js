import { nameOf } from "./names.js";

const GROUP_OF_KIND = {
  request_received: "requests",
  request_accepted: "meetings",
  request_declined: "requests",
  request_expired: "requests",
  time_suggested: "meetings",
  time_declined: "meetings",
  meeting_moved: "meetings",
  meeting_cancelled: "meetings",
  reminder_day: "reminders",
  reminder_soon: "reminders",
  partner_waiting: "reminders",
  message: "messages",
  review_invited: "reviews",
  review_received: "reviews",
  review_replied: "reviews",
};

export const NOTIFICATION_KINDS = Object.keys(GROUP_OF_KIND);

/** The groups that each channel carries. A person may switch off any `<channel>:<group>`. */
export const CHANNEL_GROUPS = {
  app: ["requests", "meetings", "reminders", "messages", "reviews"],
  mail: ["requests", "meetings", "reminders"],
};

export function isWanted(kind, channel, muted) {
  const group = GROUP_OF_KIND[kind];
  if (channel === "mail" && kind === "partner_waiting") return false;
  return CHANNEL_GROUPS[channel].includes(group) && !muted.includes(`${channel}:${group}`);
}

/** The path of the screen that a notification opens. */
export function linkOf({ kind, actor, meeting_id }) {
  if (kind === "message") return actor.id ? `/messages/${actor.id}` : "/messages";
  if (kind === "review_received") return "/profile/reviews";
  if (kind === "review_replied") return "/profile/reviews?side=written";
  if (kind === "partner_waiting" || kind === "reminder_soon") return `/call/${meeting_id}`;
  return meeting_id ? `/meeting/${meeting_id}` : "/meets?segment=requests";
}

/** A notification's title and body, alike in the app, in mail and for the push webhook. */
export function describeNotification(t, { kind, actor, data }, formatInstant) {
  const values = {
    name: nameOf(t, actor),
    when: data.start_at && formatInstant(data.start_at),
    count: data.count,
    preview: data.preview ?? t("news.photo"),
  };
  return { title: t(`news.${kind}.title`, values), body: t(`news.${kind}.body`, values) };
}
