import { Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { makeRoom, requireRoom } from "../meetings/makeRoom.js";
import { newsForBoth } from "../meetings/news.js";
import { insertMeeting } from "../meetings/queries.js";
import { showMeeting } from "../meetings/view.js";
import { lockProfiles } from "../profiles/queries.js";
import { cancelAlternatives, lockRequest, peopleOfRequest } from "./queries.js";

const CODE_OF_STATUS = {
  declined: "slot_taken",
  cancelled: "request_closed",
  expired: "request_expired",
};

/** Returns the meeting's id. */
async function book(tx, requestId) {
  const people = await lockProfiles(tx, peopleOfRequest(tx, requestId));
  if (people.length === 0) throw new Refusal("not_found");
  const request = await lockRequest(tx, requestId);
  if (request.status === "accepted") return request.meeting_id;

  const host = people.find(({ id }) => id === request.host_id);
  // A request that lost its time to another meeting says so, however it was closed.
  if (request.status !== "expired") await requireRoom(tx, host, request.requester_id, request);
  if (request.status !== "pending") throw new Refusal(CODE_OF_STATUS[request.status]);
  if (!request.is_visible) throw new Refusal("not_available");

  const meeting = await insertMeeting(tx, request);
  if (request.any_one) await cancelAlternatives(tx, request);
  await makeRoom(tx, meeting, newsForBoth("request_accepted", meeting, { by: tx.me }));
  return meeting.id;
}

export async function acceptRequest(ctx, { id }) {
  return showMeeting(ctx, { id: await transaction(ctx, (tx) => book(tx, id)) });
}
