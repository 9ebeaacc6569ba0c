-- A deleted account whose erasure is not over. The contact stays only while money may be owed.
create table erasures (
  user_id uuid primary key references users,
  name text,
  phone text,
  email text,
  check_at timestamptz not null,
  created_at timestamptz not null
);
create index on erasures (check_at);

-- The balance of a deleted account, which staff send by hand. A later refund to it adds a row.
create table debts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  amount bigint not null check (amount > 0),
  reference text,
  created_at timestamptz not null,
  paid_at timestamptz
);
create index on debts (seq) where paid_at is null;
