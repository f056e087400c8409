import { deleteExpiredCredentials } from "../auth/queries.js";
import { dropRetiredListings, renewListings } from "../discovery/upkeep.js";
import { closeEndedMeetings } from "../meetings/end.js";
import { sendReminders } from "../meetings/reminders.js";
import { dropOldNotifications } from "../notifications/queries.js";
import { deleteUnsentImages } from "../photos/queries.js";
import { purgeDeleted } from "../privacy/deletion.js";
import { expireRequests } from "../requests/close.js";
import { releaseAbandonedJobs } from "./queue.js";

const BATCH = 200;

// The urgent ones first. A chore that works in batches returns how many rows it handled.
const CHORES = [
  sendReminders,
  expireRequests,
  closeEndedMeetings,
  releaseAbandonedJobs,
  purgeDeleted,
  renewListings,
  dropRetiredListings,
  dropOldNotifications,
  deleteUnsentImages,
  deleteExpiredCredentials,
];

/** Does all that has fallen due. Running it twice, even at once, does nothing twice. */
export async function sweep(ctx) {
  for (const chore of CHORES) {
    try {
      while ((await chore(ctx, BATCH)) === BATCH);
    } catch (err) {
      ctx.log.error({ err, chore: chore.name }, "a chore waits for the next sweep");
    }
  }
}
