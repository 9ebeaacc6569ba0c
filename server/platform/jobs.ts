import { Logger as WorkerLogger, run } from "graphile-worker";
import type { Logger } from "pino";
import type { Database, Transaction } from "./database";
import { sql, type Statement } from "./sql";
import { forEachClaimed } from "./sweeps";

/** Work that follows a commit. A payload holds ids, never personal data. */
export interface Job<Payload> {
  name: string;
  /** Carries the type only. */
  payload?: Payload;
}

export interface JobHandler {
  name: string;
  run(payload: unknown): Promise<void>;
}

interface JobOptions {
  /** In real time: business deadlines belong to a sweep, which follows the clock. */
  delaySeconds?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** A job that throws is tried again, with growing gaps. */
  maxAttempts?: number;
}

export function handleJob<Payload>(
  job: Job<Payload>,
  handle: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run: handle };
}

export function addJob<Payload>(
  job: Job<Payload>,
  payload: Payload,
  { delaySeconds = 0, key, maxAttempts = 10 }: JobOptions = {},
): Statement {
  return sql`graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json,
    run_at => now() + make_interval(secs => ${delaySeconds}),
    job_key => ${key}, max_attempts => ${maxAttempts})`;
}

/** The job exists only if the transaction commits. */
export function enqueue<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payload: Payload,
  options?: JobOptions,
): void {
  tx.queue(sql`select from ${addJob(job, payload, options)}`);
}

/** Starts a job for each row that `claim` gives, batch after batch. */
export async function enqueueClaimed(
  db: Database,
  job: Job<{ id: string }>,
  claim: (tx: Transaction) => Promise<{ id: string }[]>,
): Promise<void> {
  await forEachClaimed(db, claim, (tx, { id }) =>
    enqueue(tx, job, { id }, { key: `${job.name}:${id}` }),
  );
}

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(
    () => (level, message) =>
      log[level === "error" ? "error" : "debug"](message),
  );
}

/** Gives a function that stops the worker once the jobs under way have ended. */
export async function startWorker(
  db: Database,
  handlers: JobHandler[],
  log: Logger,
): Promise<() => Promise<void>> {
  // graphile-worker does not await the write that ends a job, so a connection lost at that
  // moment would end the process. The job stays locked, and a sweep finds its work again.
  const logRejection = (err: unknown): void =>
    log.error({ err }, "unhandled rejection");
  process.on("unhandledRejection", logRejection);

  const worker = await run({
    pgPool: db.pool,
    // Jobs mostly wait on suppliers, and hold no connection meanwhile.
    concurrency: 16,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: workerLogger(log),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, handler.run]),
    ),
  });
  return async () => {
    await worker.stop();
    process.off("unhandledRejection", logRejection);
  };
}
