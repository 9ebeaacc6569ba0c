create table media (
  id uuid primary key,
  url text not null,
  -- Null for the shop's pictures, which outlive the account that uploaded them.
  user_id uuid references users,
  -- The product or property that shows it.
  holder_id uuid,
  discard_at timestamptz,
  check ((holder_id is null) = (discard_at is not null))
);
create index on media (holder_id);
create index on media (user_id);
create index on media (discard_at) where discard_at is not null;
