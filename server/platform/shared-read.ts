import { setImmediate as endOfTurn } from "node:timers/promises";

/**
 * Lets the requests of one turn of the event loop share a read. It starts after each of them asked,
 * so unlike a cache it never misses a commit, whichever process made it.
 */
export function shareRead<Value>(
  read: () => Promise<Value>,
): () => Promise<Value> {
  let next: Promise<Value> | undefined;
  return () =>
    (next ??= endOfTurn().then(() => {
      next = undefined;
      return read();
    }));
}

/**
 * A row that answers one key of `unnest((select keys)) with ordinality`. The inner select hides
 * the number of keys, or PostgreSQL would plan the statement afresh each time.
 */
export type Numbered<Row> = Row & { ordinality: number };

/** Like `shareRead`, where each request has its own key. A key must not be able to fail the statement. */
export function shareLookups<Key, Row>(
  read: (keys: Key[]) => Promise<Numbered<Row>[]>,
): (key: Key) => Promise<Row | undefined> {
  const waiting: Key[] = [];
  const readAll = shareRead(async () => {
    const rows = await read(waiting.splice(0));
    return new Map(rows.map((row) => [row.ordinality, row]));
  });
  return async (key) => {
    const position = waiting.push(key);
    return (await readAll()).get(position);
  };
}
