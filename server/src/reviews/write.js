import { Refusal, reviewObstacle } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { announceChange, notify } from "../notifications/notify.js";
import { lockProfiles } from "../profiles/queries.js";
import { findReviewable, insertReview, lockReceived, refreshRating, saveReply } from "./queries.js";

/** Open to both people of a completed meeting, even if one has since blocked the other. */
export async function writeReview(ctx, review) {
  const meeting = await findReviewable(ctx, review.id);
  const obstacle = meeting ? reviewObstacle(meeting, ctx.now) : "review_not_yours";
  if (obstacle) throw new Refusal(obstacle);

  const subject = meeting.partner_id;
  return transaction(ctx, async (tx) => {
    await lockProfiles(tx, [subject]);
    const written = await insertReview(tx, meeting, review);
    await refreshRating(tx, subject);
    const data = { count: review.stars };
    await notify(tx, [{ kind: "review_received", to: subject, from: tx.me, data }]);
    announceChange(tx, [tx.me, subject], review.id);
    return written;
  });
}

export const replyToReview = (ctx, { id, text }) =>
  transaction(ctx, async (tx) => {
    const review = await lockReceived(tx, id);
    if (!review) throw new Refusal("not_found");
    if (review.reply !== null) throw new Refusal("already_replied");
    await saveReply(tx, id, text);
    await notify(tx, [{ kind: "review_replied", to: review.author_id, from: tx.me }]);
  });
