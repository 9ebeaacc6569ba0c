import { z } from "zod";
import type { Clock } from "@/server/platform/clock";
import { callOutside, expectBody } from "../outside-http";
import { SIGNATURE_HEADER, signForWave } from "./wave-signature";

export interface WaveSettings {
  apiUrl: string;
  apiKey: string;
  /** For a key that was created with request signing on. */
  signingSecret?: string;
  webhookSecrets: string[];
}

interface WaveRequest {
  method: "GET" | "POST";
  path: string;
  body?: object;
  idempotencyKey?: string;
}

interface WaveReply {
  status: number;
  /** Wave's code, when it turned the request down. After a 408, 429 or 5xx the outcome is unknown. */
  refusal: string | undefined;
  /** Throws unless the call succeeded and its body fits. */
  expect<Schema extends z.ZodTypeAny>(schema: Schema): z.output<Schema>;
}

type WaveApi = (
  request: WaveRequest,
  signal: AbortSignal,
) => Promise<WaveReply>;

const code = z.string().regex(/^[a-z-]{1,60}$/);
/** Wave words its errors in four ways. */
export const errorCodeSchema = z.union([
  z.object({ code }).transform((body) => body.code),
  z.object({ error_code: code }).transform((body) => body.error_code),
  z.object({ error: code }).transform((body) => body.error),
  z.object({ error: z.object({ code }) }).transform((body) => body.error.code),
]);

const isRefusal = (status: number): boolean =>
  status >= 400 && status < 500 && status !== 408 && status !== 429;

export function createWaveApi(
  { apiUrl, apiKey, signingSecret }: WaveSettings,
  clock: Clock,
): WaveApi {
  return async ({ method, path, body, idempotencyKey }, signal) => {
    const json = body && JSON.stringify(body);
    const headers = new Headers({ authorization: `Bearer ${apiKey}` });
    if (json) headers.set("content-type", "application/json");
    if (idempotencyKey) headers.set("idempotency-key", idempotencyKey);
    if (signingSecret) {
      headers.set(
        SIGNATURE_HEADER,
        signForWave(signingSecret, json ?? "", clock.now()),
      );
    }

    const reply = await callOutside(apiUrl + path, {
      method,
      headers,
      body: json,
      signal,
    });
    const errorCode = errorCodeSchema.safeParse(reply.body).data;
    return {
      status: reply.status,
      refusal: isRefusal(reply.status) ? errorCode : undefined,
      expect: (schema) => expectBody("Wave", reply, schema, errorCode),
    };
  };
}
