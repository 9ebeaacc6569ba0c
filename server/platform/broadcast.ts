import pg from "pg";
import type { Logger } from "pino";
import type { Database } from "./database";
import { sql } from "./sql";

const CHANNEL = "somogo_broadcast";
// NOTIFY carries under 8,000 bytes, and a character takes up to four.
const PIECES = /.{1,1900}/gsu;

interface Broadcast<Message> {
  send(message: Message): void;
  close(): Promise<void>;
}

interface Listener<Message> {
  onMessage(message: Message): void;
  /** The link was down, so messages may have been missed. */
  onGap(): void;
}

/**
 * Carries messages to every process, in the order sent. They go in batches outside any
 * business transaction, because transactions that NOTIFY commit one at a time.
 */
export async function openBroadcast<Message>(
  db: Database,
  databaseUrl: string,
  log: Logger,
  listener: Listener<Message>,
): Promise<Broadcast<Message>> {
  const outbox: Message[] = [];
  let flushing: Promise<void> | undefined;
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let received = "";

  async function flush(): Promise<void> {
    while (outbox.length > 0) {
      const pieces = JSON.stringify(outbox.splice(0)).match(PIECES) ?? [];
      // Pieces count down to 0. Those of one statement arrive together and in order.
      const numbered = pieces.map(
        (piece, index) => `${pieces.length - 1 - index}:${piece}`,
      );
      await db
        .run(
          sql`select pg_notify(${CHANNEL}, piece) from unnest(${numbered}::text[]) piece`,
        )
        .catch((err: unknown) => log.warn({ err }, "broadcast lost"));
    }
    flushing = undefined;
  }

  function receive({ payload = "" }: pg.Notification): void {
    received += payload.slice(payload.indexOf(":") + 1);
    if (!payload.startsWith("0:")) return;
    const messages: Message[] = JSON.parse(received);
    received = "";
    messages.forEach(listener.onMessage);
  }

  async function listen(): Promise<void> {
    received = "";
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on("notification", receive);
    client.on("error", (err) => log.warn({ err }, "broadcast link lost"));
    client.once("end", () => {
      // A failed attempt ends too, which schedules the next one.
      if (!closed)
        retry = setTimeout(
          () => listen().then(listener.onGap, () => null),
          500,
        );
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await listen();
  return {
    send(message) {
      if (closed) return;
      outbox.push(message);
      flushing ??= flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([flushing, client.end()]);
    },
  };
}
