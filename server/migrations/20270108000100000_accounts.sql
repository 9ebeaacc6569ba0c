create table users (
  id uuid primary key,
  phone text,
  email text,
  name text not null default '',
  gender text check (gender in ('male', 'female', 'other', 'prefer_not_to_say')),
  country text not null default '',
  language text not null default 'fr' check (language in ('fr', 'en')),
  role text not null default 'customer' check (role in ('customer', 'host', 'staff')),
  -- Only the ledger moves it.
  balance_xof bigint not null default 0 constraint balance_not_negative check (balance_xof >= 0),
  muted_topics text[] not null default '{}',
  last_review_prompt_at timestamptz,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);
-- Partial, so that changing an identifier does not wait for, or deadlock with, rows that refer to the user.
create unique index users_phone on users (phone) where phone is not null;
create unique index users_email on users (email) where email is not null;

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  seq bigint generated always as identity,
  primary key (blocker_id, blocked_id)
);

create table one_time_codes (
  id bigint generated always as identity primary key,
  -- A keyed hash of purpose, identifier and requester: the table names nobody.
  subject text not null,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index on one_time_codes (subject);
create index on one_time_codes (expires_at);

create table known_devices (
  user_id uuid not null references users,
  device_hash text not null,
  primary key (user_id, device_hash)
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  generation integer not null default 0,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table staff_actions (
  seq bigint generated always as identity primary key,
  staff_id uuid not null references users,
  action text not null,
  target_id text,
  succeeded boolean not null default false,
  created_at timestamptz not null
);
create index on staff_actions (target_id, seq);

create table notifications (
  id uuid not null,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  topic text not null,
  text jsonb not null,
  route text not null,
  read_at timestamptz,
  created_at timestamptz not null,
  primary key (user_id, seq)
);
create index on notifications (user_id) where read_at is null;

create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  session_id uuid not null unique references sessions on delete cascade,
  platform text not null
);
create index on device_tokens (user_id);
