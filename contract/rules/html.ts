import escapeHtml from "escape-html";

/** Markup that is safe to print. Only `html` should make one from outside text. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function print(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(print).join("");
  return part === false ? "" : escapeHtml(String(part ?? ""));
}

/** Builds pages and PDFs. Every value is escaped, so users' text stays text. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...parts.map(print)));
}
