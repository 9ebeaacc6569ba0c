-- A sender id is WhatsApp's own id for a person, kept exactly as received.
create table whatsapp_links (
  user_id uuid primary key references users,
  sender_id text not null unique,
  wa_id text,
  linked_at timestamptz not null
);

create table whatsapp_link_codes (
  user_id uuid primary key references users,
  code_hash text not null unique,
  expires_at timestamptz not null
);

-- A recent conversation. It is dropped once quiet, and a link outlives it.
create table whatsapp_chats (
  id uuid primary key default gen_random_uuid(),
  sender_id text not null unique,
  wa_id text,
  language text,
  draft jsonb,
  answered_at timestamptz,
  heard_at timestamptz not null
);
create index on whatsapp_chats (heard_at);

create table whatsapp_inbox (
  id text primary key,
  seq bigint generated always as identity,
  chat_id uuid not null references whatsapp_chats on delete cascade,
  -- Both are emptied once it is answered. The id stays, to drop duplicates.
  content jsonb,
  due_at timestamptz,
  attempts integer not null default 0,
  sent_at timestamptz not null
);
create index on whatsapp_inbox (chat_id, seq);
create index on whatsapp_inbox (due_at) where due_at is not null;
create index on whatsapp_inbox (sent_at);

create table outgoing_messages (
  id uuid primary key,
  user_id uuid references users,
  sender_id text,
  sms_to text,
  message jsonb not null,
  -- WhatsApp's id for it, by which a failure is reported later.
  accepted_as text unique,
  due_at timestamptz,
  attempts integer not null default 0,
  created_at timestamptz not null
);
create index on outgoing_messages (due_at) where due_at is not null;
create index on outgoing_messages (created_at);
create index on outgoing_messages (user_id, sender_id);
