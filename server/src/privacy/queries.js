export const deleteOwnAccount = ({ db, me }) => db.row`
  delete from accounts where id = ${me} returning email`;

export const markDeleted = ({ db, me, now }) => db.run`
  with gallery as (delete from photos where profile_id = ${me}),
    images as (delete from message_images where profile_id = ${me}),
    news as (
      delete from notifications where profile_id = ${me} or actor_id = ${me} and kind = 'message'
    )
  update profiles set deleted_at = ${now}, cover_key = null, coarse_lat = null, coarse_lng = null
  where id = ${me}`;

export const listDeletedBefore = ({ db }, instant, count) => db.rows`
  select id from profiles where deleted_at <= ${instant} limit ${count}`;

/** Partners keep their side of each meeting and the reviews that they received. */
export async function purgeProfile({ db }, id) {
  await db.run`
    with shared as (select meeting_id from participants where profile_id = ${id}),
    partners as (
      update participants set partner_id = null
      where meeting_id = any (array(table shared)) and partner_id = ${id}
    ),
    replies as (update reviews set reply = null where subject_id = ${id})
    update meetings
    set host_id = nullif(host_id, ${id}), guest_id = nullif(guest_id, ${id}),
      reason = case when cancelled_by = ${id} then '' else reason end,
      cancelled_by = nullif(cancelled_by, ${id}), suggested_by = null, suggested_start_at = null
    where id = any (array(table shared))`;
  await db.run`
    delete from meetings
    where id = any (array(select meeting_id from participants where profile_id = ${id}))
      and host_id is null and guest_id is null`;
  await db.run`delete from profiles where id = ${id}`;
}
