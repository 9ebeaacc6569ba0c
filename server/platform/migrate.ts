import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";
import { workerLogger } from "./jobs";

export async function migrate(
  databaseUrl: string,
  dir: string,
  log: Logger,
): Promise<void> {
  const dbClient = new pg.Client(databaseUrl);
  await dbClient.connect();
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await dbClient.query(
      "select pg_advisory_lock(hashtext('somogo migrations'))",
    );
    await runMigrations({
      connectionString: databaseUrl,
      logger: workerLogger(log),
    });
    await runner({
      dbClient,
      dir,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      log: (message) => log.debug(message),
    });
  } finally {
    await dbClient.end();
  }
}
