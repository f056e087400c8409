create type report_reason as enum ('spam', 'abuse', 'inappropriate', 'underage', 'other');

create table reports (
  id int generated always as identity primary key,
  reporter_id uuid not null references profiles on delete cascade,
  target_id uuid not null references profiles on delete cascade,
  reason report_reason not null,
  details text not null default '' check (char_length(details) <= 1000),
  about text not null check (about in ('profile', 'message', 'review', 'meeting')),
  -- What was reported, as it was at that moment.
  evidence jsonb not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  resolution text
);

create index on reports (reporter_id);
create index on reports (target_id);

-- Copies of the reported images, in a folder that no route serves.
create table report_images (
  report_id int not null references reports on delete cascade,
  storage_key text not null,
  primary key (report_id, storage_key)
);

create trigger remove_files after delete on report_images
for each row execute function queue_image_removal();

-- What a moderator uses from the database console. See docs/moderation.md.
create schema moderation;

create view moderation.open_reports as
select r.id, r.created_at, r.reason, r.about, r.details,
  r.target_id, target.display_name as target_name,
  is_minor(target.adult_from, now()) as target_is_minor,
  target.suspended_at is not null as target_is_suspended,
  (select count(*) from reports where target_id = r.target_id) as reports_on_target,
  r.reporter_id, reporter.display_name as reporter_name,
  is_minor(reporter.adult_from, now()) as reporter_is_minor,
  r.evidence,
  array(select storage_key from report_images where report_id = r.id) as image_copies
from reports r
  join profiles target on target.id = r.target_id
  join profiles reporter on reporter.id = r.reporter_id
where r.resolved_at is null
order by r.created_at;

create function moderation.resolve_report(report int, outcome text, at timestamptz default now())
returns void language plpgsql as $$
begin
  update reports set resolved_at = at, resolution = outcome where id = report;
  if not found then raise 'There is no report %', report; end if;
end $$;

create function moderation.suspend(person uuid, at timestamptz default now())
returns void language plpgsql as $$
begin
  update profiles set suspended_at = coalesce(suspended_at, at) where id = person;
  if not found then raise 'There is no person %', person; end if;
  delete from sessions where account_id = person;
  perform refresh_listing(person, at);
  perform graphile_worker.add_job('cancel_bookings', json_build_object('profile_id', person));
end $$;

create function moderation.restore(person uuid, at timestamptz default now())
returns void language plpgsql as $$
begin
  update profiles set suspended_at = null where id = person;
  if not found then raise 'There is no person %', person; end if;
  perform refresh_listing(person, at);
end $$;

create function moderation.correct_birth_year(person uuid, year int, at timestamptz default now())
returns void language plpgsql as $$
begin
  if date_part('year', at) - year < 13 then
    raise 'Someone born in % is under 13: suspend and delete the account instead', year;
  end if;
  update profiles set birth_year = year, birthday_confirmed_in = null where id = person;
  if not found then raise 'There is no person %', person; end if;
  perform refresh_listing(person, at);
end $$;

create function moderation.delete_account(person uuid) returns void language plpgsql as $$
begin
  perform from accounts where id = person;
  if not found then raise 'There is no account %', person; end if;
  perform graphile_worker.add_job('delete_account', json_build_object('profile_id', person));
end $$;

create function moderation.remove_photo(photo uuid, at timestamptz default now())
returns void language plpgsql as $$
declare
  owner uuid := (select profile_id from photos where id = photo);
begin
  perform from profiles where id = owner for no key update;
  if not found then raise 'There is no photo %', photo; end if;
  delete from photos where id = photo;
  perform refresh_gallery(owner);
  perform refresh_listing(owner, at);
end $$;

create function moderation.remove_review(review uuid, at timestamptz default now())
returns void language plpgsql as $$
declare
  subject uuid := (select subject_id from reviews where id = review);
begin
  perform from profiles where id = subject for no key update;
  update reviews set is_removed = true, text = null, reply = null where id = review;
  if not found then raise 'There is no review %', review; end if;
  perform refresh_rating(subject);
  perform refresh_listing(subject, at);
end $$;

-- An empty reply shows as none, and cannot be written again.
create function moderation.remove_reply(review uuid) returns void language plpgsql as $$
begin
  update reviews set reply = '' where id = review and reply is not null;
  if not found then raise 'There is no reply to a review %', review; end if;
end $$;

create function moderation.remove_skill(skill_name text, at timestamptz default now())
returns void language plpgsql as $$
declare
  skill uuid := (select id from skills where key = skill_key(skill_name) and names = '{}');
  people uuid[] := array(select distinct profile_id from profile_skills where skill_id = skill);
begin
  if skill is null then raise 'Nobody added a skill named %', skill_name; end if;
  perform from profiles where id = any(people) order by id for no key update;
  delete from skills where id = skill;
  perform refresh_skills(people);
  perform refresh_listing(person, at) from unnest(people) person;
end $$;
