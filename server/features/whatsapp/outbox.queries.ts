import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";
import type {
  ChatMessage,
  Contact,
  DeliveryFailure,
} from "./whatsapp-gateway.interface";

/** With both a chat and a number, SMS is used only when WhatsApp cannot be. */
export interface Destination {
  senderId?: string | null;
  smsTo?: string | null;
  /** The account with which the message is erased. */
  userId?: string;
}

interface OutgoingMessage {
  message: ChatMessage;
  /** Null outside the 24 hours in which WhatsApp lets us write. */
  contact: Contact | null;
  smsTo: string | null;
  attempts: number;
}

/** 1, 4, 16… seconds, as Meta asks, up to about an hour. */
const nextTry = (now: Date): Statement =>
  sql`${now}::timestamptz + make_interval(secs => 4 ^ least(attempts - 1, 6))`;

export function insertOutgoing(
  tx: Transaction,
  id: string,
  { userId, senderId, smsTo }: Destination,
  message: ChatMessage,
): void {
  tx.queue(sql`
    insert into outgoing_messages (id, user_id, sender_id, sms_to, message, due_at, created_at)
    values (${id}, ${userId}, ${senderId}, ${smsTo}, ${message}, ${tx.now}, ${tx.now})`);
}

/** Takes a due message for a minute, unless another worker has it. */
export function claimOutgoing(
  connection: Connection,
  id: string,
  now: Date,
): Promise<OutgoingMessage | undefined> {
  return connection.first(sql`
    update outgoing_messages outgoing
    set due_at = ${now}::timestamptz + interval '1 minute', attempts = attempts + 1
    where id = ${id} and due_at <= ${now}
    returning message, sms_to, attempts, (
      select json_build_object('senderId', sender_id, 'waId', wa_id) from whatsapp_chats
      where sender_id = outgoing.sender_id and heard_at > ${now}::timestamptz - interval '23 hours 55 minutes'
    ) as contact`);
}

export async function postponeOutgoing(
  connection: Connection,
  id: string,
  now: Date,
): Promise<void> {
  await connection.run(
    sql`update outgoing_messages set due_at = ${nextTry(now)} where id = ${id}`,
  );
}

export async function finishOutgoing(
  connection: Connection,
  id: string,
  acceptedAs?: string,
): Promise<void> {
  await connection.run(
    sql`update outgoing_messages set due_at = null, accepted_as = ${acceptedAs} where id = ${id}`,
  );
}

/** After a lasting failure, only SMS is left to try. */
export function reopenOutgoing(
  tx: Transaction,
  { messageId, isTemporary }: DeliveryFailure,
): void {
  tx.queue(sql`
    update outgoing_messages
    set accepted_as = null, due_at = ${nextTry(tx.now)}, sender_id = case when ${isTemporary} then sender_id end
    where accepted_as = ${messageId}`);
}

export function listDueOutgoing(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(
    sql`select id from outgoing_messages where due_at <= ${tx.now} order by due_at limit 1000`,
  );
}

export function dropOldOutgoing(tx: Transaction): void {
  tx.queue(sql`
    delete from outgoing_messages
    where created_at < ${tx.now}::timestamptz - interval '2 days' and attempts > 0`);
}

export function deleteOutgoing(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from outgoing_messages where user_id = ${userId}`);
}
