import type {
  MonthlyFields,
  MonthlyTopUp,
} from "@/contract/api/family.contract";
import type { TopUp } from "@/contract/api/topups.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";
import type { PurchaseRow } from "../purchases/purchases.queries";

export type MonthlyRow = Omit<MonthlyTopUp, "title" | "detail"> &
  Pick<TopUp, "userId" | "operator" | "bundleId"> &
  Pick<PurchaseRow, "description"> & { relativeName: string | null };

/** Morning in both Abidjan and Europe. */
export const runTimeOn = (day: string): Date => new Date(`${day}T08:00:00Z`);

const selectMonthly = sql`
  select monthly.id, monthly.user_id, top_up_id, day_of_month, is_automatic, next_on,
    kind, target, operator, bundle_id, amount, description,
    (select min(name) from relatives where user_id = monthly.user_id and target in (phone, meter)) as relative_name
  from monthly_topups monthly join (purchases join topups using (id)) model on model.id = top_up_id`;

export function listMonthly(
  connection: Connection,
  userId: string,
): Promise<MonthlyRow[]> {
  return connection.rows(
    sql`${selectMonthly} where monthly.user_id = ${userId} order by next_on, seq`,
  );
}

export function findMonthly(
  connection: Connection,
  id: string,
): Promise<MonthlyRow | undefined> {
  return connection.first(sql`${selectMonthly} where monthly.id = ${id}`);
}

export function saveMonthly(
  tx: Transaction,
  monthly: MonthlyFields & Pick<MonthlyRow, "id" | "userId" | "nextOn">,
): void {
  tx.queue(sql`
    insert into monthly_topups (id, user_id, top_up_id, day_of_month, is_automatic, next_on, due_at)
    values (${monthly.id}, ${monthly.userId}, ${monthly.topUpId}, ${monthly.dayOfMonth}, ${monthly.isAutomatic},
      ${monthly.nextOn}, ${runTimeOn(monthly.nextOn)})
    on conflict (id) do update set day_of_month = excluded.day_of_month, is_automatic = excluded.is_automatic,
      next_on = excluded.next_on, due_at = excluded.due_at`);
}

/** Gives false when it was stopped, or another worker has ended this run. */
export async function moveMonthlyOn(
  tx: Transaction,
  { id, nextOn }: MonthlyRow,
  day: string,
): Promise<boolean> {
  const moved = await tx.run(sql`
    update monthly_topups set next_on = ${day}, due_at = ${runTimeOn(day)} where id = ${id} and next_on = ${nextOn}`);
  return moved > 0;
}

export function claimDueMonthly(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update monthly_topups set due_at = ${tx.now}::timestamptz + interval '5 minutes'
    where id = any(array(
      select id from monthly_topups
      where (select suspended_at is null from users where id = user_id) and ${dueBatch(sql`due_at`, tx.now)}))
    returning id`);
}

/** With no `id`, stops them all. */
export function deleteMonthly(
  tx: Transaction,
  userId: string,
  id?: string,
): void {
  tx.queue(
    sql`delete from monthly_topups where user_id = ${userId} and id = coalesce(${id}, id)`,
  );
}
