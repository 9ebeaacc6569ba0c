import { subMinutes } from "date-fns/subMinutes";
import {
  STUCK_MINUTES,
  type DeskOverview,
  type DeskPurchase,
  type PurchaseQueue,
} from "@/contract/api/desk.contract";
import type { Language } from "@/contract/language";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { dueTransfers } from "./transfers.queries";

export function summaryColumns(language: Language): Statement {
  return sql`
    id, purpose, amount, state, created_at, description -> ${language}::text ->> 'title' as title,
    (select name from users where id = user_id) as customer_name`;
}

const unanswered = sql`select purchase_id as id, seq, text as question from help_requests where answer is null`;

function stuck(now: Date): Statement {
  const since = subMinutes(now, STUCK_MINUTES);
  return sql`
    select id, min(step) as stuck_step from (
      select id, 'delivery' as step from purchases where state in ('paid', 'sending') and paid_at <= ${since}
      union all
      select purchase_id, 'refund' from refunds join payments on id = payment_id
      where refunds.status = 'pending' and refunds.created_at <= ${since}
      union all
      select booking_id, 'payout' from payouts where state = 'sending' and started_at <= ${since}
    ) steps group by id`;
}

export function listQueue(
  connection: Connection,
  language: Language,
  { name, ...page }: PageQuery & { name: PurchaseQueue },
  now: Date,
): Promise<Page<DeskPurchase>> {
  return selectPage(
    connection,
    page,
    name === "help"
      ? sql`select ${summaryColumns(language)}, asked.seq, question from (${unanswered}) asked join purchases using (id)`
      : sql`select ${summaryColumns(language)}, seq, stuck_step from (${stuck(now)}) stuck join purchases using (id)`,
    "oldest",
  );
}

export function countQueues(
  connection: Connection,
  now: Date,
): Promise<DeskOverview> {
  return connection.one(sql`
    select (select count(*) from (${unanswered}) asked) as help,
      (select count(*) from (${stuck(now)}) stuck) as stuck,
      count(*) filter (where kind = 'refund') as refund,
      count(*) filter (where kind = 'payout') as payout,
      count(*) filter (where kind = 'debt') as debt,
      coalesce((select count from reconciliations order by day desc limit 1), 0) as differences
    from (${dueTransfers}) due`);
}
