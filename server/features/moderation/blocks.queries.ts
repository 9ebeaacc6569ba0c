import type { BlockedUser } from "@/contract/api/moderation.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";

/** Each id is a value or a column. */
export function hasBlocked(
  blockerId: string | Statement,
  blockedId: string | Statement,
): Statement {
  return sql`exists (select from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId})`;
}

/** Gives false when there is no such other user. */
export async function insertBlock(
  connection: Connection,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const count = await connection.run(sql`
    insert into blocks (blocker_id, blocked_id)
    select ${blockerId}, id from users where id = ${blockedId} and id <> ${blockerId}
    on conflict (blocker_id, blocked_id) do update set blocked_id = excluded.blocked_id`);
  return count > 0;
}

export async function deleteBlock(
  connection: Connection,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await connection.run(
    sql`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`,
  );
}

export function listBlocked(
  connection: Connection,
  blockerId: string,
  page: PageQuery,
): Promise<Page<BlockedUser>> {
  return selectPage(
    connection,
    page,
    sql`
    select id, name, blocks.seq from blocks join users on id = blocked_id
    where blocker_id = ${blockerId} and deleted_at is null`,
  );
}
