import sql from "sql-template-tag";
import { scheduleJson } from "../availability/schedule.js";
import { PAGE_SIZE } from "../http/paging.js";
import { profileHead } from "../profiles/queries.js";

/** What the tiers are built from: the viewer's own terms, and what each typed word may mean. */
export const describeViewer = ({ db, me, now }, { q = "", skill_id = null }) => db.row`
  select
    is_minor(p.adult_from, ${now}),
    coalesce((
      select to_json(tsvector_to_array(terms)) from listings
      where profile_id = p.id and retired_in is null
    ), '[]') as terms,
    (select last_value from listing_editions) as edition,
    array(select number from skills where id = ${skill_id}) as filter_skills,
    case when ${q} <> '' then meanings_of(${q}) else '[]' end as words
  from profiles p where p.id = ${me}`;

const cardColumns = (ctx) => sql`${profileHead(ctx)}, ${scheduleJson(ctx.now)} as schedule`;

/** A listing whose person the viewer may not see comes with no id, so paging can pass it. */
export const listCards = (ctx, { tiers, tier, rank, edition, count }) => ctx.db.rows`
  select l.tier, l.rank, card.*
  from ranked_listings(${tiers}, ${tier}, ${rank}, ${edition}, ${count}) l
    left join lateral (
      select ${cardColumns(ctx)} from visible_profiles(${ctx.me}, ${ctx.now}) p
      where p.id = l.profile_id offset 0
    ) card on true
  order by l.tier, l.rank desc`;

export const listFavorites = (ctx, [before = "infinity", id = null]) => ctx.db.rows`
  select f.created_at, ${cardColumns(ctx)}
  from favorites f join visible_profiles(${ctx.me}, ${ctx.now}) p on p.id = f.target_id
  where f.owner_id = ${ctx.me} and (f.created_at, f.target_id) < (${before}, ${id})
  order by f.created_at desc, f.target_id desc
  limit ${PAGE_SIZE + 1}`;

export const insertFavorite = ({ db, me, now }, id) => db.run`
  insert into favorites values (${me}, ${id}, ${now}) on conflict do nothing`;

export const deleteFavorite = ({ db, me }, { id }) => db.run`
  delete from favorites where owner_id = ${me} and target_id = ${id}`;

export const listOutdated = ({ db, now }, count) => db.rows`
  select profile_id from listings where due_at <= ${now} and retired_in is null limit ${count}`;

export const deleteRetired = ({ db, now }, count) => db.rows`
  delete from listings where ctid = any (array(
    select ctid from listings where due_at <= ${now} and retired_in is not null limit ${count}
  )) returning profile_id`;
