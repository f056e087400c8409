import { HOUR, LIMITS, remindersOf } from "@twonoons/common";
import sql from "sql-template-tag";

const meetingColumns = sql`m.id, m.host_id, m.guest_id, m.start_at, m.end_at, m.room_name`;

function getNextReminderTime(meeting, now) {
  const next = remindersOf(meeting).find(({ at }) => at > now);
  return next ? new Date(next.at) : null;
}

// Nobody's attendance suffers from a meeting that was settled at short notice.
const isFairNotice = (span, now) => span.start_at - now >= LIMITS.noticeHours * HOUR;

export const insertMeeting = ({ db, now }, request) => db.row`
  with accepted as (
    update meet_requests set status = 'accepted', closed_at = ${now}
    where id = ${request.id} returning *
  ),
  m as (
    insert into meetings (
      request_id, host_id, guest_id, skill_id, host_teaches, swap_skill_id, start_at, end_at,
      remind_at, created_at
    )
    select id, host_id, requester_id, skill_id, host_teaches, swap_skill_id, start_at, end_at,
      ${getNextReminderTime(request, now)}, ${now}
    from accepted returning *
  ),
  seated as (
    insert into participants (meeting_id, profile_id, partner_id, start_at, end_at, counts_for_attendance)
    select id, person, partner, start_at, end_at, ${isFairNotice(request, now)}
    from m, lateral (values (host_id, guest_id), (guest_id, host_id)) pair (person, partner)
  )
  select ${meetingColumns} from m`;

/** These people's uncancelled meetings from about a day before an instant to a day after it. */
export const listMeetingsAround = ({ db }, people, instant) => db.rows`
  select meeting_id, profile_id, start_at, end_at from participants
  where profile_id = any (${people}) and not is_cancelled
    and start_at between ${instant}::timestamptz - interval '26 hours'
      and ${instant}::timestamptz + interval '26 hours'`;

/** The ids of the two people in one of the caller's meetings, for `lockProfiles`. */
export const peopleOfMeeting = ({ me }, id) => sql`(
  select array[profile_id, partner_id] from participants
  where meeting_id = ${id} and profile_id = ${me}
)::uuid[]`;

export const lockMeeting = ({ db, me }, id) => db.row`
  select ${meetingColumns}, m.status, m.suggested_by, m.suggested_start_at,
    case when m.host_id = ${me} then m.guest_id else m.host_id end as partner_id
  from meetings m where m.id = ${id} and ${me} in (m.host_id, m.guest_id)
  for no key update`;

/** A person's meetings that have not ended: all of them, or those with one partner. */
export const lockMeetingsOf = ({ db, now }, person, partner) => db.rows`
  select ${meetingColumns} from meetings m
  where m.status in ('scheduled', 'live') and m.id = any (array(
    select meeting_id from participants
    where profile_id = ${person} and partner_id = coalesce(${partner}, partner_id)
      and is_open and end_at > ${now}
  ))
  order by m.id for no key update`;

export const markCancelled = ({ db, now }, ids, { by, reason = "" }) => db.run`
  with m as (
    update meetings
    set status = 'cancelled', cancelled_by = ${by}, reason = ${reason}, sequence = sequence + 1,
      remind_at = null, suggested_by = null, suggested_start_at = null
    where id = any (${ids}) returning request_id
  ),
  freed as (
    update participants set is_open = false, is_cancelled = true, socket_id = null
    where meeting_id = any (${ids})
  )
  update meet_requests set status = 'cancelled', closed_at = ${now}
  where id = any (array(select request_id from m))`;

export const lockEnded = ({ db, now }, count) => db.rows`
  select id from meetings where status in ('scheduled', 'live') and end_at <= ${now}
  limit ${count} for no key update skip locked`;

/** Stores the outcome. A meeting that was cut short counts toward nobody's attendance. */
export const markClosed = ({ db }, ids, { cutShort = false } = {}) => db.rows`
  with closed as (
    update participants
    set is_open = false, is_cut_short = ${cutShort},
      counts_for_attendance = counts_for_attendance and not ${cutShort}
    where meeting_id = any (${ids}) returning meeting_id, profile_id, both_joined
  )
  update meetings m
  set status = meeting_status_at(m.status, m.end_at, closed.both_joined, 'infinity'),
    remind_at = null
  from closed
  where m.id = any (${ids}) and closed.meeting_id = m.id and closed.profile_id = m.host_id
  returning ${meetingColumns}, m.status`;

export const lockDueReminders = ({ db, now }, count) => db.rows`
  select ${meetingColumns} from meetings m where m.remind_at <= ${now}
  limit ${count} for no key update skip locked`;

export const advanceReminders = ({ db, now }, meetings) => db.run`
  update meetings m set remind_at = due.at
  from unnest(
    ${meetings.map(({ id }) => id)}::uuid[],
    ${meetings.map((meeting) => getNextReminderTime(meeting, now))}::timestamptz[]
  ) due (id, at)
  where m.id = due.id`;

export const saveSuggestion = ({ db }, id, { by = null, start_at = null }) => db.run`
  update meetings set suggested_by = ${by}, suggested_start_at = ${start_at} where id = ${id}`;

/** An early join at the old time says nothing about the new one, so joins start afresh. */
export const moveMeeting = ({ db, now }, moved) => db.run`
  with m as (
    update meetings
    set start_at = ${moved.start_at}, end_at = ${moved.end_at}, status = 'scheduled',
      sequence = sequence + 1, remind_at = ${getNextReminderTime(moved, now)},
      suggested_by = null, suggested_start_at = null
    where id = ${moved.id} returning request_id, start_at, end_at
  ),
  request as (
    update meet_requests r set start_at = m.start_at, end_at = m.end_at
    from m where r.id = m.request_id
  )
  update participants
  set start_at = m.start_at, end_at = m.end_at, counts_for_attendance = ${isFairNotice(moved, now)},
    joined_at = null, both_joined = false, attended = false, seat = null, socket_id = null,
    seen_at = null
  from m where meeting_id = ${moved.id}`;
