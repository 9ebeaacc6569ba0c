import type { Language } from "@/contract/language";
import { html, Markup } from "@/contract/rules/html";

const STYLE = new Markup(`
  *{box-sizing:border-box}
  body{margin:0;background:#111827;color:#d1d5db;font:16px/1.5 system-ui,sans-serif}
  main{max-width:480px;margin:auto;padding:24px 16px}
  header{font-size:22px;font-weight:800;color:#fff;margin-bottom:24px}
  header span,a{color:#c084fc}
  h1,h2,strong{color:#fff} h1{font-size:26px;line-height:1.2} h2{font-size:20px;margin-top:32px}
  small{color:#9ca3af;font-size:14px}
  .card{background:#1f2937;border-radius:16px;padding:16px;margin:12px 0;overflow-wrap:anywhere}
  .amount{font-size:32px;font-weight:800;color:#fff;margin:0}
  button,.button{display:block;width:100%;min-height:52px;margin-top:12px;padding:14px;border:0;border-radius:12px;
    background:#7b3dff;color:#fff;font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
  .secondary{background:#374151}
  input,select{width:100%;min-height:48px;margin:4px 0 8px;padding:12px;border:2px solid #374151;border-radius:12px;
    background:#111827;color:#fff;font:inherit}`);

interface WebPage {
  language: Language;
  title: string;
  body: Markup;
  head?: Markup;
}

/** A light page that needs no script, font or picture. */
export function renderPage({ language, title, body, head }: WebPage): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · Somogo</title>
        <style>
          ${STYLE}
        </style>
        ${head}
      </head>
      <body>
        <main>
          <header>somo<span>go</span></header>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.text;
}
