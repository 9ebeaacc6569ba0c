import { readdirSync } from "node:fs";
import path from "node:path";
import express, { type RequestHandler, type Router } from "express";

/** The build's Brotli copies are a fifth smaller than compressing on the fly, and cost no CPU. */
function preferBrotliCopy(root: string): RequestHandler {
  const files = new Set(
    readdirSync(root, { recursive: true, encoding: "utf8" }),
  );
  return (request, response, next) => {
    const copy = `${request.path}.br`;
    if (files.has(path.join(".", copy)) && request.acceptsEncodings("br")) {
      response
        .type(path.extname(request.path))
        .set("Content-Encoding", "br")
        .vary("Accept-Encoding");
      request.url = copy;
    }
    next();
  };
}

/** Serves an exported Expo app. */
export function serveWebApp(root: string): Router {
  return (
    express
      .Router()
      // These names hold a hash of the content, so the files never change.
      .get(
        ["/_expo/*file", "/assets/*file"],
        preferBrotliCopy(root),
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
