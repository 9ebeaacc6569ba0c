import compression from "compression";
import express, {
  type Request,
  type RequestHandler,
  type Router,
} from "express";
import {
  IDEMPOTENCY_HEADER,
  noOutput,
  type Endpoint,
} from "@/contract/endpoint";
import type { Language } from "@/contract/language";
import type { Platform } from "./platform.interface";
import { invalidField, parseInput, Refusal } from "./refusal";
import type { Caller, RequestKey, Route } from "./route";
import { logStaffAction } from "./staff-log";

export const MAX_JSON_KB = 100;

/** Throws a 401 refusal unless the token belongs to a live session of an active account. */
export type Authenticate = (accessToken: string) => Promise<Caller>;

/** The request's preferred language when we speak it, otherwise the user's. */
export function languageOf(
  request: Request,
  fallback: Language = "fr",
): Language {
  const preferred = request.headers["accept-language"]
    ?.slice(0, 2)
    .toLowerCase();
  return preferred === "fr" || preferred === "en" ? preferred : fallback;
}

function readRequestKey(
  platform: Platform,
  request: Request,
  endpoint: Endpoint,
  input: unknown,
): RequestKey | undefined {
  const key = endpoint.keyed && request.get(IDEMPOTENCY_HEADER);
  if (!key) return undefined;
  if (key.length > 255) {
    throw invalidField(IDEMPOTENCY_HEADER, {
      fr: "255 caractères au plus.",
      en: "At most 255 characters.",
    });
  }
  return { key, hash: platform.digest(endpoint.path, input) };
}

function serve(
  platform: Platform,
  authenticate: Authenticate,
  { endpoint, handle }: Route,
): RequestHandler {
  const isRead = endpoint.method === "GET";
  return async (request, response) => {
    const token = request.headers.authorization?.replace(/^bearer /i, "") ?? "";
    const user =
      endpoint.access === "public" ? undefined : await authenticate(token);
    const language = languageOf(request, user?.language);
    response.locals.language = language;
    if (endpoint.access === "staff" && user?.role !== "staff") {
      throw new Refusal(403, "forbidden", {
        fr: "Cette action est réservée à l’équipe Somogo.",
        en: "Only the Somogo team can do this.",
      });
    }

    const sent = {
      ...(isRead ? request.query : request.body),
      ...request.params,
    };
    const input = parseInput(endpoint.input, sent, language);
    const requestKey = readRequestKey(platform, request, endpoint, input);
    const act = (): Promise<unknown> =>
      handle({ input, user, language, requestKey, request, response });
    const output = await (user && endpoint.access === "staff" && !isRead
      ? logStaffAction(platform, user.id, endpoint, input.id, act)
      : act());

    if (response.headersSent) return;
    if (endpoint.output === noOutput) response.status(204).end();
    // Parsing drops any column that the contract does not name.
    else response.json(endpoint.output.parse(output));
  };
}

export function createApiRouter(
  platform: Platform,
  authenticate: Authenticate,
  routes: Route[],
): RequestHandler {
  const readJson = express.json({ limit: `${MAX_JSON_KB}kb` });
  const compress = compression();
  // A router tries its routes one by one, so each first segment gets a short one of its own.
  const routers = new Map<string | undefined, Router>();
  const sectionOf = (path: string): string | undefined => path.split("/", 2)[1];
  for (const route of routes) {
    const { method, path } = route.endpoint;
    const router = routers.get(sectionOf(path)) ?? express.Router();
    routers.set(sectionOf(path), router);
    router[method.toLowerCase() as Lowercase<typeof method>](
      path,
      method === "GET" ? compress : readJson,
      serve(platform, authenticate, route),
    );
  }
  return (request, response, next) => {
    const router = routers.get(sectionOf(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
