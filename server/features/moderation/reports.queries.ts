import { randomUUID } from "node:crypto";
import type {
  QueuedReport,
  Report,
  Resolution,
} from "@/contract/api/moderation.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";

export type NewReport = Pick<
  Report,
  "reporterId" | "targetType" | "targetId"
> & { reason?: string };

const selectQueued = sql`
  select reports.*, reporter.name as reporter_name, author.name as author_name,
    author.suspended_at is not null as is_author_suspended
  from reports join users reporter on reporter.id = reporter_id join users author on author.id = author_id`;

/** Stays true whatever staff decide. Each id is a value or a column named with its table. */
export function isReportedBy(
  reporterId: string | Statement,
  targetType: Report["targetType"],
  targetId: Statement,
): Statement {
  return sql`exists (
    select from reports where reporter_id = ${reporterId} and target_id = ${targetId} and target_type = ${targetType})`;
}

/** A second tap gives the report that is already open. */
export function insertReport(
  tx: Transaction,
  report: NewReport,
  authorId: string,
): Promise<Report> {
  const { reporterId, targetType, targetId, reason } = report;
  return tx.one(sql`
    insert into reports (id, reporter_id, target_type, target_id, author_id, reason, created_at)
    values (${randomUUID()}, ${reporterId}, ${targetType}, ${targetId}, ${authorId}, ${reason ?? ""}, ${tx.now})
    on conflict (target_id, target_type, reporter_id) where resolution is null
      do update set reason = coalesce(${reason}, reports.reason)
    returning *`);
}

export function updateReason(
  connection: Connection,
  reporterId: string,
  { id, reason }: Pick<Report, "id" | "reason">,
): Promise<Report | undefined> {
  return connection.first(sql`
    update reports set reason = ${reason} where id = ${id} and reporter_id = ${reporterId} returning *`);
}

export function findReport(
  connection: Connection,
  id: string,
): Promise<QueuedReport | undefined> {
  return connection.first(sql`${selectQueued} where reports.id = ${id}`);
}

export function listReports(
  connection: Connection,
  query: PageQuery & Pick<Report, "status">,
): Promise<Page<QueuedReport>> {
  return selectPage(
    connection,
    query,
    sql`${selectQueued} where status = ${query.status}`,
    query.status === "open" ? "oldest" : "newest",
  );
}

export function countReporters(
  connection: Connection,
  authorId: string,
): Promise<{ reporterCount: number }> {
  return connection.one(
    sql`select count(distinct reporter_id) as reporter_count from reports where author_id = ${authorId}`,
  );
}

/** Resolves every open report on the same item. Gives false if this one was no longer open. */
export async function resolveReports(
  tx: Transaction,
  report: Report,
  resolution: Resolution,
): Promise<boolean> {
  const resolved = await tx.rows<{ id: string }>(sql`
    update reports set resolution = ${resolution}
    where target_id = ${report.targetId} and target_type = ${report.targetType} and resolution is null returning id`);
  return resolved.some(({ id }) => id === report.id);
}

/** A reason can name either person, or quote them. */
export function eraseReasons(tx: Transaction, userId: string): void {
  tx.queue(
    sql`update reports set reason = '' where reporter_id = ${userId} or author_id = ${userId}`,
  );
}
