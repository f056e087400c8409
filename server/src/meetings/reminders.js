import { remindersOf } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { notify } from "../notifications/notify.js";
import { newsForBoth } from "./news.js";
import { advanceReminders, lockDueReminders } from "./queries.js";

/** A late run sends only the latest reminder that is due, and none once the meeting has begun. */
export const sendReminders = (ctx, count) =>
  transaction(ctx, async (tx) => {
    const due = await lockDueReminders(tx, count);
    await advanceReminders(tx, due);
    const news = due
      .filter(({ start_at }) => start_at > tx.now)
      .flatMap((meeting) => {
        const { kind } = remindersOf(meeting).findLast(({ at }) => at <= tx.now);
        return newsForBoth(kind, meeting);
      });
    await notify(tx, news);
    return due.length;
  });
