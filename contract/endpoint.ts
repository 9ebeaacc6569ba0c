import { z } from "zod";

export const API_BASE = "/api/v1";
export const IDEMPOTENCY_HEADER = "Idempotency-Key";
/** A random value that an installation keeps for life. Sign-in codes are bound to it. */
export const DEVICE_HEADER = "Somogo-Device";

export type Access = "public" | "user" | "staff";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:name` segments are filled from the input; the rest is the query (GET) or the body. */
  path: string;
  access: Access;
  summary: string;
  /** The write reserves or pays, and so takes an idempotency key. */
  keyed?: true;
  /** The body is files, which the route reads: multipart parts, the first of them required, or one bare file. */
  upload?: { parts: string[] } | { mediaType: string };
  input: z.ZodTypeAny;
  output: z.ZodTypeAny;
}

export function defineEndpoints<Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
): Endpoints {
  return endpoints;
}

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = z.input<E["input"]>;
/** What a route receives, once cleaned. */
export type InputOf<E extends Endpoint> = z.output<E["input"]>;
export type OutputOf<E extends Endpoint> = z.output<E["output"]>;

export const noInput = z.object({});
/** Answered as 204. */
export const noOutput = z.void();

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each refused field, by dotted path such as `address.phone`. */
  fields: z.record(z.string()).optional(),
  /** The current price, when the one sent is out of date. */
  amount: z.number().int().optional(),
  /** The screen on which the cause can be dealt with. */
  route: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
