create table purchases (
  -- Shared with the order, booking, eSIM or top-up that is bought.
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  purpose text not null,
  amount bigint not null check (amount > 0),
  state text not null default 'awaiting_payment',
  end_reason text,
  description jsonb not null,
  quiet boolean not null default false,
  deadline timestamptz not null,
  payment_id uuid,
  method text,
  receipt_no text,
  codes text[] not null default '{}',
  request_key text,
  request_hash text,
  check_at timestamptz,
  created_at timestamptz not null,
  paid_at timestamptz,
  sent_at timestamptz,
  delivered_at timestamptz,
  ended_at timestamptz,
  refunded_at timestamptz
);
create index on purchases (user_id, seq);
create index on purchases (deadline) where state = 'awaiting_payment';
create index on purchases (check_at) where state in ('paid', 'sending');
create unique index on purchases (receipt_no) where receipt_no is not null;
create unique index purchases_request_key on purchases (user_id, request_key) where request_key is not null;

create table payments (
  id uuid primary key,
  purchase_id uuid not null references purchases,
  user_id uuid not null,
  purpose text not null,
  method text not null,
  amount bigint not null check (amount > 0),
  status text not null,
  provider_ref text not null,
  -- The number that the payer sees in their wallet.
  transaction_id text,
  checkout_url text,
  checkout_secret text,
  checkout_expires_at timestamptz,
  -- When to look again for money that reached a failed payment.
  watch_at timestamptz,
  request_key text,
  request_hash text,
  created_at timestamptz not null,
  unique (provider_ref, method)
);
create index on payments (purchase_id);
create index on payments (upper(transaction_id)) where transaction_id is not null;
create unique index one_live_payment on payments (purchase_id) where status in ('pending', 'succeeded');
create index on payments (watch_at) where watch_at is not null;
create unique index payments_request_key on payments (user_id, request_key) where request_key is not null;

create table refunds (
  payment_id uuid primary key references payments,
  seq bigint generated always as identity,
  amount bigint not null check (amount > 0),
  -- A manual refund waits for staff: the provider has no call for it, or refused.
  status text not null check (status in ('pending', 'manual', 'done')),
  retry_at timestamptz not null,
  reference text,
  created_at timestamptz not null,
  completed_at timestamptz
);
create index on refunds (retry_at) where status = 'pending';
create index on refunds (seq) where status <> 'done';

create table ledger_entries (
  seq bigint generated always as identity,
  kind text not null,
  -- The payment, purchase or payout that caused the row: it can do so only once.
  source_id uuid not null,
  from_account text not null,
  to_account text not null,
  amount bigint not null check (amount > 0),
  purchase_id uuid,
  wallet_user_id uuid,
  created_at timestamptz not null,
  primary key (source_id, kind)
);
create index on ledger_entries (wallet_user_id, seq) where wallet_user_id is not null;

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only';
end $$;

create trigger append_only before update or delete or truncate on ledger_entries
  execute function refuse_ledger_change();
