import type { Role } from "@/contract/api/users.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import type { Caller } from "@/server/platform/route";
import type { Numbered } from "@/server/platform/shared-read";
import { sql } from "@/server/platform/sql";
import { identifierColumn, isActive } from "../users/users.queries";

export interface Session {
  id: string;
  userId: string;
  generation: number;
  role: Role;
}

export async function insertCode(
  connection: Connection,
  subject: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await connection.run(sql`
    insert into one_time_codes (subject, code_hash, expires_at) values (${subject}, ${codeHash}, ${expiresAt})`);
}

/** A guess counts against every live code, as it could have matched any of them. */
export function spendTry(
  connection: Connection,
  subject: string,
  maxTries: number,
  now: Date,
): Promise<{ codeHash: string }[]> {
  return connection.rows(sql`
    update one_time_codes set tries = tries + 1
    where id in (
      select id from one_time_codes
      where subject = ${subject} and tries < ${maxTries} and expires_at > ${now}
      order by id for update)
    returning code_hash`);
}

export function deleteCodes(
  connection: Connection,
  subject: string,
): Promise<{ codeHash: string }[]> {
  return connection.rows(sql`
    delete from one_time_codes
    where id in (select id from one_time_codes where subject = ${subject} order by id for update)
    returning code_hash`);
}

export async function isKnownDevice(
  connection: Connection,
  identifier: string,
  deviceHash: string,
): Promise<boolean> {
  const matches = await connection.run(sql`
    select from known_devices join users on users.id = user_id
    where ${identifierColumn(identifier)} = ${identifier} and device_hash = ${deviceHash}`);
  return matches > 0;
}

export function rememberDevice(
  tx: Transaction,
  userId: string,
  deviceHash: string,
): void {
  tx.queue(sql`
    insert into known_devices (user_id, device_hash) values (${userId}, ${deviceHash}) on conflict do nothing`);
}

export function insertSession(
  tx: Transaction,
  { id, userId }: Session,
  expiresAt: Date,
): void {
  tx.queue(
    sql`insert into sessions (id, user_id, expires_at) values (${id}, ${userId}, ${expiresAt})`,
  );
}

/** Accepts the current token, or the one before it when its reply was lost. */
export function rotateSession(
  connection: Connection,
  presented: { id: string; generation: number },
  now: Date,
  expiresAt: Date,
): Promise<Session | undefined> {
  const next = presented.generation + 1;
  return connection.first(sql`
    update sessions set generation = ${next}, expires_at = ${expiresAt}
    from users
    where sessions.id = ${presented.id} and generation in (${presented.generation}, ${next})
      and expires_at > ${now} and users.id = user_id and ${isActive()}
    returning sessions.id, user_id, generation, role`);
}

export function findCallers(
  connection: Connection,
  sessionIds: string[],
): Promise<Numbered<Caller>[]> {
  return connection.rows(sql`
    select * from unnest((select ${sessionIds}::uuid[])) with ordinality wanted (session_id), lateral (
      select users.id, role, language from sessions join users on users.id = user_id
      where sessions.id = session_id and ${isActive()} limit 1) caller`);
}

export function deleteSession(
  connection: Connection,
  id: string,
): Promise<{ userId: string } | undefined> {
  return connection.first(
    sql`delete from sessions where id = ${id} returning user_id`,
  );
}

export function deleteSignIns(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from sessions where user_id = ${userId}`);
  tx.queue(sql`delete from known_devices where user_id = ${userId}`);
}

export function deleteExpired(tx: Transaction): void {
  tx.queue(sql`delete from one_time_codes where expires_at < ${tx.now}`);
  tx.queue(sql`delete from sessions where expires_at < ${tx.now}`);
  // The limiter stamps its rows with the machine's time.
  tx.queue(sql`delete from rate_limits where expire < ${Date.now()}`);
}
