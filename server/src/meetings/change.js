import { isOpen, Refusal } from "@twonoons/common";
import { findSchedule } from "../availability/queries.js";
import { readSchedule } from "../availability/schedule.js";
import { closeRoom } from "../calls/rooms.js";
import { transaction } from "../db/transaction.js";
import { announceChange, notify } from "../notifications/notify.js";
import { lockProfiles } from "../profiles/queries.js";
import { requireVisible } from "../profiles/view.js";
import { cancelMeetings } from "./end.js";
import { makeRoom, requireRoom } from "./makeRoom.js";
import { newsForBoth, peopleOf } from "./news.js";
import { requireProposable } from "./proposable.js";
import { lockMeeting, moveMeeting, peopleOfMeeting, saveSuggestion } from "./queries.js";
import { hasOpenSuggestion, showMeeting } from "./view.js";

/** Runs `change(tx, meeting, host)` on a meeting that has yet to start, and shows the result. */
async function changeMeeting(ctx, id, change) {
  await transaction(ctx, async (tx) => {
    const people = await lockProfiles(tx, peopleOfMeeting(tx, id));
    const meeting = await lockMeeting(tx, id);
    if (!meeting) throw new Refusal("not_found");
    if (!isOpen(meeting) || tx.now >= meeting.end_at) throw new Refusal("meeting_closed");
    if (tx.now >= meeting.start_at) throw new Refusal("meeting_started");
    const host = people.find((person) => person.id === meeting.host_id);
    await change(tx, meeting, host);
  });
  return showMeeting(ctx, { id });
}

const spanFrom = (meeting, start_at) => ({
  start_at,
  end_at: new Date(start_at.getTime() + (meeting.end_at - meeting.start_at)),
});

async function tellPartner(tx, meeting, kind, start_at) {
  const { id, partner_id } = meeting;
  await notify(tx, [{ kind, to: partner_id, from: tx.me, meeting_id: id, data: { start_at } }]);
}

export const cancelMeeting = (ctx, { id, reason }) =>
  changeMeeting(ctx, id, (tx, meeting) => cancelMeetings(tx, [meeting], { by: tx.me, reason }));

export const suggestTime = (ctx, { id, start_at }) =>
  changeMeeting(ctx, id, async (tx, meeting, host) => {
    if (+start_at === +meeting.start_at) throw new Refusal("same_time");
    await requireVisible(tx, meeting.partner_id);
    const span = spanFrom(meeting, start_at);
    requireProposable(span, readSchedule((await findSchedule(tx, host.id)).schedule, tx.now));
    await requireRoom(tx, host, meeting.guest_id, span, id);
    await saveSuggestion(tx, id, { by: tx.me, start_at });
    await tellPartner(tx, meeting, "time_suggested", start_at);
    announceChange(tx, peopleOf(meeting), id);
  });

/** Takes the time that the person saw, so a suggestion changed meanwhile is not accepted unseen. */
export const acceptTime = (ctx, { id, start_at }) =>
  changeMeeting(ctx, id, async (tx, meeting, host) => {
    if (+start_at === +meeting.start_at) return;
    const isOffered =
      hasOpenSuggestion(meeting, tx.now) &&
      meeting.suggested_by !== tx.me &&
      +meeting.suggested_start_at === +start_at;
    if (!isOffered) throw new Refusal("suggestion_closed");

    const moved = { ...meeting, ...spanFrom(meeting, start_at) };
    await requireRoom(tx, host, meeting.guest_id, moved, id);
    await moveMeeting(tx, moved);
    await makeRoom(tx, moved, newsForBoth("meeting_moved", moved, { by: tx.me }));
    closeRoom(tx, meeting);
  });

export const dropSuggestion = (ctx, { id }) =>
  changeMeeting(ctx, id, async (tx, meeting) => {
    await saveSuggestion(tx, id, {});
    if (hasOpenSuggestion(meeting, tx.now) && meeting.suggested_by !== tx.me) {
      await tellPartner(tx, meeting, "time_declined", meeting.start_at);
    }
    announceChange(tx, peopleOf(meeting), id);
  });
