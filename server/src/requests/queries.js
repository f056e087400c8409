import { LIMITS } from "@twonoons/common";
import sql from "sql-template-tag";
import { busyJson, scheduleJson } from "../availability/schedule.js";
import { PAGE_SIZE } from "../http/paging.js";

/** All that decides whether the caller may send a sheet's requests to a host. */
export const findRequestSetting = ({ db, me, now }, { host_id, client_id }) => db.row`
  select p.skills as host_skills, ${scheduleJson(now)} as schedule,
    (select skills from profiles where id = ${me}) as own_skills,
    ${busyJson(me, now)} as own_busy,
    to_json(array(
      select json_build_object('host_id', host_id, 'start_at', start_at, 'end_at', end_at)
      from meet_requests where requester_id = ${me} and status = 'pending' and start_at > ${now}
    )) as own_pending,
    exists (
      select from meet_requests where requester_id = ${me} and client_id = ${client_id}
    ) as was_sent
  from visible_profiles(${me}, ${now}) p where p.id = ${host_id}`;

export const listSheet = ({ db, me, now }, clientId) => db.rows`
  select id, start_at, end_at, request_status_at(status, start_at, ${now}) as status
  from meet_requests where requester_id = ${me} and client_id = ${clientId} order by start_at`;

export const insertRequests = ({ db, me, now }, sheet) => db.rows`
  insert into meet_requests (
    client_id, requester_id, host_id, skill_id, host_teaches, swap_skill_id, note, is_proposal,
    any_one, created_at, start_at, end_at
  )
  select ${sheet.client_id}, ${me}, ${sheet.host_id}, ${sheet.skill_id}, ${sheet.host_teaches},
    ${sheet.swap_skill_id}, ${sheet.note}, ${sheet.is_proposal},
    ${sheet.any_one && sheet.slots.length > 1}, ${now}, start_at, end_at
  from json_to_recordset(${JSON.stringify(sheet.slots)}) as (start_at timestamptz, end_at timestamptz)
  order by start_at
  returning id, start_at, end_at, status`;

/** The ids of an incoming request's two people, for `lockProfiles`. */
export const peopleOfRequest = ({ me }, id) => sql`(
  select array[host_id, requester_id] from meet_requests where id = ${id} and host_id = ${me}
)::uuid[]`;

export const lockRequest = ({ db, me, now }, id) => db.row`
  select r.id, r.client_id, r.host_id, r.requester_id, r.start_at, r.end_at, r.any_one,
    request_status_at(r.status, r.start_at, ${now}) as status,
    (select id from meetings where request_id = r.id) as meeting_id,
    exists (select from visible_profiles(${me}, ${now}) where id = r.requester_id) as is_visible
  from meet_requests r where r.id = ${id} and ${me} in (r.host_id, r.requester_id)
  for no key update`;

const closedColumns = sql`r.id, r.client_id, r.host_id, r.requester_id, r.start_at, r.status`;

/** Rows are locked in id order, as two bookings may each close requests that concern the other. */
const closeWhere = ({ db, now }, status, condition, reason = "") => db.rows`
  update meet_requests r set status = ${status}::request_status, reason = ${reason}, closed_at = ${now}
  where r.id = any (array(
    select id from meet_requests
    where status = 'pending' and start_at > ${now} and (${condition})
    order by id for no key update
  ))
  returning ${closedColumns}`;

export const closeRequest = (ctx, id, status, reason) =>
  closeWhere(ctx, status, sql`id = ${id}`, reason);

/** What these people were asked for in a span is declined, and what they asked for is cancelled. */
export const closeOverlapping = (ctx, people, { start_at, end_at }) =>
  closeWhere(
    ctx,
    sql`(case when r.host_id = any (${people}) then 'declined' else 'cancelled' end)`,
    sql`(host_id = any (${people}) or requester_id = any (${people}))
      and start_at < ${end_at} and end_at > ${start_at}`,
  );

export const cancelAlternatives = (ctx, { requester_id, client_id }) =>
  closeWhere(ctx, "cancelled", sql`requester_id = ${requester_id} and client_id = ${client_id}`);

/** A person's pending requests in both directions: all of them, or those with one partner. */
export const cancelRequestsOf = (ctx, person, partner) =>
  closeWhere(
    ctx,
    "cancelled",
    sql`host_id = ${person} and requester_id = coalesce(${partner}, requester_id)
      or requester_id = ${person} and host_id = coalesce(${partner}, host_id)`,
  );

export const expireDue = ({ db, now }, count) => db.rows`
  update meet_requests r set status = 'expired', closed_at = start_at
  where r.id = any (array(
    select id from meet_requests where status = 'pending' and start_at <= ${now}
    limit ${count} for no key update skip locked
  ))
  returning ${closedColumns}`;

export function listRequests({ db, me, now }, [section = -1, after = null, id = null]) {
  const recently = sql`${now}::timestamptz - ${LIMITS.windowDays} * interval '1 day'`;
  return db.rows`
    select r.id, r.section, r.start_at, r.end_at, r.note, r.reason, r.is_proposal, r.any_one,
      r.host_teaches, request_status_at(r.status, r.start_at, ${now}) as status,
      case when r.host_id = ${me} then 'host' else 'guest' end as role,
      (select summary from skills where id = r.skill_id) as skill,
      (select summary from skills where id = r.swap_skill_id) as swap_skill,
      seen.person as partner,
      (
        select to_json(reputation) from (
          select p.rating_avg, p.rating_count, record.*
          from visible_profiles(${me}, ${now}) p, track_record(p.id, ${now}) record
          where p.id = r.partner_id
        ) reputation
      ) as reputation
    from (
      select * from (
        select 0 as section, requester_id as partner_id, * from meet_requests
        where host_id = ${me} and status = 'pending' and start_at > ${now}
        union all
        select case when start_at > ${now} then 1 else 2 end, host_id, * from meet_requests
        where requester_id = ${me} and status = 'pending'
        union all
        select 2, host_id, * from meet_requests
        where requester_id = ${me} and status in ('declined', 'expired') and closed_at > ${recently}
        union all
        select 2, requester_id, * from meet_requests
        where host_id = ${me} and status = 'cancelled' and reason <> '' and closed_at > ${recently}
      ) mine
      where (section, start_at, id) > (${section}, ${after}, ${id})
      order by section, start_at, id limit ${PAGE_SIZE + 1}
    ) r, person_seen_by(${me}, r.partner_id, ${now}) seen
    order by r.section, r.start_at, r.id`;
}
