import type { Language } from "@/contract/language";
import { html, Markup } from "@/contract/rules/html";

const STYLE = new Markup(`
  @page{size:A4;margin:14mm}
  body{margin:0;padding:16px;color:#111827;background:#fff;font:14px/1.5 Helvetica,Arial,sans-serif}
  header{display:flex;justify-content:space-between;align-items:baseline;border-bottom:3px solid #7b3dff;margin-bottom:20px}
  header b{font-size:28px} header span{color:#7b3dff}
  h1{font-size:18px;margin:0} h2{font-size:17px;margin:24px 0 6px}
  table{width:100%;border-collapse:collapse} tr,section{break-inside:avoid}
  th,td{padding:8px 0;border-bottom:1px solid #e5e7eb;text-align:left;vertical-align:top}
  th,small{color:#4b5563;font-weight:400} .facts td{text-align:right;font-weight:700}
  .code{font:700 24px/1.4 Menlo,monospace;border:2px solid #111827;border-radius:8px;padding:12px;margin:4px 0 12px;text-align:center}`);

export function factsTable(facts: { label: string; value: string }[]): Markup {
  return html`<table class="facts">
    ${facts.map(
      ({ label, value }) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

/** The letterhead of every PDF. */
export function printedPage(
  language: Language,
  title: string,
  body: Markup,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <b>somo<span>go</span></b>
          <h1>${title}</h1>
        </header>
        ${body}
      </body>
    </html>`.text;
}
