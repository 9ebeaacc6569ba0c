import express, { type Router } from "express";
import { html, type Markup } from "@/contract/rules/html";
import { renderPage } from "@/server/platform/web-page";

/** One section of /dev, with the routes (under /dev) that its forms need. */
export interface DevPanel {
  title: string;
  routes?: Router;
  render(): Promise<Markup> | Markup;
}

export function devPage(panels: DevPanel[]): Router {
  const router = express.Router().get("/", async (_request, response) => {
    const sections = await Promise.all(
      panels.map(
        async (panel) =>
          html`<h2>${panel.title}</h2>
            ${await panel.render()}`,
      ),
    );
    response.send(
      renderPage({
        language: "en",
        title: "Development",
        body: html`${sections}`,
      }),
    );
  });
  for (const { routes } of panels) if (routes) router.use(routes);
  return router;
}
