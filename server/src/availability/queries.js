import { busyJson, scheduleJson } from "./schedule.js";

export const findSchedule = ({ db, me, now }, hostId) => db.row`
  select ${scheduleJson(now)} as schedule, ${busyJson(me, now)} as viewer_busy
  from visible_profiles(${me}, ${now}) p where p.id = ${hostId}`;

export const listRules = ({ db, me }) => db.rows`
  select id, weekday, start_time, end_time, slot_minutes from availability_rules
  where host_id = ${me} order by weekday, start_time`;

export const insertRules = ({ db, me }, rules) => db.run`
  insert into availability_rules (host_id, weekday, start_time, end_time, slot_minutes)
  select ${me}, weekday, start_time, end_time, slot_minutes
  from json_populate_recordset(null::availability_rules, ${JSON.stringify(rules)})`;

export const deleteRules = ({ db, me }, ids) => db.rows`
  delete from availability_rules where host_id = ${me} and id = any (${ids})
  returning weekday, start_time, end_time`;

export const listExceptions = ({ db, me }, { from, to }) => db.rows`
  select id, date, kind, start_time, end_time from availability_exceptions
  where host_id = ${me} and date between ${from} and ${to} order by date, start_time`;

export const insertExtra = ({ db, me }, { date, start_time, end_time }) => db.run`
  insert into availability_exceptions (host_id, date, kind, start_time, end_time)
  values (${me}, ${date}, 'extra', ${start_time}, ${end_time}) on conflict do nothing`;

export const deleteExtra = ({ db, me }, id) => db.row`
  delete from availability_exceptions where host_id = ${me} and id = ${id} and kind = 'extra'
  returning date, start_time, end_time`;

export const insertBlockedDates = ({ db, me }, { from, to }) => db.run`
  insert into availability_exceptions (host_id, date, kind)
  select ${me}, day, 'blocked' from generate_series(${from}::date, ${to}::date, '1 day') day
  on conflict do nothing`;

export const deleteBlockedDates = ({ db, me }, { from, to }) => db.run`
  delete from availability_exceptions
  where host_id = ${me} and kind = 'blocked' and date between ${from} and ${to}`;

/** The caller's uncancelled meetings and pending requests that start between two instants. */
export const listBookings = ({ db, me, now }, from, to) => db.rows`
  select b.id, b.kind, b.start_at, b.end_at, seen.person as partner, s.summary as skill
  from (
    select m.id, 'meeting' as kind, mine.start_at, mine.end_at, mine.partner_id, m.skill_id
    from participants mine join meetings m on m.id = mine.meeting_id
    where mine.profile_id = ${me} and not mine.is_cancelled
    union all
    select id, 'request', start_at, end_at,
      case when host_id = ${me} then requester_id else host_id end, skill_id
    from meet_requests
    where (host_id = ${me} or requester_id = ${me}) and status = 'pending' and start_at > ${now}
  ) b
    left join skills s on s.id = b.skill_id,
    person_seen_by(${me}, b.partner_id, ${now}) seen
  where b.start_at between ${from} and ${to}
  order by b.start_at, b.id`;
