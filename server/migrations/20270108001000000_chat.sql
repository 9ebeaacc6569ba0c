create table conversations (
  id uuid primary key,
  property_id uuid not null references properties,
  guest_id uuid not null references users,
  -- How many stays the guest had finished there. The next question after a stay starts a new thread.
  stays_before integer not null,
  unique (property_id, guest_id, stays_before)
);

-- Each person's side of a conversation. The three positions are values of messages.seq.
create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users,
  other_id uuid not null references users,
  last_seq bigint,
  received_seq bigint not null default 0,
  read_seq bigint not null default 0,
  -- When to send a notification, if what was received is still unread.
  notify_at timestamptz,
  primary key (conversation_id, user_id)
);
create index on conversation_members (user_id, last_seq);
create index on conversation_members (user_id) where received_seq > read_seq;
create index on conversation_members (notify_at) where notify_at is not null;

create table messages (
  id uuid primary key,
  seq bigint generated always as identity,
  conversation_id uuid not null references conversations on delete cascade,
  sender_id uuid not null,
  client_id text,
  text text not null,
  sent_at timestamptz not null,
  -- Sent while blocked: only its sender ever sees it.
  is_withheld boolean not null,
  is_removed boolean not null default false
);
create index on messages (conversation_id, seq);
create unique index on messages (conversation_id, sender_id, client_id) where client_id is not null;
