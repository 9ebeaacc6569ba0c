create table help_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  purchase_id uuid not null references purchases,
  user_id uuid not null references users,
  text text not null,
  answer text,
  created_at timestamptz not null,
  answered_at timestamptz
);
create index on help_requests (purchase_id, seq);
create index on help_requests (user_id);
create index on help_requests (seq) where answer is null;
create unique index on help_requests (purchase_id) where answer is null;

-- Who sends a refund, payout or debt by hand. A claim never lapses: the money may have left.
create table transfer_claims (
  id uuid primary key,
  staff_id uuid not null references users,
  claimed_at timestamptz not null
);

-- What a supplier told staff of a delivery whose outcome its API never gave.
create table supplier_verdicts (
  purchase_id uuid primary key references purchases,
  reference text not null
);

create table reconciliations (
  day date primary key,
  count integer not null,
  differences jsonb not null,
  checked_at timestamptz not null
);

create index topups_by_target on topups (target);
create index on refunds (upper(reference)) where reference is not null;
