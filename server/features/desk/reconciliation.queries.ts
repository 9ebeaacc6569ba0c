import type { Difference, Reconciliation } from "@/contract/api/desk.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

const MAX_LISTED = 100;

/** The ledger rows that the other tables call for. */
const expectedEntries = sql`
  select 'payment' as kind, id as source_id, purchase_id, coalesce(refunds.amount, payments.amount) as amount
  from payments left join refunds on payment_id = id
  where payments.status in ('succeeded', 'refunded') or payment_id is not null
  union all
  select kind, id, purchase_id, refunds.amount
  from refunds join payments on id = payment_id cross join unnest('{refund_due,refund}'::text[]) kind
  where kind = 'refund_due' or refunds.status = 'done'
  union all
  select 'load', id, id, amount from purchases where purpose = 'wallet' and state = 'delivered'
  union all
  select 'payout', id, booking_id, amount from payouts where state = 'sent'
  union all
  select 'debt', id, null, amount from debts where paid_at is not null`;

const entryChecks = sql`
  select kind, source_id::text as subject, coalesce(due.purchase_id, entry.purchase_id) as purchase_id,
    coalesce(due.amount, 0) as expected, coalesce(entry.amount, 0) as found
  from (${expectedEntries}) due full join ledger_entries entry using (kind, source_id)`;

/** We keep a purchase's price while it stands, and nothing otherwise. */
const purchaseChecks = sql`
  select 'purchase', id::text, id, case when state in ('paid', 'sending', 'delivered') then amount else 0 end,
    coalesce(kept, 0)
  from purchases left join (
    select purchase_id as id, sum(case kind when 'payment' then amount when 'refund_due' then -amount end) as kept
    from ledger_entries group by purchase_id
  ) takings using (id)`;

const accountChecks = sql`
  with totals as (
    select account, sum(amount) as total from (
      select to_account as account, amount from ledger_entries
      union all select from_account, -amount from ledger_entries
    ) legs group by account
  )
  select 'balance', id::text, null::uuid, coalesce(total, 0), balance_xof
  from users left join totals on account = 'wallet:' || id
  union all
  select 'closed_balance', users.id::text, null, balance_xof, coalesce(sum(amount), 0)
  from users left join debts on user_id = users.id and paid_at is null
  where deleted_at is not null group by users.id
  union all
  select 'account', account, null, (select coalesce(sum(amount), 0) from refunds where status <> 'done'), total
  from totals where account = 'refunds_due'
  union all
  select 'account', account, null, 0, total from totals where account like 'sales:%' and total < 0`;

/** One statement, so one snapshot: money that moves meanwhile shows no false difference. */
export async function findDifferences(
  connection: Connection,
): Promise<Omit<Reconciliation, "checkedAt">> {
  const differences = await connection.rows<Difference & { count: number }>(sql`
    select kind || ':' || subject as id, *, count(*) over ()
    from (${entryChecks} union all ${purchaseChecks} union all (${accountChecks})) checks
    where expected <> found order by abs(expected - found) desc, id limit ${MAX_LISTED}`);
  return { count: differences[0]?.count ?? 0, differences };
}

/** Makes checks take turns, and gives the day's result if there is one. */
export function lockTodaysReconciliation(
  tx: Transaction,
): Promise<Reconciliation | undefined> {
  tx.queue(
    sql`select pg_advisory_xact_lock(hashtext('somogo reconciliation'))`,
  );
  return tx.first(
    sql`select * from reconciliations where day = ${tx.now.toISOString()}::date`,
  );
}

export async function reconcile(tx: Transaction): Promise<Reconciliation> {
  const { count, differences } = await findDifferences(tx);
  return tx.one(sql`
    insert into reconciliations (day, count, differences, checked_at)
    values (${tx.now.toISOString()}::date, ${count}, ${JSON.stringify(differences)}, ${tx.now})
    on conflict (day) do update
      set count = excluded.count, differences = excluded.differences, checked_at = excluded.checked_at
    returning *`);
}
