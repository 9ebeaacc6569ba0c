import type { Page, PageQuery } from "@/contract/page";
import type { Connection } from "./database";
import { sql, type Statement } from "./sql";

/** Pages any query that selects an indexed `seq`. */
export async function selectPage<Row>(
  connection: Connection,
  { cursor, limit }: PageQuery,
  query: Statement,
  first: "newest" | "oldest" = "newest",
): Promise<Page<Row>> {
  const onwards =
    first === "newest"
      ? sql`seq < ${cursor ?? Number.MAX_SAFE_INTEGER} order by seq desc`
      : sql`seq > ${cursor ?? 0} order by seq`;
  const rows = await connection.rows<Row & { seq: number }>(sql`
    select * from (${query}) listed where ${onwards} limit ${limit + 1}`);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
  };
}
