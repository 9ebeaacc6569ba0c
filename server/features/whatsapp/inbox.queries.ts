import type { Language } from "@/contract/language";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";
import { isActive } from "../users/users.queries";
import type { Draft } from "./responder.interface";
import type { ReceivedMessage } from "./whatsapp-gateway.interface";

export interface WaitingMessage extends Omit<ReceivedMessage, "sentAt"> {
  sentAt: string;
  attempts: number;
  userId: string | null;
  language: Language;
  draft: Draft | null;
}

/** Drops duplicates, and gives the chats that have something new. */
export function storeMessages(
  tx: Transaction,
  messages: ReceivedMessage[],
): Promise<{ id: string }[]> {
  // Chats are locked in one order, so overlapping batches cannot deadlock.
  return tx.rows(sql`
    with received as (
      select * from rows from (
        json_to_recordset(${JSON.stringify(messages)})
          as (id text, "senderId" text, "waId" text, "sentAt" timestamptz, content jsonb)
      ) with ordinality as message (id, sender_id, wa_id, sent_at, content, position)
    ), chats as (
      insert into whatsapp_chats as chat (sender_id, wa_id, heard_at)
      select sender_id, max(wa_id), max(sent_at) from received group by sender_id order by sender_id
      on conflict (sender_id) do update
        set wa_id = coalesce(excluded.wa_id, chat.wa_id), heard_at = greatest(excluded.heard_at, chat.heard_at)
      returning id, sender_id
    ), stored as (
      insert into whatsapp_inbox (id, chat_id, content, sent_at, due_at)
      select received.id, chats.id, content, sent_at, ${tx.now}
      from received join chats using (sender_id) order by sent_at, position
      on conflict do nothing returning chat_id
    )
    select distinct chat_id as id from stored`);
}

/** Takes a chat's oldest unanswered message for a minute, unless another worker has it. */
export function claimNextMessage(
  connection: Connection,
  chatId: string,
  now: Date,
): Promise<WaitingMessage | undefined> {
  return connection.first(sql`
    update whatsapp_inbox message
    set due_at = ${now}::timestamptz + interval '1 minute', attempts = attempts + 1
    from whatsapp_chats chat
      left join whatsapp_links link using (sender_id)
      left join users on users.id = link.user_id and ${isActive()}
    where chat.id = chat_id and due_at <= ${now} and message.id = (
      select id from whatsapp_inbox where chat_id = ${chatId} and due_at is not null order by seq limit 1)
    returning message.id, content, sent_at, attempts, chat.sender_id, chat.wa_id, users.id as user_id,
      coalesce(chat.language, users.language, 'fr') as language,
      case when answered_at > ${now}::timestamptz - interval '15 minutes' then draft end as draft`);
}

/** Gives false when another worker answered first. */
export async function markAnswered(
  tx: Transaction,
  id: string,
): Promise<boolean> {
  const marked = await tx.run(sql`
    update whatsapp_inbox set content = null, due_at = null where id = ${id} and due_at is not null`);
  return marked > 0;
}

/** Taken before any of its messages, as `storeMessages` does. */
export function lockChat(tx: Transaction, senderId: string): void {
  tx.queue(
    sql`select from whatsapp_chats where sender_id = ${senderId} for no key update`,
  );
}

export function saveChat(
  tx: Transaction,
  senderId: string,
  language: Language | undefined,
  draft: Draft | undefined,
): void {
  tx.queue(sql`
    update whatsapp_chats set language = coalesce(${language}, language), draft = ${draft}, answered_at = ${tx.now}
    where sender_id = ${senderId}`);
}

export function listUnansweredChats(
  tx: Transaction,
): Promise<{ id: string }[]> {
  return tx.rows(sql`
    select distinct chat_id as id from whatsapp_inbox where due_at <= ${tx.now} limit 1000`);
}

/** Meta repeats a delivery for up to seven days, so ids are kept for eight. */
export function dropOldChats(tx: Transaction): void {
  const cutoff = sql`${tx.now}::timestamptz - interval '8 days'`;
  tx.queue(sql`delete from whatsapp_chats where heard_at < ${cutoff}`);
  tx.queue(sql`delete from whatsapp_inbox where sent_at < ${cutoff}`);
}

export function forgetChats(tx: Transaction, senderIds: Statement): void {
  tx.queue(sql`delete from whatsapp_chats where sender_id in (${senderIds})`);
  tx.queue(
    sql`delete from outgoing_messages where user_id is null and sender_id in (${senderIds})`,
  );
}
