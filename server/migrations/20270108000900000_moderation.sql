-- A report points to its item and holds no copy, so erasing the item leaves nothing here.
create table reports (
  id uuid primary key,
  seq bigint generated always as identity,
  reporter_id uuid not null references users,
  target_type text not null check (target_type in ('message', 'property', 'user')),
  target_id uuid not null,
  author_id uuid not null references users,
  reason text not null,
  resolution text check (resolution in ('dismissed', 'removed', 'suspended')),
  status text not null generated always as (case when resolution is null then 'open' else 'resolved' end) stored,
  created_at timestamptz not null
);
create unique index on reports (target_id, target_type, reporter_id) where resolution is null;
create index on reports (reporter_id, target_id);
create index on reports (author_id);
create index on reports (status, seq);
