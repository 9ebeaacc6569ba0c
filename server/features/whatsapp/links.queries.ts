import type { WhatsAppStatus } from "@/contract/api/whatsapp.contract";
import type { Language } from "@/contract/language";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { forgetChats } from "./inbox.queries";
import type { Contact } from "./whatsapp-gateway.interface";

export function findLink(
  connection: Connection,
  userId: string,
): Promise<WhatsAppStatus["link"] | undefined> {
  return connection.first(
    sql`select '+' || wa_id as phone, linked_at from whatsapp_links where user_id = ${userId}`,
  );
}

/** A new code replaces the one before. */
export async function saveLinkCode(
  connection: Connection,
  userId: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await connection.run(sql`
    insert into whatsapp_link_codes (user_id, code_hash, expires_at) values (${userId}, ${codeHash}, ${expiresAt})
    on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

export function spendLinkCode(
  tx: Transaction,
  codeHash: string,
): Promise<{ id: string; name: string; language: Language } | undefined> {
  return tx.first(sql`
    delete from whatsapp_link_codes using users
    where users.id = user_id and code_hash = ${codeHash} and expires_at > ${tx.now}
    returning users.id, name, language`);
}

/** An account has one chat, and a chat one account. */
export function replaceLink(
  tx: Transaction,
  userId: string,
  { senderId, waId }: Contact,
): void {
  tx.queue(
    sql`delete from whatsapp_links where user_id = ${userId} or sender_id = ${senderId}`,
  );
  tx.queue(sql`
    insert into whatsapp_links (user_id, sender_id, wa_id, linked_at)
    values (${userId}, ${senderId}, ${waId}, ${tx.now})`);
}

export function deleteLink(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from whatsapp_link_codes where user_id = ${userId}`);
  tx.queue(sql`delete from whatsapp_links where user_id = ${userId}`);
}

export function deleteLinkAndChat(tx: Transaction, userId: string): void {
  forgetChats(
    tx,
    sql`select sender_id from whatsapp_links where user_id = ${userId}`,
  );
  deleteLink(tx, userId);
}

/** The buyer's chat, if the top-up was ordered on WhatsApp. */
export function findOrderingChat(
  connection: Connection,
  { id, userId }: { id: string; userId: string },
): Promise<{ senderId: string; language: Language } | undefined> {
  return connection.first(sql`
    select sender_id, coalesce(chat.language, users.language) as language
    from whatsapp_links join whatsapp_chats chat using (sender_id) join users on users.id = user_id
    where user_id = ${userId} and exists (select from topups where id = ${id} and channel = 'whatsapp')`);
}
