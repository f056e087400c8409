import { LIMITS, MINUTE } from "@twonoons/common";

const shortlyAfter = (now) => new Date(now.getTime() + LIMITS.codeMinutes * MINUTE);

export const findAccount = ({ db }, email) => db.row`
  select id, password_hash from accounts where email = ${email}`;

export const ownAccount = ({ db, me }) => db.row`
  select email, password_hash from accounts where id = ${me}`;

export const insertAccount = ({ db, now }, { email, passwordHash = null, language }) => db.row`
  with profile as (
    insert into profiles (app_language, created_at, active_at)
    values (${language}, ${now}, ${now}) returning id
  )
  insert into accounts (id, email, password_hash)
  select id, ${email}, ${passwordHash} from profile returning id`;

export const savePassword = ({ db }, id, passwordHash) => db.run`
  update accounts set password_hash = ${passwordHash} where id = ${id}`;

export const findBarred = ({ db, keys }, address) => db.row`
  select from barred_addresses where address_hash = ${keys.hash("address", address)}`;

export const barAddress = ({ db, keys }, address) => db.run`
  insert into barred_addresses values (${keys.hash("address", address)}) on conflict do nothing`;

export const saveCode = ({ db, keys, now }, { email, purpose, codeHash }) => db.run`
  insert into mailed_codes (address_hash, purpose, code_hash, expires_at)
  values (${keys.hash("address", email)}, ${purpose}, ${codeHash}, ${shortlyAfter(now)})
  on conflict (address_hash, purpose) do update
  set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`;

/** Counts one try. The right code uses up all of them, so it works once. */
export const tryCode = ({ db, keys, now }, { email, purpose, codeHash }) => db.row`
  update mailed_codes
  set tries = case when code_hash = ${codeHash} then ${LIMITS.codeTries} else tries + 1 end
  where address_hash = ${keys.hash("address", email)} and purpose = ${purpose}
    and tries < ${LIMITS.codeTries} and expires_at > ${now}
  returning code_hash = ${codeHash} as is_right`;

export const saveNonce = ({ db, now }, nonceHash) => db.run`
  insert into platform_nonces values (${nonceHash}, ${shortlyAfter(now)})`;

export const takeNonce = ({ db, now }, nonceHash) => db.row`
  delete from platform_nonces where nonce_hash = ${nonceHash} and expires_at > ${now}
  returning nonce_hash`;

export const findIdentity = ({ db }, { issuer, subject }) => db.row`
  select account_id as id from identities where issuer = ${issuer} and subject = ${subject}`;

export const insertIdentity = ({ db }, accountId, { issuer, subject, provider }) => db.run`
  insert into identities (issuer, subject, account_id, provider)
  values (${issuer}, ${subject}, ${accountId}, ${provider})`;

export const deleteIdentity = ({ db, me }, { provider }) => db.run`
  delete from identities where account_id = ${me} and provider = ${provider}`;

/** The rate limiter keeps its own time, so its rows go by the database's clock. */
export const deleteExpiredCredentials = ({ db, now }) => db.run`
  with codes as (delete from mailed_codes where expires_at <= ${now}),
    nonces as (delete from platform_nonces where expires_at <= ${now}),
    rates as (delete from rate_limits where expire < extract(epoch from now()) * 1000)
  delete from sessions where expires_at <= ${now}`;
