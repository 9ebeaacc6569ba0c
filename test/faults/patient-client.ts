import { setTimeout as sleep } from "node:timers/promises";
import { apiClient } from "../support/api-client";
import type { Cluster } from "./cluster";

const PATIENCE_MS = 60_000;

/** Like the app: it repeats an unanswered call, under the same key, until one of the processes answers. */
export function patientClient(cluster: Cluster, firstTokens) {
  let tokens = Promise.resolve(firstTokens);

  async function insist(
    method: string,
    path: string,
    body?: object,
    headers?: object,
  ) {
    const giveUpAt = Date.now() + PATIENCE_MS;
    for (;;) {
      const reply = await cluster
        .nextPort()
        .then((port) =>
          apiClient(`http://127.0.0.1:${port}`).send(
            method,
            path,
            body,
            headers,
          ),
        )
        .catch(() => undefined);
      if (reply?.status < 500) return reply;
      if (Date.now() > giveUpAt)
        throw new Error(`${method} ${path} keeps failing`);
      await sleep(10);
    }
  }

  return async function call(
    method: string,
    path: string,
    body?: object,
    key?: string,
  ) {
    const used = tokens;
    const current = await used;
    if (!current) return { status: 401, body: undefined };
    const reply = await insist(method, path, body, {
      authorization: `Bearer ${current.accessToken}`,
      ...(key && { "idempotency-key": key }),
    });
    if (reply.status !== 401) return reply;
    if (tokens === used) {
      tokens = insist("POST", "/auth/refresh", current).then(
        (renewed) => renewed.status === 200 && renewed.body,
      );
    }
    return call(method, path, body, key);
  };
}
