import type {
  Payment,
  ProviderMethod,
  Purpose,
} from "@/contract/api/payments.contract";
import type {
  Purchase,
  PurchaseDescription,
} from "@/contract/api/purchases.contract";
import type { Localized } from "@/contract/language";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import type { RequestKey } from "@/server/platform/route";
import type { Numbered } from "@/server/platform/shared-read";
import { sql } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";

export interface PurchaseRow extends Omit<Purchase, "description"> {
  seq: number;
  userId: string;
  description: Localized<PurchaseDescription>;
  quiet: boolean;
}

export type NewPurchase = Pick<
  PurchaseRow,
  | "id"
  | "userId"
  | "purpose"
  | "amount"
  | "description"
  | "quiet"
  | "deadline"
  | "createdAt"
>;

export const selectPurchases = sql`
  select id, seq, user_id, purpose, amount, state, end_reason, description, quiet, deadline, payment_id,
    method, receipt_no, codes, created_at, paid_at, sent_at, delivered_at, ended_at, refunded_at
  from purchases`;

/** A purchase joins its owner's lists once a payment starts or, if it is quiet, succeeds. */
export const isListed = sql`(purchases.paid_at is not null or (purchases.payment_id is not null and not purchases.quiet))`;

export function insertPurchase(
  tx: Transaction,
  purchase: NewPurchase,
  requestKey: RequestKey | undefined,
): void {
  tx.queue(sql`
    insert into purchases (id, user_id, purpose, amount, description, quiet, deadline, request_key, request_hash, created_at)
    values (${purchase.id}, ${purchase.userId}, ${purchase.purpose}, ${purchase.amount}, ${purchase.description},
      ${purchase.quiet}, ${purchase.deadline}, ${requestKey?.key}, ${requestKey?.hash}, ${purchase.createdAt})`);
}

/** Does nothing once a payment has started, so a purchase always costs what its payment does. */
export async function repricePurchase(
  connection: Connection,
  id: string,
  amount: number,
): Promise<void> {
  await connection.run(sql`
    update purchases set amount = ${amount} where id = ${id} and payment_id is null and ended_at is null`);
}

export function findPurchase(
  connection: Connection,
  id: string,
): Promise<PurchaseRow | undefined> {
  return connection.first(sql`${selectPurchases} where id = ${id}`);
}

export function findPurchases(
  connection: Connection,
  ids: string[],
): Promise<Numbered<PurchaseRow>[]> {
  return connection.rows(sql`
    select ordinality, purchase.* from unnest((select ${ids}::uuid[])) with ordinality wanted (id),
    lateral (${selectPurchases} where id = wanted.id limit 1) purchase`);
}

/** An idempotency key means something only to the user who sent it. */
export interface OwnedKey {
  userId: string;
  key: string;
}

export function findPurchasesByKey(
  connection: Connection,
  keys: OwnedKey[],
): Promise<Numbered<{ id: string; requestHash: string }>[]> {
  return connection.rows(sql`
    select ordinality, purchase.*
    from unnest((select ${keys.map(({ userId }) => userId)}::uuid[]), (select ${keys.map(({ key }) => key)}::text[]))
      with ordinality wanted (user_id, key),
    lateral (select id, request_hash from purchases where user_id = wanted.user_id and request_key = key limit 1) purchase`);
}

/** Every change to a purchase, its payments or what it holds takes this lock first. */
export function lockPurchase(
  tx: Transaction,
  id: string,
): Promise<PurchaseRow | undefined> {
  return tx.first(sql`${selectPurchases} where id = ${id} for no key update`);
}

export function lockPurchaseByRef(
  tx: Transaction,
  method: ProviderMethod,
  providerRef: string,
): Promise<PurchaseRow | undefined> {
  return tx.first(sql`
    ${selectPurchases}
    where id = (select purchase_id from payments where provider_ref = ${providerRef} and method = ${method})
    for no key update`);
}

/** Makes one buyer's reservations take turns, and gives their other unpaid ones, locked, oldest first. */
export function lockOtherUnpaid(
  tx: Transaction,
  { id, userId }: { id: string; userId: string },
  purpose: Purpose,
): Promise<PurchaseRow[]> {
  tx.queue(sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
  // Asking by state would use the deadline index, which holds every buyer during a drop.
  return tx.rows(sql`
    ${selectPurchases}
    where user_id = ${userId} and purpose = ${purpose} and paid_at is null and ended_at is null and id <> ${id}
    order by seq for no key update`);
}

export function lockAllUnpaid(
  tx: Transaction,
  userId: string,
): Promise<PurchaseRow[]> {
  return tx.rows(sql`
    ${selectPurchases} where user_id = ${userId} and state = 'awaiting_payment' order by seq for no key update`);
}

export function listLapsed(
  connection: Connection,
  now: Date,
): Promise<{ id: string }[]> {
  return connection.rows(sql`
    select id from purchases where state = 'awaiting_payment' and deadline <= ${now} order by deadline limit 2000`);
}

export function attachPayment(
  tx: Transaction,
  payment: Payment,
  deadline: string,
): void {
  tx.queue(sql`
    update purchases set payment_id = ${payment.id}, method = ${payment.method}, deadline = ${deadline}
    where id = ${payment.targetId}`);
}

/** Writes a locked purchase's next state, and gives it back. */
export function advancePurchase(
  tx: Transaction,
  purchase: PurchaseRow,
  changes: Partial<PurchaseRow>,
): PurchaseRow {
  const next = { ...purchase, ...changes };
  tx.queue(sql`
    update purchases set state = ${next.state}, end_reason = ${next.endReason}, receipt_no = ${next.receiptNo},
      codes = ${next.codes}, description = coalesce(${changes.description}, description),
      paid_at = ${next.paidAt}, sent_at = ${next.sentAt}, delivered_at = ${next.deliveredAt},
      ended_at = ${next.endedAt}, refunded_at = ${next.refundedAt},
      check_at = ${tx.now}::timestamptz + interval '15 seconds'
    where id = ${purchase.id}`);
  return next;
}

/** The older the purchase, the longer the wait before the next look, up to ten minutes. */
export function claimUndelivered(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update purchases
    set check_at = ${tx.now}::timestamptz + least((${tx.now}::timestamptz - paid_at) / 3, interval '10 minutes')
    where id = any(array(
      select id from purchases where state in ('paid', 'sending') and ${dueBatch(sql`check_at`, tx.now)}))
    returning id`);
}

export function listPurchases(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<PurchaseRow>> {
  return selectPage(
    connection,
    page,
    sql`${selectPurchases} where user_id = ${userId} and ${isListed}`,
  );
}

export function listReceipts(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<PurchaseRow>> {
  return selectPage(
    connection,
    page,
    sql`${selectPurchases} where user_id = ${userId} and receipt_no is not null`,
  );
}

/** Amounts, dates and receipt numbers stay; whatever names a person or a place goes. */
export function anonymisePurchases(
  tx: Transaction,
  userId: string,
  description: Localized<PurchaseDescription>,
): void {
  tx.queue(
    sql`update purchases set description = ${description}, codes = '{}', request_key = null, request_hash = null where user_id = ${userId}`,
  );
  tx.queue(
    sql`update payments set request_key = null, request_hash = null where user_id = ${userId} and request_key is not null`,
  );
}
