import type { WalletEntry } from "@/contract/api/wallet.contract";
import type { Language } from "@/contract/language";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";

export function listWalletEntries(
  connection: Connection,
  userId: string,
  language: Language,
  page: PageQuery,
): Promise<Page<WalletEntry>> {
  return selectPage(
    connection,
    page,
    sql`
    select entry.seq, entry.seq::text as id, kind, purchase_id, purpose, entry.created_at,
      case when to_account like 'wallet:%' then entry.amount else -entry.amount end as amount,
      description -> ${language}::text ->> 'title' as title
    from ledger_entries entry join purchases on purchases.id = purchase_id
    where wallet_user_id = ${userId}`,
  );
}
