import { randomUUID } from "node:crypto";
import { Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { queueJobs } from "../jobs/queue.js";
import { findEvidence, findReport, insertReport } from "./queries.js";

/** Keeps a copy of what was reported, so that editing or deleting it later hides nothing. */
export async function fileReport(ctx, report) {
  const found = await findEvidence[report.about](ctx, report.id);
  if (!found?.target_id) throw new Refusal("not_found");
  if (found.target_id === ctx.me) throw new Refusal("not_yourself");

  const copies = found.images.map(() => `evidence/${randomUUID()}.jpg`);
  try {
    for (const [index, key] of found.images.entries()) await ctx.media.copy(key, copies[index]);
    await transaction(ctx, async (tx) => {
      const payload = await insertReport(tx, { ...report, ...found, copies });
      await queueJobs(tx, [{ task: "mail_report", payload }]);
    });
  } catch (error) {
    await Promise.all(copies.map(ctx.media.remove));
    throw error;
  }
}

export async function mailReport(ctx, { id }) {
  const report = await findReport(ctx, id);
  if (!report) return;
  await ctx.mailer.send({
    to: ctx.settings.MODERATOR_EMAIL,
    language: "en",
    subject: `Report ${id}: ${report.reason}, about a ${report.about}`,
    paragraphs: [
      `Reported: ${report.target_name}`,
      report.details || "The reporter gave no details.",
      `select * from moderation.open_reports where id = ${id};`,
      `select moderation.suspend('${report.target_id}');`,
      `select moderation.resolve_report(${id}, 'what you did');`,
    ],
  });
}
