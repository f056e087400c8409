import { Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { announceChange, notify } from "../notifications/notify.js";
import { lockProfiles } from "../profiles/queries.js";
import { checkPending, checkTimes, checkTopics } from "./checks.js";
import { findRequestSetting, insertRequests, listSheet } from "./queries.js";

/** One sheet's requests are all made or all refused. */
export function sendRequests(ctx, sheet) {
  if (sheet.host_id === ctx.me) throw new Refusal("not_yourself");
  const people = [ctx.me, sheet.host_id];

  return transaction(ctx, async (tx) => {
    await lockProfiles(tx, people);
    const setting = await findRequestSetting(tx, sheet);
    if (!setting) throw new Refusal("not_available");
    if (setting.was_sent) return { items: await listSheet(tx, sheet.client_id) };

    const host_teaches = checkTopics(sheet, setting);
    checkPending(sheet, setting);
    checkTimes(tx, sheet, setting);

    const items = await insertRequests(tx, { ...sheet, host_teaches });
    const data = { start_at: items[0].start_at, count: items.length };
    await notify(tx, [{ kind: "request_received", to: sheet.host_id, from: ctx.me, data }]);
    announceChange(tx, people);
    return { items };
  });
}
