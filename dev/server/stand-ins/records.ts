import type { Database } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

/** A stand-in's own memory. It outlives a restart and is shared between processes, as a supplier's is. */
export class Records<Value> {
  constructor(
    private readonly db: Database,
    private readonly book: string,
  ) {}

  async get(key: string): Promise<Value | undefined> {
    const row = await this.db.first<{ value: Value }>(sql`
      select value from stand_in.records where book = ${this.book} and key = ${key}`);
    return row?.value;
  }

  async set(key: string, value: Value): Promise<void> {
    await this.db.run(sql`
      insert into stand_in.records (book, key, value) values (${this.book}, ${key}, ${JSON.stringify(value)})
      on conflict (book, key) do update set value = excluded.value, writes = records.writes + 1`);
  }

  /** The first value for a key wins, and is given back. */
  async setOnce(key: string, value: Value): Promise<Value> {
    const row = await this.db.one<{ value: Value }>(sql`
      insert into stand_in.records (book, key, value) values (${this.book}, ${key}, ${JSON.stringify(value)})
      on conflict (book, key) do update set writes = records.writes + 1 returning value`);
    return row.value;
  }

  /** Newest first. `writes` shows a request that was sent twice. */
  list(
    limit?: number,
  ): Promise<{ key: string; value: Value; writes: number }[]> {
    return this.db.rows(sql`
      select key, value, writes from stand_in.records where book = ${this.book} order by seq desc limit ${limit}`);
  }
}

export function prepareRecords(db: Database): Promise<void> {
  return db.transaction((tx) => {
    tx.queue(sql`select pg_advisory_xact_lock(hashtext('stand-in records'))`);
    tx.queue(sql`create schema if not exists stand_in`);
    tx.queue(sql`
      create unlogged table if not exists stand_in.records (
        book text, key text, value jsonb not null, writes integer not null default 1,
        seq bigint generated always as identity, primary key (book, key))`);
  });
}
