import sql from "sql-template-tag";

/** The columns that every view of a profile `p` starts with. */
export const profileHead = ({ me, now }) => sql`
  p.id, p.display_name, p.country, p.cover_key, p.skills, p.rating_avg, p.rating_count, p.time_zone,
  is_minor(p.adult_from, ${now}),
  coalesce((select true from favorites where owner_id = ${me} and target_id = p.id), false)
    as is_favorite`;

const profileBody = sql`
  p.bio, p.languages, p.review_summary, record.meetings_held, record.attendance,
  to_json(array(
    select json_build_object('id', id, 'storage_key', storage_key)
    from photos where profile_id = p.id order by position
  )) as photos`;

export const findProfile = (ctx, id) => ctx.db.row`
  select ${profileHead(ctx)}, ${profileBody}
  from visible_profiles(${ctx.me}, ${ctx.now}) p, track_record(p.id, ${ctx.now}) record
  where p.id = ${id}`;

export const findOwnProfile = (ctx) => ctx.db.row`
  select ${profileHead(ctx)}, ${profileBody},
    a.email, a.password_hash is not null as has_password,
    array(select provider from identities where account_id = p.id) as providers,
    p.birth_year, p.break_minutes, p.daily_limit, p.app_language, p.muted,
    p.birthday_confirmed_in is not distinct from ${ctx.now.getUTCFullYear()} as birthday_passed,
    p.onboarded_at is not null as onboarded,
    coalesce(
      (select terms @@ 'books' from listings where profile_id = p.id and retired_in is null), false
    ) as takes_bookings,
    (
      select min(meeting_id::text)
      from (select meeting_id from participants where profile_id = p.id limit 2) some_meetings
      having count(*) = 1
    ) as first_meeting_id
  from profiles p join accounts a using (id), track_record(p.id, ${ctx.now}) record
  where p.id = ${ctx.me}`;

export const findVisible = ({ db, me, now }, id) => db.row`
  select id, time_zone from visible_profiles(${me}, ${now}) where id = ${id}`;

/** Changes that concern several people lock their rows first, in id order, so none deadlock. */
export const lockProfiles = ({ db }, ids) => db.rows`
  select id, time_zone, break_minutes, daily_limit, birth_year, birthday_confirmed_in,
    onboarded_at is not null as onboarded, suspended_at is not null as is_suspended
  from profiles where id = any (${ids}) order by id for no key update`;

export const updateProfile = ({ db, me }, changes) => db.run`
  update profiles p set (
    display_name, birth_year, birthday_confirmed_in, country, languages, bio, time_zone,
    break_minutes, daily_limit, app_language, muted, coarse_lat, coarse_lng
  ) = (
    select display_name, birth_year, birthday_confirmed_in, country, languages, bio, time_zone,
      break_minutes, daily_limit, app_language, muted, coarse_lat, coarse_lng
    from json_populate_record(p, ${JSON.stringify(changes)})
  )
  where id = ${me}`;

/** A position in another country than the one just chosen by hand says nothing true any more. */
export const dropPositionOutside = ({ db, me }, country) => db.run`
  update profiles set coarse_lat = null, coarse_lng = null where id = ${me} and country <> ${country}`;

export async function replaceSkills({ db, me }, kind, skills) {
  await db.run`delete from profile_skills where profile_id = ${me} and kind = ${kind}`;
  await db.run`
    insert into profile_skills (profile_id, kind, skill_id, level, note, position)
    select ${me}, ${kind}, id, level, note, ordinality - 1
    from rows from (
      json_to_recordset(${JSON.stringify(skills)}) as (id uuid, level skill_level, note text)
    ) with ordinality`;
  await db.run`select refresh_skills(${[me]})`;
}

export const markOnboarded = ({ db, me, now }) => db.run`
  update profiles set onboarded_at = ${now} where id = ${me} and onboarded_at is null`;

export const refreshListing = ({ db, now }, id) => db.run`select refresh_listing(${id}, ${now})`;

export const markActive = ({ db, now }, id) => db.run`
  with woken as (
    update profiles set active_at = ${now}
    where id = ${id} and active_at < ${now}::timestamptz - interval '1 day' returning id
  )
  select refresh_listing(id, ${now}) from woken`;
