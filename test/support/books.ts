import type { Database } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

/** Lists every way in which the ledger disagrees with balances, payments and refunds. */
export function ledgerDifferences(db: Database) {
  return db.rows(sql`
    with totals as (
      select account, sum(amount) as total from (
        select to_account as account, amount from ledger_entries
        union all select from_account, -amount from ledger_entries
      ) legs group by account
    )
    select 'balance' as kind, id::text from users
      left join totals on account = 'wallet:' || id where balance_xof <> coalesce(total, 0)
    union all
    select 'payment', id::text from payments
      left join ledger_entries entry on source_id = id and kind = 'payment'
      left join refunds on payment_id = id
      where coalesce(entry.amount, 0) <> coalesce(refunds.amount, case when payments.status = 'succeeded' then payments.amount end, 0)
    union all
    select 'refunds due', '' from totals
      where account = 'refunds_due' and total <> (select coalesce(sum(amount), 0) from refunds where status <> 'done')
    union all
    select 'negative sales', account from totals where account like 'sales:%' and total < 0`);
}
