import type { TestServer } from "./test-server";

/**
 * Lists each "table: text" where one of the texts is stored. The tables come from the database,
 * so a later feature is searched too. The stand-ins' schema is the outside world.
 */
export async function tracesOf({ db }: TestServer, texts: string[]) {
  const tables = await db.pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'stand_in') order by name`);
  const traces = [];
  for (const { name } of tables.rows) {
    const { rows } = await db.pool.query(
      `select wanted from unnest($1::text[]) wanted
       where exists (select from ${name} stored where strpos(lower(row_to_json(stored.*)::text), lower(wanted)) > 0)`,
      [texts],
    );
    traces.push(
      ...rows.map(({ wanted }) => `${name.replace("public.", "")}: ${wanted}`),
    );
  }
  return traces;
}
