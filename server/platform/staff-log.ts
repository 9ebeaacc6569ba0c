import type { Endpoint } from "@/contract/endpoint";
import type { Platform } from "./platform.interface";
import { sql } from "./sql";

/** Written before the action, so that not even a crash leaves one unlogged. */
export async function logStaffAction<Result>(
  { db, clock }: Platform,
  staffId: string,
  { method, path }: Endpoint,
  targetId: string | undefined,
  act: () => Promise<Result>,
): Promise<Result> {
  const { seq } = await db.one<{ seq: number }>(sql`
    insert into staff_actions (staff_id, action, target_id, created_at)
    values (${staffId}, ${`${method} ${path}`}, ${targetId}, ${clock.now()}) returning seq`);
  const result = await act();
  await db.run(
    sql`update staff_actions set succeeded = true where seq = ${seq}`,
  );
  return result;
}
