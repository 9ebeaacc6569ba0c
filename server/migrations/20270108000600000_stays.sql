create table properties (
  id uuid primary key,
  seq bigint generated always as identity,
  host_id uuid not null references users,
  status text not null default 'draft' check (status in ('draft', 'pending', 'verified', 'rejected', 'suspended')),
  -- Why staff rejected or suspended it.
  status_reason text,
  -- The form as the host left it. Guests see only the columns below, which submitting writes.
  draft jsonb,
  title text not null default '',
  description text not null default '',
  city text not null default '',
  city_key text collate "C" not null default '',
  commune text not null default '',
  commune_key text collate "C" not null default '',
  address text not null default '',
  arrival_notes text not null default '',
  lat double precision not null default 0,
  lng double precision not null default 0,
  -- The pin on a 440 m grid: all that a guest who has not paid can see, or measure a distance to.
  area point generated always as (point(round(lng * 250) / 250, round(lat * 250) / 250)) stored,
  media jsonb not null default '[]',
  tour_url text,
  rules text not null default '',
  amenities text[] not null default '{}',
  capacity integer not null default 1,
  nightly_xof integer not null default 0,
  -- The bounds of the usual price and of night_prices, so that the index rules out most homes for a price filter.
  lowest_xof integer not null default 0,
  highest_xof integer not null default 0,
  first_priced_night date,
  last_priced_night date,
  blocked_nights datemultirange not null default '{}',
  export_token uuid not null unique default gen_random_uuid(),
  -- Its place in the verification queue. It changes with each submission.
  submission bigint,
  visited_on date,
  verified_at timestamptz,
  created_at timestamptz not null
);
create sequence property_submissions owned by properties.submission;
create index on properties (host_id, seq);
create index on properties (status, submission) where submission is not null;
create index properties_by_price
  on properties (city_key, nightly_xof, seq, highest_xof, lowest_xof, capacity, commune_key, first_priced_night, last_priced_night)
  where status = 'verified';
create index properties_by_area on properties using gist (area) where status = 'verified';

create table night_prices (
  property_id uuid not null references properties on delete cascade,
  night date not null,
  price_xof integer not null check (price_xof > 0),
  primary key (property_id, night)
);

create table calendar_sources (
  id uuid primary key,
  property_id uuid not null references properties on delete cascade,
  name text not null,
  name_key text not null,
  -- Null for a file.
  url text,
  nights datemultirange not null,
  synced_at timestamptz not null,
  failure text,
  failures_in_a_row integer not null default 0,
  refresh_at timestamptz,
  unique (property_id, name_key)
);
create index on calendar_sources (refresh_at) where refresh_at is not null;

create table stay_bookings (
  id uuid primary key references purchases,
  seq bigint generated always as identity,
  property_id uuid not null references properties,
  guest_id uuid not null,
  host_id uuid not null,
  check_in date not null,
  check_out date not null check (check_out > check_in),
  -- Check-out time. From then on a confirmed booking reads as completed.
  ends_at timestamptz not null,
  guests integer not null,
  total bigint not null,
  fee bigint not null,
  rules text not null,
  status text not null default 'pending_payment' check (status in ('pending_payment', 'confirmed', 'cancelled')),
  confirmed_at timestamptz,
  cancelled_by text check (cancelled_by in ('guest', 'host', 'staff'))
);
create index on stay_bookings (guest_id, seq);
create index on stay_bookings (host_id, seq);
create index on stay_bookings (property_id, check_out);

-- The primary key is what forbids selling a night twice.
create table booked_nights (
  property_id uuid not null,
  night date not null,
  booking_id uuid not null references stay_bookings,
  primary key (property_id, night) include (booking_id)
);

create table payout_accounts (
  host_id uuid primary key references users,
  method text not null check (method in ('wave', 'orange_money')),
  phone text not null
);

-- Refunding a stay deletes its payout, which is possible only while it is scheduled or failed.
create table payouts (
  id uuid primary key,
  seq bigint generated always as identity,
  booking_id uuid not null unique references stay_bookings,
  host_id uuid not null references users,
  amount bigint not null check (amount > 0),
  -- A manual payout waits for staff to send it by hand.
  state text not null default 'scheduled' check (state in ('scheduled', 'sending', 'manual', 'sent', 'failed')),
  failure text,
  method text,
  phone text,
  -- Ours, new for each attempt.
  reference uuid,
  provider_ref text,
  due_at timestamptz not null,
  check_at timestamptz,
  started_at timestamptz,
  sent_at timestamptz
);
create index on payouts (host_id, seq);
create index on payouts (check_at) where check_at is not null;
create index on payouts (seq) where state in ('sending', 'manual');
