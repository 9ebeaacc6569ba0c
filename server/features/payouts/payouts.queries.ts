import { randomUUID } from "node:crypto";
import type {
  Earnings,
  Payout,
  PAYOUT_STATES,
  PayoutAccount,
} from "@/contract/api/payouts.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";

export interface PayoutRow extends Payout {
  state: (typeof PAYOUT_STATES)[number];
  method: PayoutAccount["method"] | null;
  phone: string | null;
  reference: string | null;
  providerRef: string | null;
  checkAt: string | null;
  /** When it began to be sent, or to wait for staff. */
  startedAt: string | null;
}

const selectPayouts = sql`
  select id, seq, host_id, booking_id, amount, state, failure, method, phone, reference, provider_ref,
    due_at, check_at, started_at, sent_at, state in ('sending', 'manual') as under_way,
    case when state in ('sent', 'failed') then state else 'scheduled' end as status,
    (select title from stay_bookings join properties on properties.id = property_id where stay_bookings.id = booking_id) as title
  from payouts`;

export function schedulePayout(
  tx: Transaction,
  {
    bookingId,
    hostId,
    amount,
  }: Pick<Payout, "bookingId" | "hostId" | "amount">,
  dueAt: Date,
): void {
  tx.queue(sql`
    insert into payouts (id, booking_id, host_id, amount, due_at, check_at)
    values (${randomUUID()}, ${bookingId}, ${hostId}, ${amount}, ${dueAt}, ${dueAt})`);
}

/** Gives false once sending has begun. The row's lock decides a race with the job. */
export async function voidPayout(
  tx: Transaction,
  bookingId: string,
): Promise<boolean> {
  const voided = await tx.run(
    sql`delete from payouts where booking_id = ${bookingId} and state in ('scheduled', 'failed')`,
  );
  return voided > 0;
}

export function lockPayout(
  tx: Transaction,
  id: string,
): Promise<PayoutRow | undefined> {
  return tx.first(sql`${selectPayouts} where id = ${id} for update`);
}

/** Writes a locked payout's next state. It is looked at again only if `changes` say when. */
export function advancePayout(
  tx: Transaction,
  payout: PayoutRow,
  changes: Partial<PayoutRow>,
): void {
  const next = { ...payout, checkAt: null, failure: null, ...changes };
  tx.queue(sql`
    update payouts set state = ${next.state}, failure = ${next.failure}, method = ${next.method}, phone = ${next.phone},
      reference = ${next.reference}, provider_ref = ${next.providerRef}, check_at = ${next.checkAt},
      started_at = ${next.startedAt}, sent_at = ${next.sentAt}
    where id = ${payout.id}`);
}

export function claimDuePayouts(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update payouts set check_at = ${tx.now}::timestamptz + interval '2 minutes'
    where id = any(array(select id from payouts where ${dueBatch(sql`check_at`, tx.now)}))
    returning id`);
}

export function listPayouts(
  connection: Connection,
  hostId: string,
  page: PageQuery,
): Promise<Page<PayoutRow>> {
  return selectPage(
    connection,
    page,
    sql`${selectPayouts} where host_id = ${hostId}`,
  );
}

const accountOf = (hostId: string): Statement =>
  sql`(select to_json(payout_accounts) from payout_accounts where host_id = ${hostId}) as account`;

export function getEarnings(
  connection: Connection,
  hostId: string,
): Promise<Earnings> {
  return connection.one(sql`
    select ${accountOf(hostId)},
      coalesce(sum(amount) filter (where state <> 'sent'), 0) as upcoming_xof,
      coalesce(sum(amount) filter (where state = 'sent'), 0) as sent_xof
    from payouts where host_id = ${hostId}`);
}

interface Payee {
  name: string;
  account: PayoutAccount | null;
  isDeleted: boolean;
  isSuspended: boolean;
}

export function getPayee(
  connection: Connection,
  hostId: string,
): Promise<Payee> {
  return connection.one(sql`
    select name, ${accountOf(hostId)}, deleted_at is not null as is_deleted, suspended_at is not null as is_suspended
    from users where id = ${hostId}`);
}

/** Payouts that waited for a number become due again. */
export function saveAccount(
  tx: Transaction,
  hostId: string,
  { method, phone }: PayoutAccount,
): void {
  tx.queue(sql`
    insert into payout_accounts (host_id, method, phone) values (${hostId}, ${method}, ${phone})
    on conflict (host_id) do update set method = excluded.method, phone = excluded.phone`);
  tx.queue(
    sql`update payouts set check_at = due_at where host_id = ${hostId} and state = 'scheduled'`,
  );
}

/** Nobody is left to add a number or to retry, so the job must look at each payout again. */
export function wakePayouts(tx: Transaction, hostId: string): void {
  tx.queue(sql`
    update payouts set state = case state when 'failed' then 'scheduled' else state end, failure = null, check_at = due_at
    where host_id = ${hostId} and state in ('scheduled', 'sending', 'failed')`);
}

export function forgetPayoutNumbers(tx: Transaction, hostId: string): void {
  tx.queue(sql`delete from payout_accounts where host_id = ${hostId}`);
  tx.queue(sql`update payouts set phone = null where host_id = ${hostId}`);
}
