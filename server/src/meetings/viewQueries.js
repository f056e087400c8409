import sql from "sql-template-tag";
import { PAGE_SIZE } from "../http/paging.js";

/** Meetings as the caller sees them, for a selection of their own `participants` rows. */
const selectMeetings = ({ db, me, now }, selection, order = sql``) => db.rows`
  select m.id, m.start_at, m.end_at, m.room_name, m.host_teaches, m.reason, m.sequence,
    meeting_status_at(m.status, m.end_at, mine.both_joined, ${now}) as status,
    case when m.host_id = mine.profile_id then 'host' else 'guest' end as role,
    coalesce(m.cancelled_by = mine.profile_id, false) as cancelled_by_me,
    m.suggested_start_at, m.suggested_by = mine.profile_id as suggested_by_me,
    mine.partner_id, seen.person as partner,
    mine.joined_at is not null as i_joined,
    theirs.joined_at is not null as partner_joined,
    is_in_room(theirs.socket_id, theirs.seen_at, ${now}) as partner_in_room,
    (select summary from skills where id = m.skill_id) as skill,
    (select summary from skills where id = m.swap_skill_id) as swap_skill,
    coalesce((select note from meet_requests where id = m.request_id), '') as note,
    stars.given as stars_given, stars.received as stars_received
  from (select * from participants where profile_id = ${me} and ${selection}) mine
    join meetings m on m.id = mine.meeting_id
    left join participants theirs
      on theirs.meeting_id = mine.meeting_id and theirs.profile_id = mine.partner_id,
    person_seen_by(${me}, mine.partner_id, ${now}) seen,
    lateral (
      select min(stars) filter (where author_id = mine.profile_id) as given,
        min(stars) filter (where subject_id = mine.profile_id and not is_removed) as received
      from reviews where meeting_id = mine.meeting_id and mine.both_joined
    ) stars
  ${order}`;

export const findMeeting = async (ctx, id) =>
  (await selectMeetings(ctx, sql`meeting_id = ${id}`))[0];

export const listUpcoming = (ctx, [after = "-infinity", id = null]) =>
  selectMeetings(
    ctx,
    sql`is_open and end_at > ${ctx.now} and start_at > ${ctx.now}::timestamptz - interval '1 hour'
      and (start_at, meeting_id) > (${after}, ${id})
      order by start_at, meeting_id limit ${PAGE_SIZE + 1}`,
    sql`order by mine.start_at, mine.meeting_id`,
  );

export const listPast = (ctx, [before = "infinity", id = null]) =>
  selectMeetings(
    ctx,
    sql`(not is_open or end_at <= ${ctx.now}) and (start_at, meeting_id) < (${before}, ${id})
      order by start_at desc, meeting_id desc limit ${PAGE_SIZE + 1}`,
    sql`order by mine.start_at desc, mine.meeting_id desc`,
  );
