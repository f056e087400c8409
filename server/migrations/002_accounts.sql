create table accounts (
  id uuid primary key references profiles on delete cascade,
  email text not null unique check (char_length(email) <= 254),
  password_hash text
);

create table identities (
  issuer text not null,
  subject text not null,
  account_id uuid not null references accounts on delete cascade,
  provider text not null,
  primary key (issuer, subject),
  constraint one_identity_per_provider unique (account_id, provider)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  -- Rises with every refresh. A refresh token names its generation.
  generation int not null default 1,
  -- When a token of this generation was first used, which proves that the device received it.
  received_at timestamptz,
  created_at timestamptz not null,
  expires_at timestamptz not null
);

create index on sessions (account_id);
create index on sessions (expires_at);

-- Tells every server process, which then drops the session's tokens and sockets.
create function announce_ended_session() returns trigger
language plpgsql as $$
begin
  perform pg_notify('session_ended', json_build_object('session_id', old.id)::text);
  return null;
end $$;

create trigger session_ended after delete on sessions
for each row execute function announce_ended_session();

-- Addresses, codes and nonces in the next three tables are keyed hashes.
create table mailed_codes (
  address_hash text not null,
  purpose text not null check (purpose in ('signup', 'reset')),
  code_hash text not null,
  tries int not null default 0,
  expires_at timestamptz not null,
  primary key (address_hash, purpose)
);

create table platform_nonces (
  nonce_hash text primary key,
  expires_at timestamptz not null
);

create table barred_addresses (address_hash text primary key);

-- The shapes of these two are set by rate-limiter-flexible and Socket.IO's adapter.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points int not null default 0,
  expire bigint
);

create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
