import { transaction } from "../db/transaction.js";
import { withdrawBookings } from "../meetings/end.js";
import { lockProfiles } from "../profiles/queries.js";

/** The job that `moderation.suspend` queues. Someone restored before it ran keeps everything. */
export const cancelSuspendedBookings = (ctx, id) =>
  transaction(ctx, async (tx) => {
    const [person] = await lockProfiles(tx, [id]);
    if (person?.is_suspended) await withdrawBookings(tx, id);
  });
