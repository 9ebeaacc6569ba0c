import type { Transfer, TransferKind } from "@/contract/api/transfers.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { selectContacts } from "../deletion/erasures.queries";
import { isActive } from "../users/users.queries";

export type TransferRow = Transfer & { userId: string };

const DUE: Record<TransferKind, Statement> = {
  refund: sql`
    select 'refund' as kind, id, seq, user_id, purchase_id, refunds.amount, method, null::text, provider_ref, refunds.created_at
    from refunds join payments on id = payment_id where refunds.status = 'manual'`,
  payout: sql`
    select 'payout', id, seq, host_id, booking_id, amount, method, phone, null, due_at from payouts where state = 'manual'`,
  debt: sql`
    select 'debt', id, seq, user_id, null, amount, null, null, null, created_at from debts where paid_at is null`,
};

export const dueTransfers = sql`${DUE.refund} union all ${DUE.payout} union all ${DUE.debt}`;

const isOnStaff = sql`(holder.role = 'staff' and ${isActive(sql`holder`)})`;

function transfersSeenBy(staffId: string, due = dueTransfers): Statement {
  return sql`
    select due.id, due.seq, kind, user_id, purchase_id, amount, method, due.created_at, contact.name,
      contact.suspended_at is not null as is_suspended, holder.name as claimed_by,
      case
        when holder.id is null then 'free'
        when holder.id = ${staffId} then 'mine'
        when ${isOnStaff} then 'taken'
        else 'orphaned'
      end as claim,
      case when holder.id = ${staffId} then json_build_object(
        'phone', coalesce(due.phone, contact.phone), 'email', contact.email, 'providerRef', provider_ref)
      end as destination
    from (${due}) due (kind, id, seq, user_id, purchase_id, amount, method, phone, provider_ref, created_at)
    join (${selectContacts}) contact on contact.id = user_id
    left join users holder on holder.id = (select staff_id from transfer_claims where id = due.id)`;
}

export function findTransfer(
  connection: Connection,
  staffId: string,
  id: string,
): Promise<TransferRow | undefined> {
  return connection.first(
    sql`${transfersSeenBy(staffId)} where due.id = ${id}`,
  );
}

export function listTransfers(
  connection: Connection,
  staffId: string,
  { kind, ...page }: PageQuery & { kind: TransferKind },
): Promise<Page<TransferRow>> {
  return selectPage(
    connection,
    page,
    transfersSeenBy(staffId, DUE[kind]),
    "oldest",
  );
}

export function listTransfersOf(
  connection: Connection,
  staffId: string,
  purchaseId: string,
): Promise<TransferRow[]> {
  return connection.rows(
    sql`${transfersSeenBy(staffId)} where purchase_id = ${purchaseId}`,
  );
}

/** Gives false when someone else holds the claim. Only one who has left the staff can be replaced. */
export async function takeClaim(
  tx: Transaction,
  staffId: string,
  id: string,
  takeOver: boolean,
): Promise<boolean> {
  const taken = await tx.run(sql`
    insert into transfer_claims as held (id, staff_id, claimed_at) values (${id}, ${staffId}, ${tx.now})
    on conflict (id) do update set staff_id = excluded.staff_id, claimed_at = excluded.claimed_at
    where held.staff_id = excluded.staff_id
      or (${takeOver} and not exists (select from users holder where holder.id = held.staff_id and ${isOnStaff}))`);
  return taken > 0;
}

/** Gives false unless the claim is this person's. */
export async function lockClaim(
  tx: Transaction,
  staffId: string,
  id: string,
): Promise<boolean> {
  const held = await tx.run(
    sql`select from transfer_claims where id = ${id} and staff_id = ${staffId} for update`,
  );
  return held > 0;
}

export function deleteClaim(tx: Transaction, id: string): void {
  tx.queue(sql`delete from transfer_claims where id = ${id}`);
}
