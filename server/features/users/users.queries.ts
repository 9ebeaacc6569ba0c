import { randomUUID } from "node:crypto";
import { isEmail } from "@/contract/api/auth.contract";
import type { Role, User, userEndpoints } from "@/contract/api/users.contract";
import type { InputOf } from "@/contract/endpoint";
import type { Language } from "@/contract/language";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";

export interface UserRow extends User {
  suspendedAt: string | null;
}

const userColumns = sql`
  id, phone, email, name, gender, country, language, role, balance_xof, muted_topics,
  last_review_prompt_at, created_at, suspended_at, deleted_at,
  array(select blocked_id from blocks where blocker_id = users.id) as blocked_user_ids`;

export function identifierColumn(identifier: string): Statement {
  return isEmail(identifier) ? sql`email` : sql`phone`;
}

export function getUser(connection: Connection, id: string): Promise<UserRow> {
  return connection.one(sql`select ${userColumns} from users where id = ${id}`);
}

export function findOrCreateUser(
  tx: Transaction,
  identifier: string,
  language: Language,
): Promise<UserRow> {
  const column = identifierColumn(identifier);
  return tx.one(sql`
    insert into users (id, ${column}, language, created_at)
    values (${randomUUID()}, ${identifier}, ${language}, ${tx.now})
    on conflict (${column}) do update set language = users.language
    returning ${userColumns}`);
}

export function updateProfile(
  connection: Connection,
  id: string,
  changes: InputOf<typeof userEndpoints.update>,
): Promise<UserRow> {
  return connection.one(sql`
    update users set
      name = coalesce(${changes.name}, name),
      country = coalesce(${changes.country}, country),
      language = coalesce(${changes.language}, language),
      muted_topics = coalesce(${changes.mutedTopics}, muted_topics),
      gender = case when ${changes.gender === undefined} then gender else ${changes.gender} end
    where id = ${id} returning ${userColumns}`);
}

/** Gives false when nobody signs in with this identifier. */
export async function setRole(
  connection: Connection,
  identifier: string,
  role: Role,
): Promise<boolean> {
  const changed = await connection.run(sql`
    update users set role = ${role} where ${identifierColumn(identifier)} = ${identifier}`);
  return changed > 0;
}

export async function markReviewPrompted(
  connection: Connection,
  id: string,
  now: Date,
  unlessAfter: Date,
): Promise<boolean> {
  const marked = await connection.run(sql`
    update users set last_review_prompt_at = ${now}
    where id = ${id} and coalesce(last_review_prompt_at <= ${unlessAfter}, true)`);
  return marked > 0;
}

/** The row stays, nameless, for the financial records that point to it. */
export function closeUser(tx: Transaction, id: string): void {
  tx.queue(sql`
    update users set phone = null, email = null, name = '', gender = null, country = '',
      muted_topics = '{}', last_review_prompt_at = null, deleted_at = ${tx.now}
    where id = ${id}`);
  tx.queue(sql`delete from blocks where blocker_id = ${id}`);
}
