import { randomUUID } from "node:crypto";
import type { Message } from "@/contract/api/chat.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";
import { hasBlocked } from "../moderation/blocks.queries";
import { isActive } from "../users/users.queries";
import { isMember, type Member } from "./conversations.queries";
import { iBlockedOther, isShownToMe, isUnreadByMe } from "./visibility";

/** Someone who has the thread open reads a message sooner than this. */
const ABSENT_AFTER_SECONDS = 3;

export interface NewMessage extends Member {
  text: string;
  clientId?: string;
}

interface Recipient {
  id: string;
  isActive: boolean;
  isSenderActive: boolean;
  isBlocked: boolean;
  hasBlockedSender: boolean;
}

/** The lock makes a conversation's messages commit in the order of their `seq`. */
export function lockForSending(
  tx: Transaction,
  sender: Member,
): Promise<Recipient | undefined> {
  return tx.first(sql`
    select other_id as id, ${iBlockedOther} as is_blocked,
      ${hasBlocked(sql`me.other_id`, sql`me.user_id`)} as has_blocked_sender,
      ${isActive(sql`other`)} as is_active,
      ${isActive(sql`sender`)} as is_sender_active
    from conversation_members me
      join conversations on conversations.id = conversation_id
      join users sender on sender.id = user_id
      join users other on other.id = other_id
    where ${isMember(sender)} for no key update of conversations`);
}

export function findResent(
  connection: Connection,
  { conversationId, userId, clientId }: NewMessage,
): Promise<Message | undefined> {
  return connection.first(sql`
    select * from messages where conversation_id = ${conversationId} and sender_id = ${userId} and client_id = ${clientId}`);
}

/** Gives nothing if the same `clientId` was stored meanwhile. */
export function insertMessage(
  tx: Transaction,
  { conversationId, userId, clientId, text }: NewMessage,
  isWithheld: boolean,
): Promise<Message | undefined> {
  return tx.first(sql`
    with message as (
      insert into messages (id, conversation_id, sender_id, client_id, text, sent_at, is_withheld)
      values (${randomUUID()}, ${conversationId}, ${userId}, ${clientId}, ${text}, ${tx.now}, ${isWithheld})
      on conflict do nothing returning *
    ), sent as (
      update conversation_members me set last_seq = seq
      from message where me.conversation_id = message.conversation_id and user_id = sender_id
    ), received as (
      update conversation_members me set last_seq = seq, received_seq = seq,
        notify_at = case when received_seq > read_seq and notify_at is not null then notify_at
          else sent_at + make_interval(secs => ${ABSENT_AFTER_SECONDS}) end
      from message where me.conversation_id = message.conversation_id and other_id = sender_id and not is_withheld
    )
    select * from message`);
}

export function listMessages(
  connection: Connection,
  member: Member,
  page: PageQuery,
): Promise<Page<Message>> {
  return selectPage(
    connection,
    page,
    sql`select messages.* from conversation_members me join messages on ${isShownToMe} where ${isMember(member)}`,
  );
}

export interface DueNotice extends Member {
  senderName: string;
  /** The latest unread message, or null when all have been read. */
  text: string | null;
}

export function claimDueNotices(tx: Transaction): Promise<DueNotice[]> {
  return tx.rows(sql`
    update conversation_members me set notify_at = null
    where (conversation_id, user_id) in (
      select conversation_id, user_id from conversation_members where notify_at <= ${tx.now} order by notify_at
      limit 50 for no key update skip locked)
    returning conversation_id, user_id, (select name from users where id = other_id) as sender_name,
      (select text from messages where ${isUnreadByMe} order by messages.seq desc limit 1)`);
}
