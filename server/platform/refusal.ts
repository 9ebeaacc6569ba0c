import type { z } from "zod";
import type { RefusalBody } from "@/contract/endpoint";
import { errorMaps } from "@/contract/field-messages";
import {
  inEachLanguage,
  type Language,
  type Localized,
} from "@/contract/language";

interface Details extends Omit<RefusalBody, "code" | "message"> {
  /** The one field to which the message belongs. */
  field?: string;
}

/** An expected "no", worded for the user. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Localized,
    private readonly details: Details = {},
  ) {
    super(code);
  }

  toBody(language: Language): RefusalBody {
    const { field, ...details } = this.details;
    const message = this.text[language];
    return {
      code: this.code,
      message,
      ...(field && { fields: { [field]: message } }),
      ...details,
    };
  }
}

export function invalidField(field: string, text: Localized): Refusal {
  return new Refusal(422, "invalid_input", text, { field });
}

export function unauthorized(): Refusal {
  return new Refusal(401, "unauthorized", {
    fr: "Votre session a pris fin. Reconnectez-vous.",
    en: "Your session has ended. Sign in again.",
  });
}

export function notFound(): Refusal {
  return new Refusal(404, "not_found", {
    fr: "Cet élément est introuvable.",
    en: "This item could not be found.",
  });
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw notFound();
  return value;
}

/** Another user's record looks exactly like a missing one. */
export function ownedBy<Value extends { userId: string }>(
  userId: string,
  value: Value | undefined,
): Value {
  return found(value?.userId === userId ? value : undefined);
}

/** Refuses when the operator has supplied no adapter for a service. */
export function available<Adapter>(adapter: Adapter | undefined): Adapter {
  if (adapter) return adapter;
  throw new Refusal(409, "service_unavailable", {
    fr: "Ce service n’est pas disponible pour le moment.",
    en: "This service is not available at the moment.",
  });
}

export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const result = schema.safeParse(input, { errorMap: errorMaps[language] });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, 20)) {
    fields[path.join(".")] ??= message;
  }
  const message = [...new Set(Object.values(fields))].join(" ");
  throw new Refusal(
    422,
    "invalid_input",
    inEachLanguage(() => message),
    { fields },
  );
}
