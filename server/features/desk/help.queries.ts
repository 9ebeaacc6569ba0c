import type { HelpRequest } from "@/contract/api/help.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";

type HelpRow = HelpRequest & { userId: string };

/** Gives the purchase's unanswered request, which is the new one unless one was waiting. */
export function openHelpRequest(
  connection: Connection,
  purchase: { id: string; userId: string },
  text: string,
  now: Date,
): Promise<HelpRow> {
  return connection.one(sql`
    insert into help_requests (purchase_id, user_id, text, created_at)
    values (${purchase.id}, ${purchase.userId}, ${text}, ${now})
    on conflict (purchase_id) where answer is null do update set text = help_requests.text
    returning *`);
}

export function listHelpRequests(
  connection: Connection,
  purchaseId: string,
  page: PageQuery,
): Promise<Page<HelpRow>> {
  return selectPage(
    connection,
    page,
    sql`select * from help_requests where purchase_id = ${purchaseId}`,
  );
}

export function lockHelpRequest(
  tx: Transaction,
  id: string,
): Promise<HelpRow | undefined> {
  return tx.first(sql`select * from help_requests where id = ${id} for update`);
}

export function saveAnswer(
  tx: Transaction,
  id: string,
  answer: string,
): Promise<HelpRow> {
  return tx.one(
    sql`update help_requests set answer = ${answer}, answered_at = ${tx.now} where id = ${id} returning *`,
  );
}

export function deleteHelpRequests(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from help_requests where user_id = ${userId}`);
}
