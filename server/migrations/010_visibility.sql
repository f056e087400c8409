create table blocks (
  blocker_id uuid not null references profiles on delete cascade,
  blocked_id uuid not null references profiles on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);

create index on blocks (blocked_id, blocker_id);

create function minor_reached_out(minor uuid, adult uuid, at timestamptz) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from conversations
    where user_a = least(minor, adult) and user_b = greatest(minor, adult) and started_by = minor
  ) or exists (
    select from meet_requests
    where requester_id = minor and host_id = adult and status = 'pending' and start_at > at
  ) or exists (
    select from participants where profile_id = minor and partner_id = adult and not is_cancelled
  );
end $$;

-- Who may see whom. Every route and socket event reads other people through this function.
-- The planner inlines it, so a condition on its result still uses the indexes of profiles.
create function visible_profiles(viewer uuid, at timestamptz) returns setof profiles
language sql stable as $$
  select * from profiles p
  where p.is_member
    and p.id <> all (array(
      select blocked_id from blocks where blocker_id = viewer
      union all
      select blocker_id from blocks where blocked_id = viewer
    ))
    and (
      not is_minor(p.adult_from, at)
      or (select is_minor(adult_from, at) from profiles where id = viewer)
      or minor_reached_out(p.id, viewer, at)
    )
$$;

create function is_former_member(person uuid) returns boolean
language plpgsql stable as $$
begin
  return not exists (select from profiles where id = person and deleted_at is null);
end $$;

-- Always one row: the name and photo that stand for a person in a list, or why there are none.
create function person_seen_by(viewer uuid, person_id uuid, at timestamptz)
returns table (person json) language sql stable as $$
  select coalesce(
    (
      select to_json(shown) from (
        select 'member' as status, id, display_name, cover_key, time_zone,
          is_minor(adult_from, at)
        from visible_profiles(viewer, at) where id = person_id
      ) shown
    ),
    json_build_object(
      'status', case when is_former_member(person_id) then 'former' else 'unavailable' end
    )
  )
$$;
