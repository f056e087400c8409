// The two jobs that carry a notification beyond the open app. Both are retried when they throw.
import { describeNotification, isOpen, linkOf, msOf, SECOND } from "@twonoons/common";
import { calendarFile } from "../meetings/calendarFile.js";
import { findMeeting } from "../meetings/viewQueries.js";
import { textsIn } from "../texts.js";
import { findWithRecipient } from "./queries.js";

const KINDS_WITH_INVITATION = ["request_accepted", "meeting_moved", "meeting_cancelled"];

function describe(news) {
  const { app_language, time_zone } = news;
  const style = { dateStyle: "full", timeStyle: "short", timeZone: time_zone };
  const format = (instant) =>
    `${new Date(instant).toLocaleString(app_language, style)} (${time_zone.replaceAll("_", " ")})`;
  return describeNotification(textsIn(app_language), news, format);
}

export async function mailNews(ctx, { id }) {
  const news = await findWithRecipient(ctx, id);
  if (!news) return;
  const { kind, data, email, app_language: language } = news;
  const meeting = await findMeeting({ ...ctx, me: news.profile_id }, news.meeting_id);

  // A mail that had to wait must not remind of a time that no longer holds.
  const stillHolds = () => isOpen(meeting) && msOf(data.start_at) === msOf(meeting.start_at);
  if (kind.startsWith("reminder") && !stillHolds()) return;

  const t = textsIn(language);
  const { title, body } = describe(news);
  await ctx.mailer.send({
    to: email,
    language,
    subject: title,
    paragraphs: data.reason ? [body, t("mail.reason", { reason: data.reason })] : [body],
    action: { label: t("mail.open"), url: ctx.settings.WEB_URL + linkOf(news) },
    footer: t("mail.switches"),
    invitation: KINDS_WITH_INVITATION.includes(kind)
      ? calendarFile(ctx, meeting, { language, reader: email })
      : undefined,
  });
}

export async function postPush(ctx, { id }) {
  const news = await findWithRecipient(ctx, id);
  if (!news || news.tokens.length === 0) return;
  const { kind, tokens } = news;
  const response = await fetch(ctx.settings.PUSH_WEBHOOK_URL, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ id, kind, tokens, link: linkOf(news), ...describe(news) }),
    signal: AbortSignal.timeout(10 * SECOND),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The push webhook answered ${response.status}`);
}
