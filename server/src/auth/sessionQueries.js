import sql from "sql-template-tag";

const expiry = (now) => sql`${now}::timestamptz + interval '90 days'`;

export const insertSession = ({ db, now }, accountId) => db.row`
  insert into sessions (account_id, created_at, expires_at)
  select id, ${now}, ${expiry(now)} from profiles
  where id = ${accountId} and suspended_at is null for share
  returning id, account_id, generation`;

/** Finds a session, and notes that the device has received the tokens of this generation. */
export const confirmSession = ({ db, now }, id, generation) => db.row`
  with noted as (
    update sessions set received_at = ${now}
    where id = ${id} and generation = ${generation} and received_at is null
  )
  select s.account_id, p.is_member
  from sessions s join profiles p on p.id = s.account_id
  where s.id = ${id}`;

export const findSession = ({ db, now }, id) => db.row`
  select id, account_id, generation, received_at from sessions
  where id = ${id} and expires_at > ${now}`;

export const rotateSession = ({ db, now }, { id, generation }) => db.row`
  update sessions set generation = generation + 1, received_at = null, expires_at = ${expiry(now)}
  where id = ${id} and generation = ${generation} and expires_at > ${now}
  returning id, account_id, generation`;

export const deleteSessions = ({ db }, { accountId, only = null, except = null }) => db.rows`
  delete from sessions
  where account_id = ${accountId} and id = coalesce(${only}, id) and id is distinct from ${except}
  returning id`;
