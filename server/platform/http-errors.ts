import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { languageOf } from "./api-router";
import { notFound, Refusal } from "./refusal";

/** Express and its parsers mark a client's mistake with a 4xx status. */
function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { status = 500, limit = 0 } = Object(error) as {
    status?: number;
    limit?: number;
  };
  if (status < 400 || status >= 500) return undefined;
  if (status === 404) return notFound();
  if (status === 413) {
    return new Refusal(413, "too_large", {
      fr: `La requête dépasse la limite de ${limit / 1024} ko.`,
      en: `The request is over the limit of ${limit / 1024} kB.`,
    });
  }
  return new Refusal(status, "unreadable_request", {
    fr: "La requête est illisible : vérifiez son adresse et son JSON.",
    en: "The request cannot be read: check its address and its JSON.",
  });
}

const fault = new Refusal(500, "server_error", {
  fr: "Un problème est survenu de notre côté. Réessayez dans un instant.",
  en: "Something went wrong on our side. Try again in a moment.",
});

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const refusal = asRefusal(err) ?? fault;
    if (refusal === fault) {
      // The route's pattern, as a URL can hold a meter number or a secret link.
      log.error(
        { err, method: request.method, route: request.route?.path },
        "request failed",
      );
    }
    if (response.headersSent) return void response.destroy();
    // A file that is refused late, for its range, has already set its type and a year of caching.
    response
      .status(refusal.status)
      .type("json")
      .set("Cache-Control", "no-store")
      .json(refusal.toBody(languageOf(request, response.locals.language)));
  };
}
