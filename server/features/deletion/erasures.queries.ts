import type { User } from "@/contract/api/users.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

export function insertErasure(
  tx: Transaction,
  { id, name, phone, email }: User,
): void {
  tx.queue(sql`
    insert into erasures (user_id, name, phone, email, check_at, created_at)
    values (${id}, ${name}, ${phone}, ${email}, ${tx.now}, ${tx.now})`);
}

export function listDueErasures(
  connection: Connection,
  now: Date,
): Promise<{ userId: string }[]> {
  return connection.rows(
    sql`select user_id from erasures where check_at <= ${now} order by check_at limit 500`,
  );
}

/** Gives nothing when another process has just dealt with it. */
export function lockDueErasure(
  tx: Transaction,
  userId: string,
): Promise<{ createdAt: string } | undefined> {
  return tx.first(sql`
    select created_at from erasures where user_id = ${userId} and check_at <= ${tx.now} for update`);
}

export function postponeErasure(
  tx: Transaction,
  userId: string,
  checkAt: Date,
): void {
  tx.queue(
    sql`update erasures set check_at = ${checkAt} where user_id = ${userId}`,
  );
}

export function forgetContact(tx: Transaction, userId: string): void {
  tx.queue(
    sql`update erasures set name = null, phone = null, email = null where user_id = ${userId}`,
  );
}

export function endErasure(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from erasures where user_id = ${userId}`);
}

export async function hasOpenPurchase(
  tx: Transaction,
  userId: string,
): Promise<boolean> {
  const open = await tx.run(sql`
    select from purchases where user_id = ${userId} and state in ('awaiting_payment', 'paid', 'sending') limit 1`);
  return open > 0;
}

/** How to reach each user, including a deleted one whose contact is still kept. */
export const selectContacts = sql`
  select id, deleted_at, suspended_at, coalesce(kept.name, users.name) as name, coalesce(kept.phone, users.phone) as phone,
    coalesce(kept.email, users.email) as email
  from users left join erasures kept on kept.user_id = id`;
