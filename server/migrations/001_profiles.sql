create extension if not exists btree_gist;
create extension if not exists unaccent;

create table profiles (
  id uuid primary key default gen_random_uuid(),
  number int generated always as identity,
  display_name text check (char_length(display_name) between 2 and 40),
  birth_year int check (birth_year > 1890),
  -- The year in which the person confirmed that their birthday had passed.
  birthday_confirmed_in int,
  adult_from int generated always as (
    birth_year + case when birthday_confirmed_in = birth_year + 18 then 18 else 19 end
  ) stored,
  country char(2) check (country ~ '^[A-Z]{2}$'),
  languages text[] not null default '{}' check (cardinality(languages) <= 12),
  bio text not null default '' check (char_length(bio) <= 500),
  time_zone text not null default 'UTC',
  coarse_lat numeric(3, 1) check (coarse_lat between -90 and 90),
  coarse_lng numeric(4, 1) check (coarse_lng between -180 and 180),

  break_minutes int not null default 0 check (break_minutes in (0, 10, 15, 30)),
  daily_limit int check (daily_limit between 1 and 12),
  app_language text not null default 'en',
  muted text[] not null default '{}',

  -- Copies that make reads cheap, kept by refresh_gallery, refresh_skills and refresh_rating.
  cover_key text,
  has_photos boolean not null generated always as (cover_key is not null) stored,
  skills json not null default '{"offers": [], "wants": []}',
  rating_avg numeric(2, 1) check (rating_avg between 1 and 5),
  rating_count int not null default 0,
  weighted_rating real not null default 4.3,
  review_summary json not null
    default '{"people": 0, "stars": [0, 0, 0, 0, 0], "tags": [], "skills": {}}',

  created_at timestamptz not null,
  active_at timestamptz not null,
  onboarded_at timestamptz,
  suspended_at timestamptz,
  deleted_at timestamptz,
  is_member boolean not null generated always as (
    onboarded_at is not null and suspended_at is null and deleted_at is null
  ) stored,

  constraint profile_complete check (
    onboarded_at is null
    or (display_name, birth_year, country) is not null and cardinality(languages) > 0
  )
);

create index on profiles (deleted_at) where deleted_at is not null;

create function is_minor(adult_from int, at timestamptz) returns boolean
language sql immutable as $$
  select coalesce(adult_from > date_part('year', at at time zone 'UTC'), false)
$$;
