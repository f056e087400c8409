import { DAY, LIMITS } from "@twonoons/common";
import { barAddress } from "../auth/queries.js";
import { transaction } from "../db/transaction.js";
import { withdrawBookings } from "../meetings/end.js";
import { changeOwnProfile } from "../profiles/edit.js";
import { deleteOwnAccount, listDeletedBefore, markDeleted, purgeProfile } from "./queries.js";

// A day short of the promise, so that a late sweep still keeps it.
const PURGE_AFTER = (LIMITS.purgeDays - 1) * DAY;

/** With the account go its sessions, identities and push tokens. The address is free at once. */
export const deleteAccount = (ctx) =>
  changeOwnProfile(ctx, async (tx, profile) => {
    const account = await deleteOwnAccount(tx);
    if (!account) return;
    if (profile.is_suspended) await barAddress(tx, account.email);
    await markDeleted(tx);
    await withdrawBookings(tx, tx.me);
  });

export async function purgeDeleted(ctx, count) {
  const due = await listDeletedBefore(ctx, new Date(ctx.now - PURGE_AFTER), count);
  for (const { id } of due) await transaction(ctx, (tx) => purgeProfile(tx, id));
  return due.length;
}
