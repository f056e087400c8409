import sql from "sql-template-tag";
import { PAGE_SIZE } from "../http/paging.js";

/** Someone who has left or is suspended is told nothing. */
export const insertNotifications = ({ db, now }, news) => db.run`
  insert into notifications (profile_id, actor_id, kind, meeting_id, data, mail_only, created_at)
  select "to", "from", kind, meeting_id, coalesce(data, '{}'), coalesce(mail_only, false), ${now}
  from json_to_recordset(${JSON.stringify(news)})
    as ("to" uuid, "from" uuid, kind text, meeting_id uuid, data jsonb, mail_only boolean)
  where (select is_member from profiles where id = "to")`;

/** A notification `n` as its recipient sees it. */
const shown = (now) => sql`
  n.id, n.kind, n.meeting_id, n.data, n.created_at, n.read_at,
  (select person from person_seen_by(n.profile_id, n.actor_id, ${now})) as actor`;

export const claimUnsent = ({ db, now }, count) => db.rows`
  with n as (
    update notifications set is_sent = true
    where id = any (array(
      select id from notifications where not is_sent
      order by created_at limit ${count} for update skip locked
    ))
    returning *
  )
  select ${shown(now)}, n.profile_id, n.mail_only,
    (select muted from profiles where id = n.profile_id)
  from n order by n.created_at`;

export const findWithRecipient = ({ db, now }, id) => db.row`
  select ${shown(now)}, n.profile_id, a.email, p.app_language, p.time_zone,
    to_json(array(
      select json_build_object('token', token, 'platform', platform)
      from push_tokens where profile_id = p.id
    )) as tokens
  from notifications n join profiles p on p.id = n.profile_id join accounts a on a.id = p.id
  where n.id = ${id}`;

export const listNotifications = ({ db, me, now }, [before = "infinity", id = null]) => db.rows`
  select ${shown(now)} from notifications n
  where n.profile_id = ${me} and not n.mail_only and (n.created_at, n.id) < (${before}, ${id})
  order by n.created_at desc, n.id desc limit ${PAGE_SIZE + 1}`;

export const markNotificationsRead = ({ db, me, now }, { until }) => db.run`
  update notifications set read_at = ${now}
  where profile_id = ${me} and read_at is null and not mail_only and created_at <= ${until}`;

export const countBadges = ({ db, me, now }) => db.row`
  select
    (
      select count(*)::int from meet_requests
      where host_id = ${me} and status = 'pending' and start_at > ${now}
    ) as requests,
    (select count(*)::int from messages where recipient_id = ${me} and read_at is null) as messages,
    (
      select count(*)::int from notifications
      where profile_id = ${me} and read_at is null and not mail_only
    ) as notifications`;

export const savePushToken = ({ db, me, sessionId }, { token, platform }) => db.run`
  with replaced as (delete from push_tokens where session_id = ${sessionId} and token <> ${token})
  insert into push_tokens (token, profile_id, session_id, platform)
  values (${token}, ${me}, ${sessionId}, ${platform})
  on conflict (token) do update
  set profile_id = excluded.profile_id, session_id = excluded.session_id`;

export const deletePushToken = ({ db, sessionId }) => db.run`
  delete from push_tokens where session_id = ${sessionId}`;

export async function dropOldNotifications({ db, now }, count) {
  const dropped = await db.rows`
    delete from notifications where id = any (array(
      select id from notifications
      where created_at < ${now}::timestamptz - interval '90 days' limit ${count}
    )) returning id`;
  return dropped.length;
}
