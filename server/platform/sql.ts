import type { QueryConfig } from "pg";

/** SQL text with its values kept apart. A statement nests in another as a fragment. */
export class Statement {
  constructor(
    private readonly strings: readonly string[],
    private readonly parts: readonly unknown[],
  ) {}

  render(values: unknown[]): string {
    return this.strings.reduce((text, string, index) => {
      const part = this.parts[index - 1];
      const inserted =
        part instanceof Statement
          ? part.render(values)
          : `$${values.push(part)}`;
      return text + inserted + string;
    });
  }
}

export function sql(
  strings: TemplateStringsArray,
  ...parts: unknown[]
): Statement {
  return new Statement(strings, parts);
}

const names = new Map<string, string>();

/** Each distinct text gets a name, so a connection parses and plans it once. */
export function toQuery(statement: Statement): QueryConfig {
  const values: unknown[] = [];
  const text = statement.render(values);
  let name = names.get(text);
  if (!name) names.set(text, (name = `somogo_${names.size}`));
  return { name, text, values };
}
