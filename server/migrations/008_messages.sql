create table conversations (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references profiles on delete cascade,
  user_b uuid not null references profiles on delete cascade,
  started_by uuid not null check (started_by in (user_a, user_b)),
  message_count int not null default 1,
  last_message_at timestamptz not null,
  check (user_a < user_b),
  unique (user_a, user_b)
);

create index on conversations (user_b);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  number int not null,
  sender_id uuid not null,
  recipient_id uuid not null,
  client_id uuid not null,
  body text check (char_length(body) between 1 and 2000),
  image_key text,
  -- For a correction, the partner's words that the body corrects.
  corrected_text text,
  created_at timestamptz not null,
  read_at timestamptz,
  check (body is not null or image_key is not null),
  unique (conversation_id, number),
  constraint one_message_per_client_id unique (sender_id, client_id)
);

create index on messages (recipient_id, conversation_id) where read_at is null;
create index on messages (image_key) where image_key is not null;
