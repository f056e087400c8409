import sql from "sql-template-tag";

/** Whether the caller has a meeting or a thread with a profile `p`, or may see it now. */
const isKnown = ({ me, now }) => sql`(
  exists (select from visible_profiles(${me}, ${now}) where id = p.id)
  or exists (select from participants where profile_id = ${me} and partner_id = p.id)
  or exists (select from blocks where blocker_id = ${me} and blocked_id = p.id)
  or exists (
    select from conversations
    where user_a = least(p.id, ${me}) and user_b = greatest(p.id, ${me})
  )
)`;

export const findKnown = (ctx, id) => ctx.db.row`
  select from profiles p where p.id = ${id} and p.deleted_at is null and ${isKnown(ctx)}`;

export const insertBlock = ({ db, me, now }, id) => db.run`
  insert into blocks values (${me}, ${id}, ${now}) on conflict do nothing`;

export const deleteBlock = ({ db, me }, { id }) => db.run`
  delete from blocks where blocker_id = ${me} and blocked_id = ${id}`;

export const listBlocks = ({ db, me }) => db.rows`
  select p.id, p.display_name from blocks b join profiles p on p.id = b.blocked_id
  where b.blocker_id = ${me} and p.deleted_at is null order by b.created_at desc`;

/** For each thing that can be reported: whom it concerns, a copy of it, and its images. */
export const findEvidence = {
  profile: (ctx, id) => ctx.db.row`
    select p.id as target_id,
      array(select storage_key from photos where profile_id = p.id) as images,
      json_build_object(
        'display_name', p.display_name, 'bio', p.bio, 'skills', p.skills,
        'photo_ids', array(select id from photos where profile_id = p.id order by position),
        'latest_messages', array(
          select json_build_object('sender_id', sender_id, 'body', body, 'at', created_at)
          from messages where conversation_id = (
            select id from conversations
            where user_a = least(p.id, ${ctx.me}) and user_b = greatest(p.id, ${ctx.me})
          )
          order by number desc limit 20
        )
      ) as evidence
    from profiles p where p.id = ${id} and ${isKnown(ctx)}`,

  message: ({ db, me }, id) => db.row`
    select sender_id as target_id,
      array(select storage_key from message_images where storage_key = image_key) as images,
      json_build_object('message_id', id, 'body', body, 'at', created_at) as evidence
    from messages where id = ${id} and recipient_id = ${me}`,

  // An author who reports their own review means the reply to it.
  review: ({ db, me, now }, id) => db.row`
    select case when author_id = ${me} then subject_id else author_id end as target_id,
      '{}'::text[] as images,
      json_build_object('review_id', id, 'stars', stars, 'text', text, 'reply', reply) as evidence
    from reviews r
    where id = ${id} and not is_removed and (
      author_id = ${me} or exists (select from visible_profiles(${me}, ${now}) where id = r.subject_id)
    )`,

  meeting: ({ db, me }, id) => db.row`
    select mine.partner_id as target_id, '{}'::text[] as images,
      json_build_object(
        'meeting_id', m.id, 'start_at', m.start_at, 'status', m.status, 'reason', m.reason,
        'both_joined', mine.both_joined,
        'note', (select note from meet_requests where id = m.request_id)
      ) as evidence
    from participants mine join meetings m on m.id = mine.meeting_id
    where mine.meeting_id = ${id} and mine.profile_id = ${me}`,
};

export const insertReport = ({ db, me, now }, report) => db.row`
  with filed as (
    insert into reports (reporter_id, target_id, reason, details, about, evidence, created_at)
    values (
      ${me}, ${report.target_id}, ${report.reason}, ${report.details}, ${report.about},
      ${JSON.stringify(report.evidence)}, ${now}
    )
    returning id
  ),
  copies as (insert into report_images select id, unnest(${report.copies}::text[]) from filed)
  select id from filed`;

export const findReport = ({ db }, id) => db.row`
  select id, reason, about, details, target_id, target_name from moderation.open_reports
  where id = ${id}`;
