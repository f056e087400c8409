create table reviews (
  id uuid primary key default gen_random_uuid(),
  number int generated always as identity,
  meeting_id uuid not null references meetings on delete cascade,
  author_id uuid references profiles on delete set null,
  -- Outlives the author's profile, so that a former member's reviews still count as one partner's.
  author_number int not null,
  subject_id uuid references profiles on delete set null,
  skill_id uuid references skills on delete set null,
  -- Whether the subject taught that skill, so that the review counts toward its rating.
  subject_taught boolean not null,
  stars int not null check (stars between 1 and 5),
  tags text[] not null default '{}' check (cardinality(tags) <= 3),
  text text check (char_length(text) <= 1000),
  reply text check (char_length(reply) <= 1000),
  -- A removed review keeps its row, so that its author cannot write it again.
  is_removed boolean not null default false,
  created_at timestamptz not null,
  constraint one_review_per_author unique (meeting_id, author_id)
);

create index on reviews (subject_id, number);
create index on reviews (author_id, number);

-- The caller holds the lock on the profile's row, so reviews that arrive together all count.
create function refresh_rating(person uuid) returns void
language plpgsql as $$
begin
  with received as (
    select author_number, skill_id, subject_taught, stars, tags
    from reviews where subject_id = person and not is_removed
  ),
  overall as (
    select round(avg(stars), 1) as mean, count(*) as count, json_build_array(
      count(*) filter (where stars = 1), count(*) filter (where stars = 2),
      count(*) filter (where stars = 3), count(*) filter (where stars = 4),
      count(*) filter (where stars = 5)
    ) as stars
    from received
  ),
  partners as (
    select count(*) as count, coalesce(sum(mean), 0) as total
    from (select avg(stars) as mean from received group by author_number) each_partner
  )
  update profiles set
    rating_avg = overall.mean,
    rating_count = overall.count,
    -- Each partner counts once, beside five imagined ones who gave 4.3.
    weighted_rating = (partners.total + 5 * 4.3) / (partners.count + 5),
    review_summary = json_build_object(
      'people', partners.count,
      'stars', overall.stars,
      'tags', (
        select coalesce(json_agg(given order by count desc, tag), '[]')
        from (select tag, count(*) from received, unnest(tags) tag group by tag) given
      ),
      'skills', (
        select coalesce(json_object_agg(skill_id, rating), '{}')
        from (
          select skill_id,
            json_build_object('rating_avg', round(avg(stars), 1), 'rating_count', count(*)) as rating
          from received where subject_taught and skill_id is not null group by skill_id
        ) taught
      )
    )
  from overall, partners
  where id = person;
end $$;
