import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Database, Transaction } from "./database";
import { sql, type Statement } from "./sql";

/**
 * Finds work that has come due. Every process runs every sweep, so a sweep claims or locks
 * its rows. Deadlines live in the rows, so a killed process loses none.
 */
export interface Sweep {
  name: string;
  everySeconds: number;
  run(): Promise<unknown>;
}

/**
 * Ends a `where` by locking the next batch that is due. Without the order, a generic plan expects
 * a third of all rows to be due, and reads the whole table in place of the deadline's index.
 */
export function dueBatch(deadline: Statement, now: Date): Statement {
  return sql`${deadline} <= ${now} order by ${deadline} limit 200 for no key update skip locked`;
}

/** Acts on each row that `claim` gives, one transaction a batch, until none is left. */
export async function forEachClaimed<Row>(
  db: Database,
  claim: (tx: Transaction) => Promise<Row[]>,
  act: (tx: Transaction, row: Row) => void,
): Promise<void> {
  for (let claimed = 1; claimed > 0;) {
    claimed = await db.transaction(async (tx) => {
      const rows = await claim(tx);
      for (const row of rows) act(tx, row);
      return rows.length;
    });
  }
}

/** Gives a function that stops the sweeps and waits for those under way. */
export function startSweeps(
  sweeps: Sweep[],
  log: Logger,
): () => Promise<unknown> {
  const stopping = new AbortController();

  async function repeat(sweep: Sweep): Promise<void> {
    // Its own signal, as one signal warns past ten listeners.
    const signal = AbortSignal.any([stopping.signal]);
    while (!signal.aborted) {
      await sweep
        .run()
        .catch((err: unknown) =>
          log.error({ err, sweep: sweep.name }, "sweep failed"),
        );
      await sleep(sweep.everySeconds * 1000, null, { signal }).catch(
        () => null,
      );
    }
  }

  const loops = sweeps.map(repeat);
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
