import type { PurchaseFile } from "@/contract/api/desk.contract";
import { MAX_PAGE_SIZE } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { selectContacts } from "../deletion/erasures.queries";

export function getCustomer(
  connection: Connection,
  userId: string,
): Promise<PurchaseFile["customer"]> {
  return connection.one(sql`${selectContacts} where id = ${userId}`);
}

export function listPaymentsOf(
  connection: Connection,
  purchaseId: string,
): Promise<PurchaseFile["payments"]> {
  return connection.rows(sql`
    select id, method, coalesce(refunds.amount, payments.amount) as amount, payments.status, provider_ref,
      transaction_id, payments.created_at, refunds.status as refund_status, reference as refund_reference
    from payments left join refunds on payment_id = id
    where purchase_id = ${purchaseId} order by payments.created_at desc limit ${MAX_PAGE_SIZE}`);
}

export function findPayoutOf(
  connection: Connection,
  purchaseId: string,
): Promise<PurchaseFile["payout"]> {
  return connection.first(sql`
    select id, amount, state, coalesce(provider_ref, reference::text) as reference from payouts where booking_id = ${purchaseId}`);
}

/** What staff did to the purchase, its payments, its payout and its questions. */
export function listStaffActions(
  connection: Connection,
  purchaseId: string,
): Promise<PurchaseFile["actions"]> {
  return connection.rows(sql`
    select action, succeeded, staff_actions.created_at, name as staff_name
    from staff_actions join users on id = staff_id
    where target_id = any(array(
      select ${purchaseId}::uuid
      union all select id from payments where purchase_id = ${purchaseId}
      union all select id from payouts where booking_id = ${purchaseId}
      union all select id from help_requests where purchase_id = ${purchaseId})::text[])
    order by seq desc limit ${MAX_PAGE_SIZE}`);
}

export function findVerdict(
  connection: Connection,
  purchaseId: string,
): Promise<{ reference: string } | undefined> {
  return connection.first(
    sql`select reference from supplier_verdicts where purchase_id = ${purchaseId}`,
  );
}

export function insertVerdict(
  tx: Transaction,
  purchaseId: string,
  reference: string,
): void {
  tx.queue(
    sql`insert into supplier_verdicts (purchase_id, reference) values (${purchaseId}, ${reference})`,
  );
}
