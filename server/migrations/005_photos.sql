create table photos (
  id uuid primary key,
  profile_id uuid not null references profiles on delete cascade,
  storage_key text not null,
  position int not null constraint gallery_size check (position between 0 and 8),
  created_at timestamptz not null,
  unique (profile_id, position) deferrable
);

create table message_images (
  storage_key text primary key,
  profile_id uuid not null references profiles on delete cascade,
  is_sent boolean not null default false,
  created_at timestamptz not null
);

create index on message_images (profile_id);
create index on message_images (created_at) where not is_sent;

-- However a row goes, its files follow once that is committed.
create function queue_image_removal() returns trigger
language plpgsql as $$
begin
  perform graphile_worker.add_job('remove_image', json_build_object('key', old.storage_key));
  return null;
end $$;

create trigger remove_files after delete on photos
for each row execute function queue_image_removal();

create trigger remove_files after delete on message_images
for each row execute function queue_image_removal();

create function refresh_gallery(person uuid) returns void
language sql as $$
  update photos set position = closed_up.position
  from (
    select id, row_number() over (order by position) - 1 as position
    from photos where profile_id = person
  ) closed_up
  where photos.id = closed_up.id and photos.position <> closed_up.position;

  update profiles
  set cover_key = (select storage_key from photos where profile_id = person and position = 0)
  where id = person;
$$;
