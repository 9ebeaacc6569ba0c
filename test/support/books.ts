import { findDifferences } from "@/server/features/desk/reconciliation.queries";
import type { Database } from "@/server/platform/database";

/** What the staff desk's daily reconciliation would report. */
export async function ledgerDifferences(db: Database) {
  return (await findDifferences(db)).differences;
}
