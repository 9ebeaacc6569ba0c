import type { TestServer } from "./test-server";

/**
 * Every row, as "table: JSON". The tables come from the database, so a later feature's are read too.
 * The stand-ins' schema is the outside world.
 */
export async function storedRows({ db }: TestServer): Promise<string[]> {
  const tables = await db.pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'stand_in')
    order by name`);
  const stored = [];
  for (const { name } of tables.rows) {
    const { rows } = await db.pool.query(
      `select row_to_json(stored.*)::text as json from ${name} stored`,
    );
    stored.push(
      rows.map(({ json }) => `${name.replace("public.", "")}: ${json}`),
    );
  }
  return stored.flat();
}

/** Lists each "table: text" where one of the texts is stored. */
export async function tracesOf(server: TestServer, texts: string[]) {
  const tables = new Map<string, string>();
  for (const row of await storedRows(server)) {
    const [table] = row.split(":", 1);
    tables.set(
      table,
      (tables.get(table) ?? "") + row.slice(table.length).toLowerCase(),
    );
  }
  return [...tables].flatMap(([table, content]) =>
    texts
      .filter((text) => content.includes(text.toLowerCase()))
      .map((text) => `${table}: ${text}`),
  );
}
