import { Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { withdrawBookings } from "../meetings/end.js";
import { lockProfiles } from "../profiles/queries.js";
import { findKnown, insertBlock } from "./queries.js";

export const block = (ctx, { id }) =>
  transaction(ctx, async (tx) => {
    if (id === tx.me) throw new Refusal("not_yourself");
    await lockProfiles(tx, [tx.me, id]);
    if (!(await findKnown(tx, id))) throw new Refusal("not_available");
    await insertBlock(tx, id);
    await withdrawBookings(tx, tx.me, id);
  });
