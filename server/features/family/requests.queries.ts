import {
  REQUEST_DAYS,
  type FamilyRequest,
} from "@/contract/api/family.contract";
import type { Language } from "@/contract/language";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { payerName } from "./relatives.queries";

export interface Wish extends Pick<
  FamilyRequest,
  "kind" | "target" | "amount"
> {
  language: Language;
}

interface RequestRow extends FamilyRequest, Wish {
  userId: string;
  payerName: string;
  senderId: string | null;
  phone: string | null;
  operator: string | null;
}

const selectRequests = sql`
  select request.id, kind, target, amount, language, status, created_at,
    user_id, name as relative_name, phone, operator, sender_id, ${payerName}
  from family_requests request join relatives on relatives.id = relative_id`;

export function findRequest(
  connection: Connection,
  id: string,
): Promise<RequestRow | undefined> {
  return connection.first(sql`${selectRequests} where request.id = ${id}`);
}

export function listOpenRequests(
  connection: Connection,
  userId: string,
): Promise<RequestRow[]> {
  return connection.rows(
    sql`${selectRequests} where user_id = ${userId} and status = 'open' order by created_at`,
  );
}

export function reviewRequests(
  tx: Transaction,
  relativeId: string,
  { kind, amount }: Wish,
): Promise<{ isAlreadyOpen: boolean; inLastDay: number }> {
  return tx.one(sql`
    select count(*) filter (where status = 'open' and kind = ${kind} and amount = ${amount}) > 0 as is_already_open,
      count(*) filter (where created_at > ${tx.now}::timestamptz - interval '1 day') as in_last_day
    from family_requests where relative_id = ${relativeId}`);
}

/** Takes the place of the relative's open request of the same kind. */
export function insertRequest(
  tx: Transaction,
  relativeId: string,
  { kind, target, amount, language }: Wish,
): Promise<{ id: string }> {
  tx.queue(sql`
    update family_requests set status = 'lapsed' where relative_id = ${relativeId} and kind = ${kind} and status = 'open'`);
  return tx.one(sql`
    insert into family_requests (relative_id, kind, target, amount, language, created_at)
    values (${relativeId}, ${kind}, ${target}, ${amount}, ${language}, ${tx.now}) returning id`);
}

/**
 * A top-up answers a request by being the same thing, not by being tied to it, so one that was
 * retried or typed into the form counts too.
 */
export function findAnsweringTopUp(
  connection: Connection,
  { userId, kind, target, amount, createdAt }: RequestRow,
): Promise<{ id: string } | undefined> {
  return connection.first(sql`
    select id from purchases join topups using (id)
    where user_id = ${userId} and created_at >= ${createdAt} and ended_at is null
      and kind = ${kind} and target = ${target} and amount = ${amount}
    order by paid_at, seq desc limit 1`);
}

export function markRequestPaid(
  tx: Transaction,
  relativeId: string,
  topUp: { id: string; amount: number },
): Promise<{ language: Language } | undefined> {
  return tx.first(sql`
    update family_requests set status = 'paid'
    where relative_id = ${relativeId} and status = 'open' and amount = ${topUp.amount}
      and (kind, target) = (select kind, target from topups where id = ${topUp.id})
    returning language`);
}

export async function markRequestDeclined(
  tx: Transaction,
  id: string,
): Promise<boolean> {
  const marked = await tx.run(
    sql`update family_requests set status = 'declined' where id = ${id} and status = 'open'`,
  );
  return marked > 0;
}

/** Ends the requests for a number that is no longer the relative's, or from someone now shut out. */
export function lapseOutdatedRequests(
  tx: Transaction,
  relativeId: string,
): void {
  tx.queue(sql`
    update family_requests set status = 'lapsed' from relatives
    where relatives.id = relative_id and relative_id = ${relativeId} and status = 'open'
      and (sender_id is not null and target in (phone, meter)) is not true`);
}

export function lapseOldRequests(
  connection: Connection,
  now: Date,
): Promise<number> {
  return connection.run(sql`
    update family_requests set status = 'lapsed'
    where status = 'open' and created_at <= ${now}::timestamptz - make_interval(days => ${REQUEST_DAYS})`);
}
