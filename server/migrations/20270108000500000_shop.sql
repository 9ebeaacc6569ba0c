create table drops (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  title text not null,
  starts_at timestamptz not null,
  ends_at timestamptz check (ends_at > starts_at),
  state text not null default 'draft' check (state in ('draft', 'published', 'removed'))
);
create index on drops (coalesce(ends_at, 'infinity')) where state = 'published';

create table products (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  drop_id uuid not null references drops,
  name text not null,
  description text not null,
  images text[] not null,
  price_xof integer not null check (price_xof > 0),
  removed boolean not null default false
);
create index on products (drop_id, seq);

-- Rows are locked in the order of their ids. Half-empty pages let a rush update them in place.
create table stock (
  id bigint generated always as identity primary key,
  product_id uuid not null references products,
  size text not null,
  -- Only staff move `supply`, and only orders move `taken`.
  supply integer not null,
  taken integer not null default 0 check (taken >= 0),
  listed boolean not null default true,
  unique (product_id, size),
  constraint stock_not_oversold check (taken <= supply)
) with (fillfactor = 50);

create table drop_reminders (
  drop_id uuid not null references drops,
  user_id uuid not null references users,
  primary key (drop_id, user_id)
);
create index on drop_reminders (user_id);

create table delivery_zones (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  fee_xof integer not null check (fee_xof >= 0),
  countries text[] not null
);

create table orders (
  id uuid primary key references purchases,
  seq bigint generated always as identity,
  user_id uuid not null,
  items jsonb not null,
  zone text not null check (zone in ('abidjan', 'international')),
  address jsonb not null,
  delivery_fee integer not null,
  -- It failed or was refunded. Unless it had shipped, its stock has been given back.
  released boolean not null default false,
  tracking text,
  shipped_at timestamptz,
  delivered_at timestamptz
);
create index on orders (user_id, seq);
create index on orders (seq) where not released and shipped_at is null;
create index on orders (seq) where shipped_at is not null and delivered_at is null;
create index on orders (seq) where delivered_at is not null;
