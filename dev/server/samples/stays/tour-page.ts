import express from "express";
import { html } from "@/contract/rules/html";
import { found } from "@/server/platform/refusal";
import type { DevPanel } from "../../dev-page";
import { SAMPLE_CALENDAR_URL } from "../../stand-ins/calendar-site";
import { drawHome, SAMPLE_HOMES, type SampleHome } from "./homes";

export const tourPath = (index: number): string => `/dev/tours/${index}`;

function renderTour(home: SampleHome): string {
  const views = drawHome(home).map((svg, index) => ({
    number: index + 1,
    source: `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`,
  }));
  return html`<!doctype html>
    <html lang="fr">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${home.title}</title>
      <style>
        body {
          margin: 0;
          font:
            600 15px system-ui,
            sans-serif;
        }
        main {
          display: flex;
          height: 100vh;
          overflow: auto hidden;
          scroll-behavior: smooth;
        }
        nav {
          position: fixed;
          inset: auto 0 16px;
          display: flex;
          justify-content: center;
          gap: 8px;
        }
        a {
          padding: 13px 18px;
          border-radius: 24px;
          background: #111827;
          color: #fff;
          text-decoration: none;
        }
      </style>
      <main tabindex="0">
        ${views.map(({ number, source }) => html`<img id="view-${number}" alt="Vue ${number}" src="${source}" />`)}
      </main>
      <nav>
        ${views.map(({ number }) => html`<a href="#view-${number}">Vue ${number}</a>`)}
      </nav>
    </html>`.text;
}

export const staysPanel: DevPanel = {
  title: "Stays",
  routes: express.Router().get("/tours/:index", (request, response) => {
    const home = found(SAMPLE_HOMES[Number(request.params.index)]);
    // In development the app that frames this page is on another port.
    response.removeHeader("X-Frame-Options");
    response.removeHeader("Content-Security-Policy");
    response.send(renderTour(home));
  }),
  render: () =>
    html`<div class="card">
      <p>
        The one calendar link that can be imported here is
        <strong>${SAMPLE_CALENDAR_URL}</strong>.
      </p>
      <p>
        A Wave payout fails for a number ending in 13, and times out although
        paid for one ending in 55. Orange Money payouts wait on the staff desk.
      </p>
      <a href="${tourPath(0)}">A sample virtual tour</a>
    </div>`,
};
