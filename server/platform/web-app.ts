import express, { type Router } from "express";

/** Serves an exported Expo app. */
export function serveWebApp(root: string): Router {
  return (
    express
      .Router()
      // These names hold a hash of the content, so the files never change.
      .get(
        ["/_expo/*file", "/assets/*file"],
        express.static(root, {
          immutable: true,
          maxAge: "1y",
          fallthrough: false,
        }),
      )
      .use(express.static(root, { index: false }))
      .get("/{*route}", (_request, response) =>
        response.sendFile("index.html", { root }),
      )
  );
}
