import { contextOf } from "@twonoons/server/context.js";
import { addCommunity } from "./community.js";
import { PEOPLE } from "./people.js";
import { renewBookings } from "./renew.js";

export const TEST_LOGINS = PEOPLE.slice(0, 2).map(({ email }) => email);
export const TEST_PASSWORD = "two-noons-dev";

/** Fills an empty database, and says whether this database has the test logins. */
export async function prepareSamples(services) {
  // What the samples do is old news: nobody is alerted, and no mail goes out.
  const markAsSent = () => services.db.run`
    update notifications set is_sent = true where not is_sent and created_at <= ${ctx.now}`;
  const ctx = { ...contextOf(services), dispatcher: { wake: markAsSent } };
  if (!(await ctx.db.row`select from profiles limit 1`)) await addCommunity(ctx, TEST_PASSWORD);

  const accounts = await ctx.db.rows`
    select split_part(email, '@', 1) as login, id from accounts join profiles using (id)
    where email = any (${PEOPLE.map(({ email }) => email)}) and is_member`;
  const ids = Object.fromEntries(accounts.map(({ login, id }) => [login, id]));
  if (!ids.mia || !ids.lucia) return false;
  await renewBookings(ctx, ids);
  await markAsSent();
  return true;
}
