create table esims (
  id uuid primary key references purchases,
  plan_id text not null,
  country text not null,
  data_gb numeric not null,
  days integer not null,
  valid_from text not null check (valid_from in ('first_use', 'installation')),
  -- As the supplier last reported it.
  status text not null default 'pending' check (status in ('pending', 'issued', 'installed', 'expired')),
  iccid text,
  activation text,
  smdp_address text,
  activation_code text,
  needs_confirmation_code boolean not null default false,
  confirmation_code text,
  apn text,
  remaining_mb integer,
  usage_read_at timestamptz,
  expires_at timestamptz,
  -- Null once there is nothing more to learn.
  next_read_at timestamptz
);
create index on esims (next_read_at) where next_read_at is not null;
