import sql from "sql-template-tag";

const columns = sql`id, name, names, category, offered_by`;

/** Whole names first, then beginnings, parts and near spellings; within each, the most offered. */
export const searchSkills = ({ db }, { q, category = null }) => db.rows`
  with typed as materialized (
    select skill_key(${q}) as key, array(
      select substr(term, 3) from spellings
      where spelling = any (array(select near_spellings(skill_key(${q})))) and term like 's:%'
    ) as near
  )
  select ${columns}, closeness = 1 as is_exact
  from skills s, typed, lateral (
    select case
      when strpos(s.keys, ' ' || typed.key || ' ') > 0 then 1
      when strpos(s.keys, ' ' || typed.key) > 0 then 2
      when strpos(s.keys, typed.key) > 0 then 3
      when exists (select from unnest(typed.near) word where strpos(s.keys, word) > 0) then 4
    end as closeness
  ) scored
  where closeness is not null and category = coalesce(${category}, category)
  order by closeness, offered_by desc, number
  limit 100`;

export const findSkillByName = ({ db }, name) => db.row`
  select ${columns} from skills
  where strpos(keys, (select ' ' || skill_key(${name}) || ' ')) > 0
  order by number limit 1`;

export const insertSkill = ({ db }, { name, category }) => db.row`
  insert into skills (name, category) values (${name}, ${category})
  on conflict do nothing returning ${columns}`;
