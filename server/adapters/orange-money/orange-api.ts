import { addSeconds } from "date-fns/addSeconds";
import { z } from "zod";
import type { Clock } from "@/server/platform/clock";
import { withTimeout } from "@/server/platform/outside-call";
import { callOutside, expectBody, type Reply } from "../outside-http";

export interface OrangeSettings {
  /** The Web Payment base, which names the country or the sandbox. */
  apiUrl: string;
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  merchantKey: string;
  /** The sandbox takes only OUV, its play money. */
  currency: "XOF" | "OUV";
}

type OrangeApi = <Schema extends z.ZodTypeAny>(
  request: { path: string; body: object; schema: Schema },
  signal: AbortSignal,
) => Promise<z.output<Schema>>;

interface Token {
  value: string;
  renewAt: Date;
}

const RENEW_EARLY_SECONDS = 60;

const tokenSchema = z.object({
  // Checked because the error for an unfit header would quote it.
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number(),
});
const errorSchema = z.object({ code: z.number() });

function expectFromOrange<Schema extends z.ZodTypeAny>(
  reply: Reply,
  schema: Schema,
): z.output<Schema> {
  const error = errorSchema.safeParse(reply.body).data;
  return expectBody(
    "Orange Money",
    reply,
    schema,
    error && `code ${error.code}`,
  );
}

export function createOrangeApi(
  { apiUrl, tokenUrl, clientId, clientSecret }: OrangeSettings,
  clock: Clock,
): OrangeApi {
  let token: Token | undefined;
  let renewal: Promise<Token> | undefined;

  async function fetchToken(signal: AbortSignal): Promise<Token> {
    const reply = await callOutside(tokenUrl, {
      method: "POST",
      headers: {
        authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
        accept: "application/json",
      },
      body: new URLSearchParams({ grant_type: "client_credentials" }),
      signal,
    });
    const granted = expectFromOrange(reply, tokenSchema);
    token = {
      value: granted.access_token,
      renewAt: addSeconds(
        clock.now(),
        granted.expires_in - RENEW_EARLY_SECONDS,
      ),
    };
    return token;
  }

  /** Calls that need a new token at the same moment share one request. */
  async function usableToken(refused?: Token): Promise<Token> {
    if (token && token !== refused && clock.now() < token.renewAt) return token;
    renewal ??= withTimeout(fetchToken).finally(() => (renewal = undefined));
    return renewal;
  }

  return async ({ path, body, schema }, signal) => {
    const post = ({ value }: Token): Promise<Reply> =>
      callOutside(apiUrl + path, {
        method: "POST",
        headers: {
          authorization: `Bearer ${value}`,
          accept: "application/json",
          "content-type": "application/json",
        },
        body: JSON.stringify(body),
        signal,
      });

    const first = await usableToken();
    const reply = await post(first);
    return expectFromOrange(
      reply.status === 401 ? await post(await usableToken(first)) : reply,
      schema,
    );
  };
}
