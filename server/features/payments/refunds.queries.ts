import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";

/** Gives false when the payment already has its refund. */
export async function insertRefund(
  tx: Transaction,
  paymentId: string,
  amount: number,
): Promise<boolean> {
  const inserted = await tx.run(sql`
    insert into refunds (payment_id, amount, status, retry_at, created_at)
    values (${paymentId}, ${amount}, 'pending', ${tx.now}::timestamptz + interval '1 minute', ${tx.now})
    on conflict do nothing`);
  return inserted > 0;
}

export function findPendingRefund(
  connection: Connection,
  paymentId: string,
): Promise<object | undefined> {
  return connection.first(
    sql`select from refunds where payment_id = ${paymentId} and status = 'pending'`,
  );
}

export async function handRefundToStaff(
  connection: Connection,
  paymentId: string,
): Promise<void> {
  await connection.run(
    sql`update refunds set status = 'manual' where payment_id = ${paymentId} and status = 'pending'`,
  );
}

export function markRefundDone(
  tx: Transaction,
  paymentId: string,
  reference: string | undefined,
): Promise<{ amount: number } | undefined> {
  return tx.first(sql`
    update refunds set status = 'done', reference = ${reference}, completed_at = ${tx.now}
    where payment_id = ${paymentId} and status <> 'done' returning amount`);
}

/** The wait doubles with each try, up to an hour. */
export function claimDueRefunds(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update refunds set retry_at = ${tx.now}::timestamptz + least(${tx.now}::timestamptz - created_at, interval '1 hour')
    where payment_id = any(array(
      select payment_id from refunds where status = 'pending' and ${dueBatch(sql`retry_at`, tx.now)}))
    returning payment_id as id`);
}

export function sumRefundsDue(
  connection: Connection,
  userId: string,
): Promise<{ kind: "refund"; amount: number }> {
  return connection.one(sql`
    select 'refund' as kind, coalesce(sum(refunds.amount), 0) as amount
    from refunds join payments on id = payment_id
    where refunds.status <> 'done' and user_id = ${userId}`);
}

/** Whether money may yet reach one of the user's failed payments by these methods. */
export async function expectsLateMoney(
  connection: Connection,
  userId: string,
  methods: string[],
): Promise<boolean> {
  const watched = await connection.run(sql`
    select from payments where watch_at is not null and user_id = ${userId} and method = any(${methods}) limit 1`);
  return watched > 0;
}
