import { z } from "zod";

/** A provider's id, as PostgreSQL can store and index it. */
export const outsideId = z.string().regex(/^[ -~]{0,512}$/);

export interface Reply {
  status: number;
  ok: boolean;
  /** Undefined when the body is empty or is not JSON, such as a proxy's error page. */
  body: unknown;
}

/** Swallows the parser's error, which quotes the text. */
export function readJson(text: string | Buffer): unknown {
  try {
    return JSON.parse(text.toString());
  } catch {
    return undefined;
  }
}

/** Gives the reply whatever its status. A redirect is a fault: it would carry credentials elsewhere. */
export async function callOutside(
  url: string,
  request: RequestInit & { signal: AbortSignal },
): Promise<Reply> {
  const response = await fetch(url, { ...request, redirect: "error" });
  const { status, ok } = response;
  return { status, ok, body: readJson(await response.text()) };
}

/** Goes to the log, so it never quotes the reply, which may repeat a key or a sign-in code. */
export function unexpectedReply(
  service: string,
  { status }: Reply,
  detail?: string,
): Error {
  return new Error(
    `${service} answered ${status}${detail ? ` (${detail})` : ""}`,
  );
}

/** The body of a successful reply. Any other reply is thrown. */
export function expectBody<Schema extends z.ZodTypeAny>(
  service: string,
  reply: Reply,
  schema: Schema,
  errorCode?: string,
): z.output<Schema> {
  if (!reply.ok) throw unexpectedReply(service, reply, errorCode);
  const result = schema.safeParse(reply.body);
  if (result.success) return result.data;
  const fields = result.error.issues.map(
    ({ path }) => path.join(".") || "body",
  );
  throw unexpectedReply(service, reply, `unreadable ${fields.join(", ")}`);
}
