import { randomUUID } from "node:crypto";
import type { Conversation, Inquiry } from "@/contract/api/chat.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { isBookable } from "../properties/properties.queries";
import { iBlockedOther, isShownToMe, isUnreadByMe } from "./visibility";

/** One person's side of a conversation. */
export interface Member {
  conversationId: string;
  userId: string;
}

export const isMember = ({ conversationId, userId }: Member): Statement =>
  sql`me.conversation_id = ${conversationId} and me.user_id = ${userId}`;

interface Parties {
  propertyId: string;
  guestId: string;
  hostId: string;
  staysBefore: number;
}

const selectConversations = sql`
  select conversations.id, me.last_seq as seq, array[guest_id, host_id] as participant_ids,
    property_id, title as property_title, media -> 0 ->> 'url' as picture_url,
    other_id, other.name as other_name, other.suspended_at is not null as is_closed, ${iBlockedOther} as is_blocked,
    (select count(*) from (select from messages where ${isUnreadByMe} limit 100) unread) as unread_count,
    latest.text as last_text, latest.sender_id as last_sender_id, latest.sent_at as last_sent_at
  from conversation_members me
    join conversations on conversations.id = me.conversation_id
    join properties on properties.id = property_id
    join users other on other.id = other_id and other.deleted_at is null
    left join lateral (select * from messages where ${isShownToMe} order by messages.seq desc limit 1) latest on true`;

/** A booking keeps the thread that it had until its check-out. */
export function findParties(
  tx: Transaction,
  userId: string,
  inquiry: Inquiry,
): Promise<Parties | undefined> {
  const subject = inquiry.bookingId
    ? sql`
        select property_id, guest_id, host_id, least(ends_at, ${tx.now}) as asked_at from stay_bookings
        where id = ${inquiry.bookingId} and (guest_id = ${userId} or (host_id = ${userId} and confirmed_at is not null))`
    : sql`
        select id as property_id, ${userId}::uuid as guest_id, host_id, ${tx.now}::timestamptz as asked_at
        from properties where id = ${inquiry.propertyId} and ${isBookable}`;
  return tx.first(sql`
    select property_id, guest_id, host_id, (
      select count(*) from stay_bookings past
      where past.guest_id = subject.guest_id and past.property_id = subject.property_id
        and status = 'confirmed' and ends_at < asked_at) as stays_before
    from (${subject}) subject`);
}

export function findOrCreateConversation(
  tx: Transaction,
  { propertyId, guestId, hostId, staysBefore }: Parties,
): Promise<{ id: string }> {
  return tx.one(sql`
    with conversation as (
      insert into conversations (id, property_id, guest_id, stays_before)
      values (${randomUUID()}, ${propertyId}, ${guestId}, ${staysBefore})
      on conflict (property_id, guest_id, stays_before) do update set stays_before = excluded.stays_before
      returning id
    ), members as (
      insert into conversation_members (conversation_id, user_id, other_id)
      select id, user_id, other_id
      from conversation, unnest(${[guestId, hostId]}::uuid[], ${[hostId, guestId]}::uuid[]) sides (user_id, other_id)
      on conflict do nothing
    )
    select id from conversation`);
}

export function findConversation(
  connection: Connection,
  member: Member,
): Promise<Conversation | undefined> {
  return connection.first(
    sql`${selectConversations} where ${isMember(member)}`,
  );
}

export function listConversations(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<Conversation>> {
  return selectPage(
    connection,
    page,
    sql`${selectConversations} where me.user_id = ${userId} and not ${iBlockedOther}`,
  );
}

export function countUnreadMessages(
  connection: Connection,
  userId: string,
): Promise<{ count: number }> {
  return connection.one(sql`
    select count(*) from (
      select from conversation_members me join messages on ${isUnreadByMe} where me.user_id = ${userId} limit 100
    ) unread`);
}

export function markReadUpTo(
  tx: Transaction,
  member: Member,
  seq: number,
): Promise<{ isAllRead: boolean } | undefined> {
  return tx.first(sql`
    update conversation_members me set read_seq = greatest(read_seq, least(${seq}, received_seq))
    where ${isMember(member)} returning not exists (select from messages where ${isUnreadByMe}) as is_all_read`);
}

/** Gives the other person's side of each. */
export function deleteConversations(
  tx: Transaction,
  userId: string,
): Promise<Member[]> {
  return tx.rows(sql`
    delete from conversations using conversation_members
    where conversation_id = id and user_id = ${userId} returning conversation_id, other_id as user_id`);
}
