import pg from "pg";
import type { Logger } from "pino";
import type { Clock } from "./clock";
import { GatheringSocket } from "./gathering-socket";
import { columnTypes, readRows } from "./rows";
import { toQuery, type Statement } from "./sql";

export class Connection {
  constructor(protected readonly client: pg.Pool | pg.PoolClient) {}

  protected send(statement: Statement): Promise<pg.QueryArrayResult> {
    return this.client.query({ ...toQuery(statement), rowMode: "array" });
  }

  async rows<Row>(statement: Statement): Promise<Row[]> {
    return readRows<Row>(await this.send(statement));
  }

  async first<Row>(statement: Statement): Promise<Row | undefined> {
    return (await this.rows<Row>(statement))[0];
  }

  /** For a statement that always gives a row. */
  async one<Row>(statement: Statement): Promise<Row> {
    const row = await this.first<Row>(statement);
    if (!row) throw new Error(`No row from: ${toQuery(statement).text}`);
    return row;
  }

  /** Gives the number of rows touched. */
  async run(statement: Statement): Promise<number> {
    return (await this.send(statement)).rowCount ?? 0;
  }
}

export class Transaction extends Connection {
  private failure: unknown;
  private readonly followUps: (() => void)[] = [];

  constructor(
    client: pg.PoolClient,
    /** One reading of the clock for all that the transaction writes. */
    readonly now: Date,
  ) {
    super(client);
  }

  /** Sends a write without waiting for its reply. If it fails, so does the transaction. */
  queue(statement: Statement): void {
    this.track(this.send(statement));
  }

  /** Like `queue`, for a statement already sent whose reply is needed only after the commit. */
  track(sent: Promise<unknown>): void {
    sent.catch((error: unknown) => (this.failure ??= error));
  }

  afterCommit(followUp: () => void): void {
    this.followUps.push(followUp);
  }

  async complete<Result>(
    work: (tx: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    let result: Result;
    try {
      this.track(this.client.query("begin"));
      result = await work(this);
      const { command } = await this.client.query("commit");
      if (command !== "COMMIT")
        throw new Error("The transaction was rolled back");
    } catch (error) {
      await this.client.query("rollback");
      // A queued write's failure is the cause of whatever failed after it.
      throw this.failure ?? error;
    }
    for (const followUp of this.followUps) followUp();
    return result;
  }
}

export class Database extends Connection {
  constructor(
    readonly pool: pg.Pool,
    private readonly clock: Clock,
  ) {
    super(pool);
  }

  /** Inside `work`, use only `tx`: no network call, and no second connection. */
  async transaction<Result>(
    work: (tx: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      return await new Transaction(client, this.clock.now()).complete(work);
    } finally {
      client.release();
    }
  }
}

export function openPool(url: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    pipeline: true,
    stream: () => new GatheringSocket(),
    types: columnTypes,
    idleTimeoutMillis: 60_000,
    // Compiling costs more than any of our statements takes.
    options: "-c jit=off",
  });
  const onLost = (err: Error): void =>
    log.warn({ err }, "database connection lost");
  pool.on("error", onLost);
  pool.on("connect", (client) => client.on("error", onLost));
  return pool;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
