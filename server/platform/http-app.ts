import compression from "compression";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { API_BASE } from "@/contract/endpoint";
import { createApiRouter, type Authenticate } from "./api-router";
import { answerErrors } from "./http-errors";
import type { Feature, Platform } from "./platform.interface";
import { notFound } from "./refusal";

export const WEBHOOK_BASE = `${API_BASE}/webhooks`;

const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Content-Type-Options", "nosniff");
  next();
};

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Photos and videos are previewed from memory before they are uploaded.
      "img-src": ["'self'", "data:", "blob:"],
      "media-src": ["'self'", "data:", "blob:"],
      "connect-src": ["'self'", "data:", "blob:"],
      "frame-src": ["'self'", "https:"],
      // A payment form ends on the provider's site.
      "form-action": null,
      "upgrade-insecure-requests": null,
    },
  },
});

const refuseUnknown: RequestHandler = () => {
  throw notFound();
};

export function createHttpApp(
  platform: Platform,
  authenticate: Authenticate,
  features: Feature[],
): Express {
  const { settings, log } = platform;
  const app = express()
    .disable("x-powered-by")
    .disable("etag")
    .set("trust proxy", settings.trustedProxies);

  // No cookie is ever used, so another origin can do only what its own token allows.
  if (settings.appUrl !== settings.publicUrl) app.use(cors({ maxAge: 7200 }));
  app.use(API_BASE, apiHeaders);
  for (const { webhooks } of features)
    if (webhooks) app.use(WEBHOOK_BASE, webhooks);
  const routes = features.flatMap((feature) => feature.routes ?? []);
  app.use(
    API_BASE,
    createApiRouter(platform, authenticate, routes),
    refuseUnknown,
  );

  app.use(pageHeaders, compression());
  for (const { pages } of features) if (pages) app.use(pages);
  return app.use(refuseUnknown, answerErrors(log));
}
