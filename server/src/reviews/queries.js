import sql from "sql-template-tag";
import { PAGE_SIZE } from "../http/paging.js";

/** One of the caller's meetings, with the topic that their partner taught in it, if any. */
export const findReviewable = ({ db, me, now }, id) => db.row`
  select m.end_at, mine.partner_id,
    meeting_status_at(m.status, m.end_at, mine.both_joined, ${now}) as status,
    (select stars from reviews where meeting_id = m.id and author_id = ${me}) as stars_given,
    case when m.host_id = ${me} then coalesce(m.swap_skill_id, m.skill_id) else m.skill_id end
      as skill_id,
    case when m.host_id = ${me} then m.swap_skill_id is not null or not m.host_teaches
      else m.host_teaches end as subject_taught
  from participants mine join meetings m on m.id = mine.meeting_id
  where mine.meeting_id = ${id} and mine.profile_id = ${me}`;

export const insertReview = ({ db, me, now }, meeting, { id, stars, tags, text }) => db.row`
  insert into reviews (
    meeting_id, author_id, author_number, subject_id, skill_id, subject_taught, stars, tags, text,
    created_at
  )
  select ${id}, id, number, ${meeting.partner_id}, ${meeting.skill_id}, ${meeting.subject_taught},
    ${stars}, ${tags}, ${text || null}, ${now}
  from profiles where id = ${me}
  returning id`;

export const refreshRating = ({ db, now }, id) => db.run`
  select refresh_rating(${id}), refresh_listing(${id}, ${now})`;

export const lockReceived = ({ db, me }, id) => db.row`
  select author_id, reply from reviews
  where id = ${id} and subject_id = ${me} and not is_removed for no key update`;

export const saveReply = ({ db }, id, text) => db.run`
  update reviews set reply = ${text} where id = ${id}`;

// Every order runs down one number, which is all that a cursor has to hold.
const SORT_KEYS = {
  newest: sql`number`,
  highest: sql`(stars::bigint << 32) + number`,
  lowest: sql`((6 - stars)::bigint << 32) + number`,
};

const selectReviews = ({ db, me, now }, { shown, condition, order, below = 2 ** 40 }) => db.rows`
  select r.id, r.stars, r.tags, r.text, nullif(r.reply, '') as reply, r.created_at,
    r.sort_key::float8, seen.person, (select summary from skills where id = r.skill_id) as skill
  from (
    select *, ${SORT_KEYS[order]} as sort_key from reviews
    where ${condition} and not is_removed and ${SORT_KEYS[order]} < ${below}::bigint
    order by sort_key desc limit ${PAGE_SIZE + 1}
  ) r, person_seen_by(${me}, ${shown}, ${now}) seen
  order by r.sort_key desc`;

export const listReceived = (ctx, { id, order, stars = null, skill_id = null }, below) =>
  selectReviews(ctx, {
    shown: sql`r.author_id`,
    condition: sql`subject_id = (select id from visible_profiles(${ctx.me}, ${ctx.now}) where id = ${id})
      and (${stars}::int is null or stars = ${stars})
      and (${skill_id}::uuid is null or skill_id = ${skill_id} and subject_taught)`,
    order,
    below,
  });

export const listWritten = (ctx, below) =>
  selectReviews(ctx, {
    shown: sql`r.subject_id`,
    condition: sql`author_id = ${ctx.me}`,
    order: "newest",
    below,
  });
