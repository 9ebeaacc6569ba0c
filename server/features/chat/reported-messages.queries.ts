import type { Message } from "@/contract/api/chat.contract";
import type { Report } from "@/contract/api/moderation.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

/** Staff read no more of a private exchange than it takes to judge a report. */
const CONTEXT_MESSAGES = 10;

/** A message that reached this user, even one that they have since hidden. */
export function findDelivered(
  connection: Connection,
  id: string,
  userId: string,
): Promise<Message | undefined> {
  return connection.first(sql`
    select messages.* from messages join conversation_members using (conversation_id)
    where id = ${id} and user_id = ${userId} and not is_withheld`);
}

export function listAround(
  connection: Connection,
  messageId: string,
): Promise<Message[]> {
  const inThread = sql`select * from messages where conversation_id = reported.conversation_id`;
  return connection.rows(sql`
    select near.* from messages reported, lateral (
      (${inThread} and seq <= reported.seq order by seq desc limit ${CONTEXT_MESSAGES + 1})
      union all
      (${inThread} and seq > reported.seq order by seq limit ${CONTEXT_MESSAGES})
    ) near
    where reported.id = ${messageId} order by near.seq`);
}

/** What the reporter and the reported user last wrote to each other before the report. */
export function listLeadingUpTo(
  connection: Connection,
  { reporterId, targetId, createdAt }: Report,
): Promise<Message[]> {
  return connection.rows(sql`
    select * from (
      select messages.* from conversation_members join messages using (conversation_id)
      where user_id = ${reporterId} and other_id = ${targetId} and sent_at <= ${createdAt}
      order by seq desc limit ${2 * CONTEXT_MESSAGES}
    ) latest order by seq`);
}

export function markRemoved(
  tx: Transaction,
  id: string,
): Promise<Message | undefined> {
  return tx.first(
    sql`update messages set is_removed = true where id = ${id} and not is_removed returning *`,
  );
}
