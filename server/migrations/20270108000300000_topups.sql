create table topups (
  id uuid primary key references purchases,
  kind text not null check (kind in ('airtime', 'data', 'electricity', 'bill')),
  target text not null,
  operator text not null,
  bundle_id text,
  channel text not null check (channel in ('app', 'whatsapp'))
);
