import { Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { announceChange, notify } from "../notifications/notify.js";
import { closeRequest, expireDue, lockRequest } from "./queries.js";

export const peopleIn = (requests) => requests.flatMap((r) => [r.host_id, r.requester_id]);

/** What requesters are told of requests that were declined or have expired: once a sheet. */
export function newsOfClosed(requests, reason) {
  const refused = requests.filter(({ status }) => status !== "cancelled");
  const bySheet = new Map(refused.map((r) => [`${r.requester_id} ${r.client_id}`, r]));
  return [...bySheet.values()].map(({ status, requester_id, host_id, start_at }) => ({
    kind: `request_${status}`,
    to: requester_id,
    from: host_id,
    data: { start_at, reason },
  }));
}

const closing =
  (status, byColumn) =>
  (ctx, { id, reason }) =>
    transaction(ctx, async (tx) => {
      const request = await lockRequest(tx, id);
      if (request?.[byColumn] !== ctx.me) throw new Refusal("not_found");
      if (request.status === status) return;
      if (request.status === "expired") throw new Refusal("request_expired");
      if (request.status !== "pending") throw new Refusal("request_closed");
      const closed = await closeRequest(tx, id, status, reason);
      await notify(tx, newsOfClosed(closed, reason));
      announceChange(tx, peopleIn(closed));
    });

export const declineRequest = closing("declined", "host_id");
export const cancelRequest = closing("cancelled", "requester_id");

export const expireRequests = (ctx, count) =>
  transaction(ctx, async (tx) => {
    const expired = await expireDue(tx, count);
    await notify(tx, newsOfClosed(expired));
    announceChange(tx, peopleIn(expired));
    return expired.length;
  });
