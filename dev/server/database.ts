import { userInfo } from "node:os";
import pg from "pg";

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/somogo_dev`;

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

/** Runs `work` on the same server's maintenance database, with the name that `url` holds. */
export async function administer(
  url: string,
  work: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(withDatabaseName(url, "postgres"));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL to its address.`,
    );
  });
  try {
    await work(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return administer(url, async (client, name) => {
    await client.query("select pg_advisory_lock(hashtext($1))", [name]);
    const existing = await client.query(
      "select from pg_database where datname = $1",
      [name],
    );
    if (!existing.rowCount)
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}
