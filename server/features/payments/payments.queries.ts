import type { Payment, ProviderMethod } from "@/contract/api/payments.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import type { RequestKey } from "@/server/platform/route";
import { sql } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";
import type { Checkout, OpenedCheckout } from "./payment-provider.interface";

export const PAYMENT_KEY_CONSTRAINT = "payments_request_key";

interface StoredCheckout extends Checkout {
  method: ProviderMethod;
  status: Payment["status"];
  expiresAt: string;
}

const selectPayments = sql`
  select id, user_id, method, amount, 'XOF' as currency, status, provider_ref, purpose,
    purchase_id as target_id, checkout_url, created_at, request_hash
  from payments`;

export function findPayment(
  connection: Connection,
  id: string | null,
): Promise<Payment | undefined> {
  return connection.first(sql`${selectPayments} where id = ${id}`);
}

export function findPaymentByKey(
  connection: Connection,
  userId: string,
  key: string,
): Promise<(Payment & { requestHash: string }) | undefined> {
  return connection.first(
    sql`${selectPayments} where user_id = ${userId} and request_key = ${key}`,
  );
}

export function findPaymentByRef(
  connection: Connection,
  method: ProviderMethod,
  providerRef: string,
): Promise<Payment | undefined> {
  return connection.first(
    sql`${selectPayments} where provider_ref = ${providerRef} and method = ${method}`,
  );
}

export function findCheckout(
  connection: Connection,
  paymentId: string,
): Promise<StoredCheckout | undefined> {
  return connection.first(sql`
    select id as payment_id, method, status, provider_ref, amount, checkout_secret as secret,
      checkout_expires_at as expires_at
    from payments where id = ${paymentId} and method <> 'balance'`);
}

export function insertPayment(
  tx: Transaction,
  payment: Payment,
  checkout: OpenedCheckout | undefined,
  requestKey: RequestKey | undefined,
): void {
  tx.queue(sql`
    insert into payments (id, purchase_id, user_id, purpose, method, amount, status, provider_ref,
      checkout_url, checkout_secret, checkout_expires_at, request_key, request_hash, created_at)
    values (${payment.id}, ${payment.targetId}, ${payment.userId}, ${payment.purpose}, ${payment.method},
      ${payment.amount}, ${payment.status}, ${payment.providerRef}, ${payment.checkoutUrl}, ${checkout?.secret},
      ${checkout?.expiresAt}, ${requestKey?.key}, ${requestKey?.hash}, ${payment.createdAt})`);
}

export function setPaymentStatus(
  tx: Transaction,
  id: string,
  status: Payment["status"],
  watchAt: Date | null = null,
): void {
  tx.queue(
    sql`update payments set status = ${status}, watch_at = ${watchAt} where id = ${id}`,
  );
}

export function setTransactionId(
  tx: Transaction,
  id: string,
  transactionId: string,
): void {
  tx.queue(
    sql`update payments set transaction_id = ${transactionId} where id = ${id}`,
  );
}

/** A payment that was refunded while its checkout was being read is not watched again. */
export async function setWatchTime(
  connection: Connection,
  id: string,
  watchAt: Date | null,
): Promise<void> {
  await connection.run(
    sql`update payments set watch_at = ${watchAt} where id = ${id} and status = 'failed'`,
  );
}

/** Sets the time of a retry, which grows with age: a provider may never answer about an old checkout. */
export function claimDueWatches(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update payments
    set watch_at = ${tx.now}::timestamptz + greatest((${tx.now}::timestamptz - checkout_expires_at) / 10, interval '5 minutes')
    where id = any(array(select id from payments where ${dueBatch(sql`watch_at`, tx.now)}))
    returning id`);
}
