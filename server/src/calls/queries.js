export const listSeats = ({ db, now }, meetingId) => db.rows`
  select profile_id, seat, socket_id, seen_at, joined_at, both_joined, is_cut_short,
    is_in_room(socket_id, seen_at, ${now})
  from participants where meeting_id = ${meetingId}`;

export const takeSeat = ({ db, me, now }, { meeting_id, seat, socketId }) => db.run`
  with started as (
    update meetings set status = 'live' where id = ${meeting_id} and status = 'scheduled'
  )
  update participants
  set seat = ${seat}, socket_id = ${socketId}, seen_at = ${now},
    joined_at = coalesce(joined_at, ${now}), attended = attended or ${now} >= start_at
  where meeting_id = ${meeting_id} and profile_id = ${me}`;

export const markBothJoined = ({ db }, meetingId, { together }) => db.run`
  update participants set both_joined = true, attended = attended or ${together}
  where meeting_id = ${meetingId}`;

/**
 * Notes that a socket is still in the room, or has left it. A socket that merely timed out
 * (`wasHeard` false) may have been gone for a while, so that proves no attendance.
 */
export const touchSeat = ({ db, me, now }, meetingId, socketId, { stays, wasHeard }) => db.row`
  update participants
  set seen_at = ${now}, socket_id = case when ${stays} then socket_id end,
    attended = attended or (${wasHeard} and ${now} >= start_at)
  where meeting_id = ${meetingId} and profile_id = ${me} and socket_id = ${socketId}
    and not is_cut_short
  returning (
    select seat from participants
    where meeting_id = ${meetingId} and profile_id <> ${me}
      and is_in_room(socket_id, seen_at, ${now})
  ) as partner_seat`;
