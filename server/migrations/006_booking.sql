create table availability_rules (
  id uuid primary key default gen_random_uuid(),
  host_id uuid not null references profiles on delete cascade,
  weekday int not null check (weekday between 0 and 6),
  start_time time not null,
  end_time time not null,
  slot_minutes int not null check (slot_minutes in (30, 45, 60)),
  check (end_time - start_time >= slot_minutes * interval '1 minute')
);

create index on availability_rules (host_id);

create type exception_kind as enum ('blocked', 'extra');

create function is_slot_length(length interval) returns boolean
language sql immutable as $$ select length in ('30 minutes', '45 minutes', '60 minutes') $$;

create table availability_exceptions (
  id uuid primary key default gen_random_uuid(),
  host_id uuid not null references profiles on delete cascade,
  date date not null,
  kind exception_kind not null,
  start_time time,
  end_time time,
  check (case kind
    when 'blocked' then (start_time, end_time) is null
    else is_slot_length(end_time - start_time) is true
  end),
  unique nulls not distinct (host_id, date, start_time, end_time)
);

create type request_status as enum ('pending', 'accepted', 'declined', 'cancelled', 'expired');

create table meet_requests (
  id uuid primary key default gen_random_uuid(),
  -- Shared by the requests of one sheet.
  client_id uuid not null,
  requester_id uuid not null references profiles on delete cascade,
  host_id uuid not null references profiles on delete cascade,
  skill_id uuid references skills on delete set null,
  host_teaches boolean not null,
  -- A swap's second topic, which the requester teaches.
  swap_skill_id uuid references skills on delete set null,
  start_at timestamptz not null,
  end_at timestamptz not null check (is_slot_length(end_at - start_at)),
  note text not null default '' check (char_length(note) <= 300),
  is_proposal boolean not null default false,
  any_one boolean not null default false,
  status request_status not null default 'pending',
  reason text not null default '' check (char_length(reason) <= 300),
  created_at timestamptz not null,
  closed_at timestamptz,
  check (requester_id <> host_id)
);

create index on meet_requests (host_id, start_at) where status = 'pending';
create index on meet_requests (requester_id, start_at) where status = 'pending';
create index on meet_requests (start_at) where status = 'pending';
create index on meet_requests (requester_id, client_id);
create index on meet_requests (requester_id, closed_at) where status in ('declined', 'expired');
create index on meet_requests (host_id, closed_at) where status = 'cancelled' and reason <> '';
create index on meet_requests (host_id);

-- Reads go through this and meeting_status_at, so they are right even when a job is late.
create function request_status_at(status request_status, start_at timestamptz, at timestamptz)
returns request_status language sql immutable as $$
  select case when status = 'pending' and start_at <= at then 'expired' else status end
$$;

create type meeting_status as enum ('scheduled', 'live', 'completed', 'cancelled', 'missed');

create table meetings (
  id uuid primary key default gen_random_uuid(),
  request_id uuid unique references meet_requests on delete set null,
  -- These name the two participants. The purge clears them, so they need no index of their own.
  host_id uuid,
  guest_id uuid,
  cancelled_by uuid,
  suggested_by uuid,
  skill_id uuid references skills on delete set null,
  host_teaches boolean not null,
  swap_skill_id uuid references skills on delete set null,
  start_at timestamptz not null,
  end_at timestamptz not null check (is_slot_length(end_at - start_at)),
  room_name text not null default 'call:' || gen_random_uuid(),
  status meeting_status not null default 'scheduled',
  reason text not null default '' check (char_length(reason) <= 300),
  suggested_start_at timestamptz,
  -- The calendar event's SEQUENCE: it rises on a move or a cancellation.
  sequence int not null default 0,
  remind_at timestamptz,
  created_at timestamptz not null
);

create index on meetings (end_at) where status in ('scheduled', 'live');
create index on meetings (remind_at) where remind_at is not null;

-- A meeting as each of its two people has it.
create table participants (
  meeting_id uuid not null references meetings on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  partner_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- True while the meeting is scheduled or live.
  is_open boolean not null default true,
  is_cancelled boolean not null default false,
  -- Ended while it ran, by a block, a suspension or a deletion.
  is_cut_short boolean not null default false,
  joined_at timestamptz,
  both_joined boolean not null default false,
  attended boolean not null default false,
  counts_for_attendance boolean not null,
  -- The device in the call's room, the socket that it is on, and its last sign of life.
  seat uuid,
  socket_id text,
  seen_at timestamptz,
  primary key (meeting_id, profile_id),
  constraint one_meeting_at_a_time
    exclude using gist (profile_id with =, tstzrange(start_at, end_at) with &&) where (is_open)
);

create index on participants (profile_id, start_at, meeting_id);

create function meeting_status_at(
  status meeting_status, end_at timestamptz, both_joined boolean, at timestamptz
) returns meeting_status language sql immutable as $$
  select case
    when status not in ('scheduled', 'live') or at < end_at then status
    when both_joined then 'completed'
    else 'missed'
  end
$$;

-- A device in the room shows a sign of life every 15 seconds.
create function is_in_room(socket_id text, seen_at timestamptz, at timestamptz) returns boolean
language sql stable as $$
  select coalesce(socket_id is not null and seen_at > at - interval '45 seconds', false)
$$;

-- Pending requests and meetings in either role. Meetings of the last day are included, since
-- they count toward a host's daily limit and break.
create function busy_times(person uuid, at timestamptz)
returns table (meeting_id uuid, start_at timestamptz, end_at timestamptz)
language sql stable as $$
  select meeting_id, start_at, end_at from participants
  where profile_id = person and start_at > at - interval '26 hours' and not is_cancelled
  union all
  select null, start_at, end_at from meet_requests
  where host_id = person and status = 'pending' and start_at > at
  union all
  select null, start_at, end_at from meet_requests
  where requester_id = person and status = 'pending' and start_at > at
$$;

create function track_record(person uuid, at timestamptz)
returns table (meetings_held int, attendance int)
language sql stable as $$
  select
    count(*) filter (where both_joined)::int,
    case when count(*) filter (where counts_for_attendance) >= 3 then
      round(100 * avg(attended::int) filter (where counts_for_attendance))::int
    end
  from participants
  where profile_id = person and start_at <= at and not is_cancelled and (end_at <= at or not is_open)
$$;
