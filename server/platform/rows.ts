import pg from "pg";

const { builtins, getTypeParser } = pg.types;
const parseInstant: (text: string) => Date = getTypeParser(
  builtins.TIMESTAMPTZ,
);

/** Values arrive as the API sends them: ISO instants, `YYYY-MM-DD` days, plain numbers. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) =>
  parseInstant(text).toISOString(),
);
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);

const keys = new Map<string, string>();

function keyOf({ name }: pg.FieldDef): string {
  let key = keys.get(name);
  if (!key) {
    key = name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
    keys.set(name, key);
  }
  return key;
}

/** Gives rows camelCase keys. */
export function readRows<Row>(result: pg.QueryArrayResult): Row[] {
  const columns = result.fields.map(keyOf);
  return result.rows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, index) => (row[column] = values[index]));
    return row as Row;
  });
}
