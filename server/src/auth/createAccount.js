import { Refusal } from "@twonoons/common";
import { findBarred, insertAccount } from "./queries.js";

/** For an address whose owner has just proved that it is theirs. */
export async function createAccount(ctx, account) {
  if (await findBarred(ctx, account.email)) {
    throw new Refusal("account_suspended", { contact: ctx.settings.CONTACT_EMAIL });
  }
  return insertAccount(ctx, account);
}
