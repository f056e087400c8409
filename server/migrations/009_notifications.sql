create table notifications (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  actor_id uuid not null references profiles on delete cascade,
  kind text not null,
  meeting_id uuid,
  data jsonb not null default '{}',
  -- For the person who made a change: their calendar needs the mail, their bell does not.
  mail_only boolean not null default false,
  is_sent boolean not null default false,
  created_at timestamptz not null,
  read_at timestamptz
);

create index on notifications (profile_id, created_at, id);
create index on notifications (profile_id) where read_at is null and not mail_only;
create index on notifications (actor_id);
create index on notifications (created_at);
create index on notifications (created_at) where not is_sent;

-- The bell shows one line a conversation, for its latest message.
create unique index on notifications (profile_id, actor_id) where kind = 'message';

create table push_tokens (
  token text primary key,
  profile_id uuid not null references profiles on delete cascade,
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web'))
);

create index on push_tokens (profile_id);
create index on push_tokens (session_id);
