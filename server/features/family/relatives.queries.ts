import type { Relative, RelativeFields } from "@/contract/api/family.contract";
import type { Destination } from "@/contract/delivery-address";
import type { Language } from "@/contract/language";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";
import { forgetChats } from "../whatsapp/inbox.queries";

export const RELATIVE_PHONE_CONSTRAINT = "one_relative_per_phone";

export interface RelativeRow extends RelativeFields {
  id: string;
  userId: string;
  payerName: string;
  senderId: string | null;
}

export const payerName = sql`(select name from users where id = relatives.user_id) as payer_name`;
const columns = sql`relatives.id, relatives.user_id, relatives.name, relatives.phone, meter, sender_id, ${payerName}`;

export function listRelatives(
  connection: Connection,
  userId: string,
  language: Language,
): Promise<Relative[]> {
  return connection.rows(sql`
    select id, name, phone, operator, meter, delivery, sender_id is not null as can_ask, (
      select json_build_object('id', id, 'kind', kind, 'amount', amount, 'createdAt', created_at,
        'title', description -> ${language}::text ->> 'title')
      from purchases join topups using (id) where id = last_top_up_id
    ) as last_top_up
    from relatives where user_id = ${userId} order by seq`);
}

/** Makes one user's additions take turns, so that the limits hold. */
export function lockFamily(tx: Transaction, userId: string): void {
  tx.queue(
    sql`select pg_advisory_xact_lock(hashtextextended('family' || ${userId}, 0))`,
  );
}

export function countRelatives(
  tx: Transaction,
  userId: string,
): Promise<number> {
  return tx.run(sql`select from relatives where user_id = ${userId}`);
}

export function lockRelative(
  tx: Transaction,
  id: string,
): Promise<RelativeRow | undefined> {
  return tx.first(
    sql`select ${columns} from relatives where id = ${id} for no key update`,
  );
}

export function insertRelative(
  tx: Transaction,
  userId: string,
  { name, phone, meter }: RelativeFields,
): Promise<{ id: string }> {
  return tx.one(sql`
    insert into relatives (user_id, name, phone, meter) values (${userId}, ${name}, ${phone}, ${meter}) returning id`);
}

export function updateRelative(
  tx: Transaction,
  id: string,
  { name, phone, meter }: RelativeFields,
): void {
  tx.queue(
    sql`update relatives set name = ${name}, phone = ${phone}, meter = ${meter} where id = ${id}`,
  );
}

export function updateDelivery(
  tx: Transaction,
  id: string,
  delivery: Destination | null,
): void {
  tx.queue(sql`update relatives set delivery = ${delivery} where id = ${id}`);
}

/** Looks through what the user sent before saving these numbers. */
export function recallTopUps(tx: Transaction, id: string): void {
  const latestTo = (targets: Statement): Statement => sql`
    from purchases join topups using (id)
    where user_id = relatives.user_id and state = 'delivered' and target in (${targets})
    order by purchases.seq desc limit 1`;
  tx.queue(sql`
    update relatives set
      last_top_up_id = (select id ${latestTo(sql`phone, meter`)}),
      operator = (select topups.operator ${latestTo(sql`phone`)})
    where id = ${id}`);
}

/** Notes a delivered top-up on the relatives that it reached, and gives them. */
export function recordTopUp(
  tx: Transaction,
  { id, userId }: { id: string; userId: string },
): Promise<RelativeRow[]> {
  return tx.rows(sql`
    update relatives
    set last_top_up_id = topups.id, operator = case target when phone then topups.operator else relatives.operator end
    from topups where topups.id = ${id} and user_id = ${userId} and target in (phone, meter)
    returning ${columns}`);
}

export function deleteRelative(tx: Transaction, id: string): void {
  tx.queue(sql`delete from relatives where id = ${id}`);
}

export function deleteRelatives(tx: Transaction, userId: string): void {
  // A chat that also serves another account stays.
  forgetChats(
    tx,
    sql`
    select sender_id from relatives own where user_id = ${userId}
      and not exists (select from relatives where sender_id = own.sender_id and user_id <> own.user_id)
      and not exists (select from whatsapp_links where sender_id = own.sender_id)`,
  );
  tx.queue(sql`delete from relatives where user_id = ${userId}`);
}

/** Whoever had joined is out. With a code, someone can join anew. */
export function resetInvitation(
  tx: Transaction,
  id: string,
  code?: { hash: string; expiresAt: Date },
): void {
  tx.queue(sql`
    update relatives set sender_id = null, code_hash = ${code?.hash}, code_expires_at = ${code?.expiresAt}
    where id = ${id}`);
}

export async function isInvitationCode(
  connection: Connection,
  codeHash: string,
): Promise<boolean> {
  return (
    (await connection.run(
      sql`select from relatives where code_hash = ${codeHash}`,
    )) > 0
  );
}

export function acceptInvitation(
  tx: Transaction,
  codeHash: string,
  senderId: string,
): Promise<RelativeRow | undefined> {
  return tx.first(sql`
    update relatives set sender_id = ${senderId}, code_hash = null, code_expires_at = null
    where code_hash = ${codeHash} and code_expires_at > ${tx.now} returning ${columns}`);
}

/** The same person, as each of their payers has saved them. */
export function listJoinedAs(
  connection: Connection,
  senderId: string,
): Promise<RelativeRow[]> {
  return connection.rows(
    sql`
    select ${columns} from relatives join users on users.id = user_id
    where sender_id = ${senderId} and deleted_at is null order by seq`,
  );
}
