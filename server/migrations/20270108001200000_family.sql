create table relatives (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  name text not null,
  phone text,
  operator text,
  meter text,
  delivery jsonb,
  last_top_up_id uuid references topups,
  -- Set once they have joined on WhatsApp. One person can be the relative of several payers.
  sender_id text,
  code_hash text unique,
  code_expires_at timestamptz,
  constraint one_relative_per_phone unique (user_id, phone)
);
create index on relatives (sender_id) where sender_id is not null;

create table family_requests (
  id uuid primary key default gen_random_uuid(),
  relative_id uuid not null references relatives on delete cascade,
  kind text not null check (kind in ('airtime', 'electricity')),
  target text not null,
  amount bigint not null,
  language text not null,
  status text not null default 'open' check (status in ('open', 'paid', 'declined', 'lapsed')),
  created_at timestamptz not null
);
create index on family_requests (relative_id, created_at);
create index on family_requests (created_at) where status = 'open';
create unique index on family_requests (relative_id, kind) where status = 'open';

create table monthly_topups (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  top_up_id uuid not null references topups,
  day_of_month integer not null check (day_of_month between 1 and 31),
  is_automatic boolean not null,
  next_on date not null,
  -- The morning of `next_on`, or later while a run is under way.
  due_at timestamptz not null
);
create index on monthly_topups (user_id);
create index on monthly_topups (due_at);
