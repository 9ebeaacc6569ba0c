import type { InboxItem } from "@/contract/api/notifications.contract";
import type { Language, Localized } from "@/contract/language";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { addJob, type Job } from "@/server/platform/jobs";
import { selectPage } from "@/server/platform/paging";
import type { Caller } from "@/server/platform/route";
import { sql } from "@/server/platform/sql";
import type { DeviceToken, PushMessage } from "./push-sender.interface";

export interface Notice {
  userId: string;
  topic: InboxItem["topic"];
  /** Kept in both languages, so the inbox follows a change of language. */
  text: Localized<{ title: string; body: string }>;
  route: string;
}

export const pushJob: Job<{ userId: string; id: string }> = {
  name: "notifications_push",
};

/** Also queues the push, if a device can get one. Gives nothing for a deleted account. */
export function insertNotification(
  tx: Transaction,
  id: string,
  { userId, topic, text, route }: Notice,
): Promise<{ language: Language; muted: boolean } | undefined> {
  return tx.first(sql`
    with recipient as (
      select id, language, ${topic} = any(muted_topics) as muted
      from users where id = ${userId} and deleted_at is null
    ), stored as (
      insert into notifications (id, user_id, topic, text, route, created_at)
      select ${id}, id, ${topic}, ${text}, ${route}, ${tx.now} from recipient
    )
    select language, muted,
      case when not muted and exists (select from device_tokens where user_id = recipient.id)
        then (${addJob(pushJob, { userId, id })}).id end as job_id
    from recipient`);
}

export function listNotifications(
  connection: Connection,
  userId: string,
  language: Language,
  page: PageQuery,
): Promise<Page<InboxItem>> {
  return selectPage(
    connection,
    page,
    sql`
    select id, seq, topic, route, read_at, created_at,
      text -> ${language}::text ->> 'title' as title, text -> ${language}::text ->> 'body' as body
    from notifications where user_id = ${userId}`,
  );
}

export function countUnread(
  connection: Connection,
  userId: string,
): Promise<{ count: number }> {
  return connection.one(sql`
    select count(*) from (select from notifications where user_id = ${userId} and read_at is null limit 100) unread`);
}

export async function markRead(
  connection: Connection,
  userId: string,
  id: string | undefined,
  now: Date,
): Promise<void> {
  await connection.run(sql`
    update notifications set read_at = ${now}
    where user_id = ${userId} and read_at is null and id = coalesce(${id}, id)`);
}

export function listPushes(
  connection: Connection,
  userId: string,
  id: string,
): Promise<(DeviceToken & PushMessage)[]> {
  return connection.rows(sql`
    select token, platform, route, text -> language ->> 'title' as title, text -> language ->> 'body' as body
    from notifications join device_tokens using (user_id) join users on users.id = user_id
    where user_id = ${userId} and notifications.id = ${id} and read_at is null`);
}

/** A phone that changes hands takes its token to the new account. */
export function saveDeviceToken(
  tx: Transaction,
  user: Caller,
  { token, platform }: DeviceToken,
): void {
  tx.queue(
    sql`delete from device_tokens where session_id = ${user.sessionId} or token = ${token}`,
  );
  tx.queue(sql`
    insert into device_tokens (token, platform, user_id, session_id)
    values (${token}, ${platform}, ${user.id}, ${user.sessionId}) on conflict do nothing`);
}

export function withdrawNotifications(
  tx: Transaction,
  { userId, topic, route }: Pick<Notice, "userId" | "topic" | "route">,
): void {
  tx.queue(
    sql`delete from notifications where user_id = ${userId} and topic = ${topic} and route = ${route}`,
  );
}

export function deleteNotifications(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from notifications where user_id = ${userId}`);
}
