import type { TopUp } from "@/contract/api/topups.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";
import { isListed } from "../purchases/purchases.queries";

type NewTopUp = Pick<
  TopUp,
  "kind" | "target" | "operator" | "bundleId" | "channel"
>;

const selectTopUps = sql`
  select id, seq, user_id, kind, target, operator, bundle_id, channel, amount, receipt_no, payment_id, created_at,
    nullif(array_to_string(codes, chr(10)), '') as token,
    case state
      when 'delivered' then 'success'
      when 'refunded' then 'refunded'
      when 'failed' then 'failed'
      when 'refunding' then 'failed'
      else 'pending'
    end as status
  from purchases join topups using (id)`;

export function insertTopUp(
  tx: Transaction,
  id: string,
  topUp: NewTopUp,
): void {
  tx.queue(sql`
    insert into topups (id, kind, target, operator, bundle_id, channel)
    values (${id}, ${topUp.kind}, ${topUp.target}, ${topUp.operator}, ${topUp.bundleId}, ${topUp.channel})`);
}

export function findTopUp(
  connection: Connection,
  id: string,
): Promise<TopUp | undefined> {
  return connection.first(sql`${selectTopUps} where id = ${id}`);
}

export function listTopUps(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<TopUp>> {
  return selectPage(
    connection,
    page,
    sql`${selectTopUps} where user_id = ${userId} and ${isListed}`,
  );
}

export function anonymiseTopUps(tx: Transaction, userId: string): void {
  tx.queue(
    sql`update topups set target = '' where id in (select id from purchases where user_id = ${userId})`,
  );
}
