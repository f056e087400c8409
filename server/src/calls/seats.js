import { callClosesAt, joinOpensAt, MINUTE, Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { peopleOf } from "../meetings/news.js";
import { lockMeeting } from "../meetings/queries.js";
import { announceChange, notify } from "../notifications/notify.js";
import { requireVisible } from "../profiles/view.js";
import { listSeats, markBothJoined, takeSeat, touchSeat } from "./queries.js";
import { enterRoom, exitRoom } from "./rooms.js";

const wasJustHere = (seat, now) => seat.seen_at !== null && now - seat.seen_at < 2 * MINUTE;

/** The room opens 10 minutes early. Past the end, only a call in progress may reconnect. */
function requireOpenRoom({ now }, meeting, seats) {
  const isOff = meeting.status === "cancelled" || seats.some((seat) => seat.is_cut_short);
  if (isOff || now >= callClosesAt(meeting)) throw new Refusal("call_over");
  if (now < joinOpensAt(meeting)) throw new Refusal("call_not_open");
  const isInProgress = seats.some(
    (seat) => seat.both_joined && (seat.socket_id !== null || wasJustHere(seat, now)),
  );
  if (now >= meeting.end_at && !isInProgress) throw new Refusal("call_over");
}

async function recordJoin(tx, { meeting_id, seat, resume }, socketId) {
  const meeting = await lockMeeting(tx, meeting_id);
  if (!meeting) throw new Refusal("not_found");
  const seats = await listSeats(tx, meeting_id);
  requireOpenRoom(tx, meeting, seats);
  await requireVisible(tx, meeting.partner_id);

  const mine = seats.find(({ profile_id }) => profile_id === tx.me);
  const theirs = seats.find((other) => other !== mine);
  // A device that only reconnects must not take the seat back from one that joined meanwhile.
  if (resume && mine.seat !== seat) throw new Refusal(mine.seat ? "seat_taken" : "call_over");

  await takeSeat(tx, { meeting_id, seat, socketId });
  if (theirs.joined_at) await markBothJoined(tx, meeting_id, { together: theirs.is_in_room });
  if (!resume && !theirs.is_in_room && !wasJustHere(mine, tx.now)) {
    await notify(tx, [{ kind: "partner_waiting", to: theirs.profile_id, from: tx.me, meeting_id }]);
  }
  announceChange(tx, peopleOf(meeting), meeting_id);
  return meeting;
}

export async function joinCall(ctx, input, socket) {
  await leaveCall(ctx, socket, { forGood: false });
  const meeting = await transaction(ctx, (tx) => recordJoin(tx, input, socket.id));
  socket.data.call = { ...meeting, seat: input.seat };
  enterRoom(ctx, socket, socket.data.call);
  // Asked once the socket is in the room: a partner who joins later is then announced there.
  const { partner_seat } = await stayInCall(ctx, socket);
  return { partner_seat, ice: ctx.ice(input.seat, callClosesAt(meeting) - ctx.now) };
}

/** The call that this socket has a seat in, while its room is open. */
export function requireCall({ now }, socket) {
  const { call } = socket.data;
  if (!call || !socket.rooms.has(call.room_name)) throw new Refusal("not_in_call");
  if (now >= callClosesAt(call)) throw new Refusal("call_over");
  return call;
}

export async function stayInCall(ctx, socket) {
  const call = requireCall(ctx, socket);
  const seat = await touchSeat(ctx, call.id, socket.id, { stays: true, wasHeard: true });
  if (seat) return seat;
  exitRoom(ctx, socket, call);
  throw new Refusal("not_in_call");
}

/** `forGood` is hanging up. A lost socket is not: the media may well still be flowing. */
export async function leaveCall(ctx, socket, { forGood }) {
  const { call } = socket.data;
  if (!call) return;
  socket.data.call = null;
  exitRoom(ctx, socket, call);
  const hadSeat = await touchSeat(ctx, call.id, socket.id, { stays: false, wasHeard: forGood });
  if (!hadSeat) return;
  ctx.realtime.io.to(call.room_name).emit("call:left", { seat: call.seat, for_good: forGood });
  ctx.realtime.emit(peopleOf(call), "meeting:update", { meeting_id: call.id });
}
