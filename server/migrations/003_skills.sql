-- Text as search compares it: without case, accents or other marks.
create function fold(value text) returns text
language sql stable strict as $$
  select translate(
    lower(
      unaccent(normalize(
        regexp_replace(normalize(value, nfkd), '[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]', '', 'g')
      )) collate "und-x-icu"
    ),
    'ς', 'σ'
  ) collate "C"
$$;

create function words_of(value text) returns text[]
language sql stable strict as $$
  select array_remove(regexp_split_to_array(fold(value), '[][\s.,;:!?/()"''・-]+'), '')
$$;

-- A word can also be found from within: at a symbol, or anywhere in a script without spaces.
create function findable_words(value text) returns setof text
language sql stable rows 3 as $$
  select substr(word, position)
  from unnest(words_of(value)) word,
    generate_series(1, case when word ~ '^[a-z]+$' then 1 else char_length(word) end) position
  where position = 1
    or substr(word, position - 1, 2) ~ '[%_#+@&\u0e00-\u109f\u1780-\u17ff\u3040-\ud7af]'
$$;

-- The word, and the word less each one of its letters. Words one typo apart share one of these.
create function near_spellings(word text) returns setof text
language sql immutable rows 8 as $$
  select overlay(word placing '' from position for 1)
  from generate_series(1, char_length(word) + 1) position
  where char_length(word) >= 4
$$;

-- A term is a word of a person's name ("n:maria") or of a skill's ("s:guitar").
create table spellings (
  spelling text collate "C" not null,
  term text collate "C" not null,
  primary key (spelling, term)
);

create function learn_spellings(terms text[]) returns void
language sql as $$
  insert into spellings
  select spelling, term from unnest(terms) term, near_spellings(substr(term, 3)) spelling
  where term like '_:%'
  order by 1, 2
  on conflict do nothing
$$;

create type skill_kind as enum ('offers', 'wants');
create type skill_level as enum ('beginner', 'intermediate', 'expert');

create table skills (
  id uuid primary key default gen_random_uuid(),
  number int generated always as identity unique,
  name text not null unique check (char_length(name) between 1 and 40),
  category text not null,
  -- The name in other app languages, and further names that it is known by.
  names jsonb not null default '{}',
  aliases text[] not null default '{}',
  offered_by int not null default 0,
  -- Filled by index_skill: the name, then every name, folded and without spaces; and their words.
  key text not null unique constraint skill_has_letters check (key <> ''),
  keys text not null,
  terms tsvector not null,
  summary json not null
);

create index on skills using gin (terms) with (fastupdate = off);

create function skill_key(name text) returns text
language sql stable as $$ select array_to_string(words_of(name), '') $$;

create function index_skill() returns trigger
language plpgsql as $$
declare
  all_names text[] := new.name || new.aliases || array(select value from jsonb_each_text(new.names));
begin
  new.key := skill_key(new.name);
  new.keys := (select ' ' || string_agg(skill_key(name), ' ') || ' ' from unnest(all_names) name);
  new.terms := array_to_tsvector(array(
    select 's:' || findable_words(name || ' ' || skill_key(name)) from unnest(all_names) name
  ));
  new.summary := json_build_object(
    'id', new.id, 'name', new.name, 'names', new.names, 'category', new.category
  );
  perform learn_spellings(tsvector_to_array(new.terms));
  return new;
end $$;

create trigger index_skill before insert or update of name, names, aliases, category on skills
for each row execute function index_skill();

create table profile_skills (
  profile_id uuid not null references profiles on delete cascade,
  skill_id uuid not null references skills on delete cascade,
  kind skill_kind not null,
  level skill_level check (level is not null or kind = 'wants'),
  -- "How I can help" for an offered skill, the goal for a wanted one.
  note text not null default '' check (char_length(note) <= 120),
  position int not null check (position between 0 and 9),
  primary key (profile_id, kind, skill_id)
);

create index on profile_skills (skill_id);

create function skill_list(person uuid, wanted_kind skill_kind) returns jsonb
language sql stable as $$
  select coalesce(jsonb_agg(
    s.summary::jsonb || jsonb_build_object('level', ps.level, 'note', ps.note) order by ps.position
  ), '[]')
  from profile_skills ps join skills s on s.id = ps.skill_id
  where ps.profile_id = person and ps.kind = wanted_kind
$$;

create function refresh_skills(people uuid[]) returns void
language sql as $$
  update profiles
  set skills = json_build_object('offers', skill_list(id, 'offers'), 'wants', skill_list(id, 'wants'))
  where id = any(people)
$$;
