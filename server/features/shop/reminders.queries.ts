import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

export async function setReminder(
  connection: Connection,
  userId: string,
  { id, wanted }: { id: string; wanted: boolean },
): Promise<void> {
  await connection.run(
    wanted
      ? sql`
        insert into drop_reminders (drop_id, user_id)
        select id, ${userId} from drops where id = ${id} and state = 'published' on conflict do nothing`
      : sql`delete from drop_reminders where drop_id = ${id} and user_id = ${userId}`,
  );
}

export async function listRemindedDrops(
  connection: Connection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.rows<{ dropId: string }>(
    sql`select drop_id from drop_reminders where user_id = ${userId}`,
  );
  return rows.map(({ dropId }) => dropId);
}

/** Starts from the live drops, so that the reminders for a coming one are never read. */
export function claimDueReminders(
  tx: Transaction,
): Promise<{ userId: string; title: string }[]> {
  return tx.rows(sql`
    delete from drop_reminders where ctid = any(array(
      select due.ctid from drops, lateral (
        select ctid from drop_reminders where drop_id = drops.id order by user_id limit 200 for update skip locked) due
      where state = 'published' and starts_at <= ${tx.now} and coalesce(ends_at, 'infinity') > ${tx.now}))
    returning user_id, (select title from drops where id = drop_id)`);
}

export function deleteReminders(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from drop_reminders where user_id = ${userId}`);
}
