create table flight_bookings (
  id uuid primary key references purchases,
  offer_id text not null,
  segments jsonb not null,
  airports jsonb not null,
  cabin text not null,
  bags jsonb not null,
  -- Names and age groups.
  passengers jsonb not null,
  -- Encrypted passport details, dropped once the tickets are issued.
  sealed_passports bytea,
  pnr text,
  ticket_numbers text[] not null default '{}',
  checked_at timestamptz,
  -- When to ask the supplier for the flights' status.
  follow_at timestamptz
);
create index on flight_bookings (follow_at) where follow_at is not null;

create table travellers (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  surname text not null,
  -- Null for a passport with a single name.
  given_names text,
  sex text not null,
  birth_date date not null,
  nationality text not null,
  sealed_number bytea not null,
  passport_expiry date not null
);
create unique index on travellers (user_id, surname, coalesce(given_names, ''), birth_date);
create index on travellers (user_id, seq);
