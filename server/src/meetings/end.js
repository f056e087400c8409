import { closeRoom } from "../calls/rooms.js";
import { transaction } from "../db/transaction.js";
import { announceChange, notify } from "../notifications/notify.js";
import { peopleIn } from "../requests/close.js";
import { cancelRequestsOf } from "../requests/queries.js";
import { newsForBoth, peopleOf } from "./news.js";
import { lockEnded, lockMeetingsOf, markCancelled, markClosed } from "./queries.js";

const idsOf = (meetings) => meetings.map(({ id }) => id);

export async function cancelMeetings(tx, meetings, cause) {
  await markCancelled(tx, idsOf(meetings), cause);
  const news = meetings.flatMap((meeting) => newsForBoth("meeting_cancelled", meeting, cause));
  await notify(tx, news);
  for (const meeting of meetings) {
    closeRoom(tx, meeting);
    announceChange(tx, peopleOf(meeting), meeting.id);
  }
}

/**
 * After a block, suspension or deletion: cancels a person's requests and future meetings and ends
 * their call, with everyone or with one partner. The caller holds the person's lock.
 */
export async function withdrawBookings(tx, personId, partnerId = null) {
  announceChange(tx, peopleIn(await cancelRequestsOf(tx, personId, partnerId)));

  const meetings = await lockMeetingsOf(tx, personId, partnerId);
  const future = meetings.filter(({ start_at }) => start_at > tx.now);
  await cancelMeetings(tx, future, { by: personId });

  const running = meetings.filter((meeting) => !future.includes(meeting));
  await markClosed(tx, idsOf(running), { cutShort: true });
  for (const meeting of running) closeRoom(tx, meeting);
  announceChange(tx, running.flatMap(peopleOf));
}

export const closeEndedMeetings = (ctx, count) =>
  transaction(ctx, async (tx) => {
    const closed = await markClosed(tx, idsOf(await lockEnded(tx, count)));
    const completed = closed.filter(({ status }) => status === "completed");
    const invitations = completed.flatMap((meeting) => newsForBoth("review_invited", meeting));
    await notify(tx, invitations);
    announceChange(tx, closed.flatMap(peopleOf));
    return closed.length;
  });
