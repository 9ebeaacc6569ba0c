import { randomUUID } from "node:crypto";
import { isEmail, type SignInMethod } from "@/contract/api/auth.contract";
import type { Role, User, userEndpoints } from "@/contract/api/users.contract";
import type { InputOf } from "@/contract/endpoint";
import type { Language } from "@/contract/language";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";

export const IDENTIFIER_CONSTRAINTS = ["users_phone", "users_email"];

interface UserRow extends User {
  suspendedAt: string | null;
}

const userColumns = sql`
  id, phone, email, name, gender, country, language, role, balance_xof, muted_topics,
  last_review_prompt_at, created_at, suspended_at, deleted_at,
  array(select blocked_id from blocks where blocker_id = users.id) as blocked_user_ids`;

/** Whether a row of `users`, under this name, is neither deleted nor suspended. */
export function isActive(user = sql`users`): Statement {
  return sql`(${user}.deleted_at is null and ${user}.suspended_at is null)`;
}

export function identifierColumn(identifier: string): Statement {
  return isEmail(identifier) ? sql`email` : sql`phone`;
}

export function getUser(connection: Connection, id: string): Promise<UserRow> {
  return connection.one(sql`select ${userColumns} from users where id = ${id}`);
}

/** Comes after any lock on a purchase. */
export function lockUser(tx: Transaction, id: string): Promise<UserRow> {
  return tx.one(
    sql`select ${userColumns} from users where id = ${id} for no key update`,
  );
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
    on conflict (${column}) where ${column} is not null do update set language = users.language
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

export function setIdentifier(
  tx: Transaction,
  id: string,
  identifier: string,
): Promise<UserRow> {
  return tx.one(sql`
    update users set ${identifierColumn(identifier)} = ${identifier} where id = ${id} returning ${userColumns}`);
}

/** Gives nothing unless the user had both identifiers. */
export function removeIdentifier(
  connection: Connection,
  id: string,
  method: SignInMethod,
): Promise<UserRow | undefined> {
  return connection.first(sql`
    update users set ${method === "email" ? sql`email` : sql`phone`} = null
    where id = ${id} and phone is not null and email is not null returning ${userColumns}`);
}

/** The row stays, nameless, for the financial records that point to it. */
export function closeUser(tx: Transaction, id: string): Promise<UserRow> {
  tx.queue(sql`delete from blocks where blocker_id = ${id}`);
  return tx.one(sql`
    update users set phone = null, email = null, name = '', gender = null, country = '',
      muted_topics = '{}', last_review_prompt_at = null, deleted_at = coalesce(deleted_at, ${tx.now})
    where id = ${id} returning ${userColumns}`);
}

/** Null lifts the suspension. Gives false for a missing or staff account. */
export async function setSuspendedAt(
  connection: Connection,
  userId: string,
  at: Date | null,
): Promise<boolean> {
  const changed = await connection.run(sql`
    update users set suspended_at = ${at} where id = ${userId} and (role <> 'staff' or ${at === null})`);
  return changed > 0;
}

export async function findUserId(
  connection: Connection,
  id: string,
): Promise<string | undefined> {
  return (
    await connection.first<{ id: string }>(
      sql`select id from users where id = ${id} and deleted_at is null`,
    )
  )?.id;
}
