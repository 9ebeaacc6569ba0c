import type {
  QueuedReport,
  Report,
  ReportContext,
} from "@/contract/api/moderation.contract";
import type { Connection, Transaction } from "@/server/platform/database";

/** How one kind of thing plugs into reports. */
export interface ReportTarget {
  /** Gives nothing for an item that the reporter could not have seen. */
  findAuthor(
    tx: Transaction,
    targetId: string,
    reporterId: string,
  ): Promise<string | undefined>;
  /** What staff see. It is empty once the item has been erased. */
  readContext(
    connection: Connection,
    report: QueuedReport,
  ): Promise<ReportContext>;
  /** Whatever it takes, besides filtering with `isReportedBy`, to get the item out of the reporter's sight. */
  hide?(tx: Transaction, report: Report): Promise<unknown>;
  /** Takes the item down for everyone. */
  remove?(
    tx: Transaction,
    report: QueuedReport,
    staffId: string,
  ): Promise<unknown>;
}

export type ReportTargets = Record<Report["targetType"], ReportTarget>;
